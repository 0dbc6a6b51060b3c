alter table users add first_steps_hidden boolean not null default false;
create index on posts (author_id);
