import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import { after, DAY, HOUR } from '../../platform/clock';
import type { Job } from '../../platform/events/job';
import { apply, type Choices, loadImport, preview, readFor, refuseImport, todayIn, updateImport } from './imports';
import type { Import } from './plan';
import { readFromClever } from './read/cleverApi';
import { filesInUpload } from './read/files';
import { Refused } from './read/refusal';
import { unstage } from './staging';

const PROGRESS_STEP = 0.04;

export function uploadPath(importId: string): string {
  return `imports/${importId}`;
}

/** Whatever goes wrong, the person waiting is told, and nothing stays staged. */
async function orRefuse(app: App, job: Import, work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
  } catch (err) {
    if (!(err instanceof Refused)) app.log.error({ err }, 'an import failed');
    await refuseImport(app, job, err instanceof Refused ? err : new Refused('failed'));
  }
}

/** Reports one stretch of the whole, from `start` to `end`, in steps worth a write. */
function progressOf(app: App, job: Import, start: number, end: number): (fraction: number) => void {
  let shown = start;
  return (fraction) => {
    const progress = start + fraction * (end - start);
    if (progress - shown < PROGRESS_STEP) return;
    shown = progress;
    // Not awaited: on the embedded database it gets its turn only after the import's own transaction.
    app
      .write((change) => updateImport(change, job, { progress: sql`greatest(progress, ${progress})` }))
      .catch((err) => app.log.warn({ err }, 'could not record progress'));
  };
}

export const readImport: Job<Choices & { importId: string }> = {
  name: 'read-import',
  async run(app, { importId, ...choices }) {
    const job = await loadImport(app.db, importId);
    if (job.status === 'reading') {
      await orRefuse(app, job, async () => {
        const files = await filesInUpload(job.fileName, await buffer(await app.storage.read(uploadPath(importId))));
        const roster = await readFor(app, job, files, choices, progressOf(app, job, 0, 0.5));
        await preview(app, job, roster, progressOf(app, job, 0.5, 1));
      });
    }
    // The upload holds much that is not ours to keep.
    await app.storage.remove(uploadPath(importId));
  },
};

export const readCleverImport: Job<{ importId: string }> = {
  name: 'read-clever-import',
  async run(app, { importId }) {
    const [job, { clever }] = [await loadImport(app.db, importId), app.config];
    if (job.status !== 'reading' || !clever) return;
    await orRefuse(app, job, async () => {
      const roster = await readFromClever(clever, await todayIn(app, job.districtId), progressOf(app, job, 0, 0.6));
      await preview(app, job, roster, progressOf(app, job, 0.6, 1));
    });
  },
};

export const applyImport: Job<{ importId: string; confirmed: boolean }> = {
  name: 'apply-import',
  async run(app, { importId, confirmed }) {
    const job = await loadImport(app.db, importId);
    await orRefuse(app, job, () => apply(app, importId, confirmed, progressOf(app, job, 0, 1)));
  },
};

/** A preview that nobody applied goes after a day. A finished import's report names children, and goes after 30. */
export const sweepImports: Job = {
  name: 'sweep-imports',
  every: HOUR,
  async run({ db, clock, storage }) {
    const daysAgo = (days: number): string => after(clock.now(), -days * DAY);
    const stale = await db
      .selectFrom('imports')
      .select('id')
      .where((eb) =>
        eb('createdAt', '<', daysAgo(1)).and(eb('status', '!=', 'applied').or('createdAt', '<', daysAgo(30))),
      )
      .execute();
    for (const { id } of stale) {
      await storage.remove(uploadPath(id));
      await unstage(db, id);
      await db.deleteFrom('imports').where('id', '=', id).execute();
    }
  },
};
