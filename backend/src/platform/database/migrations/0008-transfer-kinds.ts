export const transferKinds = `
alter table transactions add column transfer_kind text;

update transactions set transfer_kind = 'payout'
  where type = 'transfer_out' and reference in (select reference from ledger_entries where account_type = 'school');
update transactions set transfer_kind = 'to_ward' where type in ('transfer_in', 'transfer_out') and transfer_kind is null;

alter table transactions
  add check (transfer_kind in ('to_ward', 'payout')),
  add check ((transfer_kind is not null) = (type in ('transfer_in', 'transfer_out')));

-- The job queue of 0.1.0. Its jobs carried no data: what is due has always been in our own tables.
drop schema if exists pgboss cascade;
`;
