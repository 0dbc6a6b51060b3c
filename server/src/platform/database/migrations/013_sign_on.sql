-- An outside account. It is found by issuer and subject alone, never by its address.
create table identities (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  provider text not null,
  issuer text not null,
  subject text not null,
  -- Lets its owner tell two apart.
  label text not null,
  -- Apple's alone, kept to be revoked. It is of no use without the team's key, which is not in the database.
  refresh_token text,
  linked_at timestamptz not null,
  unique (issuer, subject)
);
create index on identities (user_id);

-- A sign-on under way. Finishing it takes both the provider's answer and the secret that the starting device holds.
create table sign_ons (
  state text primary key,
  provider text not null,
  client text not null,
  secret_hash text not null,
  nonce text not null,
  code_verifier text not null,
  -- Set when it links an identity to this login's account, instead of signing in.
  login_id uuid references logins on delete cascade,
  expires_at timestamptz not null
);

create table second_factors (
  user_id uuid primary key references users,
  secret text not null,
  confirmed boolean not null default false,
  -- A code works once, so only later time steps count.
  last_step bigint not null default 0,
  recovery_hashes text[] not null default '{}'
);

alter table logins add awaits_code boolean not null default false;
alter table districts add requires_second_factor boolean not null default false;
