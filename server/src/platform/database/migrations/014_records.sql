-- A deleted account keeps an empty row, which its stories and awards still point to.
alter table users add deleted_at timestamptz,
  add check (deleted_at is null or num_nonnulls(email, username, password_hash) = 0);

-- A purge that is still to finish.
create table account_deletions (
  user_id uuid primary key references users,
  -- For a record under a hold, which must still say who wrote what. Null once purged.
  name text,
  requested_at timestamptz not null
);

-- Whoever the wording may name, so that it goes with their account.
alter table notifications add named_ids uuid[] not null default '{}';

alter table logins add device text not null default '';

-- Everyone who was ever approved as a student's guardian. It grants nothing: links go when a child leaves a class,
-- and the record must still know whose threads are part of it.
create table guardian_history (
  student_id uuid not null references students,
  user_id uuid not null references users on delete cascade,
  primary key (student_id, user_id)
);
create index on guardian_history (user_id);

create function remember_guardian() returns trigger language plpgsql as $$
begin
  insert into guardian_history values (new.student_id, new.parent_id) on conflict do nothing;
  return null;
end $$;
create trigger remember_guardian after insert or update on parent_links
for each row when (new.status = 'approved') execute function remember_guardian();

create table record_holds (
  student_id uuid primary key references students,
  placed_at timestamptz not null
);

-- Null keeps archived years for good.
alter table districts add retention_years integer check (retention_years > 0);

-- What a login has asked to download. The zip is made as it is sent, and is never stored.
create table exports (
  id uuid primary key default gen_random_uuid(),
  login_id uuid not null references logins on delete cascade,
  request jsonb not null,
  expires_at timestamptz not null
);
create index on exports (login_id);

-- Whose log an entry is in. Fixed when written, so that it stays there after people move on.
alter table audit_entries add school_ids uuid[] not null default '{}', add district_ids uuid[] not null default '{}';
create index on audit_entries using gin (school_ids);
create index on audit_entries using gin (district_ids);
create index on audit_entries ((details ->> 'formerId')) where action = 'roster_person_merged';

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception 'The audit log is append-only';
end $$;
create trigger append_only before update or delete or truncate on audit_entries
for each statement execute function refuse_change();
