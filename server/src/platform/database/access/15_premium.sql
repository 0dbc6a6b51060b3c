-- Each way in which someone holds premium, and until when. A sponsorship has no end.
create view access.premium as
select r.user_id, 'district' as source, null::timestamptz as until
from access.roles r
left join schools s on s.id = r.school_id
join districts d on d.id = coalesce(r.district_id, s.district_id) and d.sponsorship <> 'nobody'
union all
select l.parent_id, 'district', null
from parent_links l
join classes c on c.id = l.class_id
join schools s on s.id = c.school_id
join districts d on d.id = s.district_id and d.sponsorship = 'everyone'
where l.status in ('pending', 'approved')
union all
select user_id, 'own', expires_at from subscriptions;
