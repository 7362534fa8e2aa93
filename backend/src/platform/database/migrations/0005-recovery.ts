export const recovery = `
create table recoveries (
  subject text collate "C" primary key,
  state jsonb not null,
  prune_at timestamptz not null
);
create index recoveries_to_prune on recoveries (prune_at);
`;
