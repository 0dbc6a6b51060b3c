import type { Reply } from '@classroom/contract/api';
import { addDays } from '@classroom/contract/days';
import { today } from '@/i18n/format';
import { type QueryResult, useQuery } from '@/sync/useQuery';
import { useScope } from '../joining/scope';
import { firstOfMonth } from './MonthGrid';

type Events = QueryResult<Reply<'GET /api/events'>>;

export function useEvents(from: string, to: string): Events {
  return useQuery(
    'GET /api/events',
    { query: { ...useScope().current.filter, from, to } },
    { staleOn: ['calendar', 'volunteer_slot'], keepPrevious: true },
  );
}

/** Asks from the first of the month, so that yesterday's cached answer still serves offline today. */
export function useUpcomingEvents(): Events {
  const from = firstOfMonth(today());
  const events = useEvents(from, addDays(from, 730));
  return { ...events, data: events.data && { items: events.data.items.filter(({ endDay }) => endDay >= today()) } };
}
