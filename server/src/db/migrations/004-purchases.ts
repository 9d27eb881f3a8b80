export default `
create table subscriptions (
  environment text,
  original_transaction_id text,
  user_id uuid not null references users on delete cascade,
  grace_until timestamptz,
  renewal_signed_at timestamptz,
  primary key (environment, original_transaction_id)
);
create index on subscriptions (user_id);

create table store_transactions (
  environment text,
  transaction_id text,
  original_transaction_id text not null,
  product_id text not null,
  expires_at timestamptz not null,
  signed_at timestamptz not null,
  primary key (environment, transaction_id),
  foreign key (environment, original_transaction_id) references subscriptions on delete cascade
);
create index on store_transactions (environment, original_transaction_id);

-- Tied to nobody, so it outlives an account: a copy signed before the refund buys nothing on a new one.
create table refunds (
  environment text,
  transaction_id text,
  signed_at timestamptz not null,
  primary key (environment, transaction_id)
);

-- A refund stands unless a copy of the transaction was signed after it, which is how Apple reverses one.
create view purchases as
select store_transactions.*, user_id, grace_until,
  coalesce(refunds.signed_at >= store_transactions.signed_at, false) as refunded
from store_transactions
join subscriptions using (environment, original_transaction_id)
left join refunds using (environment, transaction_id);

-- The sum of a user's transactions when the last one arrived. Requests compare expires_at with the clock.
create table entitlements (
  user_id uuid primary key references users on delete cascade,
  tier text not null check (tier in ('free', 'premium')),
  product_id text,
  expires_at timestamptz,
  last_verified_at timestamptz not null
);
`;
