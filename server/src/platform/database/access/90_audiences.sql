-- The groups that a live event or a notification can be addressed to. A person may stand more than once.
create view access.audiences as
select 'user' as kind, user_id as id, user_id, role from access.roles
union all
select 'parent', user_id, user_id, role from access.roles where role = 'parent'
union all
select 'school', school_id, user_id, role from access.school_staff
union all
select 'school', school_id, user_id, 'parent' from access.school_families
union all
select 'class', class_id, user_id, role from access.class_members
union all
select 'class_adults', class_id, user_id, role from access.class_adults
union all
select 'class_parents', class_id, user_id, 'parent' from access.guardians
union all
select 'class_teachers', class_id, user_id, 'teacher' from access.teachers
union all
select 'class_staff', class_id, user_id, role from access.class_staff
union all
select 'link_office', link_id, user_id, role from access.link_offices where role <> 'district_admin'
union all
select 'report', report_id, user_id, role from access.report_readers
union all
select 'post', post_id, user_id, role from access.post_readers
union all
select 'post_parents', post_id, user_id, role from access.post_readers where role = 'parent'
union all
select 'post_unseen', post_id, user_id, 'parent' from access.unseen_posts
union all
select 'post_owing', post_id, user_id, 'parent' from access.owed_answers
union all
select 'note', note_id, user_id, role from access.note_readers
union all
select 'note_staff', note_id, user_id, role from access.note_readers where role <> 'parent'
union all
select 'note_author', note_id, user_id, role from access.note_readers where role = 'parent'
union all
select 'comment', comment_id, user_id, role from access.comment_readers
union all
select 'comment_teachers', comment_id, user_id, role from access.comment_readers where role = 'teacher'
union all
select 'comment_author', r.comment_id, r.user_id, r.role
from access.comment_readers r join comments c on c.id = r.comment_id and c.author_id = r.user_id
union all
select 'event', event_id, user_id, role from access.event_readers
union all
select 'event_parents', event_id, user_id, role from access.event_readers where role = 'parent'
union all
select 'event_editors', event_id, user_id, role from access.event_editors
union all
select 'event_responders', event_id, user_id, 'parent' from access.event_responders
union all
select 'event_going', event_id, user_id, 'parent' from access.event_responders where answer <> 'no'
union all
select 'slot', s.id, r.user_id, r.role
from slots s join signups g on g.slot_id = s.id join access.event_readers r on r.event_id = s.event_id and r.user_id = g.user_id
union all
select 'student_points', student_id, user_id, role from access.point_readers
union all
select 'student_parents', student_id, user_id, 'parent' from access.guardians
union all
select 'thread', thread_id, user_id, role from access.thread_readers
union all
select 'thread_family', thread_id, user_id, role from access.thread_readers where role = 'parent'
union all
select 'thread_staff', thread_id, user_id, role from access.thread_readers where role <> 'parent'
union all
-- The school's side, or its assignee alone while there is one.
select 'thread_answerers', r.thread_id, r.user_id, r.role
from access.thread_readers r join threads t on t.id = r.thread_id
where r.role <> 'parent' and (r.user_id = t.assignee_id or not exists (
  select from access.office_staff o where o.school_id = t.school_id and o.user_id = t.assignee_id
));
