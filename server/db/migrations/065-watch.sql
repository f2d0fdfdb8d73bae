-- A watch that shows a code, and belongs to nobody yet.
create table pairing_codes (
  secret_hash bytea primary key,
  code text not null unique,
  name text not null,
  expires_at timestamptz not null
);

create table companions (
  user_id uuid primary key references users on delete cascade,
  name text not null,
  -- The code that paired it, so that the phone can repeat its confirmation.
  code text not null,
  -- Fetches a token. Null once the watch has shown that it holds one.
  secret_hash bytea unique,
  last_sync_at timestamptz
);
