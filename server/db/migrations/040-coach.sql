-- A question and its reply. The month's usage is a count of these rows, so no
-- counter can drift. A row without a reply holds a place while the model works.
create table coach_exchanges (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  question_id uuid not null,
  question text not null,
  asked_at timestamptz not null,
  reply text,
  proposal jsonb,
  is_referral boolean not null default false,
  unique (user_id, question_id)
);

create index coach_exchanges_newest
  on coach_exchanges (user_id, asked_at desc, id desc);

create table coach_reports (
  exchange_id uuid primary key references coach_exchanges on delete cascade,
  reason text not null,
  reported_at timestamptz not null,
  is_closed boolean not null default false
);
