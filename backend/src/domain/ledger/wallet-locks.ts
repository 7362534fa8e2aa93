import type { Instant, Wallet } from '@school-wallet/contract';
import { sql, type Expression } from 'kysely';
import type { TransactionContext } from '../../platform/context';
import { sendAhead } from '../../platform/database/driver';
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

  has(ownerId: string): boolean {
    return this.byOwner.has(ownerId);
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

/** Locks those that nobody else holds, without waiting, and then runs `read` in the same round trip. */
export async function lockFreeWallets<Result>(
  { db, clock }: TransactionContext,
  ownerIds: OwnerIds,
  read: () => Promise<Result>,
) {
  const rows = await sendAhead(db, sql<Wallet>`${locking(ownerIds)} skip locked`);
  const result = await read();
  return [new LockedWallets(rows, clock.now()), result] as const;
}
