import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { accessPostToEdit, accessPostToReact } from './access';
import { commentRoutes } from './commentRoutes';
import { commentAdded, storyPosted } from './notices';
import { announceStory, createStory, deletePost, editPost } from './posts';
import { accessStory, feedPage } from './queries';

export const stories: Feature = {
  notices: [storyPosted, commentAdded],
  routes: [
    route('GET /api/stories', ({ app, actor, query }) => feedPage(app, actor, query)),

    route('POST /api/stories', async ({ app, actor, body }) => {
      await app.write((change) => createStory(change, actor, body));
      return accessStory(app, actor, body.id);
    }),

    route('GET /api/stories/:storyId', ({ app, actor, params }) => accessStory(app, actor, params.storyId)),

    route('PUT /api/stories/:storyId', async ({ app, actor, params, body }) => {
      await app.write(async (change) =>
        editPost(change, actor, await accessPostToEdit(change.tx, actor, params.storyId), body),
      );
      return accessStory(app, actor, params.storyId);
    }),

    route('DELETE /api/stories/:storyId', ({ app, actor, params }) =>
      app.write(async (change) => deletePost(change, actor, await accessPostToEdit(change.tx, actor, params.storyId))),
    ),

    route('PUT /api/stories/:storyId/like', async ({ app, actor, params, body }) => {
      await app.write(async (change) => {
        const { tx } = change;
        const like = { postId: (await accessPostToReact(tx, actor, params.storyId)).id, userId: actor.userId };
        if (body.liked)
          await tx
            .insertInto('likes')
            .values(like)
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        else
          await tx
            .deleteFrom('likes')
            .where((eb) => eb.and(like))
            .execute();
        announceStory(change, like.postId);
      });
      return accessStory(app, actor, params.storyId);
    }),

    ...commentRoutes,
  ],
};
