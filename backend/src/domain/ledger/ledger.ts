import { TRANSACTION_SIGNS, type Instant, type Transaction } from '@school-wallet/contract';
import { sql, type Expression } from 'kysely';
import type { TransactionContext } from '../../platform/context';
import { sendAhead } from '../../platform/database/driver';
import {
  defineRows,
  defineStatement,
  type Placeholder,
  type Statement,
} from '../../platform/database/statements';
import type { Tables } from '../../platform/database/tables';
import { namesAt } from '../../platform/random';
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

const TRANSACTIONS = defineRows<Exclude<keyof TransactionRow, 'created_at'>>({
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
});
const ENTRIES = defineRows<keyof Entry>({
  reference: 'text',
  account_type: 'text',
  account_id: 'text',
  amount_minor: 'bigint',
});

interface Posted<Other> {
  transactions: TransactionRow[];
  entries: Entry[];
  now: Instant;
  other: Other;
}

/**
 * The statement that writes movements, with other domains' writes as parts of it. The database refuses entries that
 * do not add up to zero, and a balance below zero.
 */
export function definePosting<Other>(alongside: (other: Placeholder<Other>) => Expression<unknown>[]) {
  return defineStatement((posted: Placeholder<Posted<Other>>) => {
    const others = alongside(posted.get('other')).map(
      (write, index) => sql`${sql.id(`other_${index}`)} as (${write}),`,
    );
    return sql`
      with ${sql.join(others, sql``)} written as (
        insert into transactions (${TRANSACTIONS.names}, created_at)
        select ${TRANSACTIONS.names}, ${posted.get('now')} from ${TRANSACTIONS.of(posted.get('transactions'))}
      ), entered as (
        insert into ledger_entries (${ENTRIES.names}, created_at)
        select ${ENTRIES.names}, ${posted.get('now')} from ${ENTRIES.of(posted.get('entries'))}
        returning account_type, account_id, amount_minor
      ), changes as materialized (
        select account_id::uuid as id, sum(amount_minor) as amount from entered where account_type = 'wallet' group by account_id
      )
      update wallets set balance_minor = balance_minor + changes.amount, credits = credits + (changes.amount > 0)::integer
      from changes where wallets.id = changes.id`;
  });
}

const MOVEMENTS_ALONE = definePosting<undefined>(() => []);

/** The one place that moves money. Lock the wallets, add movements, then post them. */
export class Ledger {
  private readonly transactions: TransactionRow[] = [];
  private readonly entries: Entry[] = [];
  private readonly names: ReturnType<typeof namesAt>;

  constructor(
    private readonly context: TransactionContext,
    private readonly wallets: LockedWallets,
  ) {
    this.names = namesAt(wallets.now);
  }

  /** Answers a Transaction for each side, in order. The locked wallets show the new balances at once. */
  add<const M extends Movement>(
    movement: M,
  ): M['sides'] extends [Side] ? [Transaction] : [Transaction, Transaction];
  add({
    amountMinor,
    channel,
    sides,
    outside,
    reference = this.names.newReference(),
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
        id: this.names.newId(),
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

  /** Writes the movements added so far. */
  post(): Promise<void> {
    return this.postWith(MOVEMENTS_ALONE, undefined);
  }

  /** The same, in one statement with the other writes of a `definePosting`. */
  postWith<Other>(posting: Statement<Posted<Other>>, other: Other): Promise<void> {
    const [transactions, entries] = [this.transactions.splice(0), this.entries.splice(0)];
    return sendAhead(this.context.db, posting({ transactions, entries, now: this.wallets.now, other }));
  }
}
