import { randomUUID } from 'node:crypto';
import { judgePurchase, outsideLimits, PERIODS, type PurchaseAttempt } from '@school-wallet/contract';
import { definePosting, Ledger } from '../../domain/ledger/ledger';
import type { Wish } from '../../domain/limits/open-matters';
import { addingToSpend, spendChange, type SpendChange } from '../../domain/limits/spend-rows';
import { attemptBy, type Standing } from '../../domain/limits/standing';
import type { SchoolMerchant } from '../../platform/callers';
import { inTransaction, type Context, type TransactionContext } from '../../platform/context';
import { ApiError, found } from '../../platform/errors';
import { claimId, replay, storingAnswers, toKeyRow, type KeyRow } from '../../platform/idempotency/keys';
import { Alerts } from './alerts';
import { lockFacts, type Facts } from './facts';
import type { Order, Outcome, PaidPurchase, Sale } from './order';

const SALES_POSTING = definePosting<{ spend: SpendChange[]; answers: KeyRow[] }>((sales) => [
  addingToSpend(sales.get('spend')),
  storingAnswers(sales.get('answers')),
]);

/** Decides orders one after another against locked wallets, each seeing those before it, then writes them all. */
class Checkout {
  private readonly spend: SpendChange[] = [];
  private readonly alerts = new Alerts();
  private readonly answers: KeyRow[] = [];
  private readonly ledger: Ledger;

  constructor(
    private readonly context: TransactionContext,
    private readonly facts: Facts,
  ) {
    this.ledger = new Ledger(context, facts.wallets);
  }

  /** Undefined when the payer's wallet is not among those locked. */
  take(order: Order): Outcome | undefined {
    const { tills, stored, pins, standings } = this.facts;
    const merchant = order.channel === 'app' ? order.merchant : tills.get(order.tillKeyHash)?.merchant;
    if (!merchant) return new ApiError('unauthorised');
    const { claim } = order;
    const id = claimId(claim);
    const earlier = stored.get(id);
    if (earlier) return replay(this.context, earlier, claim);

    const studentId = order.channel === 'app' ? order.studentId : pins.studentOf(order.serial);
    const student = studentId === undefined ? undefined : standings.get(studentId);
    if (studentId !== undefined && !student) return undefined;
    const outcome = student ? this.decide(order, merchant, student) : new ApiError('band_not_active');
    const answer = toKeyRow(this.context, claim, claim.present(outcome));
    stored.set(id, answer);
    this.answers.push(answer);
    return outcome;
  }

  private decide(order: Order, merchant: SchoolMerchant, student: Standing): PaidPurchase | ApiError {
    const { matters, pins, wallets } = this.facts;
    const { amountMinor, channel } = order;
    const sale: Sale = { merchant, amountMinor, channel };
    const wish: Wish = { student_id: student.id, merchant_id: merchant.id, amount_minor: amountMinor };
    const seller = {
      category: merchant.category,
      approved: merchant.approved && merchant.school_id === student.schoolId,
    };
    const purchase = { amountMinor, merchant: seller, hasApproval: matters.hasApproval(wish) };
    const attempt = attemptBy(student, purchase, wallets.now);
    const verdict =
      (channel === 'wristband' && pins.check(order.serial, order.pin, seller)) || judgePurchase(attempt);
    if (!verdict) {
      matters.notePaid(wish);
      return this.charge(sale, student, attempt);
    }
    const refusal = { ...wish, ...verdict, id: randomUUID(), channel };
    matters.noteRefusal(refusal);
    this.alerts.noteRefusal(student, sale, refusal, attempt);
    const periods = refusal.periods.length > 0 ? refusal.periods : undefined;
    return new ApiError(refusal.reason, refusal.message, { periods, decline_id: refusal.id });
  }

  private charge(
    { merchant, amountMinor, channel }: Sale,
    student: Standing,
    attempt: PurchaseAttempt,
  ): PaidPurchase {
    const [transaction] = this.ledger.add({
      amountMinor,
      channel,
      outsideLimits: outsideLimits(attempt),
      sides: [{ ownerId: student.id, type: 'purchase', counterparty: merchant.name }],
      outside: { type: 'merchant', id: merchant.id },
    });
    const figure = transaction.outside_limits ? 'outsideMinor' : 'purchasesMinor';
    for (const period of PERIODS) student.periods[period][figure] += amountMinor;
    this.spend.push(spendChange(transaction, 'purchase', amountMinor));
    this.alerts.notePaid(student, transaction, attempt);
    return Object.assign(transaction, { category: merchant.category, student_name: student.fullName });
  }

  async write(): Promise<void> {
    await this.ledger.postWith(SALES_POSTING, { spend: this.spend, answers: this.answers });
    const { matters, pins, standings, wallets } = this.facts;
    await matters.save(this.context, wallets.now);
    await this.alerts.send(this.context, wallets.now);
    await pins.save((studentId) => found(standings.get(studentId)).fullName);
  }
}

/**
 * The only path by which a purchase is made. Every check and every write for these orders is one transaction.
 * An order whose wallet is busy is left undecided.
 */
export function checkOut(outer: Context, orders: readonly Order[]) {
  return inTransaction(outer, async (context) => {
    const checkout = new Checkout(context, await lockFacts(context, orders));
    const outcomes = orders.map((order) => checkout.take(order));
    await checkout.write();
    return outcomes;
  });
}
