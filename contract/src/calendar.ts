import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Day, Id, Instant, Name, Named, optionalText, ScopeQuery, TimeOfDay } from './fields';
import { limits } from './limits';

export const EventType = type("'trip' | 'conference' | 'party' | 'volunteer' | 'other'");
export type EventType = typeof EventType.infer;

const Answer = type("'yes' | 'no' | 'maybe'");
export const Rsvp = type({ answer: Answer, guests: '0 <= number.integer <= 20' });
export type Rsvp = typeof Rsvp.infer;

/** Days and times are on the school's wall clock. */
export const EventContent = type({
  type: EventType,
  title: Name,
  location: optionalText(200),
  notes: optionalText(limits.text),
  startDay: Day,
  /** The last day, itself included. */
  endDay: Day,
  /** Null for an all-day event. */
  hours: type({ starts: TimeOfDay, ends: TimeOfDay }).or('null'),
  /** Before the start, which for an all-day event is midnight. */
  reminderMinutes: '0 <= number.integer <= 20160 | null',
  /** Jobs for volunteers, under ids made by the caller. */
  jobs: type({ id: Id, label: Name, capacity: '1 <= number.integer <= 200' })
    .array()
    .atMostLength(limits.volunteerJobs),
  /** For conferences: cuts each day's hours into slots of this length, which families book. */
  slotMinutes: '5 <= number.integer <= 120 | null',
});
export type EventContent = typeof EventContent.infer;

export const Slot = type({
  id: Id,
  label: 'string',
  /** For a conference slot. */
  time: type({ day: 'string', starts: 'string', ends: 'string' }).or('null'),
  capacity: 'number',
  taken: 'number',
  /** A parent's own, or for teachers everyone's. */
  signups: type({ id: Id, name: 'string', child: Child.or('null') }).array(),
  /** It overlaps a conference that this parent has booked elsewhere. */
  clashes: 'boolean',
});
export type Slot = typeof Slot.infer;

export const CalendarEvent = type({
  id: Id,
  type: EventType,
  title: 'string',
  location: 'string',
  notes: 'string',
  lang: 'string',
  startDay: 'string',
  endDay: 'string',
  hours: type({ starts: 'string', ends: 'string' }).or('null'),
  timeZone: 'string',
  startsAt: Instant,
  endsAt: Instant,
  reminderMinutes: 'number | null',
  slotMinutes: 'number | null',
  cancelled: 'boolean',
  classes: Named.array(),
  children: Child.array(),
  rsvp: Rsvp.or('null'),
  counts: { yes: 'number', no: 'number', maybe: 'number', guests: 'number' },
  /** For teachers only. */
  answers: Rsvp.merge({ id: Id, name: 'string' }).array(),
  slots: Slot.array(),
  can: { edit: 'boolean', answer: 'boolean' },
});
export type CalendarEvent = typeof CalendarEvent.infer;

export const calendarEndpoints = defineEndpoints({
  'GET /api/events': {
    summary: 'The events that touch a range of days, soonest first, 500 at most',
    query: ScopeQuery.merge({ from: Day, to: Day }),
    reply: type({ items: CalendarEvent.array() }),
  },
  'POST /api/events': {
    summary: 'Create an event for one or more classes, under an id made by the caller. A repeat returns the first',
    body: EventContent.merge({ id: Id, classIds: Id.array().atLeastLength(1).atMostLength(limits.classesPerStory) }),
    reply: CalendarEvent,
  },
  'GET /api/events/:eventId': { summary: 'One event', reply: CalendarEvent },
  'PUT /api/events/:eventId': {
    summary: 'Edit an event. Those who answered are told of a new time or place',
    body: EventContent,
    reply: CalendarEvent,
  },
  'POST /api/events/:eventId/cancel': { summary: 'Cancel an event, and tell those who answered', reply: CalendarEvent },
  'PUT /api/events/:eventId/rsvp': { summary: 'Answer an event', body: Rsvp, reply: CalendarEvent },
  'PUT /api/slots/:slotId/signup': {
    summary:
      "Take a place in a slot. A repeat takes no second one. A conference needs the child, and moves that child's booking",
    body: type({ 'studentId?': Id }),
    reply: CalendarEvent,
  },
  'DELETE /api/signups/:signupId': {
    summary: "Give up a place, as its holder or the event's teacher",
    reply: CalendarEvent,
  },
});
