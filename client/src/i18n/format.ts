/** Dates and numbers in the reader's locale, with only the parts of Intl that Hermes has. */
import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';

type Instant = string | number | Date;

const minute = 60_000;
const day = 24 * 60 * minute;

function format(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  return i18n.date(new Date(instant), options);
}

/** Midnights between the two, on this device's calendar. A day with a clock change still counts as one. */
function daysAgo(instant: Instant, now: Instant): number {
  const midnight = (value: Instant) => new Date(value).setHours(0, 0, 0, 0);
  return Math.round((midnight(now) - midnight(instant)) / day);
}

export function formatNumber(value: number): string {
  return i18n.number(value);
}

/** "3:05 PM" */
export function formatTime(instant: Instant): string {
  return format(instant, { hour: 'numeric', minute: '2-digit' });
}

/** "May 12", with the year when it is not this one. */
export function formatDate(instant: Instant, now: Instant = Date.now()): string {
  const thisYear = new Date(instant).getFullYear() === new Date(now).getFullYear();
  return format(instant, { month: 'short', day: 'numeric', ...(!thisYear && { year: 'numeric' }) });
}

/** "Today", "Yesterday", a weekday within the past week, else the date. */
export function formatDay(instant: Instant, now: Instant = Date.now()): string {
  const days = daysAgo(instant, now);
  if (days === 0) return t`Today`;
  if (days === 1) return t`Yesterday`;
  return days > 1 && days < 7 ? format(instant, { weekday: 'long' }) : formatDate(instant, now);
}

/** "Yesterday, 3:05 PM" */
export function formatDateTime(instant: Instant, now: Instant = Date.now()): string {
  const date = formatDay(instant, now);
  const time = formatTime(instant);
  return t`${date}, ${time}`;
}

/** The shortest useful "when", for a list: "Just now", "5 min ago", today's time, else the day. */
export function formatAgo(instant: Instant, now: Instant = Date.now()): string {
  const minutes = Math.floor((new Date(now).getTime() - new Date(instant).getTime()) / minute);
  if (minutes < 1) return t`Just now`;
  if (minutes < 60) return plural(minutes, { one: '# min ago', other: '# min ago' });
  return daysAgo(instant, now) === 0 ? formatTime(instant) : formatDay(instant, now);
}

/** "3:05 PM" for "15:05". */
export function formatTimeOfDay(time: string, { hourOnly = false } = {}): string {
  return format(`2000-01-01T${time}:00Z`, {
    hour: 'numeric',
    minute: hourOnly ? undefined : '2-digit',
    timeZone: 'UTC',
  });
}

/** "Mon" for 1, from 0 for Sunday. */
export function formatWeekday(weekday: number): string {
  return format(Date.UTC(2000, 0, 2 + weekday), { weekday: 'short', timeZone: 'UTC' });
}

/** A plain date. It parses as midnight UTC, so it is formatted in UTC too, which keeps it on its day for every reader. */
export function formatPlainDay(
  plainDay: string,
  options: Intl.DateTimeFormatOptions = { weekday: 'short', month: 'short', day: 'numeric' },
): string {
  return format(plainDay, { ...options, timeZone: 'UTC' });
}

/** A day or its month, to head a list. Spanish and Vietnamese give theirs in lower case. */
export function formatHeading(plainDay: string, of: 'day' | 'month'): string {
  const words = formatPlainDay(
    plainDay,
    of === 'day' ? { weekday: 'long', month: 'long', day: 'numeric' } : { month: 'long', year: 'numeric' },
  );
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** The plain date of an instant, on this device's calendar. */
export function localDayOf(instant: Date): string {
  return new Date(instant.getTime() - instant.getTimezoneOffset() * minute).toISOString().slice(0, 10);
}

export function today(): string {
  return localDayOf(new Date());
}

/** "+2" or "−1" */
export function formatSigned(value: number): string {
  return `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;
}
