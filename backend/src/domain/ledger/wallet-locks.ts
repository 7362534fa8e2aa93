import type { Instant, Wallet } from '@school-wallet/contract';
import { sql, type Expression } from 'kysely';
import type { TransactionContext } from '../../platform/context';
import { found } from '../../platform/errors';

/** Wallets that this transaction has locked. Nobody else can change them until it ends. */
export class LockedWallets {
  constructor(
    private readonly byOwner: ReadonlyMap<string, Wallet>,
    /** The time once the locks were won. Using it keeps a wallet's transactions in order of time. */
    readonly now: Instant,
  ) {}

  get ownerIds(): string[] {
    return [...this.byOwner.keys()];
  }

  of(ownerId: string): Wallet {
    return found(this.byOwner.get(ownerId));
  }
}

/**
 * Locks these people's wallets. The lock guards more than the balance: a student's limits and band change only
 * under it too. Read whatever a decision depends on afterwards, in a separate statement, because a statement that
 * waited for a lock still sees the other tables as they were before the wait.
 *
 * With `skipBusy`, a wallet that another transaction holds is left out instead of waited for.
 */
export async function lockWallets(
  { db, clock }: TransactionContext,
  ownerIds: readonly string[] | Expression<string[]>,
  { skipBusy = false } = {},
): Promise<LockedWallets> {
  // Always in order of id, so that two transactions cannot each hold a wallet that the other wants.
  const { rows } = await sql<Wallet>`
    select id, owner_id, balance_minor, currency, status from wallets where owner_id = any(${ownerIds})
    order by id for no key update ${sql.raw(skipBusy ? 'skip locked' : '')}`.execute(db);
  return new LockedWallets(new Map(rows.map((wallet) => [wallet.owner_id, wallet])), clock.now());
}
