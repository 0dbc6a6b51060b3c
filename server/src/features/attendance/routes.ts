import { daysBetween } from '@classroom/contract/days';
import { fieldError } from '@classroom/contract/errors';
import { limits } from '@classroom/contract/limits';
import { sql } from 'kysely';
import { dayIn } from '../../platform/clock';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { noteConfirmed, noteSent, noteWithdrawn } from './notices';
import { accessChild, accessNote, loadNotes, schoolDayOf } from './queries';
import { announceNote, withdrawNote } from './withdrawing';

export const attendance: Feature = {
  notices: [noteSent, noteWithdrawn, noteConfirmed],
  routes: [
    route('GET /api/attendance-notes', async ({ app, actor, query }) => {
      const { schoolIds, today } = await schoolDayOf(app, actor);
      const day = query.day ?? today;
      const days =
        actor.role === 'parent' ? sql`n.author_id = ${actor.userId} and n.day >= ${day}` : sql`n.day = ${day}`;
      return {
        today,
        items: await loadNotes(app.db, actor, sql`n.school_id = any (${schoolIds}::uuid[]) and ${days}`),
      };
    }),

    route('POST /api/attendance-notes', ({ app, actor, body }) =>
      app.write(async (change) => {
        const { tx, now } = change;
        const { id, studentId, kind, day, reason } = body;
        const { firstName, schoolId, timeZone } = await accessChild(tx, actor, studentId);
        const ahead = daysBetween(dayIn(now, timeZone), day);
        if (ahead < (kind === 'pickup' ? 0 : -limits.noteDaysBack)) throw fieldError('day', 'time_passed');
        if (ahead > limits.noteDaysAhead) throw invalidField('day', 'too_far_ahead', limits.noteDaysAhead);

        const same = { studentId, authorId: actor.userId, kind, day };
        const details = {
          time: kind === 'absent' ? null : body.time,
          pickupBy: (kind === 'pickup' && body.pickupBy) || '',
        };
        const created = await tx
          .insertInto('attendanceNotes')
          .values({ id, ...same, ...details, schoolId, reason, createdAt: now })
          .onConflict((conflict) => conflict.doNothing())
          .returning('id')
          .executeTakeFirst();
        if (!created) return;
        await tx
          .updateTable('attendanceNotes')
          .set({ withdrawn: true })
          .where((eb) => eb.and(same))
          .where('id', '!=', id)
          .execute();
        announceNote(change, id);
        await change.notify(noteSent, {
          audience: { kind: 'note_staff', id },
          link: { type: 'note', id },
          params: { child: firstName, kind },
          actorId: actor.userId,
        });
      }),
    ),

    route('PUT /api/attendance-notes/:noteId/confirmation', ({ app, actor, params: { noteId: id } }) =>
      app.write(async (change) => {
        if (actor.role !== 'office' && actor.role !== 'principal') throw notFound();
        const note = await accessNote(change.tx, actor, id);
        const first = await change.tx
          .updateTable('attendanceNotes')
          .set({ confirmedBy: actor.userId })
          .where('id', '=', id)
          .where('confirmedBy', 'is', null)
          .returning('id')
          .executeTakeFirst();
        if (!first) return;
        announceNote(change, id);
        await change.notify(noteConfirmed, {
          audience: { kind: 'note_author', id },
          link: { type: 'note', id },
          params: { child: note.child.firstName },
        });
      }),
    ),

    route('DELETE /api/attendance-notes/:noteId', ({ app, actor, params: { noteId: id } }) =>
      app.write(async (change) => {
        const note = await accessNote(change.tx, actor, id);
        if (!note.can.withdraw) throw notFound();
        await withdrawNote(change, id, note.child.firstName, actor.userId);
      }),
    ),
  ],
};
