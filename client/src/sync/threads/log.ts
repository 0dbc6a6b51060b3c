import type { Message } from '@classroom/contract/messages';

/** What the device holds of one thread. Every function here is pure, and harmless to repeat. */
export interface Log {
  /** Oldest first, one for each `seq`. */
  messages: Message[];
  /** Nothing is missing between the first message and this `seq`. Null until a page has been read. */
  through: number | null;
  /** The highest `seq` heard of. */
  lastSeq: number;
}

export interface Page {
  items: Message[];
  lastSeq: number;
  unsentSeqs?: number[];
}

/** Further behind than this, the latest page replaces what is held. The rest is then loaded by scrolling. */
const MAX_CATCH_UP = 500;

export const emptyLog: Log = { messages: [], through: null, lastSeq: 0 };

function merged(log: Log, incoming: Message[], lastSeq: number): Log {
  const bySeq = new Map([...log.messages, ...incoming].map((message) => [message.seq, message]));
  let { through } = log;
  while (through !== null && bySeq.has(through + 1)) through += 1;
  const messages = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  return { messages, through, lastSeq: Math.max(log.lastSeq, lastSeq) };
}

/** A socket event, or the reply to a send. */
export function withEvent(log: Log, seq: number, message?: Message): Log {
  // A late copy of an old message would sit above a hole that nothing fills.
  const isNew = message && (log.through === null || seq > log.through);
  return merged(log, isNew ? [message] : [], seq);
}

export function withLatestPage(log: Log, { items, lastSeq }: Page): Log {
  const start = items[0]?.seq ?? lastSeq + 1;
  const end = items.at(-1)?.seq ?? lastSeq;
  if (log.through === null || start - log.through > MAX_CATCH_UP) {
    const newer = log.messages.filter(({ seq }) => seq > end);
    return merged({ ...log, messages: newer, through: end }, items, lastSeq);
  }
  // A page that was long on its way can end above the first message held.
  if (end + 1 < (log.messages[0]?.seq ?? 0) && end < log.through) return log;
  return merged(
    { ...log, through: start <= log.through + 1 ? Math.max(log.through, end) : log.through },
    items,
    lastSeq,
  );
}

export function withPageAfter(log: Log, after: number, { items, lastSeq }: Page): Log {
  if (log.through === null || after > log.through) return log;
  const through = Math.max(log.through, items.at(-1)?.seq ?? lastSeq);
  const from = log.messages[0]?.seq ?? 0;
  const fitting = after === log.through ? items : items.filter(({ seq }) => seq >= from);
  return merged({ ...log, through }, fitting, lastSeq);
}

export function withPageBefore(log: Log, before: number, { items, lastSeq }: Page): Log {
  return before >= (log.messages[0]?.seq ?? 0) ? merged(log, items, lastSeq) : log;
}

/** Blanks the messages that their senders have taken back, whenever that was. */
export function withoutUnsent(log: Log, { unsentSeqs = [] }: Page): Log {
  const seqs = new Set(unsentSeqs);
  const isStale = ({ seq, unsent }: Message): boolean => !unsent && seqs.has(seq);
  if (!log.messages.some(isStale)) return log;
  return {
    ...log,
    messages: log.messages.map((message) =>
      isStale(message) ? { ...message, unsent: true, body: '', photo: null } : message,
    ),
  };
}

export function isBehind({ through, lastSeq }: Log): boolean {
  return through === null || through < lastSeq;
}

/** The end of the log, to keep on disk. */
export function latestOf(log: Log, count: number): Log {
  return { ...log, messages: log.messages.slice(-count) };
}

/** The start of the log, which is behind if anything had to go. */
export function earliestOf(log: Log, count: number): Log {
  const firstDropped = log.messages[count];
  if (!firstDropped || log.through === null) return log;
  return { ...log, messages: log.messages.slice(0, count), through: Math.min(log.through, firstDropped.seq - 1) };
}

/** The outbox items that need a bubble of their own, because the log does not hold them yet. */
export function notYetIn<T extends { id: string }>(log: Pick<Log, 'messages'>, unsent: T[]): T[] {
  return unsent.filter(({ id }) => !log.messages.some((message) => message.id === id));
}
