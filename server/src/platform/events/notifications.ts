import type { Alert } from '@classroom/contract/links';
import { type RawBuilder, type Selectable, type SqlBool, sql } from 'kysely';
import type { App } from '../app';
import { audiencesOf } from '../audience';
import type { Change } from '../change';
import type { Tables } from '../database/tables';
import type { AudienceKind } from '../database/tables/platform';
import { i18nFor } from '../i18n';
import type { Notice, NoticeKind } from './notice';

const PREVIEW_LENGTH = 200;

export type DueNotice = Notice & { eventId: number };

export type NotificationRow = Selectable<Tables['notifications']>;

/**
 * The one way out for notifications. One statement for any number of notices of one kind to one kind of audience: a
 * row for each person, once however often they stand in it, and unless they muted the topic, a push for each way to
 * reach them, due after their quiet hours. An urgent one heeds neither. Answers with the senders that have work.
 */
export async function recordNotices(
  app: App,
  { tx, now, announce }: Change,
  kind: NoticeKind,
  audienceKind: AudienceKind,
  notices: DueNotice[],
): Promise<string[]> {
  const given = notices.map(({ audience, link, params, actorId, namedId, eventId }) => ({
    // Those of one batch share an instant, and are listed by id. So an id starts with its event's number.
    id_start: (eventId % 2 ** 32).toString(16).padStart(8, '0'),
    audience_id: audience.id,
    link_type: link.type,
    link_id: link.id,
    params,
    actor_id: actorId,
    named_ids: [actorId, namedId].filter(Boolean),
  }));
  const [urgent, mailed] = [kind.urgent === true, Boolean(kind.mail && app.sendMail)];
  const { rows } = await sql<{ senders: string[]; readers: string }>`
    with told as (
      insert into notifications (id, user_id, kind, audience_kind, audience_id, link_type, link_id, params, created_at, urgent, named_ids)
      select overlay(gen_random_uuid()::text placing n.id_start from 1)::uuid,
        member.user_id, ${kind.name}, ${audienceKind}, n.audience_id, n.link_type, n.link_id, n.params, ${now}, ${urgent}, n.named_ids
      from json_to_recordset(${JSON.stringify(given)}::json)
          n (id_start text, audience_id uuid, link_type text, link_id uuid, params jsonb, actor_id uuid, named_ids uuid[]),
        lateral (select distinct user_id from ${audiencesOf(audienceKind)} where id = n.audience_id) member
      where member.user_id is distinct from n.actor_id
      returning id, user_id
    ), timed as materialized (
      select told.*, case
        when s.muted then null
        when s.quiet_hours is null then ${now}::timestamptz
        else after_quiet_hours(s.quiet_hours, ${now}) end as due_at
      from told left join lateral (
        select ${kind.topic} = any (muted_topics) as muted, quiet_hours from notification_settings
        where user_id = told.user_id and not ${urgent} limit 1
      ) s on true
    ), queued as (
      insert into pushes (notification_id, sender, login_id, due_at)
      select timed.id, way.sender, way.login_id, timed.due_at from timed, lateral (
        -- An open app is told at once, below, unless it has to wait.
        select 'local' as sender, null::uuid as login_id where timed.due_at > ${now}
        union all
        select 'mail', null from users u where ${mailed} and u.id = timed.user_id and u.email_verified_at is not null
        union all
        select * from (
          select d.kind, d.login_id from logins l join push_devices d on d.login_id = l.id where l.user_id = timed.user_id for key share of d
        ) devices
      ) way
      where timed.due_at is not null
      returning sender
    )
    select array(select distinct sender from queued) as senders,
      (select coalesce(json_agg(array[user_id, case when due_at = ${now} then id end]), '[]')::text from timed) as readers
  `.execute(tx);
  const [{ senders = [], readers = '[]' } = {}] = rows;
  for (const [id, alertId] of JSON.parse(readers) as [string, string | null][])
    announce({ kind: 'user', id }, { channel: 'notifications', alertId: alertId ?? undefined });
  return senders;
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
  const preview = row.previews && ((await kind.translatedDetail?.(app, row.params, row.language)) ?? detail);
  return {
    title: kind.word(i18nFor(row.language), row.params),
    body: [...(preview || '')].slice(0, PREVIEW_LENGTH).join(''),
    data: { type: row.linkType, id: row.linkId },
    ...(kind.urgent && { urgent: true }),
  };
}
