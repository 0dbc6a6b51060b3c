import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Day, Id, Instant, optionalText, TimeOfDay } from './fields';
import { limits } from './limits';

// A note holds codes and a name, and no sentences, so every reader has it in their own language.

export const NoteKind = type("'absent' | 'late' | 'pickup'");
export type NoteKind = typeof NoteKind.infer;

export const NoteReason = type("'sick' | 'appointment' | 'family' | 'transport'");
export type NoteReason = typeof NoteReason.infer;

export const AttendanceNote = type({
  id: Id,
  child: Child,
  classNames: 'string[]',
  kind: NoteKind,
  day: 'string',
  time: 'string | null',
  reason: NoteReason.or('null'),
  pickupBy: 'string',
  authorName: 'string',
  createdAt: Instant,
  /** Who in the office confirmed it. */
  confirmedBy: 'string | null',
  withdrawn: 'boolean',
  can: { confirm: 'boolean', withdraw: 'boolean' },
});
export type AttendanceNote = typeof AttendanceNote.infer;

export const attendanceEndpoints = defineEndpoints({
  'GET /api/attendance-notes': {
    summary: "One day's absence, late and pickup notes, today's by default. A parent gets their own from that day on",
    query: type({ 'day?': Day }),
    reply: type({ today: 'string', items: AttendanceNote.array() }),
  },
  'POST /api/attendance-notes': {
    summary: 'Tell the school, under an id made by the caller. It replaces their note of the same kind, child and day',
    body: type({
      id: Id,
      studentId: Id,
      kind: NoteKind,
      day: Day,
      'time?': TimeOfDay,
      'reason?': NoteReason,
      'pickupBy?': optionalText(limits.name),
    }),
  },
  'PUT /api/attendance-notes/:noteId/confirmation': { summary: 'Confirm a note, as the office' },
  'DELETE /api/attendance-notes/:noteId': { summary: 'Withdraw a note, as its author' },
});
