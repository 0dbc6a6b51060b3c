import { ApiError } from '@classroom/contract/errors';
import type { RosterImport } from '@classroom/contract/rosters';
import type { SheetColumn } from '@classroom/contract/sheetColumns';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { accessDistrict } from '../accounts/access';
import { accessClassAsTeacher } from '../joining/access';
import { createImport, loadImport, updateImport } from './imports';
import { applyImport, readCleverImport, readImport, sweepImports, uploadPath } from './jobs';
import type { Import } from './plan';

const TEMPLATE = [
  '\ufeffSchool,Class,Teacher,Teacher email,Student ID,First name,Last name,Grade,Guardian name,Guardian email,Guardian language,Guardian 2 name,Guardian 2 email,Guardian 2 language',
  '',
].join('\r\n');

function requireImporter({ role }: Actor): void {
  if (role !== 'district_admin' && role !== 'teacher') throw notFound();
}

/** The district that the actor may import into: all of it as its admin, or one class as its teacher. */
async function accessTarget(db: Db, actor: Actor, classId: string | null | undefined): Promise<string> {
  return classId ? (await accessClassAsTeacher(db, actor, classId)).districtId : (await accessDistrict(db, actor)).id;
}

/** The actor's own import, while they may still make it. */
async function accessImport(db: Db, actor: Actor, importId: string): Promise<Import> {
  const job = await db
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', importId)
    .where('actorId', '=', actor.userId)
    .executeTakeFirstOrThrow(notFound);
  await accessTarget(db, actor, job.classId);
  return job;
}

function presentImport({ config }: App, job: Import): RosterImport {
  return { ...job, pausesServer: !config.databaseUrl };
}

export const rosters: Feature = {
  jobs: [readImport, readCleverImport, applyImport, sweepImports],
  routes: [
    route('POST /api/imports', async ({ app, actor, query: { fileName, classId, schoolId, columns }, body }) => {
      const districtId = await accessTarget(app.db, actor, classId);
      const job = await app.write((change) =>
        createImport(change, { districtId, actorId: actor.userId, classId: classId ?? null, fileName }),
      );
      await app.storage.put(uploadPath(job.id), body).catch(async (error: unknown) => {
        // It would be listed as being read, with nothing to read.
        await app.db.deleteFrom('imports').where('id', '=', job.id).execute();
        throw error;
      });
      await app.write(({ enqueue }) =>
        enqueue(readImport, { importId: job.id, schoolId, columns: columns?.split(',') as SheetColumn[] | undefined }),
      );
      return presentImport(app, job);
    }),

    route('POST /api/imports/clever', ({ app, actor }) =>
      app.write(async (change) => {
        const { id: districtId } = await accessDistrict(change.tx, actor);
        if (!app.config.clever) throw new ApiError('clever_off');
        const job = await createImport(change, {
          districtId,
          actorId: actor.userId,
          classId: null,
          fileName: 'Clever',
        });
        await change.enqueue(readCleverImport, { importId: job.id });
        return presentImport(app, job);
      }),
    ),

    route('GET /api/imports', async ({ app, actor }) => {
      requireImporter(actor);
      const jobs = await app.db
        .selectFrom('imports')
        .selectAll()
        .where('actorId', '=', actor.userId)
        .where('classId', actor.role === 'teacher' ? 'is not' : 'is', null)
        .orderBy('createdAt', 'desc')
        .limit(10)
        .execute();
      const brief = (job: Import): Import => ({
        ...job,
        reading: job.reading && { ...job.reading, problems: [] },
        plan: job.plan && { ...job.plan, additions: [], changes: [], withdrawals: [] },
      });
      return { items: jobs.map((job) => presentImport(app, brief(job))) };
    }),

    route('GET /api/imports/:importId', async ({ app, actor, params }) =>
      presentImport(app, await accessImport(app.db, actor, params.importId)),
    ),

    route(
      'POST /api/imports/:importId/apply',
      ({ app, actor, params, body: { confirmWithdrawals: confirmed = false } }) =>
        app.write(async (change) => {
          const job = await accessImport(change.tx, actor, params.importId);
          if (job.status === 'reading' || job.status === 'refused') throw new ApiError('import_not_ready');
          if (job.status === 'previewed') {
            if (job.plan?.hardHit.length && !confirmed) throw new ApiError('confirmation_needed');
            await updateImport(change, job, { status: 'applying', progress: 0 });
            await change.enqueue(applyImport, { importId: job.id, confirmed });
          }
          return presentImport(app, await loadImport(change.tx, job.id));
        }),
    ),

    route('GET /api/roster-template', async ({ actor, reply }) => {
      requireImporter(actor);
      reply.header('content-disposition', 'attachment; filename="roster.csv"');
      return TEMPLATE;
    }),
  ],
};
