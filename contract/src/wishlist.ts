import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Id, Name, ScopeQuery } from './fields';
import { Photo } from './photos';

const Quantity = type('1 <= number.integer <= 999');

export const WishlistItem = type({
  id: Id,
  classId: Id,
  className: 'string',
  name: 'string',
  lang: 'string',
  photo: Photo.or('null'),
  qtyNeeded: 'number',
  qtyClaimed: 'number',
  status: "'open' | 'fulfilled'",
  /** A parent's own, or for teachers everyone's. */
  claims: type({ id: Id, name: 'string', qty: 'number' }).array(),
  can: { edit: 'boolean', claim: 'boolean' },
});
export type WishlistItem = typeof WishlistItem.infer;

export const wishlistEndpoints = defineEndpoints({
  'GET /api/wishlist': {
    summary: "The items of the viewer's classes, newest first",
    query: ScopeQuery,
    reply: type({ items: WishlistItem.array() }),
  },
  'PUT /api/wishlist/:itemId': {
    summary: 'Add an item under an id made by the caller, or edit it',
    body: type({ classId: Id, name: Name, qtyNeeded: Quantity, photoId: Id.or('null') }),
    reply: WishlistItem,
  },
  'DELETE /api/wishlist/:itemId': { summary: 'Delete an item, with its claims' },
  'POST /api/wishlist/:itemId/claims': {
    summary:
      'Claim some of an item, trimmed to what is left, under an id made by the caller. A repeat returns the first',
    body: type({ id: Id, qty: Quantity }),
    reply: type({ qty: 'number', item: WishlistItem }),
  },
  'DELETE /api/claims/:claimId': {
    summary: "Cancel a claim, as its maker or the class's teacher",
    reply: WishlistItem,
  },
});
