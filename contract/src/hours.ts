const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Times are HH:MM on the wall clock of a zone. A span that ends before it starts runs past midnight. */
export interface Hours {
  starts: string;
  ends: string;
  timeZone: string;
  /** From 0 for Sunday. Every day, if absent. */
  days?: number[];
}

export function isWithinHours({ starts, ends, timeZone, days }: Hours, instant: string | number): boolean {
  const at = new Date(instant);
  const time = at.toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  const day = WEEKDAYS.indexOf(at.toLocaleDateString('en-US', { timeZone, weekday: 'short' }));
  if (days && !days.includes(day)) return false;
  return starts <= ends ? starts <= time && time < ends : starts <= time || time < ends;
}
