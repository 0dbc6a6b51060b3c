import { requestLine } from '@classroom/contract/api';
import { endpoints } from '@classroom/contract/endpoints';
import { ApiError } from '@classroom/contract/errors';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { callerFor, accessRows as rows } from './accessRows';
import { allParents, buildWorld, CLASS_ONLY, classMembers, everyone } from './accessTable';
import { useServerWithEveryService } from './everyService';

const server = useServerWithEveryService();

/** A digest of every table, apart from counted guesses and the schedule of recurring jobs. */
async function everythingStored() {
  await server.settle();
  const { db } = server.app;
  const { rows: tables } =
    await sql`select tablename from pg_tables where schemaname = 'public' and tablename not in ('throttles', 'events')`.execute(
      db,
    );
  const digests = tables.map(
    ({ tablename }) =>
      sql`select ${tablename}::text as name, sum(hashtext(t::text)) as digest from ${sql.table(tablename)} t`,
  );
  return (await sql`${sql.join(digests, sql` union all `)} order by name`.execute(db)).rows;
}

test('every endpoint has exactly one row', () => {
  expect(rows.map(([name]) => name).sort()).toEqual(Object.keys(endpoints).sort());
});

test.each(rows)('%s', async (name, { allowed, input = () => ({}) }) => {
  const world = await buildWorld(server);
  expect(allowed).not.toHaveLength(0);

  const refused = everyone.filter((who) => !allowed.includes(who));
  const intruders = await Promise.all(refused.map((who) => callerFor(world, who)));
  let caller = await callerFor(world, allowed[0]);
  let request = await input(world, caller);
  const before = await everythingStored();
  for (const [index, who] of refused.entries()) {
    const outcome = await intruders[index].api(name, request).then(
      () => 'allowed',
      (error) => (error instanceof ApiError ? error.code : error),
    );
    expect(outcome, who).toBe(who === 'anonymous' && !endpoints[name].public ? 'signed_out' : 'not_found');
  }
  expect(await everythingStored()).toEqual(before);

  // The very request that was refused goes first, which proves that it was about something real.
  for (const who of allowed) {
    if (who !== allowed[0]) {
      caller = await callerFor(world, who);
      request = await input(world, caller);
    }
    if (endpoints[name].fromProvider) {
      const { method, path } = requestLine(name, request);
      expect((await fetch(server.url + path, { method, redirect: 'manual' })).status).toBe(303);
      continue;
    }
    const reply = await caller
      .api(name, request)
      .catch((error) => expect.fail(`${who} was refused: ${error} ${JSON.stringify(error.details)}`));
    const text = (reply instanceof Response ? await reply.text() : JSON.stringify(reply)) ?? '';

    if (!classMembers.includes(who)) expect(text, who).not.toContain(CLASS_ONLY);
    if (who !== 'parent' && (allParents.includes(who) || who === 'student' || who === 'anonymous')) {
      expect(text, who).not.toContain(world.parent.name);
      expect(text, who).not.toContain(world.parent.id);
    }
  }
});
