create table subscriptions (
  store text not null,
  -- The App Store's original transaction id, or Play's purchase token.
  purchase_id text not null,
  user_id uuid not null references users on delete cascade,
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

  primary key (store, purchase_id)
);

create index subscriptions_user on subscriptions (user_id);
create index subscriptions_replaces on subscriptions (store, replaces_id)
  where replaces_id is not null;
