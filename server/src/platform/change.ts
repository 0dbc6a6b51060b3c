import type { LiveEvent } from '@classroom/contract/live';
import { sql } from 'kysely';
import type { App } from './app';
import type { Audience } from './audience';
import type { Db } from './database/database';
import type { Job } from './events/job';
import type { Notice, NoticeKind } from './events/notice';

export interface Timing {
  at?: string;
  /** A later event with the same key replaces this one, and `cancel` removes it, until it has fired. */
  key?: string;
}

/** One transaction, and what follows from it. Nothing leaves unless it commits. */
export interface Change {
  tx: Db;
  now: string;
  /** Tells the audience's open sockets, after commit. */
  announce(audience: Audience, event: LiveEvent): void;
  notify<Params extends object>(kind: NoticeKind<Params>, notice: Notice<Params>, timing?: Timing): Promise<void>;
  /** `notify` for a whole class, in one statement. */
  notifyEach<Params extends object>(kind: NoticeKind<Params>, notices: [Notice<Params>, Timing][]): Promise<void>;
  enqueue<Data extends object>(job: Job<Data>, data: Data, timing?: Timing): Promise<void>;
  /** `enqueue` for thousands, in one statement. */
  enqueueEach<Data extends object>(job: Job<Data>, data: Data[]): Promise<void>;
  cancel(...keys: string[]): Promise<void>;
}

export async function commitChange<T>(app: App, work: (change: Change) => Promise<T>): Promise<T> {
  const now = app.clock.now();
  const announcements: [Audience, LiveEvent][] = [];
  let storedEvents = false;

  const result = await app.db.transaction().execute((tx) => {
    const store = async (
      type: 'notice' | 'job',
      name: string,
      events: (Timing & { payload: object })[],
    ): Promise<void> => {
      await sql`
        insert into events (type, name, payload, due_at, key)
        select ${type}, ${name}, e.payload, coalesce(e.at, ${now}), e.key
        from json_to_recordset(${JSON.stringify(events)}::json) e (payload jsonb, at timestamptz, key text)
        on conflict (key) where key is not null do update
        set type = excluded.type, name = excluded.name, payload = excluded.payload, due_at = excluded.due_at`.execute(
        tx,
      );
      storedEvents = true;
    };
    return work({
      tx,
      now,
      announce: (audience, event) => announcements.push([audience, event]),
      notify: ({ name }, payload, timing) => store('notice', name, [{ ...timing, payload }]),
      notifyEach: ({ name }, notices) =>
        store(
          'notice',
          name,
          notices.map(([payload, timing]) => ({ ...timing, payload })),
        ),
      enqueue: ({ name }, payload, timing) => store('job', name, [{ ...timing, payload }]),
      enqueueEach: ({ name }, data) =>
        store(
          'job',
          name,
          data.map((payload) => ({ payload })),
        ),
      async cancel(...keys) {
        if (keys.length > 0) await sql`delete from events where key = any (${keys})`.execute(tx);
      },
    });
  });

  for (const [audience, event] of announcements) app.live.publish(audience, event);
  if (storedEvents) app.dispatcher.wake();
  return result;
}
