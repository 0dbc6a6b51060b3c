import type { NoteKind } from '@classroom/contract/attendance';
import type { NoticeKind } from '../../platform/events/notice';

export const noteSent: NoticeKind<{ child: string; kind: NoteKind }> = {
  name: 'attendance_note',
  topic: 'attendance',
  word: (i18n, values) =>
    i18n._({
      id: 'notice.attendance_note',
      message:
        '{kind, select, absent {An absence note for {child}} late {A late note for {child}} other {A pickup note for {child}}}',
      values,
    }),
};

export const noteWithdrawn: NoticeKind<{ child: string }> = {
  name: 'attendance_note_withdrawn',
  topic: 'attendance',
  word: (i18n, values) =>
    i18n._({ id: 'notice.attendance_note_withdrawn', message: 'A note for {child} was withdrawn', values }),
};

export const noteConfirmed: NoticeKind<{ child: string }> = {
  name: 'attendance_note_confirmed',
  topic: 'attendance',
  word: (i18n, values) =>
    i18n._({ id: 'notice.attendance_note_confirmed', message: 'The office confirmed your note for {child}', values }),
};
