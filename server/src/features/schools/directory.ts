import { pageSizes } from '@classroom/contract/limits';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Actor } from '../../platform/auth/tokens';
import { lookUp } from '../../platform/database/prepared';

/** A row must meet both conditions. */
export interface Filter {
  /** Applied to the whole table at once, so it must be cheap, or served by an index. */
  shortlist?: RawBuilder<SqlBool>;
  /** Checked a row at a time. */
  matches?: RawBuilder<SqlBool>;
}

/** A list that grows with the district, such as its students. */
interface Directory extends Filter {
  /** A table or subquery with an `id`, which the other parts call `as`. */
  from: RawBuilder<unknown>;
  as: string;
  /** The ids that the actor may see, as a subquery of the access views. It must also be quick for a single id. */
  visible: RawBuilder<unknown>;
  /** The columns of one of the table's indexes. */
  order: RawBuilder<unknown>;
  offset?: number;
  /** Whether few rows are left to check in any district. Then nobody's whole list is gathered. */
  isShort?: boolean;
}

/**
 * A page and one row more, as a subquery for `directoryOf`. A school's staff see few rows, so theirs are gathered,
 * counted and sorted. A district admin sees nearly all, so rows are taken in order and checked until the page is full.
 */
export function directoryPage(actor: Actor, directory: Directory): RawBuilder<unknown> {
  const { from, visible, shortlist, matches = sql`true`, order, offset = 0 } = directory;
  const row = sql.id(directory.as);
  const page = sql`order by ${order} limit ${sql.lit(pageSizes.table + 1)} offset ${offset}`;
  // Unlike `and`, a `case` asks its questions in the order given, and of no index.
  if (actor.role !== 'district_admin' && !directory.isShort)
    return sql`(
      select *, count(*) over () as total from ${from} ${row}
      where id = any (array${visible}) and case when ${shortlist ?? sql`true`} then (${matches}) is true end ${page})`;

  // `offset 0` keeps the checks from being moved beneath the sort, where every row would pay for them.
  const rows = shortlist ? sql`(select * from ${from} ${row} where ${shortlist} order by ${order} offset 0)` : from;
  const isVisible = lookUp(sql`${visible} visible (id) where visible.id = ${row}.id`);
  return sql`(select *, null::bigint as total from ${rows} ${row} where case when ${matches} then ${isVisible} end ${page})`;
}

export type Counted<Row> = Row & { total: number | null };

/** Rows that were not counted have a total on their last page only. */
export function directoryOf<Row>(rows: Counted<Row>[], offset = 0): Counted<{ items: Row[] }> {
  const next = rows[pageSizes.table];
  if (next) return { items: rows.slice(0, pageSizes.table), total: next.total };
  return { items: rows, total: rows.length > 0 ? offset + rows.length : 0 };
}

/** `contains` for stored `search_text` columns, in the form that a trigram index serves. */
export function mentions(search: string, ...columns: string[]): RawBuilder<SqlBool> {
  const text = sql.join(columns.map(sql.ref), sql` || ' ' || `);
  return sql`${text} like (select '%' || regexp_replace(folded(${search}), '[\\\\%_]', '\\\\\\&', 'g') || '%')`;
}

/** Searches a column that has a trigram index. One or two letters make no trigram, but soon fill a page. */
export function bySearch(search: string, column: string): Filter {
  return search.length < 3 ? { matches: mentions(search, column) } : { shortlist: mentions(search, column) };
}
