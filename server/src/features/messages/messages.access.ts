import { randomUUID } from 'node:crypto';
import { adults, CLASS_ONLY, family, type Rows, signedIn, type Who, type World } from '../../testing/accessTable';
import { send } from '../../testing/content';

const pair: Who[] = ['teacher', 'parent'];
const theThread = ({ threadId }: World) => ({ params: { threadId } });

export default {
  'GET /api/contacts': { allowed: adults },
  'GET /api/threads': { allowed: adults },
  'GET /api/unread': { allowed: signedIn },
  'POST /api/threads': { allowed: family, input: ({ teacher }) => ({ body: { userId: teacher.id } }) },
  'GET /api/threads/:threadId': { allowed: pair, input: theThread },
  'GET /api/threads/:threadId/messages': { allowed: pair, input: theThread },
  'POST /api/threads/:threadId/messages': {
    allowed: pair,
    input: (world) => ({ ...theThread(world), body: { id: randomUUID(), body: 'Hello' } }),
  },
  'PUT /api/threads/:threadId/read': { allowed: pair, input: (world) => ({ ...theThread(world), body: { seq: 1 } }) },
  'POST /api/messages': {
    allowed: ['teacher'],
    input: ({ parent }) => ({ body: { id: randomUUID(), body: 'Hello', userIds: [parent.id], classIds: [] } }),
  },
  'GET /api/messages': { allowed: adults, input: () => ({ query: { search: CLASS_ONLY } }) },
  'DELETE /api/messages/:messageId': {
    allowed: ['parent'],
    input: async ({ parent, threadId }) => ({ params: { messageId: (await send(parent, threadId, 'Oops')).id } }),
  },
  'GET /api/me/working-hours': { allowed: ['teacher', 'otherTeacher'] },
  'PUT /api/me/working-hours': {
    allowed: ['teacher', 'otherTeacher'],
    input: () => ({ body: { hours: { days: [1], starts: '08:00', ends: '16:00' } } }),
  },
} satisfies Rows;
