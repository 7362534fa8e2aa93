export const approvals = `
alter table school_policies
  add column default_daily_minor bigint check (default_daily_minor >= 100),
  add column default_weekly_minor bigint check (default_weekly_minor >= 100),
  add column default_monthly_minor bigint check (default_monthly_minor >= 100);
alter table spending_limits add column exempt_categories text[] not null default '{}';
alter table transactions add column outside_limits text;
alter table wallets add column credits integer not null default 0;
alter table wristbands add column reported_missing boolean not null default false;
alter table users add column sms_over_half boolean not null default false;
alter table sms_messages add column ward_id uuid;
create index sms_about_a_ward on sms_messages (ward_id, created_at) where ward_id is not null;
alter table limit_changes
  add column exempt boolean,
  add column merchant text,
  drop constraint limit_changes_kind_check,
  add check (kind in ('limit', 'extra', 'block', 'policy', 'exemption', 'approval', 'low_balance'));

create table low_balance_alerts (
  student_id uuid primary key references users,
  threshold_minor bigint check (threshold_minor >= 0),
  warned_at_credit integer
);

-- Each refund moves from its own day to its purchase's.
alter table daily_spend add column outside_minor bigint not null default 0;
delete from daily_spend where refunds_minor <> 0 and purchases_minor = 0;
update daily_spend set refunds_minor = 0 where refunds_minor <> 0;
update daily_spend set refunds_minor = refunded.total from (
  select purchase.wallet_id, (purchase.created_at at time zone 'Africa/Accra')::date as day, sum(refund.amount_minor) as total
  from transactions refund join transactions purchase on purchase.id = refund.original_id
  where refund.type = 'refund' group by 1, 2
) refunded where daily_spend.wallet_id = refunded.wallet_id and daily_spend.day = refunded.day;

-- An extra whose limit was cleared must not come back with the next limit.
update extras set withdrawn_at = updated_at from spending_limits
where spending_limits.student_id = extras.student_id and withdrawn_at is null and lapses_at > updated_at
  and case period when 'daily' then daily_minor when 'weekly' then weekly_minor else monthly_minor end is null;

create table matters (
  id uuid primary key,
  student_id uuid not null references users,
  merchant_id uuid not null references merchants,
  amount_minor bigint not null,
  day date not null,
  over_limit boolean not null,
  times integer not null,
  latest_decline_id uuid not null,
  paid boolean not null,
  asked_at timestamptz,
  answer text check (answer in ('allowed', 'denied', 'withdrawn', 'extra')),
  answered_by uuid references users,
  answered_at timestamptz
);
create index matters_unpaid on matters (student_id, day) where not paid;

-- Refusals are grouped by the purchase that ended them, if one did. A matter takes the id of its first refusal.
create temporary table grouped on commit drop as
  select id, seq, student_id, merchant_id, amount_minor, reason, asked_at, refused_at, allowed_by, day, paid_by,
    first_value(id) over (partition by student_id, merchant_id, amount_minor, day, paid_by order by seq) as matter_id
  from declines, lateral (
    select (created_at at time zone 'Africa/Accra')::date as day, (
      select min(sale.seq) from wallets join transactions sale on sale.wallet_id = wallets.id
      where owner_id = student_id and type = 'purchase' and sale.merchant_id = declines.merchant_id
        and sale.amount_minor = declines.amount_minor and sale.created_at >= declines.created_at
        and sale.created_at < date_trunc('day', declines.created_at, 'Africa/Accra') + interval '1 day') as paid_by) ending;
insert into matters
  select matter_id, student_id, merchant_id, amount_minor, day, bool_or(reason = 'limit_exceeded'), count(*),
    (array_agg(id order by seq desc))[1], paid_by is not null, min(asked_at),
    case when count(allowed_by) > 0 then 'extra' when count(refused_at) > 0 and count(refused_at) = count(asked_at) then 'denied' end,
    (array_agg(allowed_by order by seq desc) filter (where allowed_by is not null))[1], max(refused_at)
  from grouped group by matter_id, student_id, merchant_id, amount_minor, day, paid_by;
alter table declines add column matter_id uuid;
update declines set matter_id = grouped.matter_id from grouped where grouped.id = declines.id;
alter table declines alter column matter_id set not null, add foreign key (matter_id) references matters,
  drop column asked_at, drop column refused_at, drop column allowed_by;
`;
