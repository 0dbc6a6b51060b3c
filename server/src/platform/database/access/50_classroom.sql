-- Students read their feed and their own points, and nothing else.
create view access.class_adults as
select class_id, user_id, role, student_id, archived from access.class_members where role <> 'student';

create view access.event_readers as
select c.event_id, t.class_id, t.user_id, 'teacher' as role, null::uuid as student_id, t.archived
from event_classes c join access.teachers t on t.class_id = c.class_id
union all
select c.event_id, g.class_id, g.user_id, 'parent', g.student_id, g.archived
from event_classes c join access.guardians g on g.class_id = c.class_id;

-- Its author while teaching one of its classes, and whoever teaches them all.
create view access.event_editors as
select r.event_id, r.user_id, r.role
from access.event_readers r join calendar_events e on e.id = r.event_id
where r.role = 'teacher' and not r.archived and (e.author_id = r.user_id or not exists (
  select from event_classes c
  where c.event_id = r.event_id
    and not exists (select from access.teachers t where t.class_id = c.class_id and t.user_id = r.user_id)
));

-- The parents who have answered or signed up, and can still see the event. A place in a slot counts as a yes.
create view access.event_responders as
select r.event_id, r.user_id, coalesce(a.answer, 'yes') as answer
from access.event_readers r left join rsvps a on a.event_id = r.event_id and a.user_id = r.user_id
where r.role = 'parent' and (a.answer is not null or exists (
  select from signups u join slots s on s.id = u.slot_id where s.event_id = r.event_id and u.user_id = r.user_id
));

-- Whose points someone reads, and in which class.
create view access.point_readers as
select student_id, class_id, user_id, role from access.class_members where role <> 'teacher'
union all
select e.student_id, e.class_id, t.user_id, 'teacher' from access.enrolled e join access.teachers t on t.class_id = e.class_id;
