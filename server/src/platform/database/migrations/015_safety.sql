-- One adult, barred from one child.
create table restrictions (
  id uuid primary key,
  student_id uuid not null references students,
  -- Null for an adult with no account. The child is guarded against new accounts all the same.
  user_id uuid references users,
  -- As it was when placed, so that renaming or deleting the account does not hide who is meant.
  name text not null,
  placed_at timestamptz not null,
  unique (student_id, user_id)
);
create index on restrictions (user_id);

-- Each guardian's answer, and the office's. An answer outlasts its giver's link to a class.
create table photo_consents (
  student_id uuid not null references students,
  -- Null for the office's.
  user_id uuid references users,
  allowed boolean not null,
  unique nulls not distinct (student_id, user_id)
);

create table reports (
  id uuid primary key,
  school_id uuid not null references schools,
  kind text not null check (kind in ('message', 'comment', 'photo')),
  target_id uuid not null,
  author_id uuid not null references users,
  reporter_id uuid not null references users,
  reason text not null,
  -- A copy, so that deleting a comment does not hide it from the school.
  text text not null,
  photo_id uuid references photos on delete set null,
  created_at timestamptz not null,
  -- Null while it waits.
  outcome text check (outcome in ('removed', 'kept')),
  unique (target_id, reporter_id)
);
create index on reports (school_id, created_at, id);
create index on reports (photo_id) where photo_id is not null;

-- A school has stopped this account from writing in this role.
create table writing_stops (
  user_id uuid not null references users,
  role text not null,
  school_id uuid not null references schools,
  primary key (user_id, role, school_id)
);
