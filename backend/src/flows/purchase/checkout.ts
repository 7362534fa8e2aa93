import { randomUUID } from 'node:crypto';
import {
  dayOf,
  judgePurchase,
  outsideLimits,
  PERIODS,
  type Instant,
  type PurchaseAttempt,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import { definePosting, Ledger } from '../../domain/ledger/ledger';
import { LOCKED_OWNERS, LockedWallets, lockingFreeWallets } from '../../domain/ledger/wallet-locks';
import { OpenMatters, type Wish } from '../../domain/limits/open-matters';
import { addingToSpend, spendChange, type SpendChange } from '../../domain/limits/spend-rows';
import { attemptBy, standingsOf, type Standing } from '../../domain/limits/standing';
import { wearersOf } from '../../domain/wristband/bands';
import { PinChecks, wornBands } from '../../domain/wristband/pin-checks';
import { inTransaction, type Context, type TransactionContext } from '../../platform/context';
import { sendAhead } from '../../platform/database/driver';
import { combineReads } from '../../platform/database/reads';
import { defineStatement, type Placeholder } from '../../platform/database/statements';
import { ApiError, found } from '../../platform/errors';
import {
  claimId,
  replay,
  storedAnswers,
  storingAnswers,
  toKeyRow,
  type Claim,
  type KeyRow,
  type StoredAnswer,
} from '../../platform/idempotency/keys';
import { Alerts } from './alerts';
import type { Order, Outcome, PaidPurchase } from './order';

interface Batch {
  serials: string[];
  studentIds: string[];
  claims: Claim[];
  now: Instant;
}

function toBatch(orders: readonly Order[], now: Instant): Batch {
  const batch: Batch = { serials: [], studentIds: [], claims: orders.map(({ claim }) => claim), now };
  for (const { payer } of orders) {
    if (payer.channel === 'wristband') batch.serials.push(payer.serial);
    else batch.studentIds.push(payer.studentId);
  }
  return batch;
}

const lockingPayers = defineStatement((batch: Placeholder<Batch>) =>
  lockingFreeWallets(sql<string[]>`${batch.get('studentIds')}::uuid[] || ${wearersOf(batch.get('serials'))}`),
);

const readFacts = combineReads((batch: Placeholder<Batch>) => [
  wornBands(batch.get('serials')),
  standingsOf(LOCKED_OWNERS, batch.get('now')),
  OpenMatters.read(LOCKED_OWNERS, batch.get('now')),
  // Read after the locks are won, so that a repeat sent while its original was running finds that one's answer.
  storedAnswers(batch.get('claims')),
]);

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

  private constructor(
    private readonly context: TransactionContext,
    private readonly wallets: LockedWallets,
    private readonly pins: PinChecks,
    private readonly standings: ReadonlyMap<string, Standing>,
    private readonly matters: OpenMatters,
    private readonly stored: Map<string, StoredAnswer>,
  ) {
    this.ledger = new Ledger(context, wallets);
  }

  static async open(context: TransactionContext, orders: readonly Order[]): Promise<Checkout> {
    const batch = toBatch(orders, context.clock.now());
    await sendAhead(context.db, lockingPayers(batch));
    const [bands, standings, matters, stored] = await readFacts(context.db, batch);
    const now = context.clock.now();
    // Past midnight these are yesterday's figures, so the orders wait for another batch.
    if (dayOf(now) !== dayOf(batch.now)) standings.clear();
    // Each standing shares its wallet with the ledger, so a later order sees the balance that an earlier one left.
    const wallets = new LockedWallets(
      Array.from(standings.values(), ({ wallet }) => wallet),
      now,
    );
    return new Checkout(context, wallets, new PinChecks(context, bands), standings, matters, stored);
  }

  /** Undefined when the payer's wallet is not among those locked. */
  take(order: Order): Outcome | undefined {
    const { claim, payer } = order;
    const id = claimId(claim);
    const earlier = this.stored.get(id);
    if (earlier) return replay(this.context, earlier, claim);

    const studentId = payer.channel === 'app' ? payer.studentId : this.pins.studentOf(payer.serial);
    const student = studentId === undefined ? undefined : this.standings.get(studentId);
    if (studentId !== undefined && !student) return undefined;
    const outcome = student ? this.decide(order, student) : new ApiError('band_not_active');
    const answer = toKeyRow(this.context, claim, claim.present(outcome));
    this.stored.set(id, answer);
    this.answers.push(answer);
    return outcome;
  }

  private decide(order: Order, student: Standing): PaidPurchase | ApiError {
    const { payer, merchant, amountMinor } = order;
    const wish: Wish = { student_id: student.id, merchant_id: merchant.id, amount_minor: amountMinor };
    const seller = {
      category: merchant.category,
      approved: merchant.approved && merchant.school_id === student.schoolId,
    };
    const purchase = { amountMinor, merchant: seller, hasApproval: this.matters.hasApproval(wish) };
    const attempt = attemptBy(student, purchase, this.wallets.now);
    const verdict =
      (payer.channel === 'wristband' && this.pins.check(payer.serial, payer.pin, seller)) ||
      judgePurchase(attempt);
    if (!verdict) {
      this.matters.notePaid(wish);
      return this.charge(order, student, attempt);
    }
    const refusal = { ...wish, ...verdict, id: randomUUID(), channel: payer.channel };
    this.matters.noteRefusal(refusal);
    this.alerts.noteRefusal(student, order, refusal, attempt);
    const periods = refusal.periods.length > 0 ? refusal.periods : undefined;
    return new ApiError(refusal.reason, refusal.message, { periods, decline_id: refusal.id });
  }

  private charge(
    { payer, merchant, amountMinor }: Order,
    student: Standing,
    attempt: PurchaseAttempt,
  ): PaidPurchase {
    const [transaction] = this.ledger.add({
      amountMinor,
      channel: payer.channel,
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
    await this.matters.save(this.context, this.wallets.now);
    await this.alerts.send(this.context, this.wallets.now);
    await this.pins.save((studentId) => found(this.standings.get(studentId)).fullName);
  }
}

/**
 * The only path by which a purchase is made. Every check and every write for these orders is one transaction.
 * An order whose wallet is busy is left undecided.
 */
export function checkOut(outer: Context, orders: readonly Order[]) {
  return inTransaction(outer, async (context) => {
    const checkout = await Checkout.open(context, orders);
    const outcomes = orders.map((order) => checkout.take(order));
    await checkout.write();
    return outcomes;
  });
}
