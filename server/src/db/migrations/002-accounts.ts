export default `
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_subject text not null unique,
  email text,
  locale locale not null default 'en',
  locale_chosen boolean not null default false,
  reminder_enabled boolean not null default false,
  reminder_time text not null default '08:00' check (reminder_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
  -- Apple's refresh token, encrypted. It is kept only so that deletion can revoke it.
  apple_token text,
  -- A family is known by its owner's id. Those who joined it point to the owner.
  owner_id uuid references users on delete set null check (owner_id <> id),
  family_id uuid not null generated always as (coalesce(owner_id, id)) stored,
  joined_at timestamptz,
  created_at timestamptz not null
);
create index on users (family_id);
create index on users (owner_id) where owner_id is not null;

create table nonces (
  nonce text primary key,
  expires_at timestamptz not null
);

create table refresh_tokens (
  hash text primary key,
  user_id uuid not null references users on delete cascade,
  session_id uuid not null,
  parent_hash text,
  expires_at timestamptz not null
);
create index on refresh_tokens (user_id, session_id);
create index on refresh_tokens (expires_at);

create table pending_revocations (
  id uuid primary key default gen_random_uuid(),
  apple_token text not null
);

create table device_tokens (
  user_id uuid references users on delete cascade,
  token text,
  platform text not null,
  updated_at timestamptz not null,
  primary key (user_id, token)
);

create table invites (
  code_hash text primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on invites (user_id);

create table missing_materials (
  user_id uuid references users on delete cascade,
  material_key text references materials on delete cascade,
  missing boolean not null,
  written_at timestamptz not null,
  primary key (user_id, material_key)
);
`;
