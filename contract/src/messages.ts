import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Cursor, Id, Instant, optionalText, Person, QueryNumber, Search } from './fields';
import { limits } from './limits';
import { Photo } from './photos';

export const Message = type({
  id: Id,
  threadId: Id,
  /** Counts from 1 within the thread, with no gaps. */
  seq: 'number',
  senderId: Id,
  body: 'string',
  /** The sender's language at the time. */
  lang: 'string',
  photo: Photo.or('null'),
  sentAt: Instant,
});
export type Message = typeof Message.infer;

export const Contact = Person.merge({
  language: 'string',
  /** The children who connect the two people now. */
  children: Child.array(),
  classNames: 'string[]',
});
export type Contact = typeof Contact.infer;

export const Thread = type({
  id: Id,
  other: Contact,
  lastSeq: 'number',
  readSeq: 'number',
  /** How far the other side has read. */
  otherReadSeq: 'number',
  unread: 'number',
  last: type({ mine: 'boolean', preview: 'string', hasPhoto: 'boolean', sentAt: Instant }).or('null'),
  /** False once the two no longer share a class. */
  can: { write: 'boolean' },
});
export type Thread = typeof Thread.infer;

export const messageEndpoints = defineEndpoints({
  'GET /api/contacts': {
    summary: 'The people whom the viewer may message',
    query: type({ 'search?': Search, 'classId?': Id, 'offset?': QueryNumber }),
    reply: type({ items: Contact.array(), total: 'number' }),
  },
  'GET /api/threads': {
    summary: 'The inbox, latest first',
    query: type({ 'before?': Cursor }),
    reply: type({ items: Thread.array(), next: 'string | null' }),
  },
  'GET /api/unread': { summary: 'How many messages wait in the active role', reply: type({ messages: 'number' }) },
  'POST /api/threads': {
    summary: 'The thread with a person, made if need be',
    body: type({ userId: Id }),
    reply: Thread,
  },
  'GET /api/threads/:threadId': { summary: 'One thread', reply: Thread },
  'GET /api/threads/:threadId/messages': {
    summary: 'Up to 50 messages, oldest first: the latest, those before a sequence number, or those after one',
    query: type({ 'before?': QueryNumber, 'after?': QueryNumber }),
    reply: type({ items: Message.array(), lastSeq: 'number' }),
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
});
