import type { Reply } from '@classroom/contract/api';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';

type FirstSteps = Reply<'GET /api/district/first-steps'>;

export async function firstStepsOf({ db, clock }: App, districtId: string): Promise<FirstSteps> {
  const schools = sql`(select id from schools where district_id = ${districtId})`;
  const works = (link: string): RawBuilder<boolean> => sql`${sql.ref(`${link}.expiresAt`)} > ${clock.now()}`;
  // An import names people without telling them.
  const joinedOrInvited = sql`(not u.awaited or u.invited_at is not null
    or exists (select from one_time_links l where l.user_id = u.id and ${works('l')}))`;
  const { rows } = await sql<FirstSteps>`
    select exists (select from students where district_id = ${districtId}) as students,
      exists (
        select from access.roles r join users u on u.id = r.user_id where r.school_id in ${schools} and ${joinedOrInvited}
      ) or exists (
        select from staff_invitations i join one_time_links l using (id) where i.school_id in ${schools} and ${works('l')}
      ) as staff,
      exists (
        select from parent_links p join classes c on c.id = p.class_id join users u on u.id = p.parent_id
        where c.school_id in ${schools} and ${joinedOrInvited}
      ) as families,
      exists (select from post_schools where school_id in ${schools}) as announcement`.execute(db);
  return rows[0] as FirstSteps;
}
