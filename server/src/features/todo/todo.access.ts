import { randomUUID } from 'node:crypto';
import { allParents, CLASS_ONLY, type Rows } from '../../testing/accessTable';
import { announce, aSlip } from '../../testing/announcements';
import { anItem, claim } from '../../testing/classroom';

export default {
  'GET /api/todo': {
    allowed: [...allParents, 'teacher', 'otherTeacher'],
    input: ({ teacher, classId }) =>
      announce(teacher, { classIds: [classId], title: CLASS_ONLY, ask: aSlip }).then(() => ({})),
  },
  'PUT /api/claims/:claimId/brought': {
    allowed: ['parent'],
    async input({ room, parent }) {
      const claimId = randomUUID();
      await claim(parent, (await anItem(room)).id, 1, claimId);
      return { params: { claimId }, body: { brought: true } };
    },
  },
} satisfies Rows;
