import { ApiError } from '@classroom/contract/errors';
import type { ResetSlip } from '@classroom/contract/students';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { after, DAY } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import type { NoticeKind } from '../../platform/events/notice';
import { notFound } from '../../platform/http/route';
import { createResetLink } from '../accounts/resets';
import { loadUser } from '../accounts/users';
import { barredStudents } from '../custody/barred';
import { administeredSchools } from '../schools/access';

export const slipForYou: NoticeKind<{ by: string }> = {
  name: 'slip_for_you',
  topic: 'joining',
  word: (i18n, values) =>
    i18n._({ id: 'notice.slip_for_you', message: '{by} made a link to reset your password', values }),
};

export const slipForFamily: NoticeKind<{ by: string; parent: string }> = {
  name: 'slip_for_family',
  topic: 'joining',
  word: (i18n, values) =>
    i18n._({ id: 'notice.slip_for_family', message: '{by} made a password reset link for {parent}', values }),
};

/**
 * A reset opens the whole account, so it takes authority over each position that it holds and each school that it is
 * linked to. Nobody has that over a guardian of a child whom they are barred from.
 */
async function requireAuthority(db: Db, actor: Actor, userId: string): Promise<void> {
  const schools = administeredSchools(actor);
  const { rows: ties } = await sql<{ covered: boolean; visible: boolean }>`
    select r.role <> 'district_admin' and exists (
      select from access.grantable g where ${isActor('g', actor)} and g.granted_role = r.role and g.school_id = r.school_id
    ) as covered, false as visible
    from access.roles r where r.user_id = ${userId} and r.role <> 'parent'
    union all
    select ours, ours from (
      select c.school_id in ${schools} as ours from parent_links l join classes c on c.id = l.class_id
      where l.parent_id = ${userId} and l.status in ('pending', 'approved')
    ) links
    union all
    select false, false from (
      select student_id from parent_links where parent_id = ${userId} and status in ('pending', 'approved')
      union all select student_id from guardianships where user_id = ${userId}
    ) children where student_id in ${barredStudents(actor)}`.execute(db);
  if (userId === actor.userId || !ties.some(({ covered, visible }) => covered || visible)) throw notFound();
  if (ties.some(({ covered }) => !covered)) throw new ApiError('outside_authority');
}

export async function issueResetSlip(app: App, change: Change, actor: Actor, userId: string): Promise<ResetSlip> {
  const { tx, now } = change;
  await requireAuthority(tx, actor, userId);
  const { name, email, username, language, awaited } = await loadUser(tx, userId);
  if (awaited) throw notFound();
  const path = await createResetLink(change, userId, actor.userId);

  const by = (await loadUser(tx, actor.userId)).name;
  await change.notify(slipForYou, {
    audience: { kind: 'user', id: userId },
    link: { type: 'account', id: userId },
    params: { by },
    namedId: actor.userId,
  });
  const classes = await tx
    .selectFrom('access.guardians')
    .select('classId')
    .distinct()
    .where('userId', '=', userId)
    .where('archived', '=', false)
    .execute();
  for (const { classId: id } of classes) {
    await change.notify(slipForFamily, {
      audience: { kind: 'class_teachers', id },
      link: { type: 'roster', id },
      params: { by, parent: name },
      actorId: userId,
      namedId: actor.userId,
    });
  }
  return {
    name,
    identifier: email ?? username ?? '',
    language,
    link: app.config.publicUrl + path,
    expiresAt: after(now, DAY),
  };
}
