import { addDays } from '@classroom/contract/days';
import { today } from '@/i18n/format';
import { useMe } from '@/sync/session';
import { type QueryResult, useQuery } from '@/sync/useQuery';
import { firstOfMonth } from '@/ui/MonthGrid';
import { useScope } from '../joining/scope';
import { type Occasion, occasionsAmong } from './occasions';

type Occasions = Omit<QueryResult<Occasion[]>, 'set'>;

export function useOccasions(from: string, to: string): Occasions {
  const isParent = useMe().role === 'parent';
  const events = useQuery(
    'GET /api/events',
    { query: { ...useScope().current.filter, from, to } },
    { staleOn: ['calendar', 'volunteer_slot'], keepPrevious: true },
  );
  return { ...events, data: events.data && occasionsAmong(events.data.items, isParent) };
}

/** Asks from the first of the month, so that yesterday's cached answer still serves offline today. */
export function useUpcoming(): Occasions {
  const from = firstOfMonth(today());
  const occasions = useOccasions(from, addDays(from, 730));
  return { ...occasions, data: occasions.data?.filter(({ endDay }) => endDay >= today()) };
}
