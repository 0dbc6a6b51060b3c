import { type RawBuilder, sql } from 'kysely';
import { audit } from '../../platform/audit';
import type { Change } from '../../platform/change';
import { DAY } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { deleteDependents, deleteWithDependents } from '../../platform/database/dependents';
import type { Job } from '../../platform/events/job';
import { releaseAttachments, sweepAttachments } from '../announcements/attachments';
import { sweepWordings } from '../answers/wordings';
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

function endOf(classes: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select max(archived_at) from classes where id in (${classes}))`;
}

/** Threads outlast classes, so it is by date: what was written at the school before that year ended. */
async function expireMessages(change: Change, schoolId: string, classes: RawBuilder<unknown>): Promise<void> {
  const { tx } = change;
  const yearEnd = endOf(classes);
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

async function deletePosts(change: Change, postIds: string[]): Promise<void> {
  const { tx } = change;
  const photoIds = await idsOf(tx, sql`select photo_id from post_photos where post_id = any (${postIds}::uuid[])`);
  await releaseAttachments(tx, postIds);
  await deleteWithDependents(tx, 'posts', postIds);
  await discardUnheldPhotos(change, photoIds);
}

/** Notes and announcements that belong to no class. A district's announcement goes once each school has let go of it. */
async function expireSchoolWide(change: Change, schoolId: string, until: RawBuilder<unknown>): Promise<void> {
  const { tx } = change;
  await sql`delete from attendance_notes where school_id = ${schoolId} and created_at <= ${until}
    and student_id not in (select student_id from record_holds)`.execute(tx);
  const { rows } = await sql<{ id: string }>`
    delete from post_schools a where school_id = ${schoolId} and posted_at <= ${until} and post_id not in (
      select h.post_id from access.held_answers h join enrollments e on e.student_id = h.student_id
      join classes c on c.id = e.class_id where c.school_id = ${schoolId})
    returning post_id as id`.execute(tx);
  const dropped = sql`select unnest(${rows.map(({ id }) => id)}::uuid[])`;
  await deletePosts(change, await idsOf(tx, sql`${dropped} except select post_id from post_schools`));
}

/** An answer goes with its child's year, also where its announcement was deleted or is kept for someone else. */
async function expireAnswers(tx: Db, classes: RawBuilder<unknown>): Promise<void> {
  await sql`
    delete from answers a
    where student_id in (select student_id from enrollments where class_id in (${classes})) and signed_at <= ${endOf(classes)}
      and not exists (
        select from enrollments e join classes kept on kept.id = e.class_id
        where e.student_id = a.student_id and kept.id not in (${classes}) and kept.created_at <= a.signed_at)`.execute(
    tx,
  );
}

/** A story or an event that another class shares stays for that class. */
async function expireClasses(change: Change, classes: RawBuilder<unknown>): Promise<void> {
  const { tx } = change;
  const photoIds = await idsOf(
    tx,
    sql`select p.photo_id from album_photos p join albums a on a.id = p.album_id where a.class_id in (${classes})
      union select photo_id from wishlist_items where class_id in (${classes})`,
  );
  const theirsAlone = (audiences: string, key: string): Promise<string[]> => {
    const shown = sql`select ${sql.ref(key)} from ${sql.table(audiences)} where class_id`;
    return idsOf(tx, sql`${shown} in (${classes}) except ${shown} not in (${classes})`);
  };
  await expireAnswers(tx, classes);
  await deletePosts(change, await theirsAlone('post_audiences', 'post_id'));
  await deleteWithDependents(tx, 'calendar_events', await theirsAlone('event_classes', 'event_id'));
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
  // A school without classes has no year to end.
  const classless = sql`(select ${cutoff} where not exists (select from classes where school_id = ${schoolId}))`;
  await expireSchoolWide(change, schoolId, sql`coalesce(${endOf(among(expired))}, ${classless})`);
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
    for (const sweep of [sweepAttachments, sweepWordings]) await sweep.run(app, {});
  },
};
