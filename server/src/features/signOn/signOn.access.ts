import { randomUUID } from 'node:crypto';
import { adults, everyone, type Rows } from '../../testing/accessTable';
import { PASSWORD } from '../../testing/people';
import { answerTo, begin, beginLinking, providers } from '../../testing/signOn';

const params = { provider: 'school' };

function asSomeoneNew(starting) {
  providers.oidc.person = { sub: randomUUID(), name: 'Sam' };
  return answerTo(starting);
}

export default {
  'POST /api/sign-on/:provider/start': { allowed: everyone, input: () => ({ params, body: { client: 'web' } }) },
  'GET /api/sign-on/:provider/callback': { allowed: everyone, input: () => ({ params }) },
  'POST /api/sign-on/:provider/callback': { allowed: everyone, input: () => ({ params }) },
  'POST /api/sign-on/finish': {
    allowed: everyone,
    input: async ({ server }) => ({ body: await asSomeoneNew(begin(server, 'school')) }),
  },
  'GET /api/me/identities': { allowed: adults },
  'POST /api/me/identities/:provider/start': {
    allowed: adults,
    input: () => ({ params, body: { client: 'web', password: PASSWORD } }),
  },
  'POST /api/me/identities': {
    allowed: adults,
    input: async (_world, caller) => ({ body: await asSomeoneNew(beginLinking(caller, 'school')) }),
  },
  'DELETE /api/me/identities/:identityId': {
    allowed: ['parent'],
    async input({ parent }) {
      await parent.api('POST /api/me/identities', { body: await asSomeoneNew(beginLinking(parent, 'school')) });
      return { params: { identityId: (await parent.api('GET /api/me/identities')).items[0].id } };
    },
  },
} satisfies Rows;
