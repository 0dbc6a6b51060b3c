import type { I18n } from '@lingui/core';
import type { NoticeKind } from '../../platform/events/notice';

export interface When {
  title: string;
  startsAt: string;
  timeZone: string;
  allDay: boolean;
}

function worded(i18n: I18n, { title, startsAt, timeZone, allDay }: When): { title: string; when: string } {
  const time = allDay ? {} : ({ hour: 'numeric', minute: '2-digit' } as const);
  return {
    title,
    when: i18n.date(new Date(startsAt), { weekday: 'short', month: 'short', day: 'numeric', ...time, timeZone }),
  };
}

export const eventAdded: NoticeKind<When> = {
  name: 'event_added',
  topic: 'calendar',
  word: (i18n, params) =>
    i18n._({ id: 'notice.event_added', message: 'New event: {title}, {when}', values: worded(i18n, params) }),
};

export const eventChanged: NoticeKind<When> = {
  name: 'event_changed',
  topic: 'calendar',
  word: (i18n, params) =>
    i18n._({ id: 'notice.event_changed', message: 'New time or place: {title}, {when}', values: worded(i18n, params) }),
};

export const eventCancelled: NoticeKind<When> = {
  name: 'event_cancelled',
  topic: 'calendar',
  word: (i18n, params) =>
    i18n._({ id: 'notice.event_cancelled', message: 'Cancelled: {title}, {when}', values: worded(i18n, params) }),
};

export const reminder: NoticeKind<When> = {
  name: 'event_reminder',
  topic: 'calendar',
  word: (i18n, params) =>
    i18n._({ id: 'notice.event_reminder', message: 'Reminder: {title}, {when}', values: worded(i18n, params) }),
};

export const slotTaken: NoticeKind<{ parent: string; title: string }> = {
  name: 'slot_taken',
  topic: 'signups',
  word: (i18n, values) => i18n._({ id: 'notice.slot_taken', message: '{parent} signed up for {title}', values }),
};

export const slotFreed: NoticeKind<{ title: string }> = {
  name: 'slot_freed',
  topic: 'signups',
  word: (i18n, values) =>
    i18n._({ id: 'notice.slot_freed', message: 'The teacher cancelled your sign-up for {title}', values }),
};

export const slotLeft: NoticeKind<{ parent: string; title: string }> = {
  name: 'slot_left',
  topic: 'signups',
  word: (i18n, values) => i18n._({ id: 'notice.slot_left', message: '{parent} withdrew from {title}', values }),
};
