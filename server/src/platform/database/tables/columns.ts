import type { ColumnType } from 'kysely';

/** A `timestamptz`, as an ISO string in UTC. */
export type Instant = string;

/** Written as JSON text, because the driver would take an array for a SQL array. */
export type Json<T> = ColumnType<T, string, string>;
