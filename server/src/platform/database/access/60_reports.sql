-- The school's administration, but never the person reported, nor someone whom a restriction keeps from either side.
create view access.report_staff as
select r.id as report_id, s.user_id, s.role
from reports r join access.school_staff s on s.school_id = r.school_id and s.role <> 'teacher' and s.user_id <> r.author_id
where not exists (
  select from access.shielded_guardians g where g.barred_id = s.user_id and g.guardian_id in (r.reporter_id, r.author_id)
);

-- The district stands in for an office that is reported, or has nobody to read the report.
create view access.report_readers as
select s.report_id, s.user_id, s.role
from access.report_staff s join reports r on r.id = s.report_id
where s.role <> 'district_admin'
  or exists (select from access.office_staff o where o.school_id = r.school_id and o.user_id = r.author_id)
  or not exists (select from access.report_staff o where o.report_id = r.id and o.role <> 'district_admin');
