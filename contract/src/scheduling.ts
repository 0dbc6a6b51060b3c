import { type } from 'arktype';
import { NewAnnouncement } from './announcements';
import { defineEndpoints } from './endpoint';
import { Id, Instant, requiredText } from './fields';
import { limits } from './limits';
import { NewStory } from './stories';

/** Exactly one of the three. */
export const ScheduledContent = type({
  'story?': NewStory,
  'announcement?': NewAnnouncement,
  'message?': { threadId: Id, body: requiredText(limits.text) },
});
export type ScheduledContent = typeof ScheduledContent.infer;

export const Scheduled = type({
  id: Id,
  sendAt: Instant,
  /** The title, or the start of the text. */
  summary: 'string',
  /** For a message. */
  threadId: Id.or('null'),
  /** It was refused when its time came, as when its class had ended. */
  failed: 'boolean',
});
export type Scheduled = typeof Scheduled.infer;

export const schedulingEndpoints = defineEndpoints({
  'GET /api/scheduled': {
    summary: 'What the caller has waiting, soonest first',
    reply: type({ items: Scheduled.array() }),
  },
  'PUT /api/scheduled/:sendId': {
    summary: 'Send a story, announcement or message later, under an id made by the caller, which it then takes',
    body: ScheduledContent.merge({ sendAt: /^20\d\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,3})?)?(Z|[+-]\d\d:\d\d)$/ }),
  },
  'POST /api/scheduled/:sendId/send': { summary: 'Send it now instead' },
  'DELETE /api/scheduled/:sendId': { summary: 'Do not send it' },
});
