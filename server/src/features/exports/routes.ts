import { fieldError } from '@classroom/contract/errors';
import type { Export } from '@classroom/contract/exports';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import { type AuditEntry, audit } from '../../platform/audit';
import { perAccount, spend } from '../../platform/auth/throttle';
import type { Actor } from '../../platform/auth/tokens';
import { after, MINUTE } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { i18nFor } from '../../platform/i18n';
import { adultId } from '../accounts/access';
import { loadUser } from '../accounts/users';
import { zipOf } from './archive';
import { currentName, type Dossier, type Reader, recordedName } from './dossier';
import { ownDossier } from './own';
import { accessStaffMember, type StaffRequest, staffDossier } from './staff';
import { accessRecord, type StudentRequest, studentDossier } from './student';
import { wordsIn } from './words';

// Asking and downloading are two steps, so that a browser can stream the file to disk from a plain link, while
// no link from another site can start an export. Access is checked at both.

const LIFETIME = 5 * MINUTE;

type Request =
  { kind: 'my-data' } | ({ kind: 'student-record' } & StudentRequest) | ({ kind: 'staff-record' } & StaffRequest);

const fileNameOf = ({ kind }: Request, now: string): string => `${kind}-${now.slice(0, 10)}.zip`;

function ask(app: App, actor: Actor, request: Request, entry: Omit<AuditEntry, 'actorId'>): Promise<Export> {
  return app.write(async (change) => {
    const { id } = await change.tx
      .insertInto('exports')
      .values({ loginId: actor.loginId, request: JSON.stringify(request), expiresAt: after(change.now, LIFETIME) })
      .returning('id')
      .executeTakeFirstOrThrow();
    await audit(change, { ...entry, actorId: actor.userId });
    return { id, fileName: fileNameOf(request, change.now) };
  });
}

/** That of the subject's school, or else of one of the actor's. */
async function timeZoneFor(db: Db, { userId }: Actor, request: Request): Promise<string> {
  const subjectId =
    request.kind === 'student-record' ? request.studentId : request.kind === 'staff-record' ? request.positionId : null;
  const { rows } = await sql<{ timeZone: string }>`
    select time_zone from schools where id = coalesce(
      (select school_id from students where id = ${subjectId}),
      (select school_id from memberships where id = ${subjectId}),
      (select school_id from access.school_staff where user_id = ${userId} limit 1),
      (select c.school_id from access.guardians g join classes c on c.id = g.class_id where g.user_id = ${userId} limit 1))`.execute(
    db,
  );
  return rows[0]?.timeZone ?? 'UTC';
}

/** A guardian's copy is in the guardian's language. */
async function readerFor(db: Db, actor: Actor, request: Request): Promise<Reader> {
  const guardianId = request.kind === 'student-record' ? request.guardianId : undefined;
  const i18n = i18nFor((await loadUser(db, guardianId ?? actor.userId)).language);
  return {
    db,
    words: wordsIn(i18n),
    language: i18n.locale,
    timeZone: await timeZoneFor(db, actor, request),
    nameOf: request.kind === 'my-data' ? currentName : recordedName,
  };
}

function dossierFor(reader: Reader, actor: Actor, request: Request): Promise<Dossier> {
  if (request.kind === 'student-record') return studentDossier(reader, actor, request);
  if (request.kind === 'staff-record') return staffDossier(reader, actor, request);
  return ownDossier(reader, actor.userId);
}

export const dataExports: Feature = {
  routes: [
    route('POST /api/me/exports', async ({ app, actor }) => {
      await spend(app, perAccount('export', adultId(actor)));
      return ask(app, actor, { kind: 'my-data' }, { action: 'own_data_exported' });
    }),

    route('POST /api/students/:studentId/exports', async ({ app, actor, params: { studentId }, body }) => {
      const request = { kind: 'student-record', studentId, ...body } as const;
      await accessRecord(app.db, actor, request);
      const details = { userId: body.guardianId, withSharedThreads: body.withSharedThreads };
      return ask(app, actor, request, { action: 'student_exported', subjectId: studentId, details });
    }),

    route('POST /api/staff/:positionId/exports', async ({ app, actor, params: { positionId }, body }) => {
      const { userId, districtId } = await accessStaffMember(app.db, actor, positionId);
      if (body.to < body.from) throw fieldError('to', 'ends_before_start');
      // Under the district alone, as the staff member may be a principal, who reads the school's log.
      const entry = { action: 'staff_exported', subjectId: userId, details: { districtId, ...body } } as const;
      return ask(app, actor, { kind: 'staff-record', positionId, ...body }, entry);
    }),

    route('GET /api/exports/:exportId', async ({ app: { db, clock, storage }, actor, params, reply }) => {
      const { request } = await db
        .selectFrom('exports')
        .select('request')
        .where((eb) => eb.and({ id: params.exportId, loginId: actor.loginId }))
        .where('expiresAt', '>', clock.now())
        .$castTo<{ request: Request }>()
        .executeTakeFirstOrThrow(notFound);
      const reader = await readerFor(db, actor, request);
      const dossier = await dossierFor(reader, actor, request);
      reply.header('content-disposition', `attachment; filename="${fileNameOf(request, clock.now())}"`);
      return zipOf(reader, dossier, storage);
    }),
  ],
};
