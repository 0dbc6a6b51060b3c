import type { CalendarEvent, EventType, Rsvp, Slot } from '@classroom/contract/calendar';
import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import { formatPlainDay, formatTimeOfDay } from '@/i18n/format';
import type { IconName } from '@/ui/icons/Icon';

export const eventLooks: Record<EventType, { label: MessageDescriptor; icon: IconName }> = {
  trip: { label: msg`Field trip`, icon: 'bus' },
  conference: { label: msg`Conferences`, icon: 'account-group-outline' },
  party: { label: msg`Party`, icon: 'party-popper' },
  volunteer: { label: msg`Volunteering`, icon: 'hand-heart-outline' },
  other: { label: msg`Other`, icon: 'calendar-outline' },
};

export function answerLabel(answer: Rsvp['answer']): string {
  return { yes: t`Yes`, maybe: t`Maybe`, no: t`No` }[answer];
}

export function describeHours({ starts, ends }: { starts: string; ends: string }): string {
  return `${formatTimeOfDay(starts)}–${formatTimeOfDay(ends)}`;
}

export function describeWhen({ startDay, endDay, hours, slotMinutes }: CalendarEvent, beforeHours = ' · '): string {
  const [first, last] = [formatPlainDay(startDay), formatPlainDay(endDay)];
  if (hours && startDay !== endDay && !slotMinutes)
    return `${first}, ${formatTimeOfDay(hours.starts)} – ${last}, ${formatTimeOfDay(hours.ends)}`;
  return `${startDay === endDay ? first : `${first} – ${last}`}${beforeHours}${hours ? describeHours(hours) : t`All day`}`;
}

export function slotName({ label, time }: Slot): string {
  return time ? `${formatPlainDay(time.day)}, ${describeHours(time)}` : label;
}

/** Minutes before the start, which for an all-day event is midnight. */
export function describeReminder(minutes: number, allDay: boolean): string {
  if (allDay && minutes % 60 === 0) {
    const days = Math.ceil(minutes / 1440);
    const time = formatTimeOfDay(`${String((days * 1440 - minutes) / 60).padStart(2, '0')}:00`);
    return plural(days, { one: `The day before, at ${time}`, other: `# days before, at ${time}` });
  }
  if (minutes >= 1440 && minutes % 1440 === 0)
    return plural(minutes / 1440, { one: '# day before', other: '# days before' });
  if (minutes >= 60 && minutes % 60 === 0)
    return plural(minutes / 60, { one: '# hour before', other: '# hours before' });
  return plural(minutes, { one: '# minute before', other: '# minutes before' });
}
