-- The latest backup that was made, and the latest that failed.
create table last_backups (
  outcome text primary key check (outcome in ('made', 'failed')),
  at timestamptz not null,
  reason text
);
