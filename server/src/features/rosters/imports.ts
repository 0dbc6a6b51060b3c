import type { ImportPlan } from '@classroom/contract/rosters';
import type { SheetColumn } from '@classroom/contract/sheetColumns';
import type { UpdateObject } from 'kysely';
import type { App } from '../../platform/app';
import { audit } from '../../platform/audit';
import type { Change } from '../../platform/change';
import { dayIn } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { applyPlan } from './apply';
import { type Import, makePlan } from './plan';
import type { RosterFile } from './read/files';
import { readRoster } from './read/readRoster';
import { Refused } from './read/refusal';
import type { KnownKeys, Roster } from './read/roster';
import { stage, unstage } from './staging';

export interface Choices {
  schoolId?: string;
  columns?: SheetColumn[];
  asOf?: string;
}

export function loadImport(db: Db, id: string): Promise<Import> {
  return db.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function createImport(
  { tx, now }: Change,
  job: Pick<Import, 'districtId' | 'actorId' | 'classId' | 'fileName'>,
): Promise<Import> {
  return tx
    .insertInto('imports')
    .values({ ...job, status: 'reading', headings: '[]', createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateImport(
  { tx, announce }: Change,
  { id, actorId }: Import,
  values: UpdateObject<Tables, 'imports'>,
): Promise<void> {
  await tx.updateTable('imports').set(values).where('id', '=', id).execute();
  if (actorId) announce({ kind: 'user', id: actorId }, { channel: 'imports', importId: id });
}

export async function refuseImport(app: App, job: Import, { refusal, headings }: Refused): Promise<void> {
  await app.write(async (change) => {
    await unstage(change.tx, job.id);
    await updateImport(change, job, {
      status: 'refused',
      refusal: JSON.stringify(refusal),
      headings: JSON.stringify(headings),
    });
  });
}

async function knownKeysOf(db: Db, districtId: string): Promise<KnownKeys> {
  const rows = await db
    .selectFrom('rosterRecords')
    .select(['kind', 'key'])
    .where('districtId', '=', districtId)
    .where('source', '=', 'oneroster')
    .execute();
  const known: KnownKeys = {};
  for (const { kind, key } of rows) known[kind] = (known[kind] ?? new Set<string>()).add(key);
  return known;
}

export async function todayIn({ db, clock }: App, districtId: string): Promise<string> {
  const school = await db
    .selectFrom('schools')
    .select('timeZone')
    .where('districtId', '=', districtId)
    .limit(1)
    .executeTakeFirst();
  return dayIn(clock.now(), school?.timeZone);
}

/** Reads files with what the district already knows: its day, its only school, a teacher's class, earlier imports. */
export async function readFor(
  app: App,
  job: Import,
  files: RosterFile[],
  choices: Choices,
  onProgress?: (fraction: number) => void,
): Promise<Roster> {
  const { db } = app;
  const own = job.classId
    ? await db
        .selectFrom('classes')
        .select(['name', 'schoolId'])
        .where('id', '=', job.classId)
        .executeTakeFirstOrThrow()
    : undefined;
  const schools = await db.selectFrom('schools').selectAll().where('districtId', '=', job.districtId).execute();
  const school =
    schools.length === 1 ? schools[0] : schools.find(({ id }) => id === (own?.schoolId ?? choices.schoolId));

  // A teacher's sheet is keyed by ids, so that renaming the class does not turn its students into new ones.
  const names = own ? { schoolName: own.schoolId, onlyClass: job.classId ?? '' } : { schoolName: school?.name };
  const knownKeys = (): Promise<KnownKeys> => knownKeysOf(db, job.districtId);
  const roster = await readRoster(files, {
    ...names,
    asOf: choices.asOf ?? (await todayIn(app, job.districtId)),
    columns: choices.columns,
    knownKeys,
    onProgress,
  });
  if (roster.format === 'sheet' && [...roster.records.student.values()].some((student) => !student.schoolKey)) {
    throw new Refused('school_needed', '', roster.headings);
  }
  return roster;
}

/** Stages a roster, and stores what applying it would do. */
export async function preview(
  app: App,
  job: Import,
  roster: Roster,
  onProgress: (fraction: number) => void = () => {},
): Promise<ImportPlan> {
  // A teacher's ids mean nothing outside the class, and must not reach anyone else's students.
  const source = job.classId ? `class:${job.classId}` : roster.format;
  await stage(app.db, job.id, roster, (fraction) => onProgress(fraction * 0.7));
  return app.write(async (change) => {
    const plan = await makePlan(change.tx, { ...job, source }, (fraction) => onProgress(0.7 + fraction * 0.3));
    const found = {
      reading: JSON.stringify(roster.reading),
      headings: JSON.stringify(roster.headings),
      plan: JSON.stringify(plan),
    };
    await updateImport(change, job, { ...found, source, status: 'previewed', progress: 1 });
    return plan;
  });
}

const lossesOf = (plan: ImportPlan | null): number =>
  plan ? plan.withdrawn.enrollments + plan.withdrawn.guardians : 0;

/** Roughly the share of applying that goes to making the plan. */
const PLANNING = 0.2;

/** One transaction. The plan is made again, since the roster may have changed since the preview. */
export function apply(
  app: App,
  importId: string,
  confirmed: boolean,
  onProgress: (fraction: number) => void = () => {},
): Promise<ImportPlan | null> {
  return app.write(async (change) => {
    const { tx } = change;
    const { districtId } = await loadImport(tx, importId);
    // A district's imports apply one at a time.
    await tx.selectFrom('districts').select('id').where('id', '=', districtId).forNoKeyUpdate().execute();
    const job = await loadImport(tx, importId);
    if (job.status === 'applied' || job.status === 'refused') return job.plan;

    const plan = await makePlan(tx, job, (fraction) => onProgress(fraction * PLANNING));
    const asPreviewed = lossesOf(plan) <= lossesOf(job.plan);
    if (plan.hardHit.length > 0 && !(confirmed && asPreviewed))
      throw new Refused('confirmation_needed', String(lossesOf(plan)));
    await applyPlan(change, job, plan.added.classes, (fraction) => onProgress(PLANNING + fraction * (1 - PLANNING)));
    await unstage(tx, job.id);
    await updateImport(change, job, { status: 'applied', progress: 1, plan: JSON.stringify(plan) });
    const details = {
      ...(job.classId ? { classId: job.classId } : { districtId }),
      source: job.source,
      added: plan.added.students,
      withdrawn: plan.withdrawn.enrollments,
    };
    await audit(change, { actorId: job.actorId, action: 'roster_imported', subjectId: job.id, details });
    return plan;
  });
}
