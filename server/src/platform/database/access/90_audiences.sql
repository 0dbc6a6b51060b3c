-- The groups that a live event or a notification can be addressed to, a view for each kind. A person may stand more than once.
create view access.to_user (id, user_id, role) as
select user_id, user_id, role from access.roles;
create view access.to_parent (id, user_id, role) as
select user_id, user_id, role from access.roles where role = 'parent';
create view access.to_school (id, user_id, role) as
select school_id, user_id, role from access.school_staff
union all
select school_id, user_id, 'parent'::text from access.school_families;
create view access.to_class (id, user_id, role) as
select class_id, user_id, role from access.class_members;
create view access.to_class_adults (id, user_id, role) as
select class_id, user_id, role from access.class_adults;
create view access.to_class_parents (id, user_id, role) as
select class_id, user_id, 'parent'::text from access.guardians;
create view access.to_class_teachers (id, user_id, role) as
select class_id, user_id, 'teacher'::text from access.teachers;
create view access.to_class_staff (id, user_id, role) as
select class_id, user_id, role from access.class_staff;
create view access.to_link_office (id, user_id, role) as
select link_id, user_id, role from access.link_offices where role <> 'district_admin';
create view access.to_report (id, user_id, role) as
select report_id, user_id, role from access.report_readers;
create view access.to_post (id, user_id, role) as
select post_id, user_id, role from access.post_readers;
create view access.to_post_parents (id, user_id, role) as
select post_id, user_id, role from access.post_readers where role = 'parent';
create view access.to_post_unseen (id, user_id, role) as
select post_id, user_id, 'parent'::text from access.unseen_posts;
create view access.to_post_owing (id, user_id, role) as
select post_id, user_id, 'parent'::text from access.owed_answers;
create view access.to_note (id, user_id, role) as
select note_id, user_id, role from access.note_readers;
create view access.to_note_staff (id, user_id, role) as
select note_id, user_id, role from access.note_readers where role <> 'parent';
create view access.to_note_author (id, user_id, role) as
select note_id, user_id, role from access.note_readers where role = 'parent';
create view access.to_comment (id, user_id, role) as
select comment_id, user_id, role from access.comment_readers;
create view access.to_comment_teachers (id, user_id, role) as
select comment_id, user_id, role from access.comment_readers where role = 'teacher';
create view access.to_comment_author (id, user_id, role) as
select r.comment_id, r.user_id, r.role
from access.comment_readers r join comments c on c.id = r.comment_id and c.author_id = r.user_id;
create view access.to_event (id, user_id, role) as
select event_id, user_id, role from access.event_readers;
create view access.to_event_parents (id, user_id, role) as
select event_id, user_id, role from access.event_readers where role = 'parent';
create view access.to_event_editors (id, user_id, role) as
select event_id, user_id, role from access.event_editors;
create view access.to_event_responders (id, user_id, role) as
select event_id, user_id, 'parent'::text from access.event_responders;
create view access.to_event_going (id, user_id, role) as
select event_id, user_id, 'parent'::text from access.event_responders where answer <> 'no';
create view access.to_slot (id, user_id, role) as
select s.id, r.user_id, r.role
from slots s join signups g on g.slot_id = s.id,
  lateral (select distinct user_id, role from access.event_readers where event_id = s.event_id and user_id = g.user_id) r;
create view access.to_student_points (id, user_id, role) as
select student_id, user_id, role from access.point_readers;
create view access.to_student_parents (id, user_id, role) as
select student_id, user_id, 'parent'::text from access.guardians;
create view access.to_thread (id, user_id, role) as
select thread_id, user_id, role from access.thread_readers;
create view access.to_thread_family (id, user_id, role) as
select thread_id, user_id, role from access.thread_readers where role = 'parent';
create view access.to_thread_staff (id, user_id, role) as
select thread_id, user_id, role from access.thread_readers where role <> 'parent';
-- The school's side, or its assignee alone while there is one.
create view access.to_thread_answerers (id, user_id, role) as
select r.thread_id, r.user_id, r.role
from access.thread_readers r join threads t on t.id = r.thread_id
where r.role <> 'parent' and (r.user_id = t.assignee_id or not exists (
  select from access.office_readers o where o.thread_id = t.id and o.user_id = t.assignee_id
));

-- For rows that each name their own kind. One union of the views would be planned and started whole, every time.
do $$
declare branches text;
begin
  select string_agg(format(
    'when %L then return exists (select from access.%I a where a.id = $2 and a.user_id = $3);', substr(viewname, 4), viewname
  ), ' ') into branches from pg_views where schemaname = 'access' and viewname like 'to\_%';
  execute format(
    'create function access.is_in_audience(text, uuid, uuid) returns boolean language plpgsql stable as %L',
    'begin case $1 ' || branches || ' else return false; end case; end'
  );
end $$;
