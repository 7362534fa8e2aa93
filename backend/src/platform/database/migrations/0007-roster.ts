export const roster = `
create table roster_imports (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  school_id uuid not null references schools,
  started_by text not null,
  started_at timestamptz not null,
  progressed_at timestamptz not null,
  accounts integer not null,
  accounts_ready integer not null default 0,
  sealed_slips text
);
create index roster_imports_by_school on roster_imports (school_id, seq);
`;
