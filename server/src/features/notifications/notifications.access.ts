import { randomUUID } from 'node:crypto';
import { type Rows, signedIn } from '../../testing/accessTable';
import { send } from '../../testing/content';

export default {
  'GET /api/notifications': { allowed: signedIn },
  'GET /api/notifications/:notificationId/alert': {
    allowed: ['parent'],
    async input({ server, teacher, parent, threadId }) {
      await send(teacher, threadId, 'Hello');
      await server.settle();
      return { params: { notificationId: (await parent.api('GET /api/notifications')).items[0].id } };
    },
  },
  'POST /api/notifications/open': {
    allowed: signedIn,
    input: ({ threadId }) => ({ body: { type: 'thread', id: threadId } }),
  },
  'POST /api/notifications/read': { allowed: signedIn },
  'GET /api/me/notification-settings': { allowed: signedIn },
  'PUT /api/me/notification-settings': {
    allowed: signedIn,
    input: () => ({ body: { mutedTopics: [], previews: true, quietHours: null, unreadMail: true } }),
  },
  'GET /api/push-device': { allowed: signedIn },
  'PUT /api/push-device': {
    allowed: signedIn,
    input: () => ({ body: { kind: 'expo', address: `ExpoPushToken[${randomUUID()}]` } }),
  },
  'DELETE /api/push-device': { allowed: signedIn },
} satisfies Rows;
