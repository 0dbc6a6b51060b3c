import { type RawBuilder, sql } from 'kysely';
import { audit } from '../../platform/audit';
import type { Change } from '../../platform/change';
import { DAY } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { deleteDependents, deleteWithDependents } from '../../platform/database/dependents';
import type { Job } from '../../platform/events/job';
import { deleteAccount } from '../deletion/purge';
import { eraseMessages } from '../messages/erase';
import { discardUnheldPhotos } from '../photos/files';

export async function lockRecords(tx: Db, districtId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${`records ${districtId}`}))`.execute(tx);
}

async function idsOf(tx: Db, query: RawBuilder<unknown>): Promise<string[]> {
  const { rows } = await sql<{
    id: string;
  }>`select distinct id from (${query}) found (id) where id is not null`.execute(tx);
  return rows.map(({ id }) => id);
}

/** Threads outlast classes, so it is by date: what was written at the school before that year ended. */
async function expireMessages(change: Change, schoolId: string, classes: RawBuilder<unknown>): Promise<void> {
  const { tx } = change;
  const yearEnd = sql`(select max(archived_at) from classes where id in (${classes}))`;
  const threads = sql`
    select t.id from threads t left join classes c on c.id = t.class_id where coalesce(t.school_id, c.school_id) = ${schoolId}
    except select thread_id from access.held_threads`;
  await eraseMessages(change, sql`thread_id in (${threads}) and sent_at <= ${yearEnd}`);
  // A report holds a copy of what was reported.
  await sql`delete from reports where school_id = ${schoolId} and created_at <= ${yearEnd}
    and author_id not in (select user_id from access.held_people)`.execute(tx);
  const over = sql`select id from threads where id in (${threads})
    and (last_message_at <= ${yearEnd} or last_message_at is null and class_id in (${classes}))`;
  await deleteWithDependents(tx, 'threads', await idsOf(tx, over));
}

/** A story or an event that another class shares stays for that class. */
async function expireClasses(change: Change, classes: RawBuilder<unknown>): Promise<void> {
  const { tx } = change;
  const photoIds = await idsOf(
    tx,
    sql`select p.photo_id from post_photos p join post_audiences a on a.post_id = p.post_id where a.class_id in (${classes})
      union select p.photo_id from album_photos p join albums a on a.id = p.album_id where a.class_id in (${classes})
      union select photo_id from wishlist_items where class_id in (${classes})`,
  );
  for (const [table, audiences, key] of [
    ['posts', 'post_audiences', 'post_id'],
    ['calendar_events', 'event_classes', 'event_id'],
  ] as const) {
    const shown = sql`select ${sql.ref(key)} from ${sql.table(audiences)} where class_id`;
    await deleteWithDependents(
      tx,
      table,
      await idsOf(tx, sql`${shown} in (${classes}) except ${shown} not in (${classes})`),
    );
  }
  await deleteDependents(tx, 'classes', classes, ['threads']);
  await sql`delete from roster_records where record_id in (${classes})`.execute(tx);
  // A thread that goes on keeps the bare name of the class that it began in.
  await sql`delete from classes c where id in (${classes}) and not exists (select from threads where class_id = c.id)`.execute(
    tx,
  );
  await discardUnheldPhotos(change, photoIds);
}

/** Students who left that long ago and are in no class that is kept, with their sign-ins and their guardians who never joined. */
async function expireStudents(change: Change, schoolId: string, cutoff: RawBuilder<unknown>): Promise<number> {
  const { tx } = change;
  const ids = await idsOf(
    tx,
    sql`select id from students s where school_id = ${schoolId} and left_at < ${cutoff}
      and not exists (select from enrollments where student_id = s.id) and id not in (select student_id from record_holds)`,
  );
  const leaving = sql`any (${ids}::uuid[])`;
  const accountIds = await idsOf(
    tx,
    sql`select user_id from memberships where student_id = ${leaving}
      union (
        select g.user_id from guardianships g join users u on u.id = g.user_id and u.awaited where g.student_id = ${leaving}
        except select user_id from guardianships where not student_id = ${leaving}
        except select user_id from memberships where role <> 'parent'
      )`,
  );
  for (const userId of accountIds) await deleteAccount(change, userId);
  await sql`delete from roster_records where record_id = ${leaving}`.execute(tx);
  await deleteWithDependents(tx, 'students', ids);
  return ids.length;
}

async function expireSchool(
  change: Change,
  { id: schoolId, districtId }: { id: string; districtId: string },
): Promise<void> {
  const { tx, now } = change;
  await lockRecords(tx, districtId);
  const cutoff = sql`(select ${now}::timestamptz - make_interval(years => retention_years) from districts where id = ${districtId})`;
  const expired = await idsOf(
    tx,
    sql`select id from classes where school_id = ${schoolId} and archived_at < ${cutoff}`,
  );
  const among = (ids: string[]): RawBuilder<unknown> => sql`select unnest(${ids}::uuid[])`;
  const free = await idsOf(tx, sql`${among(expired)} except select class_id from access.held_classes`);
  const peopled = await idsOf(
    tx,
    sql`select class_id from enrollments where class_id in (${among(free)}) union select class_id from class_teachers where class_id in (${among(free)})`,
  );
  if (expired.length > 0) await expireMessages(change, schoolId, among(expired));
  if (free.length > 0) await expireClasses(change, among(free));
  const students = await expireStudents(change, schoolId, cutoff);
  if (peopled.length + students > 0)
    await audit(change, {
      actorId: null,
      action: 'retention_enforced',
      subjectId: schoolId,
      details: { classes: peopled.length, students },
    });
}

/** One school to a transaction. */
export const enforceRetention: Job = {
  name: 'enforce-retention',
  every: DAY,
  async run(app) {
    const schools = await app.db
      .selectFrom('schools as s')
      .innerJoin('districts as d', 'd.id', 's.districtId')
      .where('d.retentionYears', 'is not', null)
      .select(['s.id', 's.districtId'])
      .execute();
    for (const school of schools) await app.write((change) => expireSchool(change, school));
  },
};
