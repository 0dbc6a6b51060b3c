import type { Thread } from '@classroom/contract/messages';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ThreadReader } from '@/sync/threads/ThreadReader';

/** On a poor connection, what is cached shows after this long, wherever the thread then turns out to start. */
const PATIENCE_MS = 1_500;

/** How a thread stood when it was opened. The unread marker stays there while the thread is read. */
export interface Opening {
  readSeq: number;
  lastSeq: number;
  /** The message to start at: one that a search found, or the first unread. Otherwise the thread starts at its end. */
  startSeq?: number;
  foundSeq?: number;
}

type Sources = {
  thread: Thread | undefined;
  refreshThread(): Promise<void>;
  reader: ThreadReader;
  foundSeq: number | undefined;
};

/** Decides where a thread starts, from the server's read mark, since the cached one misses what came while the app was closed. */
export function useOpening({ thread, refreshThread, reader, foundSeq }: Sources): {
  opening?: Opening;
  waiting: boolean;
} {
  const [asked, setAsked] = useState(false);
  const [patient, setPatient] = useState(true);
  const [opening, setOpening] = useState<Opening>();
  const startSeq = foundSeq ?? (thread?.unread ? thread.readSeq + 1 : undefined);

  const ask = useEffectEvent(() => refreshThread().finally(() => setAsked(true)));
  useEffect(() => {
    ask().catch(() => undefined);
    const timer = setTimeout(() => setPatient(false), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  const open = useEffectEvent(async () => {
    if (!thread) return;
    if (startSeq) await reader.reach(startSeq);
    setOpening({ readSeq: thread.readSeq, lastSeq: thread.lastSeq, startSeq, foundSeq });
  });
  const known = asked && thread !== undefined;
  useEffect(() => {
    if (known) void open();
  }, [known]);

  return { opening, waiting: !opening && startSeq !== undefined && patient };
}
