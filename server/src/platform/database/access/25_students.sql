-- Who keeps a student's record: the administration of their school, and of any other where they have a class.
-- Never someone who is barred from the student.
create view access.student_staff as
select * from (
select st.id as student_id, s.user_id, s.role
from students st join access.school_staff s on s.school_id = st.school_id and s.role <> 'teacher'
union all
select e.student_id, s.user_id, s.role
from access.enrolled e
join classes c on c.id = e.class_id and c.archived_at is null
join access.school_staff s on s.school_id = c.school_id and s.role <> 'teacher'
) keeper where not exists (select from restrictions r where r.student_id = keeper.student_id and r.user_id = keeper.user_id);

-- People from an import who have no account yet, with each class that waits for them.
create view access.awaited as
select u.id as user_id, 'parent' as role, c.school_id, c.id as class_id, l.student_id
from users u
join parent_links l on l.parent_id = u.id and l.status in ('pending', 'approved')
join classes c on c.id = l.class_id and c.archived_at is null
where u.awaited and not exists (select from restrictions r where r.student_id = l.student_id and r.user_id = u.id)
union all
select u.id, 'teacher', r.school_id, null, null from users u join access.roles r on r.user_id = u.id and r.role = 'teacher'
where u.awaited;

-- Guardians who have an account. Someone whom an import named cannot be written to until they join.
create view access.joined_guardians as
select g.* from access.guardians g join users u on u.id = g.user_id and not u.awaited;

-- The schools that a parent's children attend, which includes the summer between two classes.
create view access.school_families as
select c.school_id, g.user_id, g.class_id, g.student_id
from access.joined_guardians g join classes c on c.id = g.class_id
where not g.archived or exists (select from students s where s.id = g.student_id and s.school_id = c.school_id and s.left_at is null);

-- A school's children by this year's classes, or in the summer by last year's.
create view access.school_children as
select c.school_id, e.class_id, e.student_id
from access.enrolled e join classes c on c.id = e.class_id
where c.archived_at is null or exists (
  select from students s where s.id = e.student_id and s.school_id = c.school_id and s.left_at is null and not exists (
    select from access.enrolled later join classes l on l.id = later.class_id
    where later.student_id = s.id and coalesce(l.archived_at, 'infinity') > c.archived_at
  )
);
