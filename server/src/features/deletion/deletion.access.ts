import { adults, type Rows } from '../../testing/accessTable';
import { aPerson, PASSWORD } from '../../testing/people';

export default {
  'GET /api/me/deletion': { allowed: adults },
  'POST /api/me/deletion': {
    allowed: adults,
    async input({ server, room }, { role }) {
      if (role === 'district_admin') await aPerson(server, { role, districtId: room.districtId });
      return { body: { password: PASSWORD } };
    },
  },
} satisfies Rows;
