-- Mailed by the web page that deletes an account without the app.
create table deletion_links (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);

create index deletion_links_user on deletion_links (user_id);

-- They name nobody, and let a phone learn that it should wipe its copy.
create table deleted_tokens (
  token_hash bytea primary key
);
