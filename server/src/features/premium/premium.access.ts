import { adults, everyone, type Rows } from '../../testing/accessTable';
import { aNotification, aTransaction, trusted } from '../../testing/appStore';
import { aPerson } from '../../testing/people';
import { grantPremium } from '../../testing/premium';

async function invitationFrom(server, owner) {
  await grantPremium(server, owner, 365, 'family_annual');
  return { token: (await owner.api('POST /api/family/invitations')).url.split('/').at(-1) };
}

const anInvitation = async ({ server }) => ({ body: await invitationFrom(server, await aPerson(server)) });

export default {
  'GET /api/district/sponsorship': { allowed: ['districtAdmin'] },
  'PUT /api/district/sponsorship': { allowed: ['districtAdmin'], input: () => ({ body: { sponsorship: 'everyone' } }) },
  'GET /api/me/subscription': { allowed: adults },
  'POST /api/purchases': {
    allowed: adults,
    input: async ({ server }, caller) => ({
      body: { signedTransaction: await (await trusted).sign(aTransaction(server.clock.now(), caller)) },
    }),
  },
  'POST /api/app-store/notifications': {
    allowed: everyone,
    input: async ({ server }) => ({
      body: { signedPayload: await aNotification('SUBSCRIBED', aTransaction(server.clock.now())) },
    }),
  },
  'POST /api/family/invitations': {
    allowed: ['parent'],
    async input({ server, parent, otherFamily }) {
      await grantPremium(server, parent, 365, 'family_annual');
      await grantPremium(server, otherFamily, 365, 'annual');
      return {};
    },
  },
  'DELETE /api/family/invitations': { allowed: adults },
  'POST /api/family/invitations/preview': { allowed: adults, input: anInvitation },
  'POST /api/family/invitations/accept': { allowed: adults, input: anInvitation },
  'DELETE /api/family/members/:userId': {
    allowed: ['parent', 'outsider'],
    async input({ server, parent, outsider }) {
      await outsider.api('POST /api/family/invitations/accept', { body: await invitationFrom(server, parent) });
      return { params: { userId: outsider.id } };
    },
  },
} satisfies Rows;
