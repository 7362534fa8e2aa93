export const payouts = `
-- Sales wait while this runs, so it neither reads nor rewrites every transaction. The default fills the old rows at once.
alter table transactions add column is_payout boolean default false;
alter table transactions alter column is_payout drop default,
  add constraint transfers_say_their_kind check (type <> 'transfer_out' or is_payout is not null) not valid;

update transactions set is_payout = true where type = 'transfer_out' and not exists (
  select from transactions received where received.reference = transactions.reference and received.type = 'transfer_in');

-- The job queue of 0.1.0. Its jobs carried no data: what is due has always been in our own tables.
drop schema if exists pgboss cascade;
`;
