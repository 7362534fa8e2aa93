import {
  describeReset,
  formatMoney,
  isOverHalfDailyLimit,
  type Instant,
  type PurchaseAttempt,
  type Refusal,
  type RefusalReason,
  type Transaction,
} from '@school-wallet/contract';
import { lowBalanceWarnings, needsWarning } from '../../domain/limits/low-balance';
import type { Standing } from '../../domain/limits/standing';
import { notify, type Notice } from '../../domain/notification/notify';
import { notifyOfRefusals, type RefusalNotice } from '../../domain/notification/refusal-notices';
import { queueSmsAlerts, type SmsAlert } from '../../domain/notification/sms-alerts';
import { smsName } from '../../domain/notification/sms-text';
import type { TransactionContext } from '../../platform/context';
import type { Sale } from './order';

const SHORT_REASONS: Record<RefusalReason, string> = {
  band_not_active: 'the band is not active',
  wrong_pin: 'wrong band PIN',
  wallet_frozen: 'the wallet is frozen',
  merchant_not_approved: 'merchant not approved',
  category_blocked: 'blocked category',
  limit_exceeded: 'over the limit',
  insufficient_balance: 'not enough money',
};

function refusalSentences(
  student: Standing,
  sale: Sale,
  refusal: Refusal,
  { spending, balanceMinor }: PurchaseAttempt,
): string[] {
  // Of several limits, the longest is named: it is the last to reset.
  const period = refusal.periods.at(-1);
  const reason = period ? `over the ${period} limit` : SHORT_REASONS[refusal.reason];
  const purchase = `${formatMoney(sale.amountMinor)} at ${smsName(sale.merchant.name)}`;
  const refused = `${smsName(student.fullName)}'s ${purchase} was refused: ${reason}.`;
  if (!period) return [refused, `The wallet holds ${formatMoney(balanceMinor)}.`];
  const { remaining_minor, resets_at } = spending[period];
  return [
    refused,
    `${formatMoney(remaining_minor ?? 0)} of it was left.`,
    `It resets ${describeReset(period, resets_at)}.`,
  ];
}

/** What guardians are told about a batch of purchases. */
export class Alerts {
  private readonly notices: Notice[] = [];
  private readonly texts: SmsAlert[] = [];
  private readonly refusals = new Map<string, RefusalNotice>();
  private readonly runningLow = new Set<string>();

  /** `student` already shows the balance after the purchase, and `attempt` the figures before it. */
  notePaid(student: Standing, purchase: Transaction, { spending }: PurchaseAttempt): void {
    if (needsWarning(student)) this.runningLow.add(student.id);
    if (!isOverHalfDailyLimit(spending, purchase.amount_minor)) return;

    const to = { guardiansOf: student.id };
    const kind = 'purchase_over_half_daily';
    const name = student.fullName;
    const spent = `spent ${formatMoney(purchase.amount_minor)}`;
    const leftMinor =
      (spending.daily.remaining_minor ?? 0) - (purchase.outside_limits ? 0 : purchase.amount_minor);
    const size = purchase.outside_limits ? 'outside the limits' : 'over half the daily limit';
    const left = `${formatMoney(leftMinor)} left today.`;
    const subject = { ward_id: student.id, transaction_id: purchase.id };
    this.notices.push({
      to,
      kind,
      subject,
      title: `${name} ${spent}`,
      body: `At ${purchase.counterparty}: ${size}. ${left}`,
    });
    this.texts.push({
      to,
      kind,
      onceADay: true,
      sentences: [`${smsName(name)} ${spent} at ${smsName(purchase.counterparty)}, ${size}.`, left],
    });
  }

  noteRefusal(
    student: Standing,
    sale: Sale,
    refusal: Refusal & { id: string },
    attempt: PurchaseAttempt,
  ): void {
    const earlier = this.refusals.get(student.id)?.times ?? 0;
    this.refusals.set(student.id, {
      student_id: student.id,
      name: student.fullName,
      times: earlier + 1,
      body: `${formatMoney(sale.amountMinor)} at ${sale.merchant.name}. ${refusal.message}`,
      subject: { ward_id: student.id, decline_id: refusal.id },
    });
    if (earlier > 0) return;
    const sentences = refusalSentences(student, sale, refusal, attempt);
    this.texts.push({
      to: { guardiansOf: student.id },
      kind: 'purchase_declined',
      onceADay: true,
      sentences,
    });
  }

  /** Call it once the purchases are posted. */
  async send(context: TransactionContext, now: Instant): Promise<void> {
    const warnings = await lowBalanceWarnings(context, [...this.runningLow], now);
    await notify(context, [...this.notices, ...warnings]);
    await notifyOfRefusals(context, [...this.refusals.values()], now);
    await queueSmsAlerts(context, ...this.texts, ...warnings);
  }
}
