-- Like unaccent, it is trusted: a database's owner may install it.
create extension if not exists pg_trgm;

-- Numbers are padded, so 2 precedes 10.
create function alphabetical(name text) returns text language sql stable parallel safe
return regexp_replace(regexp_replace(folded(name), '[0-9]+', '000000000\&', 'g'), '0*([0-9]{10})', '\1', 'g');

-- A stored column needs an immutable function. Queries call the two above, which the planner can inline.
create function sort_key(name text) returns text language sql immutable parallel safe
return alphabetical(name);
create function search_key(variadic parts text[]) returns text language sql immutable parallel safe
return folded(array_to_string(parts, ' '));

-- Every search reads a trigram index's whole pending list, so an import must not leave a long one.
alter table students
  add sort_name text generated always as (sort_key(first_name)) stored,
  -- The line break keeps a search from running on from the name into the id.
  add search_text text generated always as (search_key(first_name, last_initial, e'\n', sis_id)) stored;
create index on students (sort_name, last_initial, id);
create index on students using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 256);

alter table users
  add sort_name text generated always as (sort_key(name)) stored,
  -- With a space before every word, the start of one can be looked for.
  add search_text text generated always as (search_key('', name, email, username)) stored;
create index on users (sort_name, id);
create index on users using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 256);

alter table schools add search_text text generated always as (search_key(name)) stored;

alter table classes
  add sort_name text generated always as (sort_key(name)) stored,
  add search_text text generated always as (search_key(name)) stored;
create index on classes (sort_name, id) where archived_at is null;
create index on classes (sort_name, id) where archived_at is not null;

-- A staff position carries a copy of its holder's keys, so that staff are listed without reading past every parent.
alter table memberships add sort_name text, add search_text text;
create index on memberships ((ended_at is not null), sort_name, id) where sort_name is not null;
create index on memberships (user_id) where sort_name is not null;

create function take_holder_keys() returns trigger language plpgsql as $$
begin
  -- Locked, or a change of name would miss a position that is not yet committed.
  select sort_name, search_text into new.sort_name, new.search_text from users where id = new.user_id for no key update;
  return new;
end $$;
create trigger take_holder_keys before insert or update of user_id on memberships
for each row when (new.role not in ('parent', 'student')) execute function take_holder_keys();
update memberships set user_id = user_id where role not in ('parent', 'student');

create function renew_position_keys() returns trigger language plpgsql as $$
begin
  update memberships set sort_name = new.sort_name, search_text = new.search_text
  where user_id = new.id and sort_name is not null;
  return null;
end $$;
create trigger renew_position_keys after update of name, email, username on users
for each row execute function renew_position_keys();
