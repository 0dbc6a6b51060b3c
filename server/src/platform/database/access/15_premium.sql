-- A period ends when its subscription's next one starts: an upgrade refunds the old plan, and may not be told of it.
create view access.paid_periods as
select p.id, p.user_id, p.plan, p.sandbox, least(
  greatest(p.expires_at, p.grace_until),
  (select min(n.purchased_at) from purchases n where n.subscription_id = p.subscription_id and n.purchased_at > p.purchased_at)
) as until
from purchases p where not p.revoked;

-- Each way in which someone holds premium, and until when. A sponsorship has no end.
create view access.premium as
select r.user_id, 'district' as source, null::text as plan, false as sandbox, null::timestamptz as until
from access.roles r
left join schools s on s.id = r.school_id
join districts d on d.id = coalesce(r.district_id, s.district_id) and d.sponsorship <> 'nobody'
union all
select l.parent_id, 'district', null, false, null
from parent_links l
join classes c on c.id = l.class_id
join schools s on s.id = c.school_id
join districts d on d.id = s.district_id and d.sponsorship = 'everyone'
where l.status in ('pending', 'approved')
union all
select user_id, 'own', plan, sandbox, until from access.paid_periods
union all
select m.user_id, 'family', p.plan, p.sandbox, p.until
from family_members m join access.paid_periods p on p.user_id = m.owner_id and p.plan = 'family_annual';
