create extension if not exists unaccent;
create extension if not exists pg_trgm;

-- A name as it is searched. Declared immutable so that it can be indexed.
create function plain_name(name text) returns text
  immutable parallel safe
  return lower(unaccent('unaccent', name));

create index users_name on users using gin (plain_name(display_name) gin_trgm_ops);

create table follows (
  follower_id uuid not null references users on delete cascade,
  followed_id uuid not null references users on delete cascade,
  approved boolean not null default false,
  created_at timestamptz not null,
  primary key (follower_id, followed_id)
);

create index follows_followed on follows (followed_id, approved, created_at desc);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);

create index blocks_blocked on blocks (blocked_id);

create table media (
  key uuid primary key,
  user_id uuid not null references users on delete cascade,
  aspect_ratio real not null,
  full_jpeg bytea not null,
  feed_jpeg bytea not null,
  created_at timestamptz not null
);

alter table media
  alter full_jpeg set storage external,
  alter feed_jpeg set storage external;

create index media_user on media (user_id);

create table stories (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  workout_id uuid references workouts on delete set null,
  media_key uuid not null references media on delete cascade,
  aspect_ratio real not null,
  caption text not null,
  like_count integer not null default 0,
  created_at timestamptz not null
);

create index stories_newest on stories (user_id, created_at desc, id desc);
create index stories_workout on stories (workout_id) where workout_id is not null;
create index stories_media on stories (media_key);

create table likes (
  story_id uuid not null references stories on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (story_id, user_id)
);

create index likes_user on likes (user_id);

-- A trigger also sees the likes that go with a deleted account.
create function count_like() returns trigger language plpgsql as $$
begin
  update stories
  set like_count = like_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.story_id, old.story_id);
  return null;
end
$$;

create trigger likes_counted after insert or delete on likes
  for each row execute function count_like();

create table reports (
  id integer primary key generated always as identity,
  reporter_id uuid not null references users on delete cascade,
  reported_id uuid not null references users on delete cascade,
  -- Null when the report is about the person.
  story_id uuid references stories on delete cascade,
  reason text not null,
  -- A dismissed report stays, and keeps its story out of the reporter's feed.
  dismissed boolean not null default false,
  created_at timestamptz not null,
  unique (reporter_id, story_id)
);

create unique index reports_open_on_person on reports (reporter_id, reported_id)
  where story_id is null and not dismissed;
create index reports_reported on reports (reported_id);
create index reports_story on reports (story_id);
