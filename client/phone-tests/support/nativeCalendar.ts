// The native half of expo-calendar, kept in memory.

export const phone = { calendars: [], events: new Map(), nextId: 0 };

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
  getCalendars: async () => phone.calendars,
  getEventById: async (id) => phone.events.get(id) ?? Promise.reject(new Error('No such event')),
  async createCalendar(details) {
    const calendar = Object.assign(new ExpoCalendar(), details, { id: `calendar ${phone.nextId++}` });
    phone.calendars.push(calendar);
    return calendar;
  },
};
