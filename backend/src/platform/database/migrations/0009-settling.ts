export const settling = `
alter table topups
  add column network_request_id text,
  add column called_paid boolean not null default false,
  add column paid_minor bigint check (paid_minor > 0),
  add column left_to_staff boolean not null default false,
  add column dismissed boolean not null default false,
  drop constraint topups_attention_check,
  add check (attention in ('unknown', 'conflict', 'mismatch', 'set_up', 'closed'));
update topups set
  called_paid = exists (select from topup_events where topup_id = topups.id and description = 'A callback reported success'),
  left_to_staff = next_poll_at is null and (status <> 'failed' or attention is not null),
  dismissed = attention is null and (status = 'failed' or next_poll_at is null)
where status <> 'success';
-- 0.1.0 kept no mismatched amount, and could take a firewall's page for a refusal. So these are asked about again.
update topups set next_poll_at = now() where status <> 'success' and next_poll_at is null
  and (attention is not null or failure in ('not_received', 'service_problem'));
drop index topups_open;
create index topups_undismissed on topups (payer_id, seq) where status <> 'success' and not dismissed;
create index topups_unpaid on topups (payer_id, created_at) where status <> 'success';

alter table idempotency_keys add column outline text, add column sealed boolean not null default false;
update idempotency_keys set sealed = true where caller = any(array(select id::text from staff));

alter table sms_messages
  add column hand_overs integer not null default 0,
  add column is_alert boolean not null default false,
  add column counted_on date,
  drop constraint sms_messages_status_check,
  add check (status in (
    'waiting', 'sent', 'unconfirmed', 'delivered', 'undelivered', 'refused', 'expired', 'cancelled', 'withheld'));
`;
