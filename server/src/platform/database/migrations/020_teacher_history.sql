-- Everyone who ever taught a class. Like guardian_history it grants nothing, and tells a record whose threads are part of it.
create table teacher_history (
  class_id uuid not null references classes,
  user_id uuid not null references users on delete cascade,
  primary key (class_id, user_id)
);
create index on teacher_history (user_id);
insert into teacher_history select class_id, user_id from class_teachers;

create function remember_teachers() returns trigger language plpgsql as $$
begin
  insert into teacher_history select class_id, user_id from added on conflict do nothing;
  return null;
end $$;
create trigger remember_teachers after insert on class_teachers
referencing new table as added for each statement execute function remember_teachers();
