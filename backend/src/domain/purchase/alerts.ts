import {
  firstName,
  formatMoney,
  MINUTE_MS,
  periodsAt,
  plus,
  type Instant,
  type Refusal,
  type RefusalReason,
  type Spending,
  type Transaction,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../common/context';
import { asJson } from '../../infrastructure/database/sql';
import type { Standing } from '../limits/standing';
import type { Notice } from '../notification/notify';
import { queueSmsAlert } from '../notification/sms-outbox';
import { smsName } from '../notification/sms-text';
import type { Order } from './order';

const FOLD_WITHIN_MS = 10 * MINUTE_MS;

export interface Declined {
  id: string;
  order: Order;
  student: Standing;
  refusal: Refusal;
}

export function overHalfNotice(student: Standing, purchase: Transaction, after: Spending): Notice {
  return {
    to: { guardiansOf: student.id },
    kind: 'purchase_over_half_daily',
    title: `${firstName(student.fullName)} spent ${formatMoney(purchase.amount_minor)}`,
    body: `At ${purchase.counterparty}: over half the daily limit. ${formatMoney(after.daily.remaining_minor ?? 0)} left today.`,
    subject: { ward_id: student.id, transaction_id: purchase.id },
  };
}

const SHORT_REASONS: Record<RefusalReason, string> = {
  band_not_active: 'the band is not active',
  wrong_pin: 'wrong band PIN',
  wallet_frozen: 'the wallet is frozen',
  merchant_not_approved: 'merchant not approved',
  category_blocked: 'blocked category',
  limit_exceeded: 'over the limit',
  insufficient_balance: 'not enough money',
};

function smsFor({ student, order, refusal }: Declined): string {
  const reason = refusal.periods[0] ? `over the ${refusal.periods[0]} limit` : SHORT_REASONS[refusal.reason];
  const purchase = `${formatMoney(order.amountMinor)} at ${smsName(order.merchant.name)}`;
  return `School Wallet: ${smsName(firstName(student.fullName))}'s payment of ${purchase} was refused: ${reason}. Open the app for more.`;
}

/** Stores the attempts, and answers the students who had not been refused yet today. */
async function insertDeclines(
  { db }: Context,
  declined: readonly Declined[],
  now: Instant,
): Promise<Set<string>> {
  const rows = declined.map(({ id, order, student, refusal }) => ({
    id,
    student_id: student.id,
    merchant_id: order.merchant.id,
    channel: order.payer.channel,
    amount_minor: order.amountMinor,
    ...refusal,
  }));
  // The outer query does not see the rows that its own statement adds.
  const first = await sql<{ student_id: string }>`
    with added as (
      insert into declines (id, student_id, merchant_id, channel, amount_minor, reason, message, periods, created_at)
      select id, student_id, merchant_id, channel, amount_minor, reason, message, periods, ${now}
      from json_populate_recordset(null::declines, ${asJson(rows)}) returning student_id)
    select student_id from added where coalesce(
      (select created_at from declines where student_id = added.student_id order by seq desc limit 1), '-infinity'
    ) < ${periodsAt(now).daily.startsAt}`.execute(db);
  return new Set(first.rows.map((row) => row.student_id));
}

/** Each guardian gets one notification per ward in ten minutes; later refusals rewrite it. */
async function notifyGuardians({ db }: Context, declined: readonly Declined[], now: Instant): Promise<void> {
  const latest = new Map(declined.map((decline) => [decline.student.id, decline]));
  const notices = [...latest.values()].map(({ id, order, student, refusal }) => ({
    student_id: student.id,
    name: firstName(student.fullName),
    times: declined.filter((decline) => decline.student.id === student.id).length,
    body: `${formatMoney(order.amountMinor)} at ${order.merchant.name}. ${refusal.message}`,
    subject: { ward_id: student.id, decline_id: id },
  }));
  await sql`
    with wanted as (
      select notice.*, guardian_id, earlier.id as earlier_id, notice.times + coalesce(earlier.times, 0) as total
      from json_to_recordset(${asJson(notices)}) as notice(student_id uuid, name text, times integer, body text, subject jsonb)
      join guardian_links on guardian_links.student_id = notice.student_id and active
      left join lateral (
        select id, times from notifications
        where user_id = guardian_id and kind = 'purchase_declined' and created_at > ${plus(now, -FOLD_WITHIN_MS)}
          and subject -> 'ward_id' = notice.subject -> 'ward_id' limit 1) earlier on true
    )
    insert into notifications (id, user_id, kind, title, body, subject, times, created_at)
    select coalesce(earlier_id, gen_random_uuid()), guardian_id, 'purchase_declined',
      case when total = 1 then name || '''s payment was refused' else total || ' of ' || name || '''s payments were refused' end,
      body, subject, total, ${now} from wanted
    on conflict (id) do update set
      title = excluded.title, body = excluded.body, subject = excluded.subject, times = excluded.times, read = false
  `.execute(db);
}

export async function recordDeclines(
  context: Context,
  declined: readonly Declined[],
  now: Instant,
): Promise<void> {
  if (declined.length === 0) return;
  const refusedFirstTime = await insertDeclines(context, declined, now);
  await notifyGuardians(context, declined, now);
  for (const decline of declined) {
    if (!refusedFirstTime.delete(decline.student.id)) continue;
    await queueSmsAlert(
      context,
      { guardiansOf: decline.student.id },
      { kind: 'purchase_declined', text: smsFor(decline) },
    );
  }
}
