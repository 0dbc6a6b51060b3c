import { sql } from 'kysely';
import type { Change } from '../../platform/change';
import { noteWithdrawn } from './notices';

export function announceNote({ announce }: Change, id: string): void {
  announce({ kind: 'note', id }, { channel: 'attendance' });
}

export async function withdrawNote(change: Change, id: string, child: string, actorId?: string): Promise<void> {
  await change.tx.updateTable('attendanceNotes').set({ withdrawn: true }).where('id', '=', id).execute();
  announceNote(change, id);
  await change.notify(noteWithdrawn, {
    audience: { kind: 'note_staff', id },
    link: { type: 'note', id },
    params: { child },
    actorId,
  });
}

/** The office must not hand a child over on the word of someone who is no longer their guardian. Past days stay on record. */
export async function withdrawLapsedNotes(change: Change, authorId: string): Promise<void> {
  const { rows } = await sql<{ id: string; firstName: string }>`
    select n.id, st.first_name from students st
    join attendance_notes n on n.student_id = st.id join schools s on s.id = n.school_id
    where st.id in (select student_id from guardian_history where user_id = ${authorId})
      and n.author_id = ${authorId} and not n.withdrawn and n.day >= (${change.now}::timestamptz at time zone s.time_zone)::date
      and not exists (select from access.guardians g where g.user_id = n.author_id and g.student_id = n.student_id)`.execute(
    change.tx,
  );
  for (const { id, firstName } of rows) await withdrawNote(change, id, firstName);
}
