import { adults, type Rows } from '../../testing/accessTable';

export default {
  'GET /api/me/devices': { allowed: adults },
  'DELETE /api/me/devices/:deviceId': {
    allowed: ['parent'],
    input: async ({ parent }) => ({
      params: { deviceId: (await parent.api('GET /api/me/devices')).items[0]?.id ?? '' },
    }),
  },
  'DELETE /api/me/devices': { allowed: adults },
} satisfies Rows;
