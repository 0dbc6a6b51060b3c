import type { Alert } from '@classroom/contract/links';
import { type RawBuilder, type Selectable, type SqlBool, sql } from 'kysely';
import type { App } from '../app';
import { audiencesOf } from '../audience';
import type { Change } from '../change';
import type { Tables } from '../database/tables';
import { i18nFor } from '../i18n';
import type { Notice, NoticeKind } from './notice';

const PREVIEW_LENGTH = 200;

export type NotificationRow = Selectable<Tables['notifications']>;

/**
 * The one way out for notifications. One statement, however large the audience: a row for each person, once however
 * often they stand in it, and unless they muted the topic, a push for each way to reach them, due after their quiet
 * hours. An urgent one heeds neither. Answers with the senders that have work.
 */
export async function recordNotice(
  app: App,
  { tx, now, announce }: Change,
  kind: NoticeKind,
  notice: Notice,
): Promise<string[]> {
  const { audience, link, params, actorId = null, namedId } = notice;
  const namedIds = [actorId, namedId].filter(Boolean);
  const [urgent, mailed] = [kind.urgent === true, Boolean(kind.mail && app.sendMail)];
  const { rows } = await sql<{ sender: string }>`
    with told as (
      insert into notifications (user_id, kind, audience_kind, audience_id, link_type, link_id, params, created_at, urgent, named_ids)
      select user_id, ${kind.name}, ${audience.kind}, ${audience.id}, ${link.type}, ${link.id}, ${JSON.stringify(params)}, ${now}, ${urgent}, ${namedIds}::uuid[]
      from (select distinct user_id from ${audiencesOf(audience.kind)} where id = ${audience.id}) members
      where user_id is distinct from ${actorId}
      returning id, user_id
    ), queued as (
      insert into pushes (notification_id, sender, login_id, due_at)
      select told.id, way.sender, way.login_id, after_quiet_hours(s.quiet_hours, ${now})
      from told left join notification_settings s on s.user_id = told.user_id and not ${urgent}, lateral (
        select 'local' as sender, null::uuid as login_id
        union all
        select 'mail', null from users u where ${mailed} and u.id = told.user_id and u.email_verified_at is not null
        union all
        select * from (
          select d.kind, d.login_id from logins l join push_devices d on d.login_id = l.id where l.user_id = told.user_id for key share of d
        ) devices
      ) way
      where not coalesce(${kind.topic} = any (s.muted_topics), false)
      returning sender
    )
    select distinct sender from queued
  `.execute(tx);
  announce(audience, { channel: 'notifications' });
  return rows.map((row) => row.sender);
}

/** Whether the reader of notification `n` is in its audience now. */
export const stillInAudience: RawBuilder<SqlBool> = sql`access.is_in_audience(n.audience_kind, n.audience_id, n.user_id)`;

/** Someone has seen a thread, a story or the like, so what told them of it is read. */
export async function markTargetRead({ tx, now, announce }: Change, userId: string, linkId: string): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('notifications')
    .set({ readAt: now })
    .where('linkId', '=', linkId)
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) announce({ kind: 'user', id: userId }, { channel: 'notifications' });
}

export function noticeKind({ features }: App, name: string): NoticeKind | undefined {
  return features.flatMap((feature) => feature.notices ?? []).find((kind) => kind.name === name);
}

/** What a lock screen shows, or nothing if what it told of is gone. */
export async function alertOf(
  app: App,
  row: NotificationRow & { language: string; previews: boolean | null },
): Promise<Alert | undefined> {
  const kind = noticeKind(app, row.kind);
  const detail = await kind?.detail?.(app.db, row.params);
  if (!kind || detail === null) return undefined;
  return {
    title: kind.word(i18nFor(row.language), row.params),
    body: row.previews ? [...(detail ?? '')].slice(0, PREVIEW_LENGTH).join('') : '',
    data: { type: row.linkType, id: row.linkId },
  };
}
