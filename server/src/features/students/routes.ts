import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { mergeStudents } from './merge';
import { moveStudents, withdrawFromSchool } from './moves';
import { studentsPage } from './records';
import { issueResetSlip, slipForFamily, slipForYou } from './resetSlips';

export const students: Feature = {
  notices: [slipForYou, slipForFamily],
  routes: [
    route('GET /api/students', ({ app, actor, query }) => studentsPage(app.db, actor, query)),

    route('POST /api/students/move', ({ app, actor, body }) =>
      app.write((change) => moveStudents(change, actor, body)),
    ),

    route('POST /api/students/:studentId/withdraw', ({ app, actor, params }) =>
      app.write((change) => withdrawFromSchool(change, actor, params.studentId)),
    ),

    route('POST /api/students/:studentId/merge', ({ app, actor, params, body }) =>
      app.write((change) => mergeStudents(change, actor, params.studentId, body.duplicateId)),
    ),

    route('POST /api/users/:userId/reset-slips', ({ app, actor, params }) =>
      app.write((change) => issueResetSlip(app, change, actor, params.userId)),
    ),
  ],
};
