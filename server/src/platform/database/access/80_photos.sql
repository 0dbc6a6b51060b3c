create view access.held_photos as
select photo_id from post_photos
union all
select photo_id from album_photos
union all
select photo_id from wishlist_items where photo_id is not null
union all
select photo_id from messages where photo_id is not null;

-- A photo is authorized by what holds it. Until something does, it is its uploader's alone.
create view access.photo_viewers as
select p.photo_id, r.user_id, r.role
from post_photos p, lateral (select distinct user_id, role from access.post_readers where post_id = p.post_id) r
union all
select p.photo_id, m.user_id, m.role
from album_photos p join albums a on a.id = p.album_id,
  lateral (select distinct user_id, role from access.class_adults where class_id = a.class_id) m
union all
select i.photo_id, m.user_id, m.role
from wishlist_items i, lateral (select distinct user_id, role from access.class_adults where class_id = i.class_id) m
union all
select m.photo_id, r.user_id, r.role
from messages m, lateral (select distinct user_id, role from access.thread_readers where thread_id = m.thread_id) r
where m.unsent_at is null
union all
select p.photo_id, r.user_id, r.role from reports p join access.report_readers r on r.report_id = p.id where p.outcome is null
union all
select p.id, r.user_id, r.role from photos p join access.roles r on r.user_id = p.owner_id
where not exists (select from access.held_photos h where h.photo_id = p.id);
