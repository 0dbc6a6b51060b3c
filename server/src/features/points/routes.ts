import { limits } from '@classroom/contract/limits';
import type { ClassPoints } from '@classroom/contract/points';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import { audit } from '../../platform/audit';
import type { Actor } from '../../platform/auth/tokens';
import { toCsv } from '../../platform/csv';
import type { Db } from '../../platform/database/database';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { i18nFor } from '../../platform/i18n';
import { loadUser } from '../accounts/users';
import { accessClassAsTeacher } from '../joining/access';
import { award, undo } from './awards';
import { classPoints, classReport, studentPoints } from './queries';
import { pointsSummary } from './summary';

async function changeSkills(
  app: App,
  actor: Actor,
  classId: string,
  work: (tx: Db) => Promise<unknown>,
): Promise<ClassPoints> {
  await app.write(async ({ tx, announce }) => {
    await accessClassAsTeacher(tx, actor, classId);
    await work(tx);
    announce({ kind: 'class_teachers', id: classId }, { channel: 'points' });
  });
  return classPoints(app, actor, classId);
}

export const points: Feature = {
  notices: [pointsSummary],
  routes: [
    route('GET /api/classes/:classId/points', ({ app, actor, params }) => classPoints(app, actor, params.classId)),

    route('POST /api/classes/:classId/awards', async ({ app, actor, params: { classId }, body }) => {
      await app.write((change) => award(change, actor, classId, body));
      return classPoints(app, actor, classId);
    }),

    route('DELETE /api/awards/:awardId', async ({ app, actor, params }) =>
      classPoints(app, actor, await app.write((change) => undo(change, actor, params.awardId))),
    ),

    route('PUT /api/classes/:classId/skills/:skillId', ({ app, actor, params: { classId, skillId: id }, body }) =>
      changeSkills(app, actor, classId, async (tx) => {
        await tx
          .insertInto('skills')
          .values({ id, classId, ...body })
          .onConflict((conflict) =>
            conflict
              .column('id')
              .doUpdateSet({
                ...body,
                deleted: false,
                key: sql`case when skills.name = excluded.name then skills.key end`,
              })
              .where('skills.classId', '=', classId),
          )
          .returning('id')
          .executeTakeFirstOrThrow(notFound);
        const all = await tx
          .selectFrom('skills')
          .select('id')
          .where((eb) => eb.and({ classId, deleted: false }))
          .execute();
        if (all.length > limits.skills) throw invalidField('name', 'too_many', limits.skills);
      }),
    ),

    route('DELETE /api/classes/:classId/skills/:skillId', ({ app, actor, params: { classId, skillId: id } }) =>
      changeSkills(app, actor, classId, (tx) =>
        tx
          .updateTable('skills')
          .set({ deleted: true })
          .where((eb) => eb.and({ id, classId }))
          .execute(),
      ),
    ),

    route('GET /api/classes/:classId/points/report', async ({ app, actor, params, query }) => ({
      items: await classReport(app.db, actor, params.classId, query),
    })),

    route('GET /api/classes/:classId/points/report.csv', async ({ app, actor, params, query }) => {
      const rows = await classReport(app.db, actor, params.classId, query);
      await app.write((change) =>
        audit(change, { actorId: actor.userId, action: 'points_exported', subjectId: params.classId }),
      );
      const i18n = i18nFor((await loadUser(app.db, actor.userId)).language);
      return toCsv([
        [
          i18n._({ id: 'csv.first_name', message: 'First name' }),
          i18n._({ id: 'csv.last_initial', message: 'Last initial' }),
          i18n._({ id: 'csv.earned', message: 'Earned' }),
          i18n._({ id: 'csv.lost', message: 'Lost' }),
          i18n._({ id: 'csv.total', message: 'Total' }),
        ],
        ...rows.map(({ firstName, lastInitial, earned, lost, net }) => [firstName, lastInitial, earned, lost, net]),
      ]);
    }),

    route('GET /api/students/:studentId/points', ({ app, actor, params, query }) =>
      studentPoints(app, actor, params.studentId, query.before),
    ),
  ],
};
