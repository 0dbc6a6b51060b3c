-- A post with a title is an announcement.
alter table posts
  add title text not null default '',
  add pinned boolean not null default false,
  add urgent boolean not null default false,
  add district_wide boolean not null default false,
  add nudged_at timestamptz;
alter table post_audiences add for_adults boolean not null default false, add on_top_until timestamptz;
create index on post_audiences (class_id, on_top_until) where on_top_until is not null;

-- A district's post has a row for each of its schools.
create table post_schools (
  post_id uuid not null references posts,
  school_id uuid not null references schools,
  posted_at timestamptz not null,
  on_top_until timestamptz,
  primary key (post_id, school_id)
);
create index on post_schools (school_id, on_top_until) where on_top_until is not null;
create index on post_schools (school_id, posted_at, post_id);

create table attachments (
  id uuid primary key,
  owner_id uuid not null references users,
  post_id uuid references posts,
  name text not null,
  bytes integer not null,
  created_at timestamptz not null
);
create index on attachments (post_id);

create table post_views (
  post_id uuid not null references posts,
  user_id uuid not null references users,
  -- The reader first, so that a feed page finds all of its rows in one place.
  primary key (user_id, post_id)
);
create index on post_views (post_id);

create table asks (
  post_id uuid primary key references posts,
  kind text not null check (kind in ('acknowledgement', 'permission')),
  due_day date not null
);
create index on asks (due_day);

create table ask_questions (
  id uuid primary key default gen_random_uuid(),
  post_id uuid not null references asks on delete cascade,
  position integer not null,
  text text not null
);
create index on ask_questions (post_id);

-- What someone had before them when they answered, under its hash. Editing or deleting the post leaves it.
create table wordings (
  id text primary key,
  words jsonb not null
);

create table answers (
  post_id uuid not null references posts,
  student_id uuid not null references students,
  -- A guardian, or the member of staff who entered a paper slip.
  user_id uuid not null references users,
  on_paper boolean not null,
  -- Null for an acknowledgement.
  allowed boolean,
  replies text[] not null,
  signed_name text not null,
  signed_at timestamptz not null,
  wording_id text not null references wordings,
  primary key (post_id, student_id, user_id, on_paper)
);
create index on answers (student_id);
create index on answers (wording_id);

-- The request as it was made. It is carried out, with all its checks, when its time comes.
create table scheduled_sends (
  id uuid primary key,
  author_id uuid not null references users,
  role text not null,
  content jsonb not null,
  send_at timestamptz not null,
  failed boolean not null default false
);
create index on scheduled_sends (author_id);

create table attendance_notes (
  id uuid primary key,
  student_id uuid not null references students,
  school_id uuid not null references schools,
  author_id uuid not null references users,
  kind text not null check (kind in ('absent', 'late', 'pickup')),
  day date not null,
  time text,
  reason text,
  pickup_by text not null,
  created_at timestamptz not null,
  confirmed_by uuid references users,
  withdrawn boolean not null default false
);
create index on attendance_notes (school_id, day);
create index on attendance_notes (student_id, day);

-- Without a row, a parent's digest comes in the evening, by their school's clock.
create table digests (
  user_id uuid primary key references users,
  enabled boolean not null default true,
  hour integer,
  time_zone text,
  sent_until timestamptz
);

alter table claims add brought boolean not null default false;

alter table notifications
  add urgent boolean not null default false,
  -- Whether a push service or the mail server took it. Null until one was tried.
  add delivered boolean;

create trigger drop_translations after delete on ask_questions for each row execute function drop_translations();
create index on claims (parent_id);
