create table skills (
  id uuid primary key default gen_random_uuid(),
  class_id uuid not null references classes,
  name text not null,
  -- Marks a starter skill that has not been renamed. Readers see those in their own language.
  key text,
  value integer not null check (value between -5 and 5),
  position bigint generated always as identity,
  -- A deleted skill stays, so that an undo brings it back with its key and in its place.
  deleted boolean not null default false
);
create index on skills (class_id);

-- A trigger, so that a class has its starter skills however it was made.
create function add_starter_skills() returns trigger language plpgsql as $$
begin
  insert into skills (class_id, key, name, value)
  select new.id, key, name, value from (values
    ('helping', 'Helping others', 1), ('on_task', 'On task', 1), ('taking_part', 'Taking part', 1),
    ('teamwork', 'Teamwork', 1), ('kindness', 'Being kind', 2), ('persistence', 'Not giving up', 2),
    ('off_task', 'Off task', -1)
  ) starter (key, name, value);
  return null;
end $$;
create trigger starter_skills after insert on classes for each row execute function add_starter_skills();

-- One row for each student, sharing the award's id. An undone award stays, so that a late retry cannot bring it back.
create table awards (
  id uuid not null,
  student_id uuid not null references students,
  class_id uuid not null references classes,
  skill_name text not null,
  skill_key text,
  value integer not null,
  awarded_by uuid not null references users,
  source text not null check (source in ('phone', 'watch')),
  created_at timestamptz not null,
  -- The daily summary that it counts toward.
  summary_at timestamptz not null,
  undone boolean not null default false,
  primary key (id, student_id)
);
create index on awards (student_id, created_at, id);
create index on awards (class_id, created_at);
