import type { CalendarEvent } from '@classroom/contract/calendar';

/** An event as it stands in the viewer's calendar. A family's conference stands once for each time that it booked. */
export interface Occasion extends Pick<CalendarEvent, 'startDay' | 'endDay' | 'hours' | 'children'> {
  key: string;
  event: CalendarEvent;
  booked?: boolean;
}

function occasionsOf(event: CalendarEvent, isParent: boolean): Occasion[] {
  const { id, startDay, endDay, hours, children, slots } = event;
  const booked = slots.flatMap(({ id: key, time, signups: [own] }) =>
    isParent && time && own?.child
      ? [{ key, event, booked: true, startDay: time.day, endDay: time.day, hours: time, children: [own.child] }]
      : [],
  );
  if (booked.length === 0) return [{ key: id, event, startDay, endDay, hours, children }];
  const unbooked = children.filter((child) => !booked.some((each) => each.children[0]?.id === child.id));
  return unbooked.length > 0 ? [...booked, { key: id, event, startDay, endDay, hours, children: unbooked }] : booked;
}

const startOf = ({ startDay, hours }: Occasion): string => `${startDay} ${hours?.starts ?? ''}`;

/** Soonest first, with all-day events at the head of their day. */
export function occasionsAmong(events: CalendarEvent[], isParent: boolean): Occasion[] {
  return events
    .flatMap((event) => occasionsOf(event, isParent))
    .sort((a, b) => Number(startOf(a) > startOf(b)) - Number(startOf(a) < startOf(b)));
}
