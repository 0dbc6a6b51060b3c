import type { ErrorCode, FieldProblems } from '@classroom/contract/errors';
import { isPassing, isRefusal } from '../failures';

// The queue's rules, as pure functions of what is on disk.

/** The waits before the three retries. Together they outlast a restart of the server. */
const RETRY_WAITS_MS = [2_000, 8_000, 20_000];
const LONGEST_WAIT_MS = 5 * 60_000;

/** How long a tab's claim on an item lasts unless it is renewed, and so how long a closed tab delays it. */
export const CLAIM_MS = 9_000;

export interface OutboxPhoto {
  /** From `keepPhoto`. */
  id: string;
  description?: string;
}

export interface Failure {
  code: ErrorCode | 'no_answer';
  /** True when the server said no, so that sending the same again is unlikely to help. */
  refused: boolean;
  /** The photo that was being sent. */
  photoId?: string;
  limit?: number;
  fields?: FieldProblems;
}

export interface NewItem<Kind extends string = string, Content = unknown> {
  /** The id that the server will store it under, which makes a repeat harmless. */
  id: string;
  kind: Kind;
  /** The items of a lane are sent in order. Lanes do not wait for each other. */
  lane: string;
  content: Content;
  photos: OutboxPhoto[];
}

export interface Item<Kind extends string = string, Content = unknown> extends NewItem<Kind, Content> {
  /** It is sent only while the account acts in the role that wrote it. */
  role: string;
  queuedAt: number;
  photosSent: number;
  failedAttempts: number;
  notBefore: number;
  claim?: { by: string; until: number };
  failure?: Failure;
}

/** A refused item steps aside. One that ran out of retries holds its lane, so that a retry keeps the order. */
export function laneHeads(items: Item[], role: string): Item[] {
  const heads = new Map<string, Item>();
  for (const item of items) {
    if (item.role === role && !item.failure?.refused && !heads.has(item.lane)) heads.set(item.lane, item);
  }
  return [...heads.values()];
}

/** When this sender may next try the item. A time too far ahead means that the device's clock was set back. */
export function dueAt({ notBefore, claim }: Item, sender: string, now: number): number {
  const claimedUntil = claim && claim.by !== sender && claim.until <= now + CLAIM_MS ? claim.until : 0;
  return Math.max(claimedUntil, notBefore <= now + LONGEST_WAIT_MS ? notBefore : 0);
}

export function afterFailedAttempt(item: Item, error: unknown, now: number, random: number): Item {
  const refusal = isRefusal(error) ? error : undefined;
  const wait = RETRY_WAITS_MS[item.failedAttempts];
  if (isPassing(error) && wait !== undefined) {
    const asked = Math.min((refusal?.details.retryAfterSeconds ?? 0) * 1000, LONGEST_WAIT_MS);
    const notBefore = now + Math.max(asked, wait * (0.75 + random / 2));
    return { ...item, claim: undefined, failedAttempts: item.failedAttempts + 1, notBefore };
  }
  const failure: Failure = {
    code: refusal?.code ?? 'no_answer',
    refused: !isPassing(error),
    photoId: item.photos[item.photosSent]?.id,
    limit: refusal?.details.limit,
    fields: refusal?.details.fields,
  };
  return { ...item, claim: undefined, failure };
}

/** Photos go again too, since the server does not keep unused ones for ever. */
export function requeued(item: Item): Item {
  return item.failure ? { ...item, failure: undefined, failedAttempts: 0, notBefore: 0, photosSent: 0 } : item;
}
