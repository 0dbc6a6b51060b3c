create view access.post_readers as
select a.post_id, m.class_id, m.user_id, m.role, m.student_id, m.archived
from post_audiences a join access.class_members m on m.class_id = a.class_id;

-- Its author while teaching one of its classes, and whoever teaches them all.
create view access.post_editors as
select r.post_id, r.user_id, r.role
from access.post_readers r join posts p on p.id = r.post_id
where r.role = 'teacher' and not r.archived and (p.author_id = r.user_id or not exists (
  select from post_audiences a
  where a.post_id = r.post_id
    and not exists (select from access.teachers t where t.class_id = a.class_id and t.user_id = r.user_id)
));

create view access.comment_readers as
select c.id as comment_id, c.post_id, r.user_id, r.role
from comments c join access.post_readers r on r.post_id = c.post_id
where r.role <> 'student'
  and (c.class_id is null or c.class_id = r.class_id)
  and (c.private_to is null or c.private_to = r.user_id or r.role = 'teacher');
