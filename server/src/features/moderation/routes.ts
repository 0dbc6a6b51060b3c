import { audit } from '../../platform/audit';
import { perAccount, spend } from '../../platform/auth/throttle';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { stoppableRoles } from '../custody/adults';
import { decideReport, fileReport, queuePage, reportFiled, sweepReports } from './reports';

/** `platform/auth/writingStops.ts` enforces it. A school lifts only its own stop. */
async function setWriting(change: Change, actor: Actor, userId: string, stopped: boolean): Promise<void> {
  const { tx } = change;
  const stops = (await stoppableRoles(tx, actor, userId)).map((stop) => ({ ...stop, userId }));
  if (stops.length === 0) throw notFound();
  if (stopped) {
    await tx
      .insertInto('writingStops')
      .values(stops)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await tx
      .deleteFrom('writingStops')
      .where((eb) => eb.or(stops.map((stop) => eb.and(stop))))
      .execute();
  }
  await audit(change, {
    actorId: actor.userId,
    action: stopped ? 'writing_stopped' : 'writing_allowed',
    subjectId: userId,
  });
}

export const moderation: Feature = {
  jobs: [sweepReports],
  notices: [reportFiled],
  routes: [
    route('POST /api/reports', async ({ app, actor, body }) => {
      await spend(app, { ...perAccount('report', actor.userId), attempts: 30 });
      await app.write((change) => fileReport(change, actor, body));
    }),

    route('GET /api/reports', ({ app, actor, query }) => queuePage(app, actor, query)),

    route('PUT /api/reports/:reportId/outcome', ({ app, actor, params, body }) =>
      app.write((change) => decideReport(change, actor, params.reportId, body.outcome)),
    ),

    route('PUT /api/adults/:userId/writing', ({ app, actor, params, body }) =>
      app.write((change) => setWriting(change, actor, params.userId, body.stopped)),
    ),
  ],
};
