create extension if not exists unaccent;

-- unaccent leaves Arabic alone. There, letters that are typed for each other become one, and vowel marks go.
-- Plain ASCII skips both steps, which cost far more than the rest.
create function folded(words text) returns text language sql stable parallel safe
return case when octet_length(words) = length(words) then lower(words) else translate(lower(unaccent('unaccent', words)),
  U&'\0622\0623\0625\0649\0629\0640\064B\064C\064D\064E\064F\0650\0651\0652',
  U&'\0627\0627\0627\064A\0647') end;

create table districts (
  id uuid primary key default gen_random_uuid(),
  name text not null
);

create table schools (
  id uuid primary key default gen_random_uuid(),
  district_id uuid not null references districts,
  name text not null,
  time_zone text not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  email text unique,
  email_verified_at timestamptz,
  username text unique,
  password_hash text,
  language text not null,
  always_translate boolean not null default false,
  created_at timestamptz not null
);

-- A student record lasts across classes and years, and holds no more than this about a child.
create table students (
  id uuid primary key default gen_random_uuid(),
  district_id uuid not null references districts,
  first_name text not null,
  last_initial text not null
);

create table memberships (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  role text not null check (role in ('teacher', 'principal', 'office', 'district_admin', 'parent', 'student')),
  district_id uuid references districts,
  school_id uuid references schools,
  student_id uuid references students,
  created_at timestamptz not null,
  ended_at timestamptz,
  -- A parent's scope is their approved links.
  check ((district_id is not null) = (role = 'district_admin')),
  check ((school_id is not null) = (role in ('teacher', 'principal', 'office'))),
  check ((student_id is not null) = (role = 'student'))
);
create unique index memberships_live on memberships (user_id, role, district_id, school_id, student_id)
  nulls not distinct where ended_at is null;
create index on memberships (school_id, role) where school_id is not null;
create index on memberships (district_id) where district_id is not null;
create index on memberships (student_id) where student_id is not null;

-- One signed-in device. Deleting the row revokes its tokens and photo links.
create table logins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on logins (user_id);

create table one_time_links (
  id uuid primary key default gen_random_uuid(),
  purpose text not null,
  token_hash text not null unique,
  -- Set when the link went to this address alone, so that using it proves the address.
  email text,
  user_id uuid references users,
  expires_at timestamptz not null
);
create index on one_time_links (user_id);

create table staff_invitations (
  id uuid primary key references one_time_links on delete cascade,
  name text not null,
  role text not null,
  district_id uuid not null references districts,
  school_id uuid references schools,
  invited_by uuid not null references users
);
