create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  display_name text not null default '',
  units text not null default 'km',
  time_zone text not null default 'UTC',
  onboarded boolean not null default false,
  max_hr smallint,
  birth_year smallint,
  voice_cues boolean not null default true,
  vibration_cues boolean not null default true,
  auto_pause boolean not null default true,
  share_during_workouts boolean not null default false,
  reminder_time text,
  notify_circle boolean not null default true,
  community_rules_accepted boolean not null default false,
  -- Widens the hidden ends of shared routes. Only the athlete's own app knows it.
  route_margin_m smallint not null default floor(random() * 200),
  -- The verified expiries, from which the tier is derived at each read.
  lite_until timestamptz,
  pro_until timestamptz,
  created_at timestamptz not null,
  -- Set from the request to delete the account until a job has removed it.
  deleted_at timestamptz
);

create unique index users_email on users (email) where deleted_at is null;
create index users_closed on users (id) where deleted_at is not null;

create table access_tokens (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users on delete cascade,
  kind text not null,
  created_at timestamptz not null,
  expires_at timestamptz
);

create index access_tokens_user on access_tokens (user_id);

create table sign_in_links (
  token_hash bytea primary key,
  email text not null,
  code_hash bytea not null,
  wrong_tries smallint not null default 0,
  expires_at timestamptz not null
);

create index sign_in_links_email on sign_in_links (email);

create table rate_limits (
  key_hash bytea primary key,
  hits integer not null,
  resets_at timestamptz not null
);

create table applied_changes (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  primary key (user_id, id)
);
