import type { SyncEntry } from '@classroom/contract/calendarSync';
import { addDays } from '@classroom/contract/days';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { storage } from '../storage';
import type { DeviceCalendar } from './types';

const TITLE = 'Classroom school events';
const KEY = 'deviceCalendar';

interface Mirror {
  calendarId: string;
  /** By each entry's uid. */
  written: Record<string, { eventId: string; entry: SyncEntry }>;
}

interface Times {
  allDay: boolean;
  startDate: Date;
  endDate: Date;
  timeZone?: string;
  endTimeZone?: string;
}

function localTime(day: string, hour: number, minute: number, second: number): Date {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
  return new Date(year, month - 1, date, hour, minute, second);
}

/** The module passes instants straight through, and each system has its own rule for which ones mean "all day". */
function timesOf({ days, startsAt, endsAt, timeZone }: SyncEntry): Times {
  if (!days)
    return {
      allDay: false,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone,
      ...(Platform.OS === 'android' && { endTimeZone: timeZone }),
    };
  if (Platform.OS === 'ios')
    return { allDay: true, startDate: localTime(days.first, 0, 0, 0), endDate: localTime(days.last, 23, 59, 59) };
  return {
    allDay: true,
    startDate: new Date(days.first),
    endDate: new Date(addDays(days.last, 1)),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  };
}

async function ownCalendars(): Promise<Calendar.ExpoCalendar[]> {
  return (await Calendar.getCalendars(Calendar.EntityTypes.EVENT)).filter(({ title }) => title === TITLE);
}

/** Without our notes on what is in it (after a reinstall, or a sync cut short), a calendar is made anew, so nothing doubles. */
async function openCalendar(): Promise<{ calendar: Calendar.ExpoCalendar; written: Mirror['written'] }> {
  const [saved, existing] = [await storage.get<Mirror>(KEY), await ownCalendars()];
  const kept = existing.find(({ id }) => id === saved?.calendarId);
  if (kept && saved) return { calendar: kept, written: saved.written };
  for (const stale of existing) await stale.delete();
  const android = {
    name: TITLE,
    ownerAccount: TITLE,
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    source: { name: TITLE, isLocalAccount: true, type: 'LOCAL' },
  };
  const calendar = await Calendar.createCalendar({
    title: TITLE,
    color: '#1B6450',
    ...(Platform.OS === 'ios' ? { entityType: Calendar.EntityTypes.EVENT } : android),
  });
  return { calendar, written: {} };
}

/** Nothing, if the person has deleted it. */
function findEvent(eventId: string): Promise<Calendar.ExpoCalendarEvent | undefined> {
  return Calendar.ExpoCalendarEvent.get(eventId).catch(() => undefined);
}

async function write(
  calendar: Calendar.ExpoCalendar,
  entry: SyncEntry,
  before: Mirror['written'][string] | undefined,
): Promise<string> {
  if (before && JSON.stringify(before.entry) === JSON.stringify(entry)) return before.eventId;
  const { endTimeZone, ...details } = {
    title: entry.title,
    location: entry.location,
    notes: entry.notes,
    ...timesOf(entry),
  };
  const event = before && (await findEvent(before.eventId));
  // An update cannot change the end's zone, which differs between timed and all-day entries.
  if (event && Boolean(before.entry.days) === Boolean(entry.days)) {
    await event.update(details);
    return event.id;
  }
  await event?.delete();
  return (await calendar.createEvent({ ...details, ...(endTimeZone && { endTimeZone }) })).id;
}

export const deviceCalendar: DeviceCalendar | undefined = {
  askAccess: async () => (await Calendar.requestCalendarPermissions()).granted,

  async mirror(entries) {
    const { calendar, written: before } = await openCalendar();
    await storage.remove(KEY);
    const written: Mirror['written'] = {};
    for (const entry of entries)
      written[entry.uid] = { entry, eventId: await write(calendar, entry, before[entry.uid]) };
    for (const [uid, { eventId }] of Object.entries(before))
      if (!written[uid]) await (await findEvent(eventId))?.delete();
    await storage.set(KEY, { calendarId: calendar.id, written } satisfies Mirror);
  },

  async remove() {
    await storage.remove(KEY);
    if (!(await Calendar.getCalendarPermissions()).granted) return;
    for (const calendar of await ownCalendars()) await calendar.delete();
  },
};
