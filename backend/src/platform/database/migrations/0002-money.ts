export const money = `
create table wallets (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null unique references users,
  balance_minor bigint not null default 0 check (balance_minor >= 0),
  currency text not null default 'GHS' check (currency = 'GHS'),
  status text not null default 'active' check (status in ('active', 'frozen'))
) with (fillfactor = 70);

create table merchants (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  name text not null,
  category text not null check (category in ('meals', 'supplies', 'fees', 'other')),
  approved boolean not null
);
create index merchants_by_school on merchants (school_id);

create table till_keys (
  id uuid primary key default gen_random_uuid(),
  merchant_id uuid not null references merchants,
  key_hash text collate "C" not null unique,
  label text not null,
  created_at timestamptz not null,
  revoked_at timestamptz
);
create index till_keys_by_merchant on till_keys (merchant_id);

create table wristbands (
  id uuid primary key default gen_random_uuid(),
  serial text collate "C" not null unique check (serial ~ '^[A-Z0-9]{10}$'),
  school_id uuid not null references schools,
  student_id uuid references users,
  status text not null default 'unassigned' check (status in ('unassigned', 'active', 'suspended', 'lost')),
  pin_hash text,
  wrong_pins integer not null default 0,
  activated_at timestamptz,
  check ((student_id is null) = (status = 'unassigned'))
);
create unique index one_band_in_use on wristbands (student_id) where status in ('active', 'suspended');
create index wristbands_by_student on wristbands (student_id);
create index wristbands_by_school on wristbands (school_id);

create table transactions (
  id uuid primary key,
  seq bigint generated always as identity,
  wallet_id uuid not null references wallets,
  type text not null check (type in ('topup', 'transfer_in', 'transfer_out', 'purchase', 'refund', 'reversal')),
  amount_minor bigint not null check (amount_minor > 0),
  fee_minor bigint not null check (fee_minor >= 0),
  balance_after_minor bigint not null check (balance_after_minor >= 0),
  status text not null check (status in ('pending', 'success', 'failed', 'reversed')),
  counterparty text not null,
  -- No foreign key: checking one would have every purchase lock its merchant's row. Merchants are never deleted.
  merchant_id uuid,
  channel text not null check (channel in ('app', 'wristband', 'momo')),
  reference text collate "C" not null,
  note text,
  original_id uuid,
  created_at timestamptz not null,
  unique (reference, wallet_id)
);
create index transactions_by_wallet on transactions (wallet_id, created_at, seq);
create index transactions_by_rare_type on transactions (wallet_id, type, created_at, seq) where type <> 'purchase';
create index transactions_by_merchant on transactions (merchant_id, created_at, seq) where merchant_id is not null;
create index transactions_by_original on transactions (original_id) where original_id is not null;

-- Only reconciliation reads this, and it reads it whole, so it has no index for purchases to keep up.
create table ledger_entries (
  reference text collate "C" not null,
  account_type text not null check (account_type in ('wallet', 'merchant', 'network', 'school')),
  account_id text collate "C" not null,
  amount_minor bigint not null check (amount_minor <> 0),
  created_at timestamptz not null
);

create function refuse_change() returns trigger language plpgsql as $$
begin raise exception 'rows of % cannot be changed or deleted', tg_table_name; end $$;
create trigger entries_are_final before update or delete or truncate on ledger_entries
  for each statement execute function refuse_change();

create function refuse_unbalanced_entries() returns trigger language plpgsql as $$
begin
  if exists (select from added group by reference having sum(amount_minor) <> 0) then
    raise exception 'the ledger entries of a movement must add up to zero';
  end if;
  return null;
end $$;
create trigger entries_balance after insert on ledger_entries referencing new table as added
  for each statement execute function refuse_unbalanced_entries();

create table topups (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  payer_id uuid not null references users,
  target_wallet_id uuid not null references wallets,
  network text not null check (network in ('mtn', 'telecel', 'airteltigo')),
  msisdn text not null,
  amount_minor bigint not null check (amount_minor > 0),
  status text not null check (status in ('initiated', 'awaiting_approval', 'success', 'failed', 'expired')),
  provider_ref uuid not null unique,
  reference text collate "C" not null unique,
  failure text,
  network_transaction_id text,
  transaction_id uuid unique references transactions check ((transaction_id is not null) = (status = 'success')),
  requests_sent integer not null default 1,
  requests_refused integer not null default 0,
  request_accepted boolean not null default false,
  next_poll_at timestamptz,
  attention text check (attention in ('unknown', 'conflict', 'mismatch')),
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index topups_by_payer on topups (payer_id, seq);
create index topups_open on topups (payer_id, seq) where status in ('awaiting_approval', 'expired');
create index topups_by_number on topups (msisdn, seq);
create index topups_to_poll on topups (next_poll_at) where next_poll_at is not null;
create index topups_for_staff on topups (seq) where attention is not null;

-- A repeat is counted on its first row, so neither polling nor a flood of callbacks makes a timeline grow.
create table topup_events (
  seq bigint generated always as identity,
  topup_id uuid not null references topups,
  description text not null,
  times integer not null default 1,
  first_at timestamptz not null,
  last_at timestamptz not null,
  primary key (topup_id, description)
);

create table network_pacing (network text primary key, last_turn_at timestamptz not null);

create table saved_momo (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  network text not null check (network in ('mtn', 'telecel', 'airteltigo')),
  msisdn text not null,
  label text not null,
  unique (user_id, msisdn)
);
`;
