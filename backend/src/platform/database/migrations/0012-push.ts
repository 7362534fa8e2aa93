export const push = `
create table push_tokens (
  device_id uuid primary key references known_devices on delete cascade,
  token_hash text collate "C" not null unique
);
-- These were made up by the app, and nothing read them.
alter table users drop column push_token;

-- Whichever number was the default stays so.
alter table saved_momo add column preference bigint not null default 0;
update saved_momo set preference = seq;
`;
