import { randomUUID } from 'node:crypto';
import { createLink } from '../../platform/auth/oneTimeLinks';
import { DAY } from '../../platform/clock';
import { adults, everyone, type Rows } from '../../testing/accessTable';
import { PASSWORD } from '../../testing/people';
import { unsubscribeSignature } from './jobs';

const anAddress = () => `${randomUUID()}@school.example`;

export default {
  'POST /api/me/email': { allowed: adults, input: () => ({ body: { email: anAddress(), password: PASSWORD } }) },
  'POST /api/me/email/confirm': {
    allowed: ['parent'],
    async input({ server, parent }) {
      const { path } = await server.app.write((change) =>
        createLink(change, 'verify', { lifetime: DAY, userId: parent.id, email: anAddress() }),
      );
      return { body: { token: path.replace('/verify/', '') } };
    },
  },
  'POST /api/password-resets': { allowed: everyone, input: () => ({ body: { email: anAddress() } }) },
  'POST /api/unsubscribe/:userId/:signature': {
    allowed: everyone,
    input: ({ server, outsider }) => ({
      params: { userId: outsider.id, signature: unsubscribeSignature(server.app, outsider.id) },
      file: new Blob(['List-Unsubscribe=One-Click']),
    }),
  },
} satisfies Rows;
