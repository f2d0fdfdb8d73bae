create table circle_links (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  -- Set when the invite is accepted.
  member_id uuid references users on delete cascade,
  invite_email text not null,
  status text not null check (status in ('pending', 'active', 'removed')),
  invited_at timestamptz not null
);

create index circle_links_owner on circle_links (owner_id);
create index circle_links_member on circle_links (member_id);
create unique index circle_links_email on circle_links (invite_email, owner_id)
  where status <> 'removed';

-- A stopped share keeps its row, so that a late frame cannot start it again.
create table live_sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- Signing out ends the share.
  token_id uuid not null references access_tokens on delete cascade,
  active boolean not null,
  started_at timestamptz not null,
  activity text,
  position jsonb
);

create index live_sessions_user on live_sessions (user_id);
create index live_sessions_token on live_sessions (token_id);
create unique index live_sessions_active on live_sessions (user_id) where active;
create index live_sessions_age on live_sessions (started_at) where active;

create table sos_alerts (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  cause text not null check (cause in ('sos', 'overdue')),
  position jsonb,
  -- When the athlete pressed, which for a phone offline is before created_at.
  raised_at timestamptz not null,
  created_at timestamptz not null,
  cancelled_at timestamptz
);

create index sos_alerts_user on sos_alerts (user_id, created_at);

-- A cancelled timer keeps its row, so that a late frame cannot set it again.
create table back_by_timers (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  -- Signing out ends the timer, which the phone could no longer cancel.
  token_id uuid not null references access_tokens on delete cascade,
  state text not null check (state in ('running', 'cancelled', 'fired')),
  revision integer not null,
  due_at timestamptz not null,
  -- Shown to no one unless the timer fires.
  position jsonb,
  alert_id uuid unique references sos_alerts on delete set null
);

create index back_by_timers_user on back_by_timers (user_id);
create index back_by_timers_token on back_by_timers (token_id);
create index back_by_timers_due on back_by_timers (due_at) where state = 'running';

create table inbox_items (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  sender_id uuid not null references users on delete cascade,
  kind text not null,
  text text,
  alert_id uuid references sos_alerts on delete cascade,
  link_id uuid references circle_links on delete cascade,
  created_at timestamptz not null,
  acknowledged_at timestamptz,
  read_at timestamptz,
  emailed_at timestamptz,
  -- Set while a mail is owed: when to queue it again.
  mail_retry_at timestamptz
);

create index inbox_items_user on inbox_items (user_id, created_at desc, id desc);
create index inbox_items_sender on inbox_items (sender_id, user_id);
create unique index inbox_items_alert on inbox_items (alert_id, kind, user_id, sender_id)
  where alert_id is not null;
create unique index inbox_items_link on inbox_items (link_id, user_id)
  where link_id is not null;
create index inbox_items_unacknowledged on inbox_items (user_id)
  where acknowledged_at is null;
create index inbox_items_mail_owed on inbox_items (mail_retry_at)
  where mail_retry_at is not null;

create table socket_presence (
  token_id uuid primary key references access_tokens on delete cascade,
  connected boolean not null,
  seen_at timestamptz not null
);

-- However a session ends, every instance hears of it and closes its sockets.
create function announce_revoked_token() returns trigger language plpgsql as $$
begin
  perform pg_notify('circle', json_build_object(
    'kind', 'revoked', 'userId', old.user_id, 'tokenId', old.id
  )::text);
  return null;
end $$;

create trigger access_tokens_revoked after delete on access_tokens
  for each row when (old.kind = 'app') execute function announce_revoked_token();
