import { adults, type Rows, staff } from '../../testing/accessTable';
import { PASSWORD } from '../../testing/people';
import { codeFor, withFactor } from '../../testing/signOn';

const withOwnCode = { allowed: adults, input: ({ server }, caller) => withFactor(server, caller) };

export default {
  'POST /api/sessions/current/second-factor': withOwnCode,
  'POST /api/me/second-factor': { allowed: staff, input: () => ({ body: { password: PASSWORD } }) },
  'POST /api/me/second-factor/confirm': {
    allowed: staff,
    async input({ server }, { api }) {
      const { secret } = await api('POST /api/me/second-factor', { body: { password: PASSWORD } });
      return { body: { code: codeFor(server, secret) } };
    },
  },
  'POST /api/me/second-factor/off': withOwnCode,
  'GET /api/district/second-factor': { allowed: ['districtAdmin'] },
  'PUT /api/district/second-factor': { allowed: ['districtAdmin'], input: () => ({ body: { required: false } }) },
} satisfies Rows;
