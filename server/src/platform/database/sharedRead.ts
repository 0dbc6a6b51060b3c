import { type RawBuilder, sql } from 'kysely';
import { batched } from '../batches';
import { type Database, prepared } from './prepared';

export type Columns<Name extends string> = Record<Name, RawBuilder<unknown>>;

/**
 * A hot read. Starting a statement costs about as much as running it, so requests that arrive together share one, which
 * runs `build` for each. `types` gives the SQL type of each of a request's values.
 */
export function sharedRead<Name extends string, Row>(
  types: Record<Name, string>,
  build: (values: NoInfer<Columns<Name>>) => RawBuilder<Row>,
): (database: Database, values: Partial<Record<Name, unknown>>) => Promise<Row[]> {
  const names = Object.keys(types) as Name[];
  const declared = sql.raw(names.map((name) => `"${name}" ${types[name]}`).join());
  const columns = Object.fromEntries(names.map((name) => [name, sql.raw(`request."${name}"`)])) as Columns<Name>;
  const read = prepared<{ requests: string }, Row & { request: number }>(
    ({ requests }) => sql`
      select request.ordinality::int - 1 as request, found.*
      from rows from (json_to_recordset(${requests}::json) as (${declared})) with ordinality request,
        lateral (${build(columns)} offset 0) found`,
  );
  return batched(
    async (database: Database, requests: object[]) => {
      const answers = requests.map((): Row[] => []);
      for (const row of await read(database, { requests: JSON.stringify(requests) })) answers[row.request]?.push(row);
      return answers;
    },
    ({ driver }) => ({ width: driver.width }),
  );
}
