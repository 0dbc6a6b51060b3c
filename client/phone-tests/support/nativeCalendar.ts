// The native half of expo-calendar, kept in memory. It receives dates as ISO strings.

import { Platform } from 'react-native';

export const phone = { calendars: [], events: new Map(), nextId: 0 };

/** The days on which each system shows an all-day entry: Android reads UTC with an exclusive end, iOS the device's own days. */
export function daysShown({ startDate, endDate }) {
  const timeZone = Platform.OS === 'android' ? 'UTC' : undefined;
  const last = new Date(Date.parse(endDate) - (Platform.OS === 'android' ? 1 : 0));
  return [new Date(startDate), last].map((instant) => instant.toLocaleDateString('sv', { timeZone }));
}

class ExpoCalendarEvent {
  async update(changes) {
    Object.assign(this, changes);
  }

  async delete() {
    phone.events.delete(this.id);
  }
}

class ExpoCalendar {
  async createEvent(fields) {
    const event = Object.assign(new ExpoCalendarEvent(), fields, { id: `event ${phone.nextId++}` });
    phone.events.set(event.id, event);
    return event;
  }

  async delete() {
    phone.calendars = [];
    phone.events.clear();
  }
}

export default {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  getCalendarPermissions: async () => ({ granted: true }),
  requestCalendarPermissions: async () => ({ granted: true }),
  getCalendars: async () => phone.calendars,
  getEventById: async (id) => phone.events.get(id) ?? Promise.reject(new Error('No such event')),
  async createCalendar(details) {
    const calendar = Object.assign(new ExpoCalendar(), details, { id: `calendar ${phone.nextId++}` });
    phone.calendars.push(calendar);
    return calendar;
  },
};
