import { randomUUID } from 'node:crypto';
import { administration, family, ourAdministration, type Rows } from '../../testing/accessTable';
import { comment } from '../../testing/content';
import { report } from '../../testing/safety';

export default {
  'POST /api/reports': {
    allowed: family,
    input: ({ story }) => ({ body: { id: randomUUID(), kind: 'photo', targetId: story.photos[0].id, reason: '' } }),
  },
  'GET /api/reports': { allowed: administration },
  'PUT /api/reports/:reportId/outcome': {
    allowed: ['office', 'principal'],
    input: async ({ teacher, parent, story }) => ({
      params: { reportId: await report(teacher, 'comment', (await comment(parent, story.id, 'Rude')).id) },
      body: { outcome: 'removed' },
    }),
  },
  'PUT /api/adults/:userId/writing': {
    allowed: ourAdministration,
    input: ({ parent }) => ({ params: { userId: parent.id }, body: { stopped: true } }),
  },
} satisfies Rows;
