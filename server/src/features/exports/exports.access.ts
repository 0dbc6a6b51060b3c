import { adults, type Rows } from '../../testing/accessTable';

export default {
  'POST /api/me/exports': { allowed: adults },
  'POST /api/students/:studentId/exports': {
    allowed: ['principal', 'districtAdmin'],
    input: ({ parent }) => ({ params: { studentId: parent.studentId }, body: {} }),
  },
  'POST /api/staff/:positionId/exports': {
    allowed: ['districtAdmin'],
    async input({ districtAdmin, teacher }) {
      const { items } = await districtAdmin.api('GET /api/staff', { query: { search: teacher.name } });
      return { params: { positionId: items[0]?.id ?? '' }, body: { from: '2020-01-01', to: '2090-01-01' } };
    },
  },
  'GET /api/exports/:exportId': {
    allowed: ['parent'],
    input: async (_world, { api }) => ({ params: { exportId: (await api('POST /api/me/exports')).id } }),
  },
} satisfies Rows;
