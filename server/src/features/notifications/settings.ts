import type { NotificationSettings } from '@classroom/contract/notifications';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import type { Db } from '../../platform/database/database';
import { invalidField } from '../../platform/http/validation';

const defaults: NotificationSettings = { mutedTopics: [], previews: false, quietHours: null, unreadMail: true };

export async function settingsOf(db: Db, userId: string): Promise<NotificationSettings> {
  return (
    (await db.selectFrom('notificationSettings').selectAll().where('userId', '=', userId).executeTakeFirst()) ??
    defaults
  );
}

/** Postgres works with the zone, and one that it did not know would fail everyone's notifications. */
export async function requireKnownZone(db: Db, timeZone: string, field: string): Promise<void> {
  await sql`select now() at time zone ${timeZone}::text`.execute(db).catch(() => {
    throw invalidField(field);
  });
}

export async function saveSettings(
  { db, clock }: App,
  userId: string,
  { quietHours, ...settings }: NotificationSettings,
): Promise<void> {
  if (quietHours) await requireKnownZone(db, quietHours.timeZone, 'quietHours.timeZone');
  const values = { ...settings, quietHours: quietHours && JSON.stringify(quietHours) };
  await db
    .insertInto('notificationSettings')
    .values({ userId, ...values })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
    .execute();
  // What waited for the old quiet hours now follows the new ones.
  await sql`
    update pushes set due_at = after_quiet_hours(${values.quietHours}::jsonb, ${clock.now()})
    where attempts = 0 and notification_id in (select id from notifications where user_id = ${userId} and not urgent)`.execute(
    db,
  );
}
