-- Made by an import for someone who has not joined yet.
alter table users add awaited boolean not null default false, add invited_at timestamptz;
alter table schools add year_ended_at timestamptz;

alter table students
  add grade text,
  -- The school's own id, kept exactly as written.
  add sis_id text,
  add school_id uuid references schools,
  add promoted_at timestamptz,
  add left_at timestamptz;
create index on students (school_id, left_at);

alter table classes add archived_at timestamptz;

-- An import withdraws only what the same source brought in.
alter table enrollments add imported_from text;
alter table class_teachers add imported_from text;
alter table parent_links add from_records boolean not null default false;
create index on parent_links (student_id, parent_id);

-- Which of our rows a source's id stands for. Whoever merges or claims a record repoints it here.
create table roster_records (
  district_id uuid not null references districts,
  source text not null,
  kind text not null,
  key text not null,
  record_id uuid not null,
  -- Where to send an invitation. It signs nobody in, and matches no account.
  email text,
  primary key (district_id, source, kind, key)
);
create index on roster_records (record_id);

-- Whom the school's records name as a child's guardian. It grants nothing: it makes pending links.
create table guardianships (
  student_id uuid not null references students,
  user_id uuid not null references users,
  -- Null for one whom a teacher approved in an earlier class.
  imported_from text,
  primary key (student_id, user_id)
);
create index on guardianships (user_id);

create table printed_invitations (
  id uuid primary key references one_time_links on delete cascade,
  printed_by uuid not null references users
);

create table imports (
  id uuid primary key default gen_random_uuid(),
  district_id uuid not null references districts,
  -- Null for a command run on the server.
  actor_id uuid references users,
  -- Set for a teacher's own class.
  class_id uuid references classes,
  file_name text not null,
  source text,
  status text not null,
  progress real not null default 0,
  reading jsonb,
  plan jsonb,
  refusal jsonb,
  headings jsonb not null default '[]',
  created_at timestamptz not null
);
create index on imports (actor_id, created_at);

-- What was read, between preview and applying. No foreign keys: checking them would double the time to stage.
create table import_records (
  import_id uuid not null,
  kind text not null,
  key text not null,
  state text not null,
  name text,
  initial text,
  grade text,
  sis_id text,
  email text,
  language text,
  school_key text
);
create index on import_records (import_id);

create table import_pairs (import_id uuid not null, kind text not null, a text not null, b text not null, state text not null);
create index on import_pairs (import_id);

create table import_scopes (import_id uuid not null, covers text not null, kind text not null, key text not null);
create index on import_scopes (import_id);
