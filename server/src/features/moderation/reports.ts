import type { Body, Query, Reply } from '@classroom/contract/api';
import { ApiError } from '@classroom/contract/errors';
import { pageSizes } from '@classroom/contract/limits';
import type { Report, ReportOutcome } from '@classroom/contract/moderation';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import { audit } from '../../platform/audit';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { after, DAY } from '../../platform/clock';
import { pageOf, past } from '../../platform/database/paging';
import type { Job } from '../../platform/events/job';
import type { NoticeKind } from '../../platform/events/notice';
import { notFound } from '../../platform/http/route';
import { presentPhoto, type StoredPhoto, storedPhoto } from '../photos/links';
import { requireAdministration } from '../schools/access';
import { accessTarget, removeTarget } from './targets';

export const reportFiled: NoticeKind = {
  name: 'report_filed',
  topic: 'messages',
  word: (i18n) => i18n._({ id: 'notice.report_filed', message: 'Something was reported to the school' }),
};

/** A report holds a copy of someone's words, so a decided one goes after a year. The audit log keeps the decision. */
export const sweepReports: Job = {
  name: 'sweep-reports',
  every: DAY,
  async run({ db, clock }) {
    await db
      .deleteFrom('reports')
      .where('outcome', 'is not', null)
      .where('createdAt', '<', after(clock.now(), -365 * DAY))
      .execute();
  },
};

function readableBy(actor: Actor): RawBuilder<string> {
  return sql`(select reader.report_id from access.report_readers reader where ${isActor('reader', actor)})`;
}

function announceReport({ announce }: Change, id: string): void {
  announce({ kind: 'report', id }, { channel: 'reports' });
}

export async function fileReport(change: Change, actor: Actor, report: Body<'POST /api/reports'>): Promise<void> {
  const { tx, now } = change;
  const target = await accessTarget(tx, actor, report.kind, report.targetId);
  const filed = await tx
    .insertInto('reports')
    .values({ ...report, ...target, reporterId: actor.userId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!filed) return;
  announceReport(change, filed.id);
  await change.notify(reportFiled, {
    audience: { kind: 'report', id: filed.id },
    link: { type: 'report', id: filed.id },
    params: {},
    actorId: actor.userId,
  });
}

export async function queuePage(
  app: App,
  actor: Actor,
  { status, before }: Query<'GET /api/reports'>,
): Promise<Reply<'GET /api/reports'>> {
  requireAdministration(actor);
  const { rows } = await sql<Omit<Report, 'photo'> & { photo: StoredPhoto | null }>`
    select r.id, r.kind, r.reason, r.text, r.created_at, r.outcome,
      json_build_object('id', author.id, 'name', author.name) as author,
      json_build_object('id', reporter.id, 'name', reporter.name) as reporter,
      case when r.outcome is null then ${storedPhoto('r.photoId')} end as photo
    from reports r join users author on author.id = r.author_id join users reporter on reporter.id = r.reporter_id
    where r.id in ${readableBy(actor)} and (r.outcome is null) = ${status !== 'closed'}
      and ${before ? past(before, '<', 'r.createdAt', 'r.id') : sql`true`}
    order by r.created_at desc, r.id desc limit ${sql.lit(pageSizes.table + 1)}`.execute(app.db);
  const { waiting } = await app.db
    .selectFrom('reports')
    .where('id', 'in', readableBy(actor))
    .where('outcome', 'is', null)
    .select((eb) => eb.fn.countAll<number>().as('waiting'))
    .executeTakeFirstOrThrow();
  const reports = rows.map((row) => ({ ...row, photo: row.photo && presentPhoto(app, actor, row.photo) }));
  return { ...pageOf(reports, pageSizes.table, (report) => report.createdAt), waiting };
}

export async function decideReport(change: Change, actor: Actor, id: string, outcome: ReportOutcome): Promise<void> {
  const { tx } = change;
  const { kind, targetId, authorId, schoolId } = await tx
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .where('id', 'in', readableBy(actor))
    .executeTakeFirstOrThrow(notFound);
  const closed = await tx
    .updateTable('reports')
    .set({ outcome })
    .where('targetId', '=', targetId)
    .where('outcome', 'is', null)
    .where('id', 'in', readableBy(actor))
    .returning('id')
    .execute();
  if (!closed.some((report) => report.id === id)) throw new ApiError('already_decided');
  if (outcome === 'removed') await removeTarget(change, actor, kind, targetId);
  for (const report of closed) announceReport(change, report.id);
  await audit(change, {
    actorId: actor.userId,
    action: `report_${outcome}`,
    subjectId: authorId,
    details: { kind, schoolId, reportId: id },
  });
}
