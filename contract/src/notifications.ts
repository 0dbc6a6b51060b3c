import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Cursor, Id, Instant, Role, TimeOfDay, TimeZone } from './fields';
import { linkTypes } from './links';
import { topics } from './topics';

const DeepLink = type({ type: type.enumerated(...linkTypes), id: Id });
const Topic = type.enumerated(...topics);

export const Notification = type({
  id: Id,
  topic: Topic,
  title: 'string',
  link: DeepLink,
  createdAt: Instant,
  read: 'boolean',
});
export type Notification = typeof Notification.infer;

export const NotificationSettings = type({
  /** These still appear in the list, and make no sound. */
  mutedTopics: Topic.array().atMostLength(topics.length),
  /** Whether a message's text may show on a lock screen. */
  previews: 'boolean',
  /** What arrives within them is held until they end. */
  quietHours: type({ starts: TimeOfDay, ends: TimeOfDay, timeZone: TimeZone }).or('null'),
  unreadMail: 'boolean',
});
export type NotificationSettings = typeof NotificationSettings.infer;

export const PushDevice = type({
  kind: "'web' | 'expo'",
  /** A Web Push endpoint, or an Expo push token. */
  address: '0 < string <= 2000',
  'keys?': { p256dh: /^[\w-]{87}=?$/, auth: /^[\w-]{22}(==)?$/ },
});
export type PushDevice = typeof PushDevice.infer;

export const notificationEndpoints = defineEndpoints({
  'GET /api/notifications': {
    summary: "The account's notifications in all of its roles, newest first, in its language",
    query: type({ 'before?': Cursor }),
    reply: type({ items: Notification.array(), next: 'string | null', unread: 'number' }),
  },
  'GET /api/notifications/:notificationId/alert': {
    summary: 'What a device shows for one notification',
    reply: type({ title: 'string', body: 'string', data: DeepLink, 'urgent?': 'boolean' }),
  },
  'POST /api/notifications/open': {
    summary: "Mark a link's notifications as read, and learn the role in which it opens: none, if access was lost",
    body: DeepLink,
    reply: type({ role: Role.or('null') }),
  },
  'POST /api/notifications/read': { summary: 'Mark every notification as read' },
  'GET /api/me/notification-settings': { summary: 'Preferences and quiet hours', reply: NotificationSettings },
  'PUT /api/me/notification-settings': {
    summary: 'Set preferences and quiet hours',
    body: NotificationSettings,
    reply: NotificationSettings,
  },
  'GET /api/push-device': {
    summary: 'Whether this login gets pushes, and what a device needs to ask for them',
    reply: type({ registered: 'boolean', webPushKey: 'string', expo: 'boolean' }),
  },
  'PUT /api/push-device': {
    summary: "Send this login's pushes to a device, which stops getting any other login's",
    body: PushDevice,
  },
  'DELETE /api/push-device': { summary: "Stop this login's pushes" },
});
