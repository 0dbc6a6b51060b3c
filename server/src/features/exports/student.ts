import type { Body } from '@classroom/contract/api';
import { type RawBuilder, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/route';
import { loadUser } from '../accounts/users';
import { barredRecordThreads } from '../custody/barred';
import { administeredSchools } from '../schools/access';
import { childName, type Dossier, type Reader, sheetOf, timeOf } from './dossier';
import { linksSheet, notesSheet, pointsSheet, slipsSheet } from './sheets';

export type StudentRequest = { studentId: string } & Body<'POST /api/students/:studentId/exports'>;

/** A copy is made only for someone who is the student's guardian now. */
export async function accessRecord(
  db: Db,
  actor: Actor,
  { studentId, guardianId }: StudentRequest,
): Promise<{ name: string }> {
  const isGuardian = sql`${guardianId} in (
    select user_id from access.guardians where student_id = s.id union all select user_id from guardianships where student_id = s.id
    except select user_id from restrictions where student_id = s.id)`;
  const { rows } = await sql<{ name: string }>`
    select ${childName('s')} as name from students s
    where s.id = ${studentId} and exists (select from access.record_exporters x where x.student_id = s.id and ${isActor('x', actor)})
      and ${guardianId ? isGuardian : sql`true`}`.execute(db);
  if (!rows[0]) throw notFound();
  return rows[0];
}

/** Those at the actor's own schools. A guardian's copy holds only what that guardian may read. */
async function threadsOf(
  db: Db,
  actor: Actor,
  { studentId, guardianId }: StudentRequest,
): Promise<{ id: string; shared: boolean }[]> {
  const isTheirs = sql`r.thread_id in (select thread_id from access.thread_readers where user_id = ${guardianId} and role = 'parent')`;
  const { rows } = await sql<{ id: string; shared: boolean }>`
    select distinct r.thread_id as id,
      exists (select from access.record_threads o where o.thread_id = r.thread_id and o.student_id <> r.student_id) as shared
    from access.record_threads r join threads t on t.id = r.thread_id and t.last_seq > 0
    where r.student_id = ${studentId} and r.school_id in ${administeredSchools(actor)}
      and t.id not in ${barredRecordThreads(actor)} and ${guardianId ? isTheirs : sql`true`}`.execute(db);
  return rows;
}

export async function studentDossier(reader: Reader, actor: Actor, request: StudentRequest): Promise<Dossier> {
  const { db, words } = reader;
  const { studentId, guardianId, withSharedThreads } = request;
  const { name } = await accessRecord(db, actor, request);
  const threads = await threadsOf(db, actor, request);
  const included = threads.filter(({ shared }) => withSharedThreads || !shared);
  const leftOut = threads.length - included.length;

  const isTheirs = (column: string): RawBuilder<unknown> =>
    guardianId ? sql`${sql.ref(column)} = ${guardianId}` : sql`true`;

  const student = await sheetOf(
    reader,
    ['student', words.student],
    [
      [words.name, childName('s')],
      [words.studentId, sql`s.sis_id`],
      [words.grade, sql`s.grade`],
      [words.school, sql`(select name from schools where id = s.school_id)`],
      [words.points, sql`(select coalesce(sum(value), 0) from awards where student_id = s.id and not undone)`],
    ],
    sql`from students s where s.id = ${studentId}`,
  );
  const enrollments = await sheetOf(
    reader,
    ['classes', words.classes],
    [
      [words.class, sql`c.name`],
      [words.school, sql`(select name from schools where id = c.school_id)`],
      [
        words.teacher,
        sql`(select string_agg(${reader.nameOf('t.userId')}, ', ') from class_teachers t where t.class_id = c.id)`,
      ],
      [words.ended, sql`coalesce(${timeOf(reader, 'e.endedAt')}, ${timeOf(reader, 'c.archivedAt')})`],
    ],
    sql`from enrollments e join classes c on c.id = e.class_id where e.student_id = ${studentId} order by c.created_at`,
  );
  const guardians = await sheetOf(
    reader,
    ['guardians', words.guardians],
    [[words.name, reader.nameOf('g.userId')]],
    sql`from (select student_id, user_id from guardian_history union select student_id, user_id from guardianships) g
      where g.student_id = ${studentId} and ${isTheirs('g.userId')}`,
  );
  const links = await linksSheet(reader, sql`l.student_id = ${studentId} and ${isTheirs('l.parentId')}`);

  return {
    title: words.studentTitle(name),
    notes: [
      ...(guardianId ? [words.copyFor((await loadUser(db, guardianId)).name)] : []),
      ...(leftOut > 0 ? [words.leftOut(leftOut)] : []),
    ],
    sheets: [
      student,
      enrollments,
      guardians,
      links,
      await pointsSheet(reader, sql`a.student_id = ${studentId}`),
      await slipsSheet(reader, sql`a.student_id = ${studentId} and (a.on_paper or ${isTheirs('a.userId')})`),
      await notesSheet(reader, sql`n.student_id = ${studentId} and ${isTheirs('n.authorId')}`),
    ],
    threadIds: included.map(({ id }) => id),
    messages: sql`true`,
  };
}
