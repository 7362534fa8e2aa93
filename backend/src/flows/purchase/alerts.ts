import {
  firstName,
  formatMoney,
  type Instant,
  type RefusalReason,
  type Spending,
  type Transaction,
} from '@school-wallet/contract';
import { recordRefusals, type RefusalRecord } from '../../domain/limits/refusals';
import type { Standing } from '../../domain/limits/standing';
import type { Notice } from '../../domain/notification/notify';
import { notifyOfRefusals, type RefusalNotice } from '../../domain/notification/refusal-notices';
import { queueSmsAlert } from '../../domain/notification/sms-alerts';
import { smsName } from '../../domain/notification/sms-text';
import type { Context } from '../../platform/context';
import type { RefusedOrder } from './order';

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

function smsFor({ student, order, refusal }: RefusedOrder): string {
  const reason = refusal.periods[0] ? `over the ${refusal.periods[0]} limit` : SHORT_REASONS[refusal.reason];
  const purchase = `${formatMoney(order.amountMinor)} at ${smsName(order.merchant.name)}`;
  return `School Wallet: ${smsName(firstName(student.fullName))}'s payment of ${purchase} was refused: ${reason}. Open the app for more.`;
}

function refusalNotices(refused: readonly RefusedOrder[]): RefusalNotice[] {
  const latest = new Map(refused.map((each) => [each.student.id, each]));
  return [...latest.values()].map(({ id, order, student, refusal }) => ({
    student_id: student.id,
    name: firstName(student.fullName),
    times: refused.filter((each) => each.student.id === student.id).length,
    body: `${formatMoney(order.amountMinor)} at ${order.merchant.name}. ${refusal.message}`,
    subject: { ward_id: student.id, decline_id: id },
  }));
}

const toRecord = ({ id, order, student, refusal }: RefusedOrder): RefusalRecord => ({
  id,
  student_id: student.id,
  merchant_id: order.merchant.id,
  channel: order.payer.channel,
  amount_minor: order.amountMinor,
  ...refusal,
});

/** Stores the refusals and tells the guardians. A ward's first refusal of the day also goes by SMS. */
export async function reportRefusals(
  context: Context,
  refused: readonly RefusedOrder[],
  now: Instant,
): Promise<void> {
  if (refused.length === 0) return;
  const refusedFirstTime = await recordRefusals(context, refused.map(toRecord), now);
  await notifyOfRefusals(context, refusalNotices(refused), now);
  for (const each of refused) {
    if (!refusedFirstTime.delete(each.student.id)) continue;
    await queueSmsAlert(
      context,
      { guardiansOf: each.student.id },
      { kind: 'purchase_declined', text: smsFor(each) },
    );
  }
}
