export const staff = `
create index topups_by_wallet on topups (target_wallet_id);
create index topups_by_network_id on topups (network_transaction_id) where network_transaction_id is not null;
create index topups_newest on topups (seq);
create index tickets_newest on tickets (seq);
`;
