import type { Restriction } from '@classroom/contract/custody';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { accessStudents } from '../students/records';
import { describeAccess, findAdults } from './adults';
import { liftRestriction, placeRestriction, restrictionsOf } from './restrictions';

function withRestrictions(
  app: App,
  actor: Actor,
  studentId: string,
  work?: (change: Change) => Promise<void>,
): Promise<{ items: Restriction[] }> {
  return app.write(async (change) => {
    await accessStudents(change.tx, actor, [studentId]);
    await work?.(change);
    return { items: await restrictionsOf(change.tx, actor, studentId) };
  });
}

export const custody: Feature = {
  routes: [
    route('GET /api/students/:studentId/restrictions', ({ app, actor, params }) =>
      withRestrictions(app, actor, params.studentId),
    ),

    route('POST /api/students/:studentId/restrictions', ({ app, actor, params: { studentId }, body }) =>
      withRestrictions(app, actor, studentId, (change) => placeRestriction(change, actor, studentId, body)),
    ),

    route('DELETE /api/students/:studentId/restrictions/:restrictionId', ({ app, actor, params }) =>
      withRestrictions(app, actor, params.studentId, (change) =>
        liftRestriction(change, actor, params.studentId, params.restrictionId),
      ),
    ),

    route('GET /api/adults', async ({ app, actor, query }) => {
      if (query.studentId) await accessStudents(app.db, actor, [query.studentId]);
      return { items: await findAdults(app.db, actor, query) };
    }),

    route('GET /api/adults/:userId', ({ app, actor, params }) => describeAccess(app.db, actor, params.userId)),
  ],
};
