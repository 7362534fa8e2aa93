import { TRANSACTION_SIGNS, type Transaction } from '@school-wallet/contract';
import { sql, type Expression } from 'kysely';
import type { TransactionContext } from '../../platform/context';
import { sendAhead } from '../../platform/database/driver';
import { defineRows } from '../../platform/database/sql';
import type { Tables } from '../../platform/database/tables';
import { newReference, timeOrderedId } from '../../platform/random';
import type { LockedWallets } from './wallet-locks';

type Entry = Omit<Tables['ledger_entries'], 'created_at'>;

/** One wallet's side of a movement, which becomes one Transaction. */
interface Side extends Pick<Transaction, 'type' | 'counterparty'> {
  ownerId: string;
}

export interface Movement {
  amountMinor: number;
  channel: Transaction['channel'];
  sides: [Side] | [Side, Side];
  /** Where the money comes from or goes, when that is not another wallet. */
  outside?: { type: Exclude<Entry['account_type'], 'wallet'>; id: string };
  reference?: string;
  note?: string | null;
  /** The purchase or payout that a refund or reversal returns. */
  originalId?: string;
  isPayout?: boolean;
  outsideLimits?: Transaction['outside_limits'];
}

type TransactionRow = Omit<Tables['transactions'], 'seq'>;

const TRANSACTIONS = defineRows<keyof TransactionRow>({
  id: 'uuid',
  wallet_id: 'uuid',
  type: 'text',
  amount_minor: 'bigint',
  fee_minor: 'bigint',
  balance_after_minor: 'bigint',
  status: 'text',
  counterparty: 'text',
  merchant_id: 'uuid',
  channel: 'text',
  reference: 'text',
  note: 'text',
  original_id: 'uuid',
  is_payout: 'boolean',
  outside_limits: 'text',
  created_at: 'timestamptz',
});
const ENTRIES = defineRows<keyof Entry>({
  reference: 'text',
  account_type: 'text',
  account_id: 'text',
  amount_minor: 'bigint',
});

/** The one place that moves money. Lock the wallets, add movements, then post them. */
export class Ledger {
  private readonly transactions: TransactionRow[] = [];
  private readonly entries: Entry[] = [];

  constructor(
    private readonly context: TransactionContext,
    private readonly wallets: LockedWallets,
  ) {}

  /** Answers a Transaction for each side, in order. The locked wallets show the new balances at once. */
  add<const M extends Movement>(
    movement: M,
  ): M['sides'] extends [Side] ? [Transaction] : [Transaction, Transaction];
  add({
    amountMinor,
    channel,
    sides,
    outside,
    reference = newReference(),
    note,
    originalId,
    isPayout = false,
    outsideLimits = null,
  }: Movement): Transaction[] {
    const enter = (type: Entry['account_type'], id: string, amount: number) =>
      this.entries.push({
        reference,
        account_type: type,
        account_id: id,
        amount_minor: amount,
      });

    return sides.map(({ ownerId, type, counterparty }) => {
      const wallet = this.wallets.of(ownerId);
      const change = TRANSACTION_SIGNS[type] * amountMinor;
      wallet.balance_minor += change;
      enter('wallet', wallet.id, change);
      if (outside) enter(outside.type, outside.id, -change);
      const transaction: TransactionRow = {
        id: timeOrderedId(this.wallets.now),
        wallet_id: wallet.id,
        type,
        amount_minor: amountMinor,
        fee_minor: 0,
        balance_after_minor: wallet.balance_minor,
        status: 'success',
        counterparty,
        merchant_id: outside?.type === 'merchant' ? outside.id : null,
        outside_limits: outsideLimits,
        channel,
        reference,
        note: note || null,
        created_at: this.wallets.now,
        original_id: originalId ?? null,
        is_payout: isPayout,
      };
      this.transactions.push(transaction);
      return transaction;
    });
  }

  /**
   * Writes the movements. Other owners' statements, given as `alongside`, run in the same round trip. The
   * database refuses entries that do not add up to zero, and a balance below zero.
   */
  async post(...alongside: Expression<unknown>[]): Promise<void> {
    const others = alongside.map((write, index) => sql`${sql.id(`other_${index}`)} as (${write}),`);
    const statement = sql`
      with ${sql.join(others, sql``)} written as (
        insert into transactions (${TRANSACTIONS.names})
        select ${TRANSACTIONS.names} from ${TRANSACTIONS.of(this.transactions.splice(0))}
      ), entered as (
        insert into ledger_entries (${ENTRIES.names}, created_at)
        select ${ENTRIES.names}, ${this.wallets.now} from ${ENTRIES.of(this.entries.splice(0))}
        returning account_type, account_id, amount_minor
      ), changes as materialized (
        select account_id::uuid as id, sum(amount_minor) as amount from entered where account_type = 'wallet' group by account_id
      )
      update wallets set balance_minor = balance_minor + changes.amount, credits = credits + (changes.amount > 0)::integer
      from changes where wallets.id = changes.id`;
    await sendAhead(this.context.db, statement);
  }
}
