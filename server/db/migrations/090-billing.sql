-- What the stores have said. It names nobody and outlives a deleted account,
-- or else a refunded receipt would work again in a new one.
create table store_purchases (
  id uuid primary key default gen_random_uuid(),
  store text not null,
  -- The App Store's original transaction id, or Play's purchase token.
  purchase_id text not null,
  -- The purchase that this one took over from, which then grants nothing.
  replaces_id text,

  tier text not null,
  started_at timestamptz not null,
  expires_at timestamptz not null,
  is_withdrawn boolean not null,
  period_stated_at timestamptz not null,

  outlook text not null default 'renews',
  next_tier text,
  grace_until timestamptz,
  renewal_stated_at timestamptz,

  unique (store, purchase_id)
);

create index store_purchases_replaces on store_purchases (store, replaces_id)
  where replaces_id is not null;

create table subscriptions (
  store_purchase_id uuid primary key references store_purchases,
  user_id uuid not null references users on delete cascade
);

create index subscriptions_user on subscriptions (user_id);
