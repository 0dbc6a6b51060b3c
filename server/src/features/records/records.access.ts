import type { Rows, World } from '../../testing/accessTable';

const theChild = ({ parent }: World) => ({ params: { studentId: parent.studentId } });

export default {
  'GET /api/holds': { allowed: ['districtAdmin'] },
  'PUT /api/students/:studentId/hold': { allowed: ['districtAdmin'], input: theChild },
  'DELETE /api/students/:studentId/hold': {
    allowed: ['districtAdmin'],
    async input(world) {
      await world.districtAdmin.api('PUT /api/students/:studentId/hold', theChild(world));
      return theChild(world);
    },
  },
  'GET /api/district/retention': { allowed: ['districtAdmin'] },
  'PUT /api/district/retention': { allowed: ['districtAdmin'], input: () => ({ body: { years: 5 } }) },
} satisfies Rows;
