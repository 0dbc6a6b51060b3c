import { pageSizes } from '@classroom/contract/limits';
import type { MissedFamily, Reach } from '@classroom/contract/reach';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import { alphabetical } from '../../platform/database/paging';
import { childrenAmong } from '../accounts/children';
import { overseenChildren, type Post } from '../stories/access';

/** `children` by class, and their `families`: the children who have the same guardians, or one who has none. */
function familiesOf(actor: Actor, postId: string): RawBuilder<unknown> {
  return sql`
    children as materialized ${overseenChildren(actor, postId)},
    guarded as (
      select r.student_id, array_agg(distinct r.user_id) as user_ids, bool_or(v.user_id is not null) as seen
      from access.post_readers r
      join users u on u.id = r.user_id and not u.awaited
      left join post_views v on v.post_id = ${postId} and v.user_id = r.user_id
      where r.post_id = ${postId} and r.role = 'parent' and r.student_id in (select student_id from children)
      group by r.student_id
    ),
    families as materialized (
      select array_agg(c.student_id order by c.student_id) as student_ids, g.user_ids, coalesce(bool_or(g.seen), false) as seen
      from (select distinct student_id from children) c left join guarded g on g.student_id = c.student_id
      group by g.user_ids, case when g.user_ids is null then c.student_id end
    )`;
}

const tally = sql`count(*) filter (where seen) as seen, count(*) as families`;

export async function seenCount({ db }: App, actor: Actor, postId: string): Promise<Pick<Reach, 'seen' | 'families'>> {
  const { rows } = await sql<Reach>`with ${familiesOf(actor, postId)} select ${tally} from families`.execute(db);
  return rows[0] as Reach;
}

/** Why the family `f` has not seen it. A failed push may have cost them their only device, so that is asked first. */
function reasonOf({ sendMail, clock }: App, post: Post): RawBuilder<MissedFamily['reason']> {
  const topic = post.title ? 'announcements' : 'stories';
  return sql`case
    when f.seen then null
    when f.user_ids is null then 'not_joined'
    when (select not bool_or(n.delivered) from notifications n where n.link_id = ${post.id} and n.user_id = any (f.user_ids)) then 'failed'
    when not exists (
      select from users u left join notification_settings s on s.user_id = u.id
      where u.id = any (f.user_ids) and (${post.urgent} or not coalesce(${topic} = any (s.muted_topics), false)) and (
        (${Boolean(sendMail)} and u.email_verified_at is not null) or exists (
          select from logins l join push_devices d on d.login_id = l.id where l.user_id = u.id and l.expires_at > ${clock.now()}))
    ) then 'no_channel'
    else 'not_opened' end`;
}

export async function reachOf(app: App, actor: Actor, post: Post, offset: number): Promise<Reach> {
  const list = (query: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`(select coalesce(json_agg(item), '[]') from (${query}) item)`;
  const { rows } = await sql<Reach>`
    with ${familiesOf(actor, post.id)},
    judged as materialized (
      select f.student_ids[1] as id, f.student_ids, f.seen, adults.ids as user_ids, ${reasonOf(app, post)} as reason,
        -- Where guardians read different languages, the one who needs a translation decides.
        coalesce((select language from users where id = any (adults.ids) order by language = ${post.lang}, language limit 1), '') as language
      from families f, lateral (select coalesce(f.user_ids, array(
        select l.parent_id from parent_links l
        where l.student_id = f.student_ids[1] and l.from_records and l.status in ('pending', 'approved')
      )) as ids) adults
    ),
    placed as materialized (
      select distinct j.id, j.seen, c.class_id
      from (select id, seen, unnest(student_ids) as student_id from judged) j join children c on c.student_id = j.student_id
    ),
    missed as (
      select p.id, min(c.name) as class_name from placed p join classes c on c.id = p.class_id where not p.seen group by p.id
      order by min(${alphabetical('c.name')}), p.id offset ${offset} limit ${sql.lit(pageSizes.families)}
    )
    select ${tally}, count(*) filter (where not seen) as total,
      ${list(sql`select reason, count(*) as families from judged where not seen group by 1 order by 2 desc, 1`)} as reasons,
      ${list(sql`select language, ${tally} from judged group by 1 order by 3 desc, 1`)} as by_language,
      ${list(sql`
        select c.id, c.name, ${tally} from placed p join classes c on c.id = p.class_id group by c.id
        order by avg(seen::int), ${alphabetical('c.name')} limit ${sql.lit(pageSizes.table)}`)} as by_class,
      ${list(sql`
        select j.id, m.class_name, j.language, j.reason, ${childrenAmong(sql`(select unnest(j.student_ids))`)} as children,
          array(select name from users where id = any (j.user_ids) order by name) as guardians
        from missed m join judged j on j.id = m.id order by ${alphabetical('m.className')}, j.id`)} as items
    from judged`.execute(app.db);
  return { ...(rows[0] as Reach), nudgedAt: post.nudgedAt };
}
