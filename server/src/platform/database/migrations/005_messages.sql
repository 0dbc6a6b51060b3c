create table threads (
  id uuid primary key default gen_random_uuid(),
  parent_id uuid not null references users,
  teacher_id uuid not null references users,
  -- A class that the two have shared, under which its photos are stored.
  class_id uuid not null references classes,
  last_seq integer not null default 0,
  last_message_at timestamptz,
  parent_read_seq integer not null default 0,
  staff_read_seq integer not null default 0,
  unique (parent_id, teacher_id)
) with (fillfactor = 70);
create index on threads (teacher_id);

create table messages (
  id uuid primary key,
  thread_id uuid not null references threads,
  seq integer not null,
  sender_id uuid not null references users,
  body text not null,
  lang text not null,
  photo_id uuid references photos,
  sent_at timestamptz not null,
  unique (thread_id, seq)
);
create index on messages (photo_id) where photo_id is not null;
