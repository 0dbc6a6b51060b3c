-- A class of a past year is `archived`: its people still read it, and nobody adds to it.
create view access.teachers as
select t.class_id, t.user_id, c.archived_at is not null as archived
from class_teachers t
join classes c on c.id = t.class_id
join access.roles r on r.user_id = t.user_id and r.role = 'teacher' and r.school_id = c.school_id;

create view access.enrolled as
select class_id, student_id from enrollments where ended_at is null;

create view access.guardians as
select l.class_id, l.student_id, l.parent_id as user_id, l.id as link_id, c.archived_at is not null as archived
from parent_links l
join access.enrolled e on e.class_id = l.class_id and e.student_id = l.student_id
-- A left join, which the planner drops for a query that does not ask.
left join classes c on c.id = l.class_id
where l.status = 'approved'
  -- A custody restriction outranks any link. Every view of what a parent sees is built on this one.
  -- A scalar subquery, since one more join would slow the planning of them all.
  and (select true from restrictions r where r.student_id = l.student_id and r.user_id = l.parent_id) is null;

create view access.students as
select e.class_id, r.user_id, e.student_id, c.archived_at is not null as archived
from access.enrolled e join access.roles r on r.student_id = e.student_id left join classes c on c.id = e.class_id;

-- Who reads a class's content. A parent stands once for each child in the class.
create view access.class_members as
select class_id, user_id, 'teacher' as role, null::uuid as student_id, archived from access.teachers
union all
select class_id, user_id, 'parent', student_id, archived from access.guardians
union all
select class_id, user_id, 'student', student_id, archived from access.students;

-- Who sees a class's roster, and who may change it. Rank opens none of the class's content.
create view access.class_staff as
select class_id, user_id, 'teacher' as role, true as manages from access.teachers
union all
select c.id, s.user_id, s.role, s.role = 'principal'
from classes c join access.school_staff s on s.school_id = c.school_id and s.role <> 'teacher';
