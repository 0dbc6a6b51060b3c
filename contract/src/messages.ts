import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import {
  Child,
  Cursor,
  Id,
  Instant,
  optionalText,
  Person,
  QueryNumber,
  requiredText,
  Search,
  TimeOfDay,
} from './fields';
import { limits } from './limits';
import { Photo } from './photos';

export const Message = type({
  id: Id,
  threadId: Id,
  /** Counts from 1 within the thread, with no gaps. */
  seq: 'number',
  senderId: Id,
  senderName: 'string',
  /** From the parent, and not from the teacher or the office. */
  fromFamily: 'boolean',
  body: 'string',
  /** The sender's language at the time. */
  lang: 'string',
  photo: Photo.or('null'),
  sentAt: Instant,
  /** Its sender took it back, so it has no body or photo. */
  unsent: 'boolean',
});
export type Message = typeof Message.infer;

export const Contact = Person.merge({
  language: 'string',
  /** The children who connect the two people now. */
  children: Child.array(),
  classNames: 'string[]',
});
export type Contact = typeof Contact.infer;

export const WorkingHours = type({
  /** From 0 for Sunday. */
  days: type('0 <= number.integer <= 6').array().atLeastLength(1).atMostLength(7),
  starts: TimeOfDay,
  ends: TimeOfDay,
});
export type WorkingHours = typeof WorkingHours.infer;

export const Thread = type({
  id: Id,
  kind: "'direct' | 'office'",
  /** For a parent writing to the office, the school. */
  other: Contact,
  lastSeq: 'number',
  readSeq: 'number',
  /** How far the other side has read. */
  otherReadSeq: 'number',
  unread: 'number',
  last: type({
    id: Id,
    lang: 'string',
    mine: 'boolean',
    senderName: 'string',
    fromFamily: 'boolean',
    preview: 'string',
    hasPhoto: 'boolean',
    unsent: 'boolean',
    sentAt: Instant,
  }).or('null'),
  /** For office staff only. */
  desk: type({ assignee: Person.or('null'), done: 'boolean' }).or('null'),
  /** The teacher's, for a parent. */
  workingHours: WorkingHours.merge({ timeZone: 'string' }).or('null'),
  /** False once no child connects the two sides. */
  can: { write: 'boolean' },
});
export type Thread = typeof Thread.infer;

export const InboxFilter = type("'open' | 'mine' | 'unassigned' | 'done'");
export type InboxFilter = typeof InboxFilter.infer;

export const messageEndpoints = defineEndpoints({
  'GET /api/contacts': {
    summary: 'The people whom the viewer may message',
    query: type({ 'search?': Search, 'classId?': Id, 'offset?': QueryNumber }),
    reply: type({ items: Contact.array(), total: 'number' }),
  },
  'GET /api/threads': {
    summary: "The inbox, latest first. The filter is for a school office's",
    query: type({ 'before?': Cursor, 'filter?': InboxFilter }),
    reply: type({ items: Thread.array(), next: 'string | null' }),
  },
  'GET /api/unread': { summary: 'How many messages wait in the active role', reply: type({ messages: 'number' }) },
  'POST /api/threads': {
    summary: "The thread with a person, made if need be. For office staff it is the office's thread with that parent",
    body: type({ userId: Id }),
    reply: Thread,
  },
  'GET /api/threads/:threadId': { summary: 'One thread', reply: Thread },
  'GET /api/threads/:threadId/messages': {
    summary: 'Up to 50 messages, oldest first: the latest, those before a sequence number, or those after one',
    query: type({ 'before?': QueryNumber, 'after?': QueryNumber }),
    /** `unsentSeqs` covers the whole thread, so that a device can blank what it holds. */
    reply: type({ items: Message.array(), lastSeq: 'number', unsentSeqs: 'number[]' }),
  },
  'POST /api/threads/:threadId/messages': {
    summary: 'Send a message, under an id made by the caller. A repeat returns the first',
    body: type({ id: Id, body: optionalText(limits.text), 'photoId?': Id }),
    reply: Message,
  },
  'PUT /api/threads/:threadId/read': {
    summary: 'Mark a thread as read up to a sequence number',
    body: type({ seq: '0 <= number.integer <= 2000000000' }),
  },
  'POST /api/messages': {
    summary:
      "Send one text to several families, each in their own thread. A repeat of the caller's id sends nothing twice",
    body: type({
      id: Id,
      body: requiredText(limits.text),
      userIds: Id.array().atMostLength(limits.recipients),
      /** Every family of these classes. */
      classIds: Id.array().atMostLength(limits.classesPerStory),
    }),
    reply: type({ sent: 'number' }),
  },
  'GET /api/messages': {
    summary: "Search the viewer's threads, newest first, whatever the case and accents",
    query: type({ search: requiredText(100), 'before?': Cursor }),
    reply: type({ items: Message.merge({ otherName: 'string' }).array(), next: 'string | null' }),
  },
  'DELETE /api/messages/:messageId': {
    summary: "Unsend one's own message. It is hidden, and stays in the school's record",
  },
  'GET /api/me/working-hours': {
    summary: "A teacher's working hours",
    reply: type({ hours: WorkingHours.or('null') }),
  },
  'PUT /api/me/working-hours': {
    summary: 'Set or clear the hours that parents see before they write',
    body: type({ hours: WorkingHours.or('null') }),
    reply: type({ hours: WorkingHours.or('null') }),
  },
});
