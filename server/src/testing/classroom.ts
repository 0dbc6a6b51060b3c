import { randomUUID } from 'node:crypto';
import type { Body } from '@classroom/contract/api';
import type { CalendarEvent, EventContent } from '@classroom/contract/calendar';
import type { Person, Room } from './people';

/** Far enough ahead to be open, whatever a test has done to the clock. */
export const anOuting: EventContent = {
  type: 'trip',
  title: 'Zoo',
  location: '',
  notes: '',
  startDay: '2090-05-12',
  endDay: '2090-05-12',
  hours: { starts: '09:00', ends: '10:00' },
  reminderMinutes: null,
  jobs: [],
  slotMinutes: null,
};

export function anEvent(
  { teacher, classId }: Room,
  event: Partial<Body<'POST /api/events'>> = {},
): Promise<CalendarEvent> {
  return teacher.api('POST /api/events', { body: { ...anOuting, id: randomUUID(), classIds: [classId], ...event } });
}

export function aJob(capacity: number): EventContent['jobs'][number] {
  return { id: randomUUID(), label: 'Drive', capacity };
}

export function signUp(by: Person, slotId: string, studentId?: string): Promise<CalendarEvent> {
  return by.api('PUT /api/slots/:slotId/signup', { params: { slotId }, body: { studentId } });
}

export function anItem({ teacher, classId }: Room, qtyNeeded = 3, itemId: string = randomUUID(), more = {}) {
  return teacher.api('PUT /api/wishlist/:itemId', {
    params: { itemId },
    body: { classId, name: 'Glue', qtyNeeded, photoId: null, ...more },
  });
}

export function claim(by: Person, itemId: string, qty: number, id: string = randomUUID()) {
  return by.api('POST /api/wishlist/:itemId/claims', { params: { itemId }, body: { id, qty } });
}

export async function aSkill(
  { teacher, classId }: Room,
  value: number,
  skillId: string = randomUUID(),
): Promise<string> {
  await teacher.api('PUT /api/classes/:classId/skills/:skillId', {
    params: { classId, skillId },
    body: { name: 'Kindness', value },
  });
  return skillId;
}

export async function award(
  { teacher, classId }: Room,
  skillId: string,
  studentIds: string[],
  more = {},
): Promise<string> {
  const body = { id: randomUUID(), skillId, studentIds, ...more };
  await teacher.api('POST /api/classes/:classId/awards', { params: { classId }, body });
  return body.id;
}
