-- The children whose families a post is for, whether or not anyone has joined.
create view access.post_children as
select a.post_id, e.class_id, e.student_id from post_audiences a join access.enrolled e on e.class_id = a.class_id
union all
select a.post_id, c.class_id, c.student_id from post_schools a join access.school_children c on c.school_id = a.school_id;

-- A guardian's answer counts for as long as they are that child's guardian.
create view access.standing_answers as
select * from answers a
where a.on_paper or exists (select from access.guardians g where g.user_id = a.user_id and g.student_id = a.student_id);

-- One guardian's answer settles it for the child.
create view access.owed_answers as
select r.post_id, r.user_id, r.student_id from access.post_readers r
where r.role = 'parent' and not r.archived
  and exists (select from asks k where k.post_id = r.post_id)
  and not exists (select from access.standing_answers a where a.post_id = r.post_id and a.student_id = r.student_id);

create view access.unseen_posts as
select r.post_id, r.user_id from access.post_readers r
where r.role = 'parent' and not exists (
  select from access.guardians g join post_views v on v.user_id = g.user_id
  where g.student_id = r.student_id and v.post_id = r.post_id
);

-- Its author while still the child's guardian, the office, and the child's teachers at that school.
-- A note says where a child will be, so no position opens it to someone who is barred from them.
create view access.note_readers as
select n.id as note_id, n.author_id as user_id, 'parent' as role from attendance_notes n
where exists (select from access.guardians g where g.user_id = n.author_id and g.student_id = n.student_id)
union all
select n.id, o.user_id, o.role from attendance_notes n join access.office_staff o on o.school_id = n.school_id
where not exists (select from restrictions r where r.student_id = n.student_id and r.user_id = o.user_id)
union all
select n.id, t.user_id, 'teacher' from attendance_notes n
join access.enrolled e on e.student_id = n.student_id
join classes c on c.id = e.class_id and c.school_id = n.school_id
join access.teachers t on t.class_id = e.class_id and not t.archived
where not exists (select from restrictions r where r.student_id = n.student_id and r.user_id = t.user_id);
