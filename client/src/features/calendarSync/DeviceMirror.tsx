import { useEffect } from 'react';
import { deviceCalendar } from '@/device/calendar';
import { isRefusal } from '@/sync/api';
import { inBackground } from '@/sync/failures';
import { onSignOut, useMe } from '@/sync/session';
import { type Draft, useDraft } from '@/sync/useDraft';
import { useQuery } from '@/sync/useQuery';

let lastTurn: Promise<unknown> = Promise.resolve();

/** Two writers at once would double entries. */
export function inTurn(work: () => Promise<void> | undefined): Promise<void> {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

onSignOut(() => inTurn(() => deviceCalendar?.remove()));

/** The role whose events this device's calendar holds. Empty while sync is off. */
export function useMirroredRole(): Draft<string> {
  return useDraft('calendar sync');
}

/** Keeps the phone's calendar current while the app runs. It draws nothing. */
export function DeviceMirror() {
  const wanted = useMirroredRole()[0] === useMe().role && deviceCalendar !== undefined;
  const { data, error } = useQuery('GET /api/calendar-entries', wanted ? {} : null, {
    staleOn: ['calendar', 'volunteer_slot'],
  });
  const lapsed = isRefusal(error, 'premium_required');
  useEffect(() => {
    if (wanted && (data || lapsed))
      inBackground(inTurn(() => deviceCalendar?.mirror(lapsed ? [] : (data?.items ?? []))));
  }, [wanted, data, lapsed]);
  return null;
}
