import type { Channel, LiveEvent } from '@classroom/contract/live';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { createEmitter, type Emitter } from './emitter';

export const liveEvents = createEmitter<LiveEvent>();

/** Events may have been missed: the socket has just connected, or is down and it is time to poll. */
export const catchUps = createEmitter();

export function useEmitted<T>(emitter: Emitter<T>, handler: (value: T) => void): void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  useEffect(() => emitter.listen((value) => latest.current(value)), [emitter]);
}

/** To keep a query fresh, use its `staleOn` instead, which also covers missed events. */
export function useLiveEvent<C extends Channel>(
  channel: C,
  handler: (event: Extract<LiveEvent, { channel: C }>) => void,
): void {
  useEmitted(liveEvents, (event) => {
    if (event.channel === channel) handler(event as Extract<LiveEvent, { channel: C }>);
  });
}
