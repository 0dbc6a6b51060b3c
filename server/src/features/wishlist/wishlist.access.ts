import { randomUUID } from 'node:crypto';
import { classAdults, family, type Rows, type World } from '../../testing/accessTable';
import { anItem, claim } from '../../testing/classroom';

async function aClaim({ room, parent }: World) {
  const { item } = await claim(parent, (await anItem(room)).id, 1);
  return { itemId: item.id, claimId: item.claims[0].id };
}

export default {
  'GET /api/wishlist': {
    allowed: classAdults,
    input: async (world) => (await aClaim(world)) && { query: { classId: world.classId } },
  },
  'PUT /api/wishlist/:itemId': {
    allowed: ['teacher'],
    input: async (world) => ({
      params: await aClaim(world),
      body: { classId: world.classId, name: 'Tape', qtyNeeded: 2, photoId: null },
    }),
  },
  'DELETE /api/wishlist/:itemId': { allowed: ['teacher'], input: async (world) => ({ params: await aClaim(world) }) },
  'POST /api/wishlist/:itemId/claims': {
    allowed: family,
    input: async (world) => ({ params: await aClaim(world), body: { id: randomUUID(), qty: 1 } }),
  },
  'DELETE /api/claims/:claimId': {
    allowed: ['parent', 'teacher'],
    input: async (world) => ({ params: await aClaim(world) }),
  },
} satisfies Rows;
