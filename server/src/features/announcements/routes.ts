import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { accessPostToEdit } from '../stories/access';
import { keepOnTop } from '../stories/onTop';
import { announceStory } from '../stories/posts';
import { accessStory } from '../stories/queries';
import { createAnnouncement } from './announce';
import { attachmentRoutes, sweepAttachments } from './attachments';
import { powersOf, schoolsOf } from './audience';
import { announced, answerDue, answerWanted, urgentAlert } from './notices';

export const announcements: Feature = {
  notices: [announced, answerWanted, urgentAlert, answerDue],
  jobs: [sweepAttachments],
  routes: [
    route('POST /api/announcements', async ({ app, actor, body }) => {
      await app.write((change) => createAnnouncement(change, actor, body));
      return accessStory(app, actor, body.id);
    }),

    route('GET /api/announcements/schools', async ({ app, actor }) => ({
      items: await schoolsOf(app.db, actor),
      can: powersOf(actor),
    })),

    route('PUT /api/stories/:storyId/pinned', ({ app, actor, params, body }) =>
      app.write(async (change) => {
        const { id, title } = await accessPostToEdit(change.tx, actor, params.storyId);
        if (!title) throw notFound();
        await change.tx.updateTable('posts').set(body).where('id', '=', id).execute();
        await keepOnTop(change.tx, id);
        announceStory(change, id);
      }),
    ),

    ...attachmentRoutes,
  ],
};
