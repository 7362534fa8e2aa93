import { TRANSACTION_SIGNS, type Instant, type Transaction, type Wallet } from '@school-wallet/contract';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../common/context';
import { found } from '../../common/errors';
import { newReference, timeOrderedId } from '../../common/random';
import { asJson } from '../../infrastructure/database/sql';
import type { Tables } from '../../infrastructure/database/tables';

type Entry = Omit<Tables['ledger_entries'], 'created_at'>;

/** One wallet's side of a movement, which becomes one Transaction. */
interface Side extends Pick<Transaction, 'type' | 'counterparty'> {
  wallet: Wallet;
}

export interface Movement {
  amountMinor: number;
  channel: Transaction['channel'];
  sides: [Side] | [Side, Side];
  /** Where the money comes from or goes, when that is not another wallet. */
  outside?: { type: Exclude<Entry['account_type'], 'wallet'>; id: string };
  reference?: string;
  note?: string | null;
  /** The purchase that a refund or reversal returns. */
  originalId?: string;
}

/**
 * The one place that moves money. Open it in a transaction to lock the wallets, add movements, then post them.
 * Whatever a decision depends on must be read after opening, in a statement of its own: a statement that waited
 * for a lock still sees every other table as it was before the wait.
 */
export class Ledger {
  private readonly transactions: (Transaction & { original_id: string | null })[] = [];
  private readonly entries: Entry[] = [];

  private constructor(
    private readonly context: Context,
    private readonly wallets: ReadonlyMap<string, Wallet>,
    /** Read after the locks were won, so that a wallet's transactions are in order of time. */
    readonly now: Instant,
  ) {}

  /** With `skipBusy`, a wallet that another transaction holds is left out instead of waited for. */
  static async open(
    context: Context,
    ownerIds: readonly string[] | Expression<string[]>,
    { skipBusy = false } = {},
  ): Promise<Ledger> {
    // Always in the same order, so two ledgers cannot wait for each other.
    const query = sql<Wallet>`
      select * from wallets where owner_id = any(${ownerIds})
      order by id for no key update ${sql.raw(skipBusy ? 'skip locked' : '')}`;
    const { rows } = await query.execute(context.db);
    return new Ledger(context, new Map(rows.map((wallet) => [wallet.owner_id, wallet])), context.clock.now());
  }

  get ownerIds(): string[] {
    return [...this.wallets.keys()];
  }

  /** Its balance includes the movements added so far. */
  walletOf(ownerId: string): Wallet {
    return found(this.wallets.get(ownerId));
  }

  /** Answers a Transaction for each side, in order. */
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
  }: Movement): Transaction[] {
    const enter = (type: Entry['account_type'], id: string, amount: number) =>
      this.entries.push({
        reference,
        account_type: type,
        account_id: id,
        amount_minor: amount,
      });

    return sides.map(({ wallet, type, counterparty }) => {
      const change = TRANSACTION_SIGNS[type] * amountMinor;
      wallet.balance_minor += change;
      enter('wallet', wallet.id, change);
      if (outside) enter(outside.type, outside.id, -change);
      const transaction: Transaction = {
        id: timeOrderedId(this.now),
        wallet_id: wallet.id,
        type,
        amount_minor: amountMinor,
        fee_minor: 0,
        balance_after_minor: wallet.balance_minor,
        status: 'success',
        counterparty,
        merchant_id: outside?.type === 'merchant' ? outside.id : null,
        channel,
        reference,
        note: note || null,
        created_at: this.now,
      };
      this.transactions.push({ ...transaction, original_id: originalId ?? null });
      return transaction;
    });
  }

  /**
   * Writes the movements, and in the same statement any writes that go with them. The database refuses entries
   * that do not add up to zero, and a balance below zero.
   */
  async post(...alongside: Expression<unknown>[]): Promise<void> {
    const others = alongside.map((write, index) => sql`${sql.id(`other_${index}`)} as (${write}),`);
    await sql`
      with ${sql.join(others, sql``)} written as (
        insert into transactions (id, wallet_id, type, amount_minor, fee_minor, balance_after_minor, status,
          counterparty, merchant_id, channel, reference, note, original_id, created_at)
        select id, wallet_id, type, amount_minor, fee_minor, balance_after_minor, status,
          counterparty, merchant_id, channel, reference, note, original_id, created_at
        from json_populate_recordset(null::transactions, ${asJson(this.transactions.splice(0))})
      ), entered as (
        insert into ledger_entries select reference, account_type, account_id, amount_minor, ${this.now}
        from json_populate_recordset(null::ledger_entries, ${asJson(this.entries.splice(0))})
        returning account_type, account_id, amount_minor
      ), changes as materialized (
        select account_id::uuid as id, sum(amount_minor) as amount from entered where account_type = 'wallet' group by account_id
      )
      update wallets set balance_minor = balance_minor + changes.amount
      from changes where wallets.id = changes.id`.execute(this.context.db);
  }
}
