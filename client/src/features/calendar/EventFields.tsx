import type { EventContent, EventType } from '@classroom/contract/calendar';
import { conferenceSlots, movedTo } from '@classroom/contract/conferences';
import { addDays, daysBetween } from '@classroom/contract/days';
import { limits } from '@classroom/contract/limits';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { newId } from '@/device/ids';
import { Button, IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { DaySelect } from '@/ui/DaySelect';
import { DiscardButton } from '@/ui/DiscardButton';
import { FormError } from '@/ui/form/FormError';
import type { Form } from '@/ui/form/useForm';
import { Column, Inline, Pair } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { Screen } from '@/ui/Screen';
import { Select } from '@/ui/Select';
import { Section, Sheet } from '@/ui/Sheet';
import { Stepper } from '@/ui/Stepper';
import { TextField } from '@/ui/TextField';
import { TimeSelect } from '@/ui/TimeSelect';
import { space } from '@/ui/theme/metrics';
import { CheckboxRow } from '@/ui/toggles';
import { describeReminder, eventLooks } from './words';

type Props = { form: Form<EventContent> };

const REMINDERS = { timed: [30, 60, 120, 1_440, 10_080], allDay: [360, 900, 9_540] };
const AFTERNOON = { starts: '15:00', ends: '18:00' };

function When({ form }: Props) {
  const { t } = useLingui();
  const [start, end, hours, reminder, slotMinutes] = [
    form.field('startDay'),
    form.field('endDay'),
    form.field('hours'),
    form.field('reminderMinutes'),
    form.field('slotMinutes'),
  ];
  const times = hours.value;
  const reminders = [
    ...new Set([...REMINDERS[times ? 'timed' : 'allDay'], ...(reminder.value === null ? [] : [reminder.value])]),
  ];
  const slotCount =
    times && slotMinutes.value && end.value >= start.value
      ? conferenceSlots(start.value, end.value, times, slotMinutes.value).length
      : 0;

  // By this device's clock, which for a teacher is nearly always the school's.
  const startsAt = new Date(`${start.value}T${times?.starts ?? '00:00'}`).getTime();
  const tooLateToRemind =
    reminder.value !== null && !slotMinutes.value && startsAt - reminder.value * 60_000 < Date.now();

  function moveStart(day: string) {
    end.onChange(addDays(day, Math.max(0, daysBetween(start.value, end.value))));
    start.onChange(day);
  }

  function setAllDay(allDay: boolean) {
    hours.onChange(allDay ? null : { starts: '09:00', ends: '10:00' });
    if (reminder.value !== null) reminder.onChange(allDay ? 360 : 1_440);
  }

  return (
    <Sheet padded>
      <Pair>
        <DaySelect label={t`First day`} {...start} onChange={moveStart} />
        <DaySelect label={t`Last day`} {...end} />
      </Pair>
      {!slotMinutes.value && (
        <CheckboxRow
          title={t`All day`}
          value={!times}
          onChange={setAllDay}
          style={{ marginHorizontal: -space.l, marginVertical: -space.s }}
        />
      )}
      {times && (
        <Pair>
          <TimeSelect
            label={t`Starts`}
            value={times.starts}
            onChange={(starts) => hours.onChange(movedTo(times, starts))}
          />
          <TimeSelect
            label={t`Ends`}
            value={times.ends}
            error={hours.error}
            onChange={(ends) => hours.onChange({ ...times, ends })}
          />
        </Pair>
      )}
      {slotMinutes.value && (
        <Select
          label={t`Length of each conference`}
          hint={plural(slotCount, {
            one: 'That makes # time for families to book.',
            other: 'That makes # times for families to book.',
          })}
          error={slotMinutes.error}
          options={[10, 15, 20, 25, 30, 45, 60].map((minutes) => ({
            value: String(minutes),
            label: plural(minutes, { one: '# minute', other: '# minutes' }),
          }))}
          value={String(slotMinutes.value)}
          onChange={(minutes) => slotMinutes.onChange(Number(minutes))}
        />
      )}
      {!slotMinutes.value && slotMinutes.error && <Note tone="error" text={slotMinutes.error} />}
      <Select
        label={t`Reminder`}
        hint={tooLateToRemind ? t`That time has already passed. Choose a later one to remind families.` : undefined}
        options={[
          { value: 'null', label: t`None` },
          ...reminders.map((minutes) => ({ value: String(minutes), label: describeReminder(minutes, !times) })),
        ]}
        value={String(reminder.value)}
        onChange={(minutes) => reminder.onChange(minutes === 'null' ? null : Number(minutes))}
      />
    </Sheet>
  );
}

function Jobs({ form }: Props) {
  const { t } = useLingui();
  const { value: jobs, onChange, error } = form.field('jobs');
  const change = (id: string, part: object) => onChange(jobs.map((job) => (job.id === id ? { ...job, ...part } : job)));
  return (
    <Section title={t`Volunteers`}>
      {jobs.map(({ id, label, capacity }, index) => (
        <Column key={id} padded gap="m">
          <TextField
            label={t`Job`}
            value={label}
            error={form.problems[`jobs.${index}.label`] && error}
            onChange={(typed) => change(id, { label: typed })}
          />
          <Inline style={{ justifyContent: 'space-between', alignItems: 'flex-end' }}>
            <Stepper
              label={t`People needed`}
              min={1}
              max={200}
              value={capacity}
              onChange={(count) => change(id, { capacity: count })}
            />
            <IconButton
              icon="delete-outline"
              label={t`Remove this job`}
              onPress={() => onChange(jobs.filter((job) => job.id !== id))}
            />
          </Inline>
        </Column>
      ))}
      {form.problems.jobs && <Note tone="error" text={error} />}
      {jobs.length < limits.volunteerJobs && (
        <Button
          label={t`Add a job`}
          icon="plus"
          variant="text"
          onPress={() => onChange([...jobs, { id: newId(), label: '', capacity: 2 }])}
        />
      )}
    </Section>
  );
}

/** The screen that both creates and edits an event. `children` is the choice of classes. */
export function EventFields({
  form,
  title,
  action,
  onDiscard,
  children,
}: Props & { title: string; action: string; onDiscard?: () => void; children?: ReactNode }) {
  const { t } = useLingui();
  const { type, hours, jobs, slotMinutes } = form.values;

  function setType(chosen: EventType) {
    form.field('type').onChange(chosen);
    form.field('slotMinutes').onChange(chosen === 'conference' ? (slotMinutes ?? 20) : null);
    if (chosen === 'conference' && type !== chosen)
      form.field('hours').onChange(form.values.title && hours ? hours : AFTERNOON);
    if (chosen === 'volunteer' && jobs.length === 0)
      form.field('jobs').onChange([{ id: newId(), label: '', capacity: 2 }]);
    if (chosen !== 'volunteer') form.field('jobs').onChange(jobs.filter((job) => job.label !== ''));
  }

  return (
    <Screen
      title={title}
      back="/calendar"
      actions={onDiscard && <DiscardButton disabled={form.busy} onDiscard={onDiscard} />}
      footer={
        <Column padded gap="s">
          <FormError form={form} />
          {!form.error && Object.keys(form.problems).length > 0 && (
            <Note tone="error" text={t`Something above needs another look.`} />
          )}
          <Button label={action} busy={form.busy} onPress={form.submit} />
        </Column>
      }
    >
      <Sheet padded>
        <Inline wrap role="radiogroup" aria-label={t`Kind of event`}>
          {(Object.keys(eventLooks) as EventType[]).map((each) => (
            <Chip
              key={each}
              role="radio"
              label={t(eventLooks[each].label)}
              icon={eventLooks[each].icon}
              selected={each === type}
              onPress={() => setType(each)}
            />
          ))}
        </Inline>
        <TextField label={t`Title`} {...form.text('title')} onSubmitEditing={undefined} />
        {children}
      </Sheet>
      <When form={form} />
      <Sheet padded>
        <TextField label={t`Location`} {...form.text('location')} onSubmitEditing={undefined} />
        <TextField label={t`Notes`} multiline limit={limits.text} {...form.text('notes')} onSubmitEditing={undefined} />
      </Sheet>
      {!slotMinutes && <Jobs form={form} />}
    </Screen>
  );
}
