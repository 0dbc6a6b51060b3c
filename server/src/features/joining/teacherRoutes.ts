import { ApiError } from '@classroom/contract/errors';
import { audit } from '../../platform/audit';
import { announceAccess } from '../../platform/auth/logins';
import { alphabetical } from '../../platform/database/paging';
import { notFound, type Route, route } from '../../platform/http/route';
import { accessRoster, accessRosterToManage } from './access';
import { announceRoster, teachersOf } from './roster';

export const teacherRoutes: Route[] = [
  route('GET /api/classes/:classId/colleagues', async ({ app: { db }, actor, params }) => {
    const { id, schoolId, manages } = await accessRoster(db, actor, params.classId);
    if (!manages) throw notFound();
    const items = await db
      .selectFrom('access.roles as r')
      .innerJoin('users as u', 'u.id', 'r.userId')
      .where('r.role', '=', 'teacher')
      .where('r.schoolId', '=', schoolId)
      .where('u.id', 'not in', db.selectFrom('classTeachers').select('userId').where('classId', '=', id))
      .select(['u.id', 'u.name'])
      .orderBy(alphabetical('u.name'))
      .execute();
    return { items };
  }),

  route('PUT /api/classes/:classId/teachers/:userId', ({ app, actor, params: { classId, userId } }) =>
    app.write(async (change) => {
      const { tx } = change;
      const { schoolId } = await accessRosterToManage(tx, actor, classId);
      await tx
        .selectFrom('access.roles')
        .select('id')
        .where((eb) => eb.and({ userId, schoolId, role: 'teacher' }))
        .executeTakeFirstOrThrow(notFound);
      await tx
        .insertInto('classTeachers')
        .values({ classId, userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await audit(change, { actorId: actor.userId, action: 'teacher_added', subjectId: userId, details: { classId } });
      announceAccess(change, userId);
      announceRoster(change, classId);
    }),
  ),

  route('DELETE /api/classes/:classId/teachers/:userId', ({ app, actor, params: { classId, userId } }) =>
    app.write(async (change) => {
      const { tx } = change;
      await accessRosterToManage(tx, actor, classId);
      await tx
        .deleteFrom('classTeachers')
        .where((eb) => eb.and({ classId, userId }))
        .returning('userId')
        .executeTakeFirstOrThrow(notFound);
      if ((await teachersOf(tx, classId)).length === 0) throw new ApiError('last_teacher');
      await audit(change, {
        actorId: actor.userId,
        action: 'teacher_removed',
        subjectId: userId,
        details: { classId },
      });
      announceAccess(change, userId);
      announceRoster(change, classId);
    }),
  ),
];
