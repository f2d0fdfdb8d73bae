-- Only live workouts have a row: deleting one removes it.
create table workouts (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  type text not null,
  source text not null,
  external_id text,
  device_id text,
  start_at timestamptz not null,
  time_zone text not null,
  date date not null,
  duration_s integer not null,
  moving_s integer not null,
  distance_m double precision,
  distance_estimated boolean not null,
  console_distance_m double precision,
  elev_gain_m double precision,
  avg_hr smallint,
  max_hr smallint,
  effort smallint,
  title text not null,
  title_edited boolean not null,
  notes text not null,
  exercises jsonb not null,
  steps jsonb,
  best_efforts jsonb not null,
  route_id text
);

create index workouts_newest on workouts (user_id, start_at desc, id desc);
create index workouts_newest_of_type on workouts (user_id, type, start_at desc, id desc);
create index workouts_date on workouts (user_id, date) include (type, distance_m, moving_s, effort);

create table routes (
  workout_id uuid primary key references workouts on delete cascade,
  deflated bytea not null
);

alter table routes alter deflated set storage external;

-- Everything that ever arrived, as first recorded. Merged recordings share a
-- workout, so each of their ids finds it. Without a workout, one is a tombstone.
create table recordings (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  workout_id uuid references workouts on delete set null,
  external_id text,
  device_id text,
  -- Null when the deletion came first, and the recording was never seen.
  type text,
  start_at timestamptz not null,
  duration_s integer not null,
  deleted_at timestamptz
);

create index recordings_start on recordings (user_id, start_at);
create index recordings_external on recordings (user_id, external_id) where external_id is not null;
create index recordings_workout on recordings (workout_id);

-- The tables below are derived from workouts at each write, so that progress
-- costs the same after ten years as after a month.
create table best_efforts (
  workout_id uuid not null references workouts on delete cascade,
  user_id uuid not null references users on delete cascade,
  effort text not null,
  distance_m double precision not null,
  elapsed_s bigint not null,
  date date not null,
  primary key (workout_id, effort)
);

create index best_efforts_fastest on best_efforts (user_id, effort, elapsed_s, date);

create table month_totals (
  user_id uuid not null references users on delete cascade,
  month date not null,
  type text not null,
  count integer not null,
  distance_m double precision not null,
  moving_s bigint not null,
  primary key (user_id, month, type)
);

-- Weeks with a workout. Neighbouring weeks fuse, so each range is a streak.
create table active_weeks (
  user_id uuid primary key references users on delete cascade,
  weeks datemultirange not null
);
