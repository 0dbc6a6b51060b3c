create table albums (
  id uuid primary key,
  class_id uuid not null references classes,
  title text not null,
  created_at timestamptz not null
);
create index on albums (class_id);

create table album_photos (
  album_id uuid not null references albums,
  photo_id uuid not null references photos,
  description text not null,
  position bigint generated always as identity,
  primary key (album_id, photo_id)
);
create index on album_photos (photo_id);
create index on album_photos (album_id, position);

create table wishlist_items (
  id uuid primary key,
  class_id uuid not null references classes,
  name text not null,
  lang text not null,
  photo_id uuid references photos,
  qty_needed integer not null check (qty_needed > 0),
  created_at timestamptz not null
);
create index on wishlist_items (class_id);
create index on wishlist_items (photo_id) where photo_id is not null;

-- A cancelled claim stays, so that a late retry cannot bring it back.
create table claims (
  id uuid primary key,
  item_id uuid not null references wishlist_items on delete cascade,
  parent_id uuid not null references users,
  qty integer not null check (qty > 0),
  created_at timestamptz not null,
  cancelled boolean not null default false
);
create index on claims (item_id);

-- Using a code deletes it.
create table student_codes (
  student_id uuid primary key references students,
  code_hash text not null unique,
  expires_at timestamptz not null
);
