import { audit } from '../../platform/audit';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { i18nFor } from '../../platform/i18n';
import { loadUser } from '../accounts/users';
import { accessPostAsStaff } from '../stories/access';
import { answersCsv, answersPage } from './lists';
import { answerAsGuardian, enterPaperAnswer } from './signing';
import { askOf, sweepWordings } from './wordings';

export const answers: Feature = {
  jobs: [sweepWordings],
  routes: [
    route('PUT /api/stories/:storyId/acknowledgement', ({ app, actor, params, body }) =>
      answerAsGuardian(app, actor, params.storyId, 'acknowledgement', body),
    ),

    route('PUT /api/stories/:storyId/slips/:studentId', ({ app, actor, params: { storyId, studentId }, body }) =>
      answerAsGuardian(app, actor, storyId, 'permission', { ...body, studentId }),
    ),

    route('PUT /api/stories/:storyId/paper-slips/:studentId', ({ app, actor, params, body }) =>
      app.write((change) => enterPaperAnswer(change, actor, params, body.allowed)),
    ),

    route('GET /api/stories/:storyId/answers', async ({ app: { db }, actor, params, query }) =>
      answersPage(db, actor, await askOf(db, await accessPostAsStaff(db, actor, params.storyId)), query.offset ?? 0),
    ),

    route('GET /api/stories/:storyId/answers.csv', async ({ app, actor, params: { storyId } }) => {
      const { db } = app;
      const asked = await askOf(db, await accessPostAsStaff(db, actor, storyId));
      await app.write((change) =>
        audit(change, { actorId: actor.userId, action: 'answers_exported', details: { storyId } }),
      );
      return answersCsv(db, actor, asked, i18nFor((await loadUser(db, actor.userId)).language));
    }),
  ],
};
