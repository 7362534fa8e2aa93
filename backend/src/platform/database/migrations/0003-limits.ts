export const limits = `
create table spending_limits (
  student_id uuid primary key references users,
  daily_minor bigint check (daily_minor >= 0),
  weekly_minor bigint check (weekly_minor >= 0),
  monthly_minor bigint check (monthly_minor >= 0),
  version integer not null,
  set_by uuid not null references users,
  updated_at timestamptz not null
);

create table blocked_categories (
  student_id uuid not null references users,
  category text not null check (category in ('meals', 'supplies', 'fees', 'other')),
  primary key (student_id, category)
);

-- One row a day, so that checking a limit reads at most a month and a week of rows, however long the history.
create table daily_spend (
  wallet_id uuid not null references wallets,
  day date not null,
  purchases_minor bigint not null,
  refunds_minor bigint not null,
  primary key (wallet_id, day)
) with (fillfactor = 80);

create table extras (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  student_id uuid not null references users,
  period text not null check (period in ('daily', 'weekly', 'monthly')),
  amount_minor bigint not null check (amount_minor > 0),
  granted_by uuid not null references users,
  created_at timestamptz not null,
  lapses_at timestamptz not null,
  withdrawn_at timestamptz
);
create index extras_in_force on extras (student_id, lapses_at) where withdrawn_at is null;

create table limit_changes (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  student_id uuid not null references users,
  kind text not null check (kind in ('limit', 'extra', 'block', 'policy')),
  period text,
  category text,
  from_minor bigint,
  to_minor bigint,
  blocked boolean,
  version integer,
  actor_name text not null,
  created_at timestamptz not null
);
create index limit_changes_by_student on limit_changes (student_id, seq);

create table declines (
  id uuid primary key,
  seq bigint generated always as identity,
  student_id uuid not null references users,
  merchant_id uuid not null references merchants,
  channel text not null check (channel in ('app', 'wristband')),
  reason text not null,
  message text not null,
  periods text[] not null,
  amount_minor bigint not null,
  created_at timestamptz not null,
  asked_at timestamptz,
  refused_at timestamptz,
  allowed_by uuid references users
);
create index declines_by_student on declines (student_id, seq);
create index declines_asked_about on declines (student_id, asked_at) where asked_at is not null;
`;
