export const knownDevices = `
create table known_devices (
  id uuid primary key,
  seq bigint generated always as identity,
  holder_id uuid not null,
  token_hash text collate "C" not null unique,
  last_login_at timestamptz not null
);
create index known_devices_by_holder on known_devices (holder_id);
alter table sessions add column device_id uuid;

alter table users add column password_reset_at timestamptz;
alter table limit_changes add column after_reset boolean not null default false;

-- Students who still have the number of a guardian who was unlinked. A reset code is bound to its number, so any that
-- went to the old one stops working.
with moved as (
  update users student set phone = (
    select guardian.phone from guardian_links join users guardian on guardian.id = guardian_id
    where student_id = student.id and active and guardian.phone ~ '^0[25]' order by guardian.created_at, guardian.id limit 1)
  where closed_at is null and (
    select bool_and(status = 'removed') from guardian_links join users guardian on guardian.id = guardian_id
    where student_id = student.id and guardian.phone = student.phone)
  returning id, full_name
), ended as (
  delete from sessions where user_id in (select id from moved)
), unsent as (
  update sms_messages set status = 'cancelled', sealed_text = null where status = 'waiting' and user_id in (select id from moved)
)
insert into notifications (user_id, kind, title, body, subject, created_at)
select guardian_id, 'wallet_changed', format('%s''s phone number was changed', full_name),
  'It belonged to a guardian who is no longer linked, so reset codes no longer go to it.', jsonb_build_object('ward_id', id), now()
from moved join guardian_links on student_id = id and active;
`;
