import { UNDO_MINUTES } from '@classroom/contract/achievements';
import { type RawBuilder, sql } from 'kysely';
import type { Change } from '../../platform/change';
import type { NoticeKind } from '../../platform/events/notice';

/** After the school day. A later award goes into the next day's summary. */
const CLOSING_HOUR = 16;

interface Summary {
  child: string;
  points: number;
  /** False when it holds an award from an earlier day. */
  today: boolean;
}

export const pointsSummary: NoticeKind<Summary> = {
  name: 'points_summary',
  topic: 'points',
  word(i18n, { child, points, today }) {
    if (points <= 0)
      return i18n._({ id: 'notice.points_changed', message: "See {child}'s latest points", values: { child } });
    return today
      ? i18n._({
          id: 'notice.points_earned',
          message: '{points, plural, one {{child} earned # point today} other {{child} earned # points today}}',
          values: { child, points },
        })
      : i18n._({
          id: 'notice.points_earned_lately',
          message: '{points, plural, one {{child} has # new point} other {{child} has # new points}}',
          values: { child, points },
        });
  },
};

/** When the summary of an award made now leaves: once the day's last award can no longer be undone. */
export function nextSummaryAt(now: string, timeZone: string): RawBuilder<string> {
  const closing = sql`${sql.lit(`${CLOSING_HOUR} hours`)}::interval`;
  return sql`(date_trunc('day', (${now}::timestamptz at time zone ${timeZone}) - ${closing})
    + ${closing} + ${sql.lit(`1 day ${UNDO_MINUTES} minutes`)}::interval) at time zone ${timeZone}`;
}

/** Rewrites each child's summary, which is still waiting, to the awards that now stand. */
export async function rewriteSummaries(
  change: Change,
  studentIds: string[],
  at: string,
  timeZone: string,
): Promise<void> {
  const { rows } = await sql<Summary & { id: string; awards: number }>`
    select s.id, s.first_name as child, count(a.id) as awards, sum(a.value) as points,
      bool_and((a.created_at at time zone ${timeZone})::date = (a.summary_at at time zone ${timeZone})::date) as today
    from students s left join awards a on a.student_id = s.id and a.summary_at = ${at} and not a.undone
    where s.id = any (${studentIds}) group by s.id`.execute(change.tx);
  const keyOf = (id: string): string => `points ${id} ${at}`;
  await change.cancel(...rows.filter(({ awards }) => awards === 0).map(({ id }) => keyOf(id)));
  await change.notifyEach(
    pointsSummary,
    rows
      .filter(({ awards }) => awards > 0)
      .map(({ id, child, points, today }) => [
        { audience: { kind: 'student_parents', id }, link: { type: 'points', id }, params: { child, points, today } },
        { at, key: keyOf(id) },
      ]),
  );
}
