create view access.office_staff as
select school_id, user_id, role from access.roles where role in ('principal', 'office');

-- Who may message whom, and through which child. A parent writes to the office as a whole, by school_families.
create view access.contacts as
select t.user_id, 'teacher' as role, g.user_id as other_id, g.class_id, g.student_id
from access.teachers t join access.joined_guardians g on g.class_id = t.class_id and g.user_id <> t.user_id
where not t.archived
union all
select g.user_id, 'parent', t.user_id, g.class_id, g.student_id
from access.guardians g join access.teachers t on t.class_id = g.class_id and t.user_id <> g.user_id
join users u on u.id = t.user_id and not u.awaited
where not t.archived
union all
select o.user_id, o.role, f.user_id, f.class_id, f.student_id
from access.office_staff o join access.school_families f on f.school_id = o.school_id and f.user_id <> o.user_id
where (select true from access.shielded_guardians s where s.barred_id = o.user_id and s.guardian_id = f.user_id limit 1) is null;

create view access.office_readers as
select t.id as thread_id, o.user_id, o.role
from threads t join access.office_staff o on o.school_id = t.school_id and o.user_id <> t.parent_id
where (select true from access.shielded_guardians s where s.barred_id = o.user_id and s.guardian_id = t.parent_id limit 1) is null;

-- A barred adult's threads with the child's teachers and schools, past or present, unless a sibling still connects the two.
create view access.barred_threads as
select t.id as thread_id from threads t join restrictions r on r.user_id = t.parent_id
where exists (
  select from enrollments e join classes c on c.id = e.class_id left join teacher_history ct on ct.class_id = c.id
  where e.student_id = r.student_id and (c.id = t.class_id or c.school_id = t.school_id or ct.user_id = t.teacher_id)
) and not exists (
  select from access.guardians g join classes c on c.id = g.class_id left join class_teachers ct on ct.class_id = c.id
  where g.user_id = t.parent_id and (c.school_id = t.school_id or ct.user_id = t.teacher_id)
);

-- A function, so that the view above is planned only when a barred adult's thread is met.
create function access.is_barred_thread(thread uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from access.barred_threads where thread_id = thread);
end $$;

-- A thread stays readable after the relationship ends, unless a restriction hides it.
create view access.thread_readers as
select t.id as thread_id, t.parent_id as user_id, 'parent' as role from threads t
where (select access.is_barred_thread(t.id) from restrictions r where r.user_id = t.parent_id limit 1) is not true
union all
select id, teacher_id, 'teacher' from threads where teacher_id is not null
union all
select thread_id, user_id, role from access.office_readers;

-- A function, so that a message to or from a teacher starts without it.
create function access.is_school_family(parent uuid, school uuid) returns boolean language plpgsql stable strict as $$
begin
  return exists (select from access.school_families where user_id = parent and school_id = school);
end $$;

-- A scalar subquery: given `exists` under `or`, the planner reads every guardian in the district.
create view access.open_threads as
select t.id as thread_id from threads t
where (
  select true from access.guardians g join access.teachers teacher on teacher.class_id = g.class_id
  where g.user_id = t.parent_id and teacher.user_id = t.teacher_id and not teacher.archived limit 1
) or access.is_school_family(t.parent_id, t.school_id);
