import { daysFrom, weekdayOf } from './days';

export interface TimedSlot {
  day: string;
  starts: string;
  ends: string;
}

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const timeOf = (minutes: number): string =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** Back-to-back slots within the same hours of each day. A range that holds weekdays skips its weekends. */
export function conferenceSlots(
  startDay: string,
  endDay: string,
  hours: { starts: string; ends: string },
  length: number,
): TimedSlot[] {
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
