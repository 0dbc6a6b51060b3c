import type { EventType, Rsvp } from '@classroom/contract/calendar';
import type { TimedSlot } from '@classroom/contract/conferences';
import type { Role } from '@classroom/contract/roles';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface CalendarTables {
  calendarEvents: {
    id: string;
    authorId: string;
    type: EventType;
    title: string;
    location: string;
    notes: string;
    lang: string;
    timeZone: string;
    startDay: string;
    endDay: string;
    hours: Json<{ starts: string; ends: string }> | null;
    startsAt: Instant;
    endsAt: Instant;
    reminderMinutes: number | null;
    slotMinutes: number | null;
    cancelled: Generated<boolean>;
    revision: Generated<number>;
  };
  eventClasses: { eventId: string; classId: string };
  rsvps: Rsvp & { eventId: string; userId: string };
  slots: {
    id: string;
    eventId: string;
    label: string;
    capacity: number;
    position: number;
    time: Json<TimedSlot> | null;
    startsAt: Instant | null;
    endsAt: Instant | null;
  };
  signups: { id: Generated<string>; slotId: string; userId: string; studentId: string | null };
  calendarFeeds: { id: Generated<string>; userId: string; role: Role };

  'access.eventReaders': {
    archived: boolean;
    eventId: string;
    classId: string;
    userId: string;
    role: Role;
    studentId: string | null;
  };
  'access.eventEditors': { eventId: string; userId: string; role: Role };
}
