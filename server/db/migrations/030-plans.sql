-- Ids are made by phones, so each is unique only among one user's.
create table goals (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  type text not null,
  race_distance_m integer,
  target_date date,
  days_available smallint[] not null,
  baseline_weekly_min smallint not null,
  new_to_running boolean not null,
  status text not null,
  created_at timestamptz not null,
  primary key (user_id, id)
);

-- One document a user, always read and written whole. It is json, not jsonb,
-- because nothing looks inside it and text is quicker to send.
create table plans (
  user_id uuid primary key references users on delete cascade,
  kept_from date not null,
  plan json not null
);

-- Sessions leave the document after six weeks, so that it never grows.
create table past_sessions (
  user_id uuid not null references users on delete cascade,
  date date not null,
  session jsonb not null
);

create index past_sessions_date on past_sessions (user_id, date);

create table check_ins (
  user_id uuid not null references users on delete cascade,
  date date not null,
  id uuid not null,
  sleep smallint not null,
  soreness smallint not null,
  injured boolean not null,
  injury_area text,
  after_hard_days boolean not null,
  score smallint not null,
  primary key (user_id, date)
);

create table race_results (
  user_id uuid not null references users on delete cascade,
  date date not null,
  id uuid not null,
  distance_m integer not null,
  elapsed_s integer not null,
  primary key (user_id, date)
);
