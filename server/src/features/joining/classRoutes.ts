import { pageSizes } from '@classroom/contract/limits';
import { type RawBuilder, sql } from 'kysely';
import { audit } from '../../platform/audit';
import { isActor } from '../../platform/auth/logins';
import { alphabetical, contains, tableOf, total } from '../../platform/database/paging';
import { notFound, type Route, route } from '../../platform/http/route';
import { accessRosterToManage } from './access';
import { createClass, unusedClassCode } from './classes';
import { changeRoster, describeRoster } from './roster';
import { accessEnrolledStudent, addStudents, withdrawStudent } from './students';

const teacherNames = sql<string[]>`array(
  select u.name from access.teachers t join users u on u.id = t.user_id
  where t.class_id = c.id order by ${alphabetical('u.name')}
)`;
const taughtBy = (search: string | undefined): RawBuilder<string> =>
  sql`(select t.class_id from access.teachers t join users u on u.id = t.user_id where ${contains(search, 'u.name')})`;
const studentCount = sql<number>`(select count(*) from access.enrolled e where e.class_id = c.id)`;
const pendingCount = sql<number>`(select count(*) from parent_links l where l.class_id = c.id and l.status = 'pending')`;

export const classRoutes: Route[] = [
  route('GET /api/classes', async ({ app: { db }, actor, query }) => {
    if (actor.role === 'parent' || actor.role === 'student') throw notFound();
    const mine = db.selectFrom('access.classStaff as staff').where(isActor('staff', actor)).select('staff.classId');
    const rows = await db
      .selectFrom('classes as c')
      .innerJoin('schools as s', 's.id', 'c.schoolId')
      .where('c.id', 'in', mine)
      .where('c.archivedAt', query.year === 'past' ? 'is not' : 'is', null)
      .where(sql<boolean>`(${contains(query.search, 'c.name', 's.name')} or c.id in ${taughtBy(query.search)})`)
      .select(['c.id', 'c.name', 's.name as schoolName', sql<boolean>`c.archived_at is not null`.as('archived'), total])
      .select([teacherNames.as('teacherNames'), studentCount.as('studentCount'), pendingCount.as('pendingCount')])
      .orderBy(alphabetical('c.name'))
      .orderBy('c.id')
      .limit(pageSizes.table)
      .offset(query.offset ?? 0)
      .execute();
    const { pendingTotal } = await db
      .selectFrom('parentLinks')
      .where(sql<boolean>`id in (
        select id from parent_links where status = 'pending' and class_id in ${mine.where('staff.manages', '=', true)}
        union all select o.link_id from access.link_offices o where ${isActor('o', actor)}
      )`)
      .select((eb) => eb.fn.countAll<number>().as('pendingTotal'))
      .executeTakeFirstOrThrow();
    const past = await db
      .selectFrom('classes')
      .select('id')
      .where('id', 'in', mine)
      .where('archivedAt', 'is not', null)
      .limit(1)
      .executeTakeFirst();
    return { ...tableOf(rows), pendingTotal, hasPast: past !== undefined };
  }),

  route('POST /api/classes', ({ app, actor, body }) =>
    changeRoster(app, actor, async (change) => {
      const { schoolId } = await change.tx
        .selectFrom('access.schoolStaff as staff')
        .where(isActor('staff', actor))
        .where('staff.role', 'in', ['teacher', 'principal'])
        .where('staff.schoolId', '=', body.schoolId)
        .select('staff.schoolId')
        .executeTakeFirstOrThrow(notFound);
      return createClass(change, {
        name: body.name,
        schoolId,
        teacherId: actor.role === 'teacher' ? actor.userId : undefined,
      });
    }),
  ),

  route('GET /api/classes/:classId', ({ app, actor, params }) => describeRoster(app, actor, params.classId)),

  route('PATCH /api/classes/:classId', ({ app, actor, params, body }) =>
    changeRoster(app, actor, async ({ tx, announce }) => {
      const { id, name, codeActive } = await accessRosterToManage(tx, actor, params.classId);
      await tx
        .updateTable('classes')
        .set({ name, codeActive, ...body })
        .where('id', '=', id)
        .execute();
      if (body.name) announce({ kind: 'class', id }, { channel: 'access' });
      return id;
    }),
  ),

  route('POST /api/classes/:classId/code', ({ app, actor, params }) =>
    changeRoster(app, actor, async ({ tx }) => {
      const { id } = await accessRosterToManage(tx, actor, params.classId);
      await tx
        .updateTable('classes')
        .set({ joinCode: await unusedClassCode(tx), codeActive: true })
        .where('id', '=', id)
        .execute();
      return id;
    }),
  ),

  route('POST /api/classes/:classId/students', ({ app, actor, params, body }) =>
    changeRoster(app, actor, async ({ tx }) => {
      const schoolClass = await accessRosterToManage(tx, actor, params.classId);
      await addStudents(tx, schoolClass, body.students);
      return schoolClass.id;
    }),
  ),

  route('PATCH /api/classes/:classId/students/:studentId', ({ app, actor, params, body }) =>
    changeRoster(app, actor, async ({ tx }) => {
      const schoolClass = await accessRosterToManage(tx, actor, params.classId);
      const student = await accessEnrolledStudent(tx, actor, schoolClass, params.studentId);
      await tx.updateTable('students').set(body).where('id', '=', student.id).execute();
      return schoolClass.id;
    }),
  ),

  route('DELETE /api/classes/:classId/students/:studentId', ({ app, actor, params }) =>
    changeRoster(app, actor, async (change) => {
      const schoolClass = await accessRosterToManage(change.tx, actor, params.classId);
      const student = await accessEnrolledStudent(change.tx, actor, schoolClass, params.studentId);
      await withdrawStudent(change, schoolClass.id, student.id);
      await audit(change, {
        actorId: actor.userId,
        action: 'student_withdrawn',
        subjectId: student.id,
        details: { classId: schoolClass.id },
      });
      return schoolClass.id;
    }),
  ),
];
