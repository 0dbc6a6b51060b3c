create table secrets (
  name text primary key,
  value text not null
);

create table throttles (
  key text primary key,
  attempts integer not null,
  resets_at timestamptz not null
);

create table audit_entries (
  id bigint generated always as identity primary key,
  at timestamptz not null,
  -- Null for a command run on the server.
  actor_id uuid references users,
  action text not null,
  subject_id uuid,
  details jsonb not null
);

-- Stored with the change that caused them, and drained by the dispatcher once due.
create table events (
  id bigint generated always as identity primary key,
  type text not null check (type in ('notice', 'job')),
  name text not null,
  payload jsonb not null,
  due_at timestamptz not null,
  -- Lets a later change move or cancel the event.
  key text unique
);
create index on events (due_at, id);
