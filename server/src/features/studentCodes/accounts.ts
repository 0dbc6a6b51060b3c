import { displayName } from '@classroom/contract/studentNames';
import type { Change } from '../../platform/change';
import { grantRole } from '../accounts/users';

/** A student gets an account, with no password, at their first sign-in. */
export async function accountOfStudent(change: Change, studentId: string): Promise<string> {
  const { tx, now } = change;
  const known = await tx
    .selectFrom('access.roles')
    .select('userId')
    .where('studentId', '=', studentId)
    .executeTakeFirst();
  if (known) return known.userId;
  const student = await tx.selectFrom('students').selectAll().where('id', '=', studentId).executeTakeFirstOrThrow();
  const { id } = await tx
    .insertInto('users')
    .values({ name: displayName(student), language: 'en', createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await grantRole(change, id, { role: 'student', studentId });
  return id;
}
