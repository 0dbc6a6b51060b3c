import type { Rows } from '../../testing/accessTable';
import { aSheet, previewed } from '../../testing/rosters';

const importers = ['districtAdmin', 'teacher', 'otherTeacher'];
const aPreview = async ({ server, districtAdmin, schoolId }) => ({
  importId: (await previewed(server, districtAdmin, aSheet(2), { schoolId })).id,
});

export default {
  'POST /api/imports': {
    allowed: ['teacher'],
    input: ({ classId }) => ({ query: { fileName: 'class.csv', classId }, file: new Blob([aSheet(2)]) }),
  },
  'POST /api/imports/clever': { allowed: ['districtAdmin'] },
  'GET /api/imports': { allowed: importers },
  'GET /api/imports/:importId': {
    allowed: ['districtAdmin'],
    input: async (world) => ({ params: await aPreview(world) }),
  },
  'POST /api/imports/:importId/apply': {
    allowed: ['districtAdmin'],
    input: async (world) => ({ params: await aPreview(world), body: {} }),
  },
  'GET /api/roster-template': { allowed: importers },
} satisfies Rows;
