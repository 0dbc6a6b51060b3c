-- The school's office, but never the person reported. The district stands in for an office that is reported or unstaffed.
create view access.report_readers as
select r.id as report_id, s.user_id, s.role
from reports r join access.school_staff s on s.school_id = r.school_id and s.role <> 'teacher' and s.user_id <> r.author_id
where s.role <> 'district_admin'
  or exists (select from access.office_staff o where o.school_id = r.school_id and o.user_id = r.author_id)
  or not exists (select from access.office_staff o where o.school_id = r.school_id);
