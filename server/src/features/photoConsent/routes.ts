import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { accessAnswer, answer, clearAnswer, consentOf, consentWithdrawn, refusalsFor } from './consent';
import { photoOptions, takeDown } from './takeDown';

export const photoConsent: Feature = {
  notices: [consentWithdrawn],
  routes: [
    route('GET /api/students/:studentId/photo-consent', async ({ app: { db }, actor, params: { studentId } }) =>
      consentOf(db, studentId, await accessAnswer(db, actor, studentId)),
    ),

    route('PUT /api/students/:studentId/photo-consent', ({ app, actor, params, body }) =>
      app.write((change) => answer(change, actor, params.studentId, body.allowed)),
    ),

    route('DELETE /api/students/:studentId/photo-consent/:userId', ({ app, actor, params }) =>
      app.write((change) => clearAnswer(change, actor, params.studentId, params.userId)),
    ),

    route('GET /api/photo-refusals', async ({ app, actor }) => ({ items: await refusalsFor(app.db, actor) })),

    route('GET /api/photo-options/:photoId', async ({ app, actor, params }) => ({
      can: await photoOptions(app.db, actor, params.photoId),
    })),

    route('DELETE /api/photos/:photoId', ({ app, actor, params: { photoId } }) =>
      app.write(async (change) => {
        if (!(await photoOptions(change.tx, actor, photoId)).takeDown) throw notFound();
        await takeDown(change, actor, photoId);
      }),
    ),
  ],
};
