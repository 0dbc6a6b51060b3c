import { randomUUID } from 'node:crypto';
import { adults, everyone, type Rows, signedIn, type World } from '../../testing/accessTable';
import { aPerson, PASSWORD } from '../../testing/people';
import { createResetLink } from './resets';

async function resetToken({ server }: World) {
  const { id } = await aPerson(server);
  return (await server.app.write((change) => createResetLink(change, id, null))).replace('/reset/', '');
}

export default {
  'POST /api/accounts': {
    allowed: everyone,
    input: () => ({ body: { name: 'New', identifier: randomUUID(), password: PASSWORD } }),
  },
  'POST /api/sessions': {
    allowed: everyone,
    input: ({ outsider }) => ({ body: { identifier: outsider.identifier, password: PASSWORD } }),
  },
  'DELETE /api/sessions/current': { allowed: signedIn },
  'PUT /api/sessions/current/role': { allowed: ['districtAdmin'], input: () => ({ body: { role: 'district_admin' } }) },
  'GET /api/me': { allowed: signedIn },
  'PATCH /api/me': { allowed: adults, input: () => ({ body: { name: 'Renamed' } }) },
  'PUT /api/me/password': {
    allowed: adults,
    input: () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  },
  'POST /api/password-resets/preview': {
    allowed: everyone,
    input: async (world) => ({ body: { token: await resetToken(world) } }),
  },
  'POST /api/password-resets/complete': {
    allowed: everyone,
    input: async (world) => ({ body: { token: await resetToken(world), password: PASSWORD } }),
  },
} satisfies Rows;
