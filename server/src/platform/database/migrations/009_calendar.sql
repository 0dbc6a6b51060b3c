-- The days and hours are what the teacher chose, on the wall clock of time_zone. The instants follow from them.
create table calendar_events (
  id uuid primary key,
  author_id uuid not null references users,
  type text not null,
  title text not null,
  location text not null,
  notes text not null,
  lang text not null,
  time_zone text not null,
  start_day date not null,
  end_day date not null,
  hours jsonb,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  reminder_minutes integer,
  slot_minutes integer,
  cancelled boolean not null default false,
  revision integer not null default 0
);

create table event_classes (
  event_id uuid not null references calendar_events,
  class_id uuid not null references classes,
  primary key (event_id, class_id)
);
create index on event_classes (class_id);

create table rsvps (
  event_id uuid not null references calendar_events,
  user_id uuid not null references users,
  answer text not null check (answer in ('yes', 'no', 'maybe')),
  guests integer not null,
  primary key (event_id, user_id)
);

-- A job for volunteers or, with a time, a conference for one child.
create table slots (
  id uuid primary key,
  event_id uuid not null references calendar_events,
  label text not null,
  capacity integer not null check (capacity > 0),
  position integer not null,
  time jsonb,
  starts_at timestamptz,
  ends_at timestamptz
);
create index on slots (event_id);

create table signups (
  id uuid primary key default gen_random_uuid(),
  slot_id uuid not null references slots,
  user_id uuid not null references users,
  student_id uuid references students,
  unique (slot_id, user_id)
);
create index on signups (user_id);

create table calendar_feeds (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  role text not null,
  unique (user_id, role)
);
