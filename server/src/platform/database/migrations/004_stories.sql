create table photos (
  id uuid primary key,
  owner_id uuid not null references users,
  -- Such as classes/{classId}.
  folder text not null,
  width integer not null,
  height integer not null,
  placeholder text not null,
  created_at timestamptz not null
);

-- A deleted post keeps its row, emptied, so that a late retry of its creation cannot bring it back.
create table posts (
  id uuid primary key,
  author_id uuid not null references users,
  text text not null,
  lang text not null,
  comments_open boolean not null,
  posted_at timestamptz not null,
  edited_at timestamptz
);

create table post_audiences (
  post_id uuid not null references posts,
  class_id uuid not null references classes,
  -- A copy of the post's, so that a feed page is a short index scan for each class.
  posted_at timestamptz not null,
  primary key (post_id, class_id)
);
create index on post_audiences (class_id, posted_at, post_id);

create table post_photos (
  post_id uuid not null references posts,
  photo_id uuid not null references photos,
  position integer not null,
  description text not null,
  primary key (post_id, photo_id)
);
create index on post_photos (photo_id);

create table likes (
  post_id uuid not null references posts,
  user_id uuid not null references users,
  primary key (post_id, user_id)
);

create table comments (
  id uuid primary key,
  post_id uuid not null references posts,
  author_id uuid not null references users,
  from_teacher boolean not null,
  -- The class of the family that it is from or answers. Null for a teacher's word to every reader.
  class_id uuid references classes,
  -- The one parent who sees it beside that class's teachers. Fixed when written: opening comments later exposes none.
  private_to uuid references users,
  reply_to_id uuid references comments on delete cascade,
  text text not null,
  lang text not null,
  created_at timestamptz not null
);
create index on comments (post_id, created_at, id);
create index on comments (reply_to_id) where reply_to_id is not null;
