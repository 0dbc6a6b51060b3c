create table classes (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  name text not null,
  join_code text not null unique,
  code_active boolean not null default true,
  created_at timestamptz not null
);
create index on classes (school_id, name);

create table class_teachers (
  class_id uuid not null references classes,
  user_id uuid not null references users,
  primary key (class_id, user_id)
);
create index on class_teachers (user_id);

create table enrollments (
  class_id uuid not null references classes,
  student_id uuid not null references students,
  ended_at timestamptz,
  primary key (class_id, student_id)
);
create index on enrollments (student_id);

create table parent_links (
  id uuid primary key default gen_random_uuid(),
  parent_id uuid not null references users,
  class_id uuid not null references classes,
  -- While pending, this is only the child whom the parent picked, and grants nothing.
  student_id uuid references students,
  first_name text not null,
  last_initial text not null,
  status text not null check (status in ('pending', 'approved', 'rejected', 'revoked')),
  requested_at timestamptz not null,
  check (status <> 'approved' or student_id is not null)
);
create index on parent_links (parent_id, class_id);
create index on parent_links (class_id, status);
create unique index parent_links_approved on parent_links (student_id, class_id, parent_id) where status = 'approved';
