import type { Body } from '@classroom/contract/api';
import type { CalendarEvent, EventContent } from '@classroom/contract/calendar';
import { addDays, isRealDay } from '@classroom/contract/days';
import { useLingui } from '@lingui/react/macro';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { newId } from '@/device/ids';
import { today } from '@/i18n/format';
import { useMe } from '@/sync/session';
import { useDraft } from '@/sync/useDraft';
import { updateCached, useQuery } from '@/sync/useQuery';
import { type Form, useForm } from '@/ui/form/useForm';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { goBack } from '@/ui/TopBar';
import { ClassChoice, useLikelyClassIds } from '../joining/ClassChoice';
import { EventFields } from './EventFields';

type Asked = { id?: string; day?: string; type?: string };

function blankEvent({ day, type }: Asked): EventContent {
  const startDay = day && isRealDay(day) ? day : addDays(today(), 1);
  const volunteers = type === 'volunteer';
  return {
    ...{ type: volunteers ? 'volunteer' : 'other', title: '', location: '', notes: '', startDay, endDay: startDay },
    ...{ hours: { starts: '09:00', ends: '10:00' }, reminderMinutes: 1_440, slotMinutes: null },
    jobs: volunteers ? [{ id: newId(), label: '', capacity: 2 }] : [],
  };
}

function NewEvent({ asked }: { asked: Asked }) {
  const { t } = useLingui();
  const classIds = useLikelyClassIds();
  const [draft, setDraft, clearDraft] = useDraft<Body<'POST /api/events'> | null>('event', null);
  const form = useForm('POST /api/events', {
    initial: draft?.title ? draft : { ...blankEvent(asked), id: newId(), classIds },
    onDone({ id }) {
      clearDraft();
      router.replace(`/calendar/${id}`);
    },
  });
  const { values, changed } = form;
  useEffect(() => (changed ? setDraft(values) : undefined), [values, changed, setDraft]);

  function discard() {
    clearDraft();
    goBack('/calendar');
  }

  return (
    <EventFields
      form={form as unknown as Form<EventContent>}
      title={t`New event`}
      action={t`Create event`}
      onDiscard={draft?.title ? discard : undefined}
    >
      <ClassChoice label={t`For`} {...form.field('classIds')} />
    </EventFields>
  );
}

function EditEvent({ event }: { event: CalendarEvent }) {
  const { t } = useLingui();
  const { type, title, location, notes, startDay, endDay, hours, reminderMinutes, slotMinutes } = event;
  const jobs = event.slots.filter(({ time }) => !time).map(({ id, label, capacity }) => ({ id, label, capacity }));
  const form = useForm('PUT /api/events/:eventId', {
    params: { eventId: event.id },
    initial: { type, title, location, notes, startDay, endDay, hours, reminderMinutes, slotMinutes, jobs },
    onDone(saved) {
      updateCached('GET /api/events/:eventId', (cached) => (cached.id === saved.id ? saved : cached));
      goBack(`/calendar/${saved.id}`);
    },
  });
  return <EventFields form={form} title={t`Edit event`} action={t`Save`} />;
}

export function EventFormScreen() {
  const { t } = useLingui();
  const { can } = useMe();
  const asked = useLocalSearchParams<Asked>();
  const query = useQuery('GET /api/events/:eventId', asked.id ? { params: { eventId: asked.id } } : null);
  if (!asked.id) return can.post ? <NewEvent asked={asked} /> : <Redirect href="/calendar" />;
  if (query.data) return <EditEvent event={query.data} />;
  return (
    <Screen title={t`Edit event`} back="/calendar">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
