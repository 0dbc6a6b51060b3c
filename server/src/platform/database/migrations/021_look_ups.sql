-- An export or a deletion finds one person's rows without reading everyone's.
create index on messages (sender_id);
create index on threads (assignee_id) where assignee_id is not null;
create index on photos (owner_id);
create index on likes (user_id);
create index on comments (author_id);
create index on comments (private_to) where private_to is not null;
create index on calendar_events (author_id);
create index on awards (awarded_by);
create index on audit_entries (actor_id);
create index on rsvps (user_id);
create index on answers (user_id);
create index on attendance_notes (author_id);

-- For the adults whom one school knows.
create index on threads (class_id);

-- A story's photos, in order without a sort.
create index on post_photos (post_id, position);
