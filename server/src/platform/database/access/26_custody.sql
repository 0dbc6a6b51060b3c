-- The adults whom a school knows through its children, whatever became of their links.
create view access.known_parents as
select c.school_id, l.parent_id as user_id from parent_links l join classes c on c.id = l.class_id
union all
select s.school_id, g.user_id from guardianships g join students s on s.id = g.student_id
union all
select s.school_id, r.user_id from restrictions r join students s on s.id = r.student_id where r.user_id is not null
union all
select school_id, parent_id from threads where school_id is not null
union all
select c.school_id, t.parent_id from threads t join classes c on c.id = t.class_id;

-- The other guardians of a child whom someone is barred from. What they tell the school may be about that very person.
create view access.shielded_guardians as
select r.user_id as barred_id, g.user_id as guardian_id
from restrictions r join guardian_history g on g.student_id = r.student_id and g.user_id <> r.user_id;

-- Each restriction that bears on a request: its child is in the class, or is the one asked for.
create view access.guarded_links as
select l.id as link_id, l.class_id, r.user_id as barred_id, true as office_only
from parent_links l join restrictions r on r.student_id = l.student_id
where l.status = 'pending'
union all
select l.id, l.class_id, r.user_id, r.user_id is not distinct from l.parent_id
from parent_links l join access.enrolled e on e.class_id = l.class_id join restrictions r on r.student_id = e.student_id
where l.status = 'pending';

-- Who decides such a request for the office. Nobody does whom one of its restrictions bars.
create view access.link_offices as
select g.link_id, s.user_id, s.role
from access.guarded_links g
join classes c on c.id = g.class_id
join access.school_staff s on s.school_id = c.school_id and s.role <> 'teacher'
where not exists (select from access.guarded_links own where own.link_id = g.link_id and own.barred_id = s.user_id);
