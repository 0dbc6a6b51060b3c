import { randomInt } from 'node:crypto';
import { CLASS_CODE_LENGTH, CODE_ALPHABET } from '@classroom/contract/codes';
import { announceAccess } from '../../platform/auth/logins';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';

export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export async function unusedClassCode(db: Db): Promise<string> {
  const code = randomCode(CLASS_CODE_LENGTH);
  const taken = await db.selectFrom('classes').select('id').where('joinCode', '=', code).executeTakeFirst();
  return taken ? unusedClassCode(db) : code;
}

export async function createClass(
  change: Change,
  { name, schoolId, teacherId }: { name: string; schoolId: string; teacherId?: string },
): Promise<string> {
  const { tx, now } = change;
  const { id } = await tx
    .insertInto('classes')
    .values({ name, schoolId, joinCode: await unusedClassCode(tx), createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (!teacherId) return id;
  await tx.insertInto('classTeachers').values({ classId: id, userId: teacherId }).execute();
  announceAccess(change, teacherId);
  return id;
}
