import { normalizeCode, STUDENT_CODE_LENGTH } from '@classroom/contract/codes';
import { fieldError } from '@classroom/contract/errors';
import type { StudentCard } from '@classroom/contract/studentCodes';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import { auditEach } from '../../platform/audit';
import { endLogins, startLogin } from '../../platform/auth/logins';
import { sessionFor } from '../../platform/auth/requests';
import { guess, perAddress } from '../../platform/auth/throttle';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { after, DAY } from '../../platform/clock';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { barredStudents } from '../custody/barred';
import { accessRosterToEndAccess, accessRosterToManage } from '../joining/access';
import { randomCode } from '../joining/classes';
import { announceRoster, changeRoster } from '../joining/roster';
import { enrolledStudents } from '../joining/students';
import { accountOfStudent } from './accounts';

/** Keyed, because a plain hash of eight characters is soon guessed. */
function hashCode({ tokens }: App, code: string): string {
  return tokens.signLink(['student code', normalizeCode(code)]);
}

/** Deleting the code is what uses it, so of two who try together one finds it gone. */
async function redeem(change: Change, codeHash: string): Promise<Actor> {
  const { tx, now } = change;
  const { studentId } = await tx
    .deleteFrom('studentCodes')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .returning('studentId')
    .executeTakeFirstOrThrow(() => fieldError('code', 'student_code_invalid'));
  for (const { classId } of await tx
    .selectFrom('access.enrolled')
    .select('classId')
    .where('studentId', '=', studentId)
    .execute())
    announceRoster(change, classId);
  return startLogin(change, await accountOfStudent(change, studentId));
}

export const studentCodes: Feature = {
  routes: [
    route('POST /api/classes/:classId/student-codes', ({ app, actor, params, body }) =>
      app.write(async (change) => {
        const { tx, now } = change;
        const schoolClass = await accessRosterToManage(tx, actor, params.classId);
        // A code signs its holder in as the child, so no position makes one for someone who is barred from them.
        const barred = await tx.selectFrom('students').select('id').where('id', 'in', barredStudents(actor)).execute();
        const studentIds = new Set(body.studentIds);
        for (const { id } of barred) studentIds.delete(id);
        if (studentIds.size === 0 && body.studentIds.length > 0) throw notFound();
        const enrolled = await enrolledStudents(tx, actor, schoolClass);
        const expiresAt = after(now, DAY);
        const items = [...studentIds].map((studentId): StudentCard => {
          const student = enrolled.find(({ id }) => id === studentId);
          if (!student) throw notFound();
          const code = randomCode(STUDENT_CODE_LENGTH);
          return { ...student, code, link: `${app.config.publicUrl}/join/${code}`, expiresAt };
        });
        await sql`
          insert into student_codes (student_id, code_hash, expires_at)
          select *, ${expiresAt} from unnest(${[...studentIds]}::uuid[], ${items.map(({ code }) => hashCode(app, code))}::text[])
          on conflict (student_id) do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at
        `.execute(tx);
        await auditEach(
          change,
          items.map(({ id }) => ({ actorId: actor.userId, action: 'student_code_issued', subjectId: id })),
        );
        return { items };
      }),
    ),

    route('POST /api/student-sessions', async (context) => {
      const { app, body, request } = context;
      return sessionFor(
        context,
        await guess(app, [perAddress('code', request.ip)], () =>
          app.write((change) => redeem(change, hashCode(app, body.code))),
        ),
      );
    }),

    route('DELETE /api/classes/:classId/student-logins/:loginId', ({ app, actor, params: { classId, loginId } }) =>
      changeRoster(app, actor, async (change) => {
        await accessRosterToEndAccess(change.tx, actor, classId);
        const { userId } = await change.tx
          .selectFrom('logins as l')
          .innerJoin('access.classMembers as m', 'm.userId', 'l.userId')
          .where((eb) => eb.and({ 'l.id': loginId, 'm.classId': classId, 'm.role': 'student' }))
          .select('l.userId')
          .executeTakeFirstOrThrow(notFound);
        await endLogins(change, userId, { only: loginId });
        return classId;
      }),
    ),
  ],
};
