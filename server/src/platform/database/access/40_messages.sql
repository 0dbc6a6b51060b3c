-- Who may message whom, and through which child.
create view access.contacts as
select t.user_id, 'teacher' as role, g.user_id as other_id, g.class_id, g.student_id
from access.teachers t join access.guardians g on g.class_id = t.class_id and g.user_id <> t.user_id
union all
select g.user_id, 'parent', t.user_id, g.class_id, g.student_id
from access.guardians g join access.teachers t on t.class_id = g.class_id and t.user_id <> g.user_id;

-- A thread stays readable after the relationship ends.
create view access.thread_readers as
select id as thread_id, parent_id as user_id, 'parent' as role from threads
union all
select id, teacher_id, 'teacher' from threads;

create view access.open_threads as
select t.id as thread_id from threads t
where exists (
  select from access.contacts c where c.user_id = t.parent_id and c.role = 'parent' and c.other_id = t.teacher_id
);
