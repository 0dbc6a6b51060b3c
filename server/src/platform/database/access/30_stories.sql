-- Each branch is a plain join, so that the planner can start from the post or from the reader.
create view access.post_readers as
select a.post_id, t.class_id, t.user_id, 'teacher' as role, null::uuid as student_id, t.archived
from post_audiences a join access.teachers t on t.class_id = a.class_id
union all
select a.post_id, g.class_id, g.user_id, 'parent', g.student_id, g.archived
from post_audiences a join access.guardians g on g.class_id = a.class_id
union all
select a.post_id, s.class_id, s.user_id, 'student', s.student_id, s.archived
from post_audiences a join access.students s on s.class_id = a.class_id where not a.for_adults
union all
select a.post_id, null, f.user_id, 'parent', f.student_id, false
from post_schools a join access.school_families f on f.school_id = a.school_id
union all
select a.post_id, null, s.user_id, s.role, null, false
from post_schools a join access.school_staff s on s.school_id = a.school_id;

-- Its author while teaching one of its classes, and whoever teaches them all. A school's: its author, and the ranks over it.
create view access.post_editors as
select r.post_id, r.user_id, r.role
from access.post_readers r join posts p on p.id = r.post_id
where r.role = 'teacher' and r.class_id is not null and not r.archived and (p.author_id = r.user_id or not exists (
  select from post_audiences a
  where a.post_id = r.post_id
    and not exists (select from access.teachers t where t.class_id = a.class_id and t.user_id = r.user_id)
))
union all
select a.post_id, s.user_id, s.role
from post_schools a join access.school_staff s on s.school_id = a.school_id join posts p on p.id = a.post_id
where s.role = 'district_admin' or (not p.district_wide and (s.role = 'principal' or (s.role = 'office' and p.author_id = s.user_id)));

-- Whether someone who reads a post through these classes reads its comment too. A post to a whole school takes none.
create function access.shows_comment(c comments, reader uuid, role text, class_ids uuid[]) returns boolean language sql immutable
return role <> 'student' and cardinality(class_ids) > 0
  and (c.class_id is null or c.class_id = any (class_ids))
  and (c.private_to is null or c.private_to = reader or role = 'teacher');

-- Joined to a union, the planner reads all of it. `lateral (select distinct …)` has it look up each row's part.
create view access.comment_readers as
select c.id as comment_id, c.post_id, r.user_id, r.role
from comments c, lateral (
  select distinct user_id, role, class_id from access.post_readers where post_id = c.post_id and class_id is not null
) r
where access.shows_comment(c, r.user_id, r.role, array[r.class_id]);
