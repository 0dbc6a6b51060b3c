import type { Message } from './messages';

export const LIVE_PATH = '/api/live';

/** The server closes a socket with this code when its login ends. */
export const CLOSE_SIGNED_OUT = 4401;

/** What changed. But for messages, an event only names it, and the client reads it again. */
export type LiveEvent =
  /** The reader's own roles, classes or requests. What is no longer theirs must leave the device. */
  | { channel: 'access' }
  | { channel: 'roster'; classId: string }
  | { channel: 'imports'; importId: string }
  | { channel: 'reports' }
  | { channel: 'stories'; storyId: string }
  /** Who has seen or answered a post. */
  | { channel: 'reach'; storyId: string }
  | { channel: 'scheduled' }
  | { channel: 'attendance' }
  | { channel: 'albums'; albumId: string }
  | { channel: 'calendar'; eventId: string }
  | { channel: 'volunteer_slot'; eventId: string }
  | { channel: 'claims'; classId: string }
  | { channel: 'points'; studentId?: string }
  /** Without `message`, fetch what follows the last one held. */
  | { channel: 'messages'; threadId: string; seq: number; message?: Message }
  /** Read status, or anything else about a thread but a new message. With `unsent`, a message was taken back. */
  | { channel: 'threads'; threadId: string; unsent?: true }
  /** The list has changed. With `alertId`, that notification is due to be shown. */
  | { channel: 'notifications'; alertId?: string };

export type Channel = LiveEvent['channel'];

/** `ready` follows connecting and each `subscribe`: from then on nothing is missed. */
export type ServerFrame = LiveEvent | { channel: 'ready' } | { channel: 'pong' };

/**
 * A socket starts with every event that its user may see. `subscribe` narrows that, and never widens it.
 * `ping` is for browsers, which cannot see the protocol's own.
 */
export type ClientFrame = { type: 'ping' } | { type: 'subscribe'; to: { channel: string; threadId?: string }[] };
