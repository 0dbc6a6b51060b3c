import type { ScopeQuery } from '@classroom/contract/fields';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/route';

/** The classes that a teacher or parent is in, narrowed by the switcher. Naming one that is not theirs is refused. */
export async function accessScope(db: Db, actor: Actor, { classId, studentId }: ScopeQuery): Promise<string[]> {
  let mine = db.selectFrom('access.classAdults as m').where(isActor('m', actor)).select('m.classId').distinct();
  if (classId) mine = mine.where('m.classId', '=', classId);
  if (studentId) mine = mine.where('m.studentId', '=', studentId);
  const rows = await mine.execute();
  if (rows.length === 0 && (classId || studentId)) throw notFound();
  return rows.map((row) => row.classId);
}
