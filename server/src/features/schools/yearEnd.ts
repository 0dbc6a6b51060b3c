import { ApiError } from '@classroom/contract/errors';
import type { YearEnd } from '@classroom/contract/schools';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { after, DAY } from '../../platform/clock';
import { alphabetical } from '../../platform/database/paging';
import { notFound } from '../../platform/http/route';
import { currentClassesOf, proposeLinks, recordGuardians } from '../joining/records';
import { announceRoster } from '../joining/roster';
import { administeredSchools } from './access';
import { nextGrade } from './grades';

/** A second roll-over this soon is a mistake. */
const SAME_YEAR = 180 * DAY;
const RECENT = 60 * DAY;

export interface YearEndChoices {
  schoolId?: string;
  archiveRecent?: boolean;
}

/** The preview and the act are both made from this, so they cannot disagree. */
interface Plan {
  summary: YearEnd;
  classIds: string[];
  moving: { id: string; grade: string | null }[];
}

/** The open classes that were made lately, in any school. None where all are that new, since they are then this year's. */
async function recentClassIds({ tx, now }: Change, districtId: string): Promise<Set<string>> {
  const classes = await tx
    .selectFrom('classes as c')
    .innerJoin('schools as s', 's.id', 'c.schoolId')
    .where('s.districtId', '=', districtId)
    .where((eb) => eb('c.archivedAt', 'is', null).or('c.archivedAt', '>', after(now, -SAME_YEAR)))
    .select(['c.id', 'c.createdAt', 'c.archivedAt'])
    .execute();
  const young = classes.filter(({ createdAt }) => createdAt > after(now, -RECENT));
  return new Set(young.length < classes.length ? young.filter((row) => !row.archivedAt).map(({ id }) => id) : []);
}

async function planFor(
  change: Change,
  school: { id: string; name: string; districtId: string; yearEndedAt: string | null },
  archiveRecent: boolean,
): Promise<Plan> {
  const { tx, now } = change;
  const sameYear = after(now, -SAME_YEAR);
  const endedAt = school.yearEndedAt && school.yearEndedAt > sameYear ? school.yearEndedAt : null;
  const current = endedAt
    ? []
    : await tx
        .selectFrom('classes')
        .select('id')
        .where('schoolId', '=', school.id)
        .where('archivedAt', 'is', null)
        .execute();
  const recent = await recentClassIds(change, school.districtId);
  const classIds = current.map(({ id }) => id).filter((id) => archiveRecent || !recent.has(id));
  const keptClassIds = archiveRecent ? [] : [...recent];

  // A student in next year's classes came with next year's grade, and one in two schools moves up once.
  const { rows: students } = await sql<{ id: string; grade: string | null; settled: boolean }>`
    select id, grade, coalesce(promoted_at > ${sameYear}, false)
      or id in (select student_id from access.enrolled where class_id = any (${keptClassIds}::uuid[])) as settled
    from students where id in (select student_id from access.enrolled where class_id = any (${classIds}::uuid[]))`.execute(
    tx,
  );
  const moving = students.flatMap(({ id, grade, settled }) => {
    const next = grade && !settled ? nextGrade(grade) : undefined;
    return next === undefined ? [] : [{ id, grade: next }];
  });
  const { rows: guardians } =
    await sql`select distinct user_id from access.guardians where class_id = any (${classIds}::uuid[])`.execute(tx);
  const graduating = moving.filter(({ grade }) => grade === null).length;
  const counts = {
    classes: classIds.length,
    recentClasses: current.filter(({ id }) => recent.has(id)).length,
    students: students.length,
    guardians: guardians.length,
  };
  const summary = {
    schoolId: school.id,
    schoolName: school.name,
    endedAt,
    ...counts,
    promoted: moving.length - graduating,
    graduating,
  };
  return { summary, classIds, moving };
}

/** Locked until commit, so that of two who end the year together the second finds it ended. */
async function accessSchools(
  { tx }: Change,
  actor: Actor,
  schoolId: string | undefined,
): Promise<Parameters<typeof planFor>[1][]> {
  if (actor.role === 'office') throw notFound();
  const schools = await tx
    .selectFrom('schools')
    .select(['id', 'name', 'districtId', 'yearEndedAt'])
    .where('id', 'in', administeredSchools(actor))
    .$if(schoolId !== undefined, (all) => all.where('id', '=', schoolId as string))
    .orderBy(alphabetical('name'))
    .forNoKeyUpdate()
    .execute();
  if (schools.length === 0) throw notFound();
  return schools;
}

export async function previewYearEnd(
  change: Change,
  actor: Actor,
  { schoolId, archiveRecent = false }: YearEndChoices,
): Promise<YearEnd[]> {
  const summaries: YearEnd[] = [];
  for (const school of await accessSchools(change, actor, schoolId))
    summaries.push((await planFor(change, school, archiveRecent)).summary);
  return summaries;
}

async function carryOut(change: Change, actor: Actor, { summary, classIds, moving }: Plan): Promise<void> {
  const { tx, now } = change;
  const ending = sql`select unnest(${classIds}::uuid[])`;
  const students = sql`select student_id from access.enrolled where class_id in (${ending})`;
  await recordGuardians(change, students);
  await sql`
    update students s set grade = coalesce(m.grade, s.grade), promoted_at = ${now}, left_at = case when m.grade is null then ${now}::timestamptz end
    from json_to_recordset(${JSON.stringify(moving)}::json) m (id uuid, grade text) where m.id = s.id`.execute(tx);
  await sql`update classes set archived_at = ${now}, code_active = false where id in (${ending})`.execute(tx);
  await sql`delete from parent_links where status = 'pending' and class_id in (${ending})`.execute(tx);
  const nextClassIds = (await currentClassesOf(students).execute(tx)).rows.map(({ id }) => id);
  await proposeLinks(change, sql`select unnest(${nextClassIds}::uuid[])`);
  await tx.updateTable('schools').set({ yearEndedAt: now }).where('id', '=', summary.schoolId).execute();
  await audit(change, {
    actorId: actor.userId,
    action: 'year_ended',
    subjectId: summary.schoolId,
    details: { classes: summary.classes },
  });
  for (const id of classIds) change.announce({ kind: 'class', id }, { channel: 'access' });
  for (const id of [...classIds, ...nextClassIds]) announceRoster(change, id);
}

export async function endYear(
  change: Change,
  actor: Actor,
  { schoolId, archiveRecent = false }: YearEndChoices,
): Promise<YearEnd[]> {
  const done: YearEnd[] = [];
  for (const school of await accessSchools(change, actor, schoolId)) {
    const plan = await planFor(change, school, archiveRecent);
    if (plan.classIds.length === 0) continue;
    await carryOut(change, actor, plan);
    done.push({ ...plan.summary, endedAt: change.now });
  }
  if (done.length === 0) throw new ApiError('year_already_ended');
  return done;
}
