create table sports_watch_links (
  user_id uuid primary key references users on delete cascade,
  -- Null once the key is gone, which shows as an expired link.
  token_id uuid unique references access_tokens on delete set null,
  last_sync_at timestamptz
);

-- One row for each file that arrived, by itself or in a ZIP.
create table imports (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  zip_id uuid references imports on delete cascade,
  file_name text not null,
  status text not null,
  reason text,
  workout_ids uuid[] not null,
  progress jsonb,
  created_at timestamptz not null
);

create index imports_user on imports (user_id);
create index imports_newest on imports (user_id, created_at desc, id desc) where zip_id is null;
create index imports_in_zip on imports (zip_id, created_at desc, id desc) where zip_id is not null;

-- An uploaded ZIP, or one found inside it, until its files are imported.
create table archives (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- Null until the bytes are all here and the members are listed.
  import_id uuid references imports on delete cascade,
  depth smallint not null,
  size_bytes bigint not null default 0,
  unpacked_bytes bigint not null default 0,
  created_at timestamptz not null
);

create index archives_user on archives (user_id);
create index archives_import on archives (import_id);

create table archive_chunks (
  archive_id uuid not null references archives on delete cascade,
  seq integer not null,
  bytes bytea not null,
  primary key (archive_id, seq)
);

alter table archive_chunks alter bytes set storage external;

-- The files still to import. Each is deleted as its outcome is written.
create table archive_members (
  id bigint generated always as identity primary key,
  import_id uuid not null references imports on delete cascade,
  archive_id uuid not null references archives on delete cascade,
  name text not null,
  entry jsonb not null,
  caption jsonb
);

create index archive_members_next on archive_members (import_id, id);
create index archive_members_archive on archive_members (archive_id);
