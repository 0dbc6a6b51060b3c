create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null,
  -- Kept so that access can be checked again when a push leaves, which may be hours later.
  audience_kind text not null,
  audience_id uuid not null,
  link_type text not null,
  link_id uuid not null,
  params jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz,
  mailed boolean not null default false
);
create index on notifications (user_id, created_at, id);
create index on notifications (link_id, user_id);
create index on notifications (created_at) where read_at is null and not mailed;

create table notification_settings (
  user_id uuid primary key references users,
  muted_topics text[] not null default '{}',
  previews boolean not null default false,
  quiet_hours jsonb,
  unread_mail boolean not null default true
);

-- A registration belongs to a login, and ends with it.
create table push_devices (
  login_id uuid primary key references logins on delete cascade,
  kind text not null,
  address text not null unique,
  keys jsonb
);

-- What is still to be handed over. The local sender has no device: it reaches whichever are connected.
create table pushes (
  id bigint generated always as identity primary key,
  notification_id uuid not null references notifications on delete cascade,
  sender text not null,
  login_id uuid references push_devices on delete cascade,
  due_at timestamptz not null,
  attempts integer not null default 0
);
create index on pushes (sender, due_at);
create index on pushes (notification_id);
create index on pushes (login_id);

-- The instant itself, or the end of the quiet hours that it falls in.
create function after_quiet_hours(hours jsonb, instant timestamptz) returns timestamptz language sql stable
return coalesce((
  select (wall::date + (wall::time >= ends)::int + ends) at time zone zone
  from (select hours ->> 'timeZone' as zone, (hours ->> 'starts')::time as starts, (hours ->> 'ends')::time as ends) quiet,
    lateral (select instant at time zone zone as wall) here
  where case when starts <= ends then wall::time >= starts and wall::time < ends else wall::time >= starts or wall::time < ends end
), instant);
