import { milestones, UNDO_MINUTES } from '@classroom/contract/achievements';
import type { Reply } from '@classroom/contract/api';
import { addDays } from '@classroom/contract/days';
import type { Child } from '@classroom/contract/fields';
import { pageSizes } from '@classroom/contract/limits';
import type { ClassPoints, StudentPoints } from '@classroom/contract/points';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import { after, DAY, MINUTE } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { alphabetical, pageOf, past } from '../../platform/database/paging';
import { instantAt } from '../../platform/database/wallClock';
import { notFound } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { accessTaughtClass } from '../joining/access';

const RECENT_AWARDS = 10;
const WEEKS_CHARTED = 8;

type ReportRow = Reply<'GET /api/classes/:classId/points/report'>['items'][number];

/** No total is stored anywhere, so none can differ from the sum of its awards. */
async function sumsOf(db: Db, classId: string, period: RawBuilder<unknown> = sql`true`): Promise<ReportRow[]> {
  const { rows } = await sql<ReportRow>`
    select s.id, s.first_name, s.last_initial, coalesce(sum(a.value), 0) as net,
      coalesce(sum(a.value) filter (where a.value > 0), 0) as earned, coalesce(-sum(a.value) filter (where a.value < 0), 0) as lost
    from access.enrolled e join students s on s.id = e.student_id
    left join awards a on a.class_id = ${classId} and a.student_id = s.id and not a.undone and ${period}
    where e.class_id = ${classId}
    group by s.id order by ${alphabetical('s.firstName')}, s.last_initial, s.id`.execute(db);
  return rows;
}

export async function classReport(
  db: Db,
  actor: Actor,
  classId: string,
  { from, to }: { from: string; to: string },
): Promise<ReportRow[]> {
  const { timeZone } = await accessTaughtClass(db, actor, classId);
  if (to < from) throw invalidField('to', 'ends_before_start');
  return sumsOf(
    db,
    classId,
    sql`a.created_at >= ${instantAt(from, '00:00', timeZone)} and a.created_at < ${instantAt(addDays(to, 1), '00:00', timeZone)}`,
  );
}

export async function classPoints({ db, clock }: App, actor: Actor, classId: string): Promise<ClassPoints> {
  await accessTaughtClass(db, actor, classId);
  const now = clock.now();
  const [sums, skills, latest] = await Promise.all([
    sumsOf(db, classId),
    db
      .selectFrom('skills')
      .selectAll()
      .where((eb) => eb.and({ classId, deleted: false }))
      .orderBy(sql`value < 0`)
      .orderBy('position')
      .execute(),
    db
      .selectFrom('awards as a')
      .innerJoin('students as s', 's.id', 'a.studentId')
      .where('a.classId', '=', classId)
      .where('a.undone', '=', false)
      .where('a.createdAt', '>', after(now, -7 * DAY))
      .select([
        'a.id',
        'a.skillName',
        'a.skillKey',
        'a.value',
        'a.createdAt',
        'a.awardedBy',
        sql<Child[]>`json_agg(json_build_object('id', s.id, 'firstName', s.first_name, 'lastInitial', s.last_initial)
          order by ${alphabetical('s.firstName')})`.as('students'),
      ])
      .groupBy(['a.id', 'a.skillName', 'a.skillKey', 'a.value', 'a.createdAt', 'a.awardedBy'])
      .orderBy('a.createdAt', 'desc')
      .limit(RECENT_AWARDS)
      .execute(),
  ]);
  const recent = latest.map((each) => {
    const left = Date.parse(each.createdAt) + UNDO_MINUTES * MINUTE - Date.parse(now);
    return { ...each, undoMs: each.awardedBy === actor.userId ? Math.max(0, left) : 0 };
  });
  return { students: sums.map((student) => ({ ...student, subtotal: student.net })), skills, recent };
}

export async function studentPoints(
  { db, clock }: App,
  actor: Actor,
  studentId: string,
  before: string | undefined,
): Promise<StudentPoints> {
  const myClasses = db
    .selectFrom('access.pointReaders as r')
    .where('r.studentId', '=', studentId)
    .where(isActor('r', actor))
    .select('r.classId');
  const { timeZone } = await db
    .selectFrom('classes as c')
    .innerJoin('schools as s', 's.id', 'c.schoolId')
    .where('c.id', 'in', myClasses)
    .select('s.timeZone')
    .executeTakeFirstOrThrow(notFound);
  const standing = db.selectFrom('awards as a').where('a.studentId', '=', studentId).where('a.undone', '=', false);
  const inMyClasses = standing.where('a.classId', 'in', myClasses);
  const counted = actor.role === 'teacher' ? inMyClasses : standing;
  const weekOf = (instant: RawBuilder<unknown>): RawBuilder<string> =>
    sql`date_trunc('week', ${instant} at time zone ${timeZone})::date`;

  const [child, { total, positive }, weeks, history] = await Promise.all([
    db
      .selectFrom('students')
      .select(['id', 'firstName', 'lastInitial'])
      .where('id', '=', studentId)
      .executeTakeFirstOrThrow(),
    counted
      .select([
        sql<number>`coalesce(sum(value), 0)`.as('total'),
        sql<number>`coalesce(sum(greatest(value, 0)), 0)`.as('positive'),
      ])
      .executeTakeFirstOrThrow(),
    sql<StudentPoints['weeks'][number]>`
      select day, coalesce(sum(a.value), 0) as points
      from (select ${weekOf(sql`${clock.now()}::timestamptz`)} - 7 * back as day from generate_series(0, ${sql.lit(WEEKS_CHARTED - 1)}) back) weeks
      left join ${counted.selectAll()} a on ${weekOf(sql`a.created_at`)} = day
      group by day order by day`.execute(db),
    inMyClasses
      .innerJoin('classes as c', 'c.id', 'a.classId')
      .where(before ? past(before, '<', 'a.createdAt', 'a.id') : sql<boolean>`true`)
      .select(['a.id', 'a.skillName', 'a.skillKey', 'a.value', 'a.createdAt', 'a.source', 'c.name as className'])
      .orderBy('a.createdAt', 'desc')
      .orderBy('a.id', 'desc')
      .limit(pageSizes.feed + 1)
      .execute(),
  ]);
  const achievements = milestones.filter((points) => positive >= points);
  return {
    child,
    total,
    positive,
    achievements,
    weeks: weeks.rows,
    ...pageOf(history, pageSizes.feed, (each) => each.createdAt),
  };
}
