import type { Reply } from '@classroom/contract/api';
import { sql } from 'kysely';
import { after, DAY } from '../../platform/clock';
import type { Db } from '../../platform/database/database';

type Upkeep = Reply<'GET /api/district/upkeep'>;

const OVERDUE_AFTER = 2 * DAY;

export async function backupStatus(db: Db, now: string): Promise<Upkeep['backup']> {
  const rows = await db.selectFrom('lastBackups').selectAll().execute();
  const madeAt = rows.find(({ outcome }) => outcome === 'made')?.at ?? null;
  const failed = rows.find(({ outcome, at }) => outcome === 'failed' && (!madeAt || at > madeAt));
  return {
    madeAt,
    overdue: !madeAt || after(madeAt, OVERDUE_AFTER) < now,
    failure: failed ? { at: failed.at, reason: failed.reason ?? '' } : null,
  };
}

/** Those that have used up their retries. Their data and errors may name a family, and stay in the log. */
export async function failedJobs(db: Db): Promise<Upkeep['failedJobs']> {
  const { rows } = await sql<Upkeep['failedJobs'][number]>`
    select name, count(*)::int as count, max(completed_on) as last_at
    from pgboss.job where state = 'failed' group by name order by last_at desc`.execute(db);
  return rows;
}
