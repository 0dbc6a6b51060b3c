import { ApiError } from '@classroom/contract/errors';
import { after, HOUR } from '../../platform/clock';
import type { NoticeKind } from '../../platform/events/notice';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { loadUser } from '../accounts/users';
import { answerDue } from '../announcements/notices';
import { accessPostAsStaff, accessPostToEdit } from '../stories/access';
import { reachOf, seenCount } from './families';
import { markSeen } from './views';

const nudged: NoticeKind<{ from: string }> = {
  name: 'nudged',
  topic: 'announcements',
  word: (i18n, values) =>
    i18n._({ id: 'notice.nudged', message: '{from} asks you to read a post that you missed', values }),
  mail: async () => [],
};

export const reach: Feature = {
  notices: [nudged],
  routes: [
    route('POST /api/stories/seen', ({ app, actor, body }) =>
      app.write(async (change) => {
        if (actor.role !== 'parent') throw notFound();
        for (const { postId: storyId, classId } of await markSeen(change, actor, body.ids))
          change.announce({ kind: 'class_teachers', id: classId }, { channel: 'reach', storyId });
      }),
    ),

    route('GET /api/stories/:storyId/seen', async ({ app, actor, params }) =>
      seenCount(app, actor, (await accessPostAsStaff(app.db, actor, params.storyId)).id),
    ),

    route('GET /api/stories/:storyId/reach', async ({ app, actor, params, query }) =>
      reachOf(app, actor, await accessPostAsStaff(app.db, actor, params.storyId), query.offset ?? 0),
    ),

    route('POST /api/stories/:storyId/nudge', ({ app, actor, params, body: { who } }) =>
      app.write(async ({ tx, now, notify }) => {
        const { id, nudgedAt } = await accessPostToEdit(tx, actor, params.storyId);
        if (nudgedAt && nudgedAt > after(now, -HOUR)) throw new ApiError('nudged_recently');
        await tx.updateTable('posts').set({ nudgedAt: now }).where('id', '=', id).execute();
        await notify(who === 'owing' ? answerDue : nudged, {
          audience: { kind: who === 'owing' ? 'post_owing' : 'post_unseen', id },
          link: { type: 'story', id },
          params: { postId: id, from: (await loadUser(tx, actor.userId)).name },
          actorId: actor.userId,
        });
      }),
    ),
  ],
};
