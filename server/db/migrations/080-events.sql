-- Entries have no table: they are summed from live workouts at each read.
create table events (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  name text not null,
  activity text not null,
  metric text not null,
  start_date date not null,
  end_date date not null,
  team_based boolean not null,
  join_code text not null unique,
  created_at timestamptz not null,
  ended_at timestamptz
);

create index events_owner on events (owner_id);

create table event_participants (
  event_id uuid not null references events on delete cascade,
  user_id uuid not null references users on delete cascade,
  joined_at timestamptz not null,
  -- The row of a removed participant stays, so that they cannot rejoin.
  removed boolean not null default false,
  primary key (event_id, user_id)
);

create index event_participants_user on event_participants (user_id);
