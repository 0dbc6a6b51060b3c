import type { Query } from '@classroom/contract/api';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { accessClassAsTeacher } from '../joining/access';
import { administeredSchools } from '../schools/access';
import type { PhotoPlace } from './files';

export function accessPhoto(db: Db, actor: Actor, photoId: string): Promise<PhotoPlace> {
  const viewer = db.selectFrom('access.photoViewers as v').where('v.photoId', '=', photoId).where(isActor('v', actor));
  return db
    .selectFrom('photos')
    .where('id', '=', photoId)
    .where((eb) => eb.exists(viewer.select('v.photoId')))
    .select(['id', 'folder'])
    .executeTakeFirstOrThrow(notFound);
}

/** Refuses unless the actor uploaded every one of these, and keeps them from being discarded until commit. */
export async function requireOwnPhotos(tx: Db, actor: Actor, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  const own = await tx
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', photoIds)
    .where('ownerId', '=', actor.userId)
    .forKeyShare()
    .execute();
  if (own.length < new Set(photoIds).size) throw notFound();
}

/** The folder of the class that the actor teaches, the school that they run, or the thread that they may write in. */
export async function accessUploadFolder(
  db: Db,
  actor: Actor,
  { classId, schoolId, threadId }: Query<'PUT /api/photos/:photoId'>,
): Promise<string> {
  if (classId) return `classes/${(await accessClassAsTeacher(db, actor, classId)).id}`;
  if (schoolId) {
    const school = db
      .selectFrom('schools')
      .select('id')
      .where('id', '=', schoolId)
      .where('id', 'in', administeredSchools(actor));
    return `schools/${(await school.executeTakeFirstOrThrow(notFound)).id}`;
  }
  if (!threadId) throw invalidField('classId', 'required');
  const thread = await db
    .selectFrom('threads as t')
    .innerJoin('access.threadReaders as r', 'r.threadId', 't.id')
    .innerJoin('access.openThreads as open', 'open.threadId', 't.id')
    .where('t.id', '=', threadId)
    .where(isActor('r', actor))
    .select(['t.classId', 't.schoolId'])
    .executeTakeFirstOrThrow(notFound);
  return thread.classId ? `classes/${thread.classId}` : `schools/${thread.schoolId}`;
}
