alter table districts add sponsorship text not null default 'nobody' check (sponsorship in ('nobody', 'staff', 'everyone'));

-- One paid period, as the store last described it. A renewal is another row, so the order of news does not matter.
create table purchases (
  id text primary key,
  -- The store's id for the subscription, which stays the same through renewals.
  subscription_id text not null,
  -- Null while the store has told of a purchase that no account has claimed.
  user_id uuid references users,
  plan text not null check (plan in ('monthly', 'annual', 'family_annual')),
  purchased_at timestamptz not null,
  expires_at timestamptz not null,
  -- Refunded, or replaced by a higher plan.
  revoked boolean not null default false,
  sandbox boolean not null default false,
  signed_at timestamptz not null,
  -- While the store retries a payment. It comes in a statement of its own, with its own date.
  grace_until timestamptz,
  grace_signed_at timestamptz
);
create index on purchases (user_id);
create index on purchases (subscription_id);

create table family_members (
  user_id uuid primary key references users,
  owner_id uuid not null references users check (owner_id <> user_id),
  joined_at timestamptz not null
);
create index on family_members (owner_id);
