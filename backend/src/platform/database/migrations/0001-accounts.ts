export const accounts = `
create table stamps (name text primary key, value text not null);

create table schools (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  phone text,
  created_at timestamptz not null
);

create table school_policies (
  school_id uuid primary key references schools,
  allow_daily boolean not null,
  allow_weekly boolean not null,
  allow_monthly boolean not null,
  min_topup_minor bigint not null check (min_topup_minor > 0),
  max_topup_minor bigint not null check (max_topup_minor >= min_topup_minor)
);

create table users (
  id uuid primary key default gen_random_uuid(),
  account_id text not null unique check (account_id = upper(account_id)),
  role text not null check (role in ('guardian', 'student')),
  full_name text not null,
  phone text check (phone ~ '^0[0-9]{9}$'),
  school_id uuid not null references schools,
  admission_number text,
  password_hash text not null,
  must_change_password boolean not null,
  temporary_password_lapses_at timestamptz,
  push_token text,
  sms_alerts boolean not null default true,
  first_login_at timestamptz,
  closed_at timestamptz,
  created_at timestamptz not null
);
create unique index users_by_admission_number on users (school_id, upper(admission_number));
create index users_by_phone on users (phone);

create table guardian_links (
  guardian_id uuid not null references users,
  student_id uuid not null references users,
  relationship text not null,
  status text not null check (status in ('invited', 'active', 'removed')),
  active boolean generated always as (status = 'active') stored,
  primary key (guardian_id, student_id)
);
create index guardian_links_by_student on guardian_links (student_id);

create table staff (
  id uuid primary key default gen_random_uuid(),
  username text not null unique check (username = lower(username)),
  role text not null check (role in ('school', 'support')),
  school_id uuid references schools check ((school_id is null) = (role = 'support')),
  password_hash text not null,
  disabled_at timestamptz,
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key,
  user_id uuid references users,
  staff_id uuid references staff check ((staff_id is null) <> (user_id is null)),
  device_key_hash text,
  last_refresh_hash text,
  last_seen_at timestamptz not null,
  ends_at timestamptz not null
) with (fillfactor = 70);
create index sessions_by_user on sessions (user_id);
create index sessions_by_staff on sessions (staff_id);

create table session_tokens (
  access_hash text collate "C" primary key,
  session_id uuid not null references sessions on delete cascade,
  access_expires_at timestamptz not null,
  refresh_hash text collate "C" unique,
  parent_refresh_hash text
);
create index session_tokens_by_session on session_tokens (session_id);

create table login_guards (
  subject text collate "C" primary key,
  failures integer not null,
  locked_until timestamptz,
  failed_at timestamptz not null
);

create table audit_events (
  seq bigint generated always as identity primary key,
  actor text not null,
  action text not null,
  school_id uuid,
  subject_id uuid,
  details jsonb not null,
  created_at timestamptz not null
);
create index audit_events_by_subject on audit_events (subject_id, seq);
create index audit_events_by_school on audit_events (school_id, seq);

create table idempotency_keys (
  caller text collate "C" not null,
  key text collate "C" not null,
  fingerprint text,
  status smallint not null,
  body text,
  prune_at timestamptz,
  primary key (caller, key)
);
create index idempotency_keys_to_prune on idempotency_keys (prune_at) where prune_at is not null;
`;
