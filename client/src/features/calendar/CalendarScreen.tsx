import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { formatHeading, today } from '@/i18n/format';
import { useMe } from '@/sync/session';
import { useDraft } from '@/sync/useDraft';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { firstOfMonth, lastOfMonth, MonthGrid } from '@/ui/MonthGrid';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { Section, Sheet, useIsFlush } from '@/ui/Sheet';
import { space } from '@/ui/theme/metrics';
import { SyncRows } from '../calendarSync/SyncRows';
import { ScopeChips } from '../joining/ScopeSwitcher';
import { EventRow } from './EventRow';
import type { Occasion } from './occasions';
import { useOccasions, useUpcoming } from './useOccasions';

const isOn =
  (day: string) =>
  ({ startDay, endDay }: Occasion) =>
    startDay <= day && day <= endDay;

function Month({ day, onDay }: { day: string; onDay: (day: string) => void }) {
  const { t } = useLingui();
  const events = useOccasions(firstOfMonth(day), lastOfMonth(day));
  return (
    <>
      <Sheet>
        <MonthGrid
          month={day}
          onMonth={onDay}
          chosen={day}
          onChoose={onDay}
          countOn={(each) => events.data?.filter(isOn(each)).length ?? 0}
        />
      </Sheet>
      <Loaded query={events}>
        {(items) => (
          <Section title={formatHeading(day, 'day')}>
            {items.filter(isOn(day)).map((occasion) => (
              <EventRow key={occasion.key} occasion={occasion} />
            ))}
            {!items.some(isOn(day)) && <Row title={t`Nothing on this day`} />}
          </Section>
        )}
      </Loaded>
    </>
  );
}

function Upcoming() {
  const { t } = useLingui();
  return (
    <Loaded query={useUpcoming()}>
      {(items) => {
        if (items.length === 0)
          return (
            <EmptyState
              doodle="kite"
              title={t`Nothing coming up`}
              text={t`Trips, parties and conferences will appear here.`}
            />
          );
        return [...new Set(items.map(({ startDay }) => firstOfMonth(startDay)))].map((month) => (
          <Section key={month} title={formatHeading(month, 'month')}>
            {items
              .filter(({ startDay }) => firstOfMonth(startDay) === month)
              .map((occasion) => (
                <EventRow key={occasion.key} occasion={occasion} />
              ))}
          </Section>
        ));
      }}
    </Loaded>
  );
}

export function CalendarScreen() {
  const { t } = useLingui();
  const { can } = useMe();
  const [view, setView] = useDraft<'list' | 'month'>('calendar view', 'list');
  const [day, setDay] = useState(today);
  const href = view === 'month' ? `/calendar/new?day=${day}` : '/calendar/new';
  return (
    <Screen
      title={t`Calendar`}
      toolbar={<ScopeChips />}
      mainAction={can.post ? { label: t`New event`, icon: 'plus', href } : undefined}
    >
      <Column style={useIsFlush() && { paddingHorizontal: space.l, marginBottom: -space.s }}>
        <Segmented
          label={t`View`}
          options={[
            { value: 'list', label: t`List` },
            { value: 'month', label: t`Month` },
          ]}
          value={view}
          onChange={setView}
        />
      </Column>
      {view === 'month' ? <Month day={day} onDay={setDay} /> : <Upcoming />}
      <SyncRows />
    </Screen>
  );
}
