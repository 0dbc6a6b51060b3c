import { randomUUID } from 'node:crypto';
import { adults, family, type Rows, signedIn, type Who, type World } from '../../testing/accessTable';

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
} satisfies Rows;
