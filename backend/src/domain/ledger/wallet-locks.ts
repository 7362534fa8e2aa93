import type { Instant, Wallet } from '@school-wallet/contract';
import { sql, type Expression } from 'kysely';
import type { TransactionContext } from '../../platform/context';
import { found } from '../../platform/errors';

/** Wallets that this transaction has locked. Nobody else can change them until it ends. */
export class LockedWallets {
  private readonly byOwner: ReadonlyMap<string, Wallet>;

  constructor(
    wallets: Wallet[],
    /** The time once the locks were won. Using it keeps a wallet's transactions in order of time. */
    readonly now: Instant,
  ) {
    this.byOwner = new Map(wallets.map((wallet) => [wallet.owner_id, wallet]));
  }

  of(ownerId: string): Wallet {
    return found(this.byOwner.get(ownerId));
  }
}

type OwnerIds = readonly string[] | Expression<string[]>;

/** Always in order of id, so that two transactions cannot each hold a wallet that the other wants. */
const locking = (ownerIds: OwnerIds) => sql<Wallet>`
  select id, owner_id, balance_minor, currency, status from wallets where owner_id = any(${ownerIds})
  order by id for no key update`;

/**
 * Locks these people's wallets. The lock guards more than the balance: a student's limits and band change only
 * under it too. Read whatever a decision depends on afterwards, in a separate statement, because a statement that
 * waited for a lock still sees the other tables as they were before the wait.
 */
export async function lockWallets(
  { db, clock }: TransactionContext,
  ownerIds: OwnerIds,
): Promise<LockedWallets> {
  return new LockedWallets((await locking(ownerIds).execute(db)).rows, clock.now());
}

/**
 * A statement that locks those wallets which nobody else holds, without waiting. It leaves their owners' ids in
 * `LOCKED_OWNERS` until the transaction ends, so the statement that reads about them can be sent along with it.
 */
export const lockingFreeWallets = (ownerIds: OwnerIds) => sql`
  select from set_config(
    'wallets.locked_owners', array(select owner_id from (${locking(ownerIds)} skip locked) free)::text, true)`;

export const LOCKED_OWNERS = sql<string[]>`current_setting('wallets.locked_owners')::uuid[]`;
