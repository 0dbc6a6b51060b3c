import type { Reply } from '@classroom/contract/api';
import { pageSizes } from '@classroom/contract/limits';
import type { PushDevice } from '@classroom/contract/notifications';
import type { Role } from '@classroom/contract/roles';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import { audiencesOf } from '../../platform/audience';
import type { Actor } from '../../platform/auth/tokens';
import { after, DAY } from '../../platform/clock';
import { pageOf, past } from '../../platform/database/paging';
import type { Job } from '../../platform/events/job';
import { alertOf, markTargetRead, noticeKind, stillInAudience } from '../../platform/events/notifications';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { i18nFor } from '../../platform/i18n';
import { isExpoToken } from '../../platform/push/expo';
import { pushJobs } from '../../platform/push/jobs';
import { isPushService, vapidKeys } from '../../platform/push/web';
import { loadUser } from '../accounts/users';
import { openers, stillOpens } from './openers';
import { saveSettings, settingsOf } from './settings';

const KEPT_FOR = 60 * DAY;

const sweepNotifications: Job = {
  name: 'sweep-notifications',
  every: DAY,
  async run({ db, clock }) {
    await db.deleteFrom('notifications').where('createdAt', '<', after(clock.now(), -KEPT_FOR)).execute();
  },
};

async function listPage(
  app: App,
  { userId }: Actor,
  before: string | undefined,
): Promise<Reply<'GET /api/notifications'>> {
  const mine = app.db.selectFrom('notifications as n').where('userId', '=', userId).where(stillOpens);
  const [{ language }, rows, { unread }] = await Promise.all([
    loadUser(app.db, userId),
    mine
      .selectAll()
      .where(before ? past(before, '<', 'createdAt', 'id') : sql<boolean>`true`)
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(pageSizes.table + 1)
      .execute(),
    mine
      .where('readAt', 'is', null)
      .select((eb) => eb.fn.countAll<number>().as('unread'))
      .executeTakeFirstOrThrow(),
  ]);
  const { items, next } = pageOf(rows, pageSizes.table, (row) => row.createdAt);
  const worded = items.flatMap(({ id, kind: name, params, linkType, linkId, createdAt, readAt }) => {
    const kind = noticeKind(app, name);
    return kind
      ? [
          {
            id,
            topic: kind.topic,
            title: kind.word(i18nFor(language), params),
            link: { type: linkType, id: linkId },
            createdAt,
            read: readAt !== null,
          },
        ]
      : [];
  });
  return { items: worded, next, unread };
}

function isReachable({ config }: App, { kind, address, keys }: PushDevice): boolean {
  return kind === 'web'
    ? keys !== undefined && isPushService(config, address)
    : config.expoPush !== undefined && isExpoToken(address);
}

export const notifications: Feature = {
  jobs: [...pushJobs, sweepNotifications],
  routes: [
    route('GET /api/notifications', ({ app, actor, query }) => listPage(app, actor, query.before)),

    route('GET /api/notifications/:notificationId/alert', async ({ app, actor, params }) => {
      const row = await app.db
        .selectFrom('notifications as n')
        .innerJoin('users as u', 'u.id', 'n.userId')
        .leftJoin('notificationSettings as s', 's.userId', 'n.userId')
        .where('n.id', '=', params.notificationId)
        .where('n.userId', '=', actor.userId)
        .where(stillInAudience)
        .selectAll('n')
        .select(['u.language', 's.previews'])
        .executeTakeFirstOrThrow(notFound);
      const alert = await alertOf(app, row);
      if (!alert) throw notFound();
      return alert;
    }),

    route('POST /api/notifications/open', ({ app, actor, body: link }) =>
      app.write(async (change) => {
        await markTargetRead(change, actor.userId, link.id);
        const { rows: ways } = await sql<{ role: Role }>`
          select role from ${audiencesOf(openers[link.type])} where id = ${link.id} and user_id = ${actor.userId}`.execute(
          change.tx,
        );
        return { role: (ways.find(({ role }) => role === actor.role) ?? ways[0])?.role ?? null };
      }),
    ),

    route('POST /api/notifications/read', ({ app, actor: { userId } }) =>
      app.write(async ({ tx, now, announce }) => {
        await tx
          .updateTable('notifications')
          .set({ readAt: now })
          .where('userId', '=', userId)
          .where('readAt', 'is', null)
          .execute();
        announce({ kind: 'user', id: userId }, { channel: 'notifications' });
      }),
    ),

    route('GET /api/me/notification-settings', ({ app, actor }) => settingsOf(app.db, actor.userId)),

    route('PUT /api/me/notification-settings', async ({ app, actor, body }) => {
      await saveSettings(app, actor.userId, body);
      return body;
    }),

    route('GET /api/push-device', async ({ app, actor }) => ({
      registered: Boolean(
        await app.db.selectFrom('pushDevices').select('kind').where('loginId', '=', actor.loginId).executeTakeFirst(),
      ),
      webPushKey: (await vapidKeys(app)).publicKey,
      expo: app.config.expoPush !== undefined,
    })),

    route('PUT /api/push-device', async ({ app, actor: { loginId }, body }) => {
      if (!isReachable(app, body)) throw invalidField('address');
      const device = { ...body, keys: body.keys ? JSON.stringify(body.keys) : null };
      await app.write(async ({ tx }) => {
        await tx
          .deleteFrom('pushDevices')
          .where('address', '=', body.address)
          .where('loginId', '!=', loginId)
          .execute();
        await tx
          .insertInto('pushDevices')
          .values({ loginId, ...device })
          .onConflict((conflict) => conflict.column('loginId').doUpdateSet(device))
          .execute();
      });
    }),

    route('DELETE /api/push-device', async ({ app, actor }) => {
      await app.db.deleteFrom('pushDevices').where('loginId', '=', actor.loginId).execute();
    }),
  ],
};
