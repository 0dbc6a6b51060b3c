-- Between one parent and either a teacher or a school's office.
create table threads (
  id uuid primary key default gen_random_uuid(),
  parent_id uuid not null references users,
  teacher_id uuid references users,
  -- A class that the two have shared, under which its photos are stored.
  class_id uuid references classes,
  school_id uuid references schools,
  assignee_id uuid references users,
  done boolean not null default false,
  last_seq integer not null default 0,
  last_message_at timestamptz,
  parent_read_seq integer not null default 0,
  staff_read_seq integer not null default 0,
  unique (parent_id, teacher_id),
  unique (parent_id, school_id),
  check ((teacher_id is null) = (school_id is not null) and (teacher_id is null) = (class_id is null))
) with (fillfactor = 70);
create index on threads (teacher_id);
create index on threads (school_id);

create table messages (
  id uuid primary key,
  thread_id uuid not null references threads,
  seq integer not null,
  sender_id uuid not null references users,
  body text not null,
  lang text not null,
  photo_id uuid references photos,
  sent_at timestamptz not null,
  -- An unsent message is hidden from both sides, and stays in the school's record.
  unsent_at timestamptz,
  unique (thread_id, seq)
);
create index on messages (photo_id) where photo_id is not null;
create index on messages (thread_id, seq) where unsent_at is not null;

-- Words without case or accents, in any language. Chinese and Japanese have no spaces, so each character is a word.
create function search_words(body text) returns tsvector language sql immutable parallel safe
return to_tsvector('simple', regexp_replace(folded(body), '([\u3040-\u30ff\u3400-\u9fff])', ' \1 ', 'g'));
create index on messages using gin (search_words(body));

-- When a teacher usually answers, in the school's time zone.
create table working_hours (
  user_id uuid primary key references users,
  days integer[] not null,
  starts text not null,
  ends text not null
);
