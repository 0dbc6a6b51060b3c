create view access.roles as
select id, user_id, role, district_id, school_id, student_id from memberships where ended_at is null;

-- A district admin counts as staff of each of the district's schools.
create view access.school_staff as
select school_id, user_id, role from access.roles where school_id is not null
union all
select s.id, r.user_id, r.role from access.roles r join schools s on s.district_id = r.district_id;

-- The positions that someone may fill: those below their own, within their own scope.
create view access.grantable as
select s.user_id, s.role, below.role as granted_role, sc.district_id, s.school_id
from access.school_staff s
join schools sc on sc.id = s.school_id
join (values ('teacher'), ('office'), ('principal')) below (role)
  on s.role = 'district_admin' or (s.role = 'principal' and below.role <> 'principal')
union all
select user_id, role, 'district_admin', district_id, null from access.roles where role = 'district_admin';

create view access.second_factor_required as
select r.user_id, r.role
from access.roles r
left join schools s on s.id = r.school_id
join districts d on d.id = coalesce(r.district_id, s.district_id) and d.requires_second_factor
where r.role in ('district_admin', 'principal');

-- A function, so that the statement which checks every request starts without it.
create function access.lacks_second_factor(account uuid, acting_as text) returns boolean language plpgsql stable as $$
begin
  return exists (select from access.second_factor_required where user_id = account and role = acting_as)
    and not exists (select from second_factors where user_id = account and confirmed);
end $$;
