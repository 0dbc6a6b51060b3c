-- A guardian's threads with the student's teachers and school offices, past or present. One thread may stand for two siblings.
create view access.record_threads as
select g.student_id, t.id as thread_id, c.school_id
from guardian_history g
join threads t on t.parent_id = g.user_id
join enrollments e on e.student_id = g.student_id
join classes c on c.id = e.class_id
where t.school_id = c.school_id or t.class_id = c.id
  or exists (select from teacher_history ct where ct.class_id = c.id and ct.user_id = t.teacher_id);

create view access.held_threads as
select r.thread_id from record_holds h join access.record_threads r on r.student_id = h.student_id;

create view access.held_classes as
select e.class_id from record_holds h join enrollments e on e.student_id = h.student_id;

create view access.held_answers as
select a.post_id, a.student_id, a.user_id from record_holds h join answers a on a.student_id = h.student_id;

-- Those whose words may be in a record that is under a hold.
create view access.held_people as
select g.user_id from record_holds h join guardian_history g on g.student_id = h.student_id
union all
select t.user_id from access.held_classes c join teacher_history t on t.class_id = c.class_id
union all
select p.author_id from access.held_classes c join post_audiences a on a.class_id = c.class_id join posts p on p.id = a.post_id
union all
select unnest(array[a.user_id, p.author_id]) from access.held_answers a join posts p on p.id = a.post_id
union all
select m.sender_id from access.held_threads t join messages m on m.thread_id = t.thread_id;

-- Who may export a student's record. The office keeps the roster, and opens no thread.
create view access.record_exporters as
select student_id, user_id, role from access.student_staff where role = 'principal'
union all
select s.id, r.user_id, r.role from students s join access.roles r on r.district_id = s.district_id
where not exists (select from restrictions x where x.student_id = s.id and x.user_id = r.user_id);
