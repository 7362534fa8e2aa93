export const messages = `
create table notifications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  kind text not null,
  title text not null,
  body text not null,
  subject jsonb not null,
  times integer not null default 1,
  read boolean not null default false,
  created_at timestamptz not null
);
create index notifications_by_user on notifications (user_id, seq);
create index notifications_to_prune on notifications using brin (created_at);
create index notifications_unread on notifications (user_id, seq) where not read;
create index notifications_to_fold on notifications (user_id, created_at) where kind = 'purchase_declined';

create table sms_messages (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid references users,
  phone text,
  kind text not null,
  urgent boolean not null,
  sealed_text text check ((sealed_text is not null) = (status = 'waiting')),
  status text not null check (
    status in ('waiting', 'sent', 'delivered', 'undelivered', 'refused', 'expired', 'cancelled', 'withheld')),
  detail text,
  attempts integer not null default 0,
  next_attempt_at timestamptz not null,
  expires_at timestamptz not null,
  created_at timestamptz not null
);
create index sms_waiting on sms_messages (next_attempt_at) where status = 'waiting';
create index sms_to_prune on sms_messages using brin (created_at);
create index sms_by_user on sms_messages (user_id, seq);
create index sms_by_phone on sms_messages (phone, created_at);

create table tickets (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  school_id uuid not null references schools,
  category text not null check (category in ('payment', 'wristband', 'account', 'other')),
  subject text not null,
  status text not null check (status in ('open', 'answered', 'closed')),
  txn_reference text,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index tickets_by_user on tickets (user_id, seq);
create index tickets_by_school on tickets (school_id, seq);

create table ticket_messages (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  ticket_id uuid not null references tickets,
  author text not null check (author in ('user', 'staff')),
  body text not null,
  created_at timestamptz not null
);
create index ticket_messages_by_ticket on ticket_messages (ticket_id, seq);
`;
