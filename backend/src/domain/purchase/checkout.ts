import { randomUUID } from 'node:crypto';
import { dayOf, isOverHalfDailyLimit, judgePurchase, PERIODS, type Refusal } from '@school-wallet/contract';
import { sql } from 'kysely';
import { Answer } from '../../common/answer';
import { inTransaction, type Context } from '../../common/context';
import { ApiError, found } from '../../common/errors';
import {
  claimId,
  replay,
  storedAnswers,
  storingAnswers,
  type Claim,
  type StoredAnswer,
} from '../../common/idempotency';
import { readTogether } from '../../infrastructure/database/reads';
import { addingToSpend, type SpendChange } from '../limits/spend-rows';
import { spendingOf, standingsOf, type Standing } from '../limits/standing';
import { notify, type Notice } from '../notification/notify';
import { Ledger } from '../wallet/ledger';
import { PinChecks } from '../wristband/pin-checks';
import { overHalfNotice, recordDeclines, type Declined } from './alerts';
import { receiptFor, type Order } from './order';

type Locking = Parameters<typeof Ledger.open>[2];

/** Decides orders one after another against locked wallets, each seeing those before it, then writes them all. */
class Checkout {
  private readonly spend: SpendChange[] = [];
  private readonly notices: Notice[] = [];
  private readonly declined: Declined[] = [];
  private readonly answered: { claim: Claim; answer: Answer }[] = [];

  private constructor(
    private readonly context: Context,
    private readonly ledger: Ledger,
    private readonly pins: PinChecks,
    private readonly standings: ReadonlyMap<string, Standing>,
    private readonly stored: Map<string, StoredAnswer>,
  ) {}

  static async open(context: Context, orders: readonly Order[], locking: Locking): Promise<Checkout> {
    const serials = orders.flatMap(({ payer }) => (payer.channel === 'wristband' ? payer.serial : []));
    const studentIds = orders.flatMap(({ payer }) => (payer.channel === 'app' ? payer.studentId : []));
    const bandOwners = sql`array(select student_id from wristbands where serial = any(${serials}))`;
    const ledger = await Ledger.open(context, sql<string[]>`${studentIds}::uuid[] || ${bandOwners}`, locking);
    const [pins, standings, stored] = await readTogether(
      context.db,
      PinChecks.read(context, serials),
      standingsOf(ledger.ownerIds, ledger.now),
      // Read under the locks, so a repeat that raced its original finds it here.
      storedAnswers(
        context,
        orders.map((order) => order.claim),
      ),
    );
    // The ledger's own wallets, whose balances follow the purchases as they are added.
    for (const standing of standings.values()) standing.wallet = ledger.walletOf(standing.id);
    return new Checkout(context, ledger, pins, standings, stored);
  }

  /** Undefined when the payer's wallet is not among those locked. */
  answer(order: Order): Answer | undefined {
    const { claim, payer } = order;
    const earlier = this.stored.get(claimId(claim));
    if (earlier) return replay(earlier, claim);

    const studentId = payer.channel === 'app' ? payer.studentId : this.pins.studentOf(payer.serial);
    const student = studentId === undefined ? undefined : this.standings.get(studentId);
    if (studentId !== undefined && !student) return undefined;
    const answer = student ? this.decide(order, student) : Answer.of(new ApiError('band_not_active'));
    this.stored.set(claimId(claim), { fingerprint: claim.fingerprint, answer });
    this.answered.push({ claim, answer });
    return answer;
  }

  private decide(order: Order, student: Standing): Answer {
    const { payer, merchant, amountMinor } = order;
    const spending = spendingOf(student, this.ledger.now);
    const refusal =
      (payer.channel === 'wristband' && this.pins.check(payer.serial, payer.pin)) ||
      judgePurchase({
        amountMinor,
        spending,
        balanceMinor: student.wallet.balance_minor,
        blockedCategories: student.blockedCategories,
        merchant: {
          category: merchant.category,
          approved: merchant.approved && merchant.school_id === student.schoolId,
        },
      });
    if (refusal) return this.refuse(order, student, refusal);

    const [transaction] = this.ledger.add({
      amountMinor,
      channel: payer.channel,
      sides: [{ wallet: student.wallet, type: 'purchase', counterparty: merchant.name }],
      outside: { type: 'merchant', id: merchant.id },
    });
    for (const period of PERIODS) student.periods[period].purchasesMinor += amountMinor;
    this.spend.push({
      wallet_id: student.wallet.id,
      day: dayOf(this.ledger.now),
      purchases_minor: amountMinor,
    });
    if (isOverHalfDailyLimit(spending, amountMinor)) {
      this.notices.push(overHalfNotice(student, transaction, spendingOf(student, this.ledger.now)));
    }
    return Answer.of(receiptFor(order, transaction, student.fullName));
  }

  private refuse(order: Order, student: Standing, refusal: Refusal): Answer {
    const id = randomUUID();
    this.declined.push({ id, order, student, refusal });
    const periods = refusal.periods.length > 0 ? refusal.periods : undefined;
    return Answer.of(new ApiError(refusal.reason, refusal.message, { periods, decline_id: id }));
  }

  async write(): Promise<void> {
    await this.ledger.post(addingToSpend(this.spend), storingAnswers(this.context, this.answered));
    await notify(this.context, this.notices);
    await recordDeclines(this.context, this.declined, this.ledger.now);
    await this.pins.save((studentId) => found(this.standings.get(studentId)).fullName);
  }
}

/** The only path by which a purchase is made. Every check and every write for these orders is one transaction. */
export function checkOut(outer: Context, orders: readonly Order[], locking?: Locking) {
  return inTransaction(outer, async (context) => {
    const checkout = await Checkout.open(context, orders, locking);
    const answers = orders.map((order) => checkout.answer(order));
    await checkout.write();
    return answers;
  });
}
