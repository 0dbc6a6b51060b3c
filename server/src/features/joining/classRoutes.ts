import { audit } from '../../platform/audit';
import { isActor } from '../../platform/auth/logins';
import { notFound, type Route, route } from '../../platform/http/route';
import { accessRosterToManage } from './access';
import { createClass, unusedClassCode } from './classes';
import { classesPage } from './classList';
import { changeRoster, describeRoster } from './roster';
import { accessEnrolledStudent, addStudents, withdrawStudents } from './students';

export const classRoutes: Route[] = [
  route('GET /api/classes', ({ app, actor, query }) => classesPage(app.db, actor, query)),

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
      await withdrawStudents(change, [{ classId: schoolClass.id, studentId: student.id }]);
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
