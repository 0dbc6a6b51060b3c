import { audit } from '../../platform/audit';
import type { Actor } from '../../platform/auth/tokens';
import { after, DAY } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { accessDistrict } from '../accounts/access';
import { barredStudents } from '../custody/barred';
import { purgeDeletedAccounts } from '../deletion/purge';
import { enforceRetention, lockRecords } from './retention';

/** Waits for retention that is under way, so that a hold which was accepted protects all that is left. */
async function accessStudentToHold(tx: Db, actor: Actor, id: string): Promise<void> {
  const { id: districtId } = await accessDistrict(tx, actor);
  await lockRecords(tx, districtId);
  await tx
    .selectFrom('students')
    .select('id')
    .where((eb) => eb.and({ id, districtId }))
    .where('id', 'not in', barredStudents(actor))
    .executeTakeFirstOrThrow(notFound);
}

export const records: Feature = {
  jobs: [enforceRetention],
  routes: [
    route('GET /api/holds', async ({ app: { db }, actor }) => ({
      items: await db
        .selectFrom('recordHolds as h')
        .innerJoin('students as s', 's.id', 'h.studentId')
        .where('s.districtId', '=', (await accessDistrict(db, actor)).id)
        .where('s.id', 'not in', barredStudents(actor))
        .select(['s.id', 's.firstName', 's.lastInitial', 's.sisId', 'h.placedAt'])
        .orderBy('h.placedAt', 'desc')
        .execute(),
    })),

    route('PUT /api/students/:studentId/hold', ({ app, actor, params: { studentId } }) =>
      app.write(async (change) => {
        await accessStudentToHold(change.tx, actor, studentId);
        const placed = await change.tx
          .insertInto('recordHolds')
          .values({ studentId, placedAt: change.now })
          .onConflict((conflict) => conflict.doNothing())
          .returning('studentId')
          .executeTakeFirst();
        if (placed) await audit(change, { actorId: actor.userId, action: 'hold_placed', subjectId: studentId });
      }),
    ),

    route('DELETE /api/students/:studentId/hold', ({ app, actor, params: { studentId } }) =>
      app.write(async (change) => {
        await accessStudentToHold(change.tx, actor, studentId);
        const lifted = await change.tx
          .deleteFrom('recordHolds')
          .where('studentId', '=', studentId)
          .returning('studentId')
          .executeTakeFirst();
        if (!lifted) return;
        await audit(change, { actorId: actor.userId, action: 'hold_lifted', subjectId: studentId });
        await change.enqueue(purgeDeletedAccounts, {}, { key: purgeDeletedAccounts.name });
      }),
    ),

    route('GET /api/district/retention', async ({ app, actor }) => ({
      years: (await accessDistrict(app.db, actor)).retentionYears,
    })),

    route('PUT /api/district/retention', ({ app, actor, body: { years } }) =>
      app.write(async (change) => {
        const { id } = await accessDistrict(change.tx, actor);
        await change.tx.updateTable('districts').set({ retentionYears: years }).where('id', '=', id).execute();
        await audit(change, { actorId: actor.userId, action: 'retention_changed', subjectId: id, details: { years } });
        // A full day in which to take back a slip of the finger.
        await change.enqueue(enforceRetention, {}, { key: enforceRetention.name, at: after(change.now, DAY) });
        return { years };
      }),
    ),
  ],
};
