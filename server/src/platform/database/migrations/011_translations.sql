create table translations (
  -- A message, post, question, comment, event, job or wishlist item.
  source_id uuid not null,
  language text not null,
  -- Of the words that were translated, so that one which an edit overtook is never served.
  source_hash text not null,
  title text not null,
  text text not null,
  primary key (source_id, language)
);

create function drop_translations() returns trigger language plpgsql as $$
begin
  delete from translations where source_id = old.id;
  return null;
end $$;

create trigger drop_translations after delete or update of body, unsent_at on messages
for each row execute function drop_translations();
create trigger drop_translations after delete or update of text on posts
for each row execute function drop_translations();
create trigger drop_translations after delete or update of text on comments
for each row execute function drop_translations();
create trigger drop_translations after delete or update of title, notes on calendar_events
for each row execute function drop_translations();
create trigger drop_translations after delete or update of label on slots
for each row execute function drop_translations();
create trigger drop_translations after delete or update of name on wishlist_items
for each row execute function drop_translations();
