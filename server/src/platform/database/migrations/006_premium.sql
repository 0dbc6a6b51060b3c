alter table districts add sponsorship text not null default 'nobody' check (sponsorship in ('nobody', 'staff', 'everyone'));

create table subscriptions (
  -- The store's id for it, which stays the same through renewals.
  id text primary key,
  user_id uuid not null references users,
  plan text not null check (plan in ('monthly', 'annual', 'family_annual')),
  expires_at timestamptz not null
);
create index on subscriptions (user_id);
