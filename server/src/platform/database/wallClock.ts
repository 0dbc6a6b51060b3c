import { type RawBuilder, sql } from 'kysely';

/** The instant at which a zone's wall clock shows this day and time. */
export function instantAt(day: string, time: string, timeZone: string): RawBuilder<string> {
  return sql`((${day}::date + ${time}::time) at time zone ${timeZone}::text)`;
}
