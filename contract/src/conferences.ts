import { daysFrom, weekdayOf } from './days';

interface Hours {
  starts: string;
  ends: string;
}

export interface TimedSlot extends Hours {
  day: string;
}

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const timeOf = (minutes: number): string =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** Back-to-back slots within the same hours of each day. A range that holds weekdays skips its weekends. */
export function conferenceSlots(startDay: string, endDay: string, hours: Hours, length: number): TimedSlot[] {
  const days = daysFrom(startDay, endDay);
  const weekdays = days.filter((day) => weekdayOf(day) % 6 !== 0);
  const first = minutesOf(hours.starts);
  const count = Math.max(0, Math.floor((minutesOf(hours.ends) - first) / length));
  return (weekdays.length > 0 ? weekdays : days).flatMap((day) =>
    Array.from({ length: count }, (_, index) => ({
      day,
      starts: timeOf(first + index * length),
      ends: timeOf(first + (index + 1) * length),
    })),
  );
}

/** The same length from another start, ending by 23:59. Hours that have no length within one day keep their end. */
export function movedTo(hours: Hours, starts: string): Hours {
  const length = minutesOf(hours.ends) - minutesOf(hours.starts);
  return { starts, ends: length > 0 ? timeOf(Math.min(minutesOf(starts) + length, minutesOf('23:59'))) : hours.ends };
}
