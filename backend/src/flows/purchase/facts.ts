import { dayOf, type Instant } from '@school-wallet/contract';
import { sql } from 'kysely';
import { LOCKED_OWNERS, LockedWallets, lockingFreeWallets } from '../../domain/ledger/wallet-locks';
import { OpenMatters } from '../../domain/limits/open-matters';
import { standingsOf } from '../../domain/limits/standing';
import { tillsWithKeys } from '../../domain/merchant/tills';
import { wearersOf } from '../../domain/wristband/bands';
import { PinChecks, wornBands } from '../../domain/wristband/pin-checks';
import type { TransactionContext } from '../../platform/context';
import { sendAhead } from '../../platform/database/driver';
import { combineReads } from '../../platform/database/reads';
import { defineStatement, type Placeholder } from '../../platform/database/statements';
import { storedAnswers, type Claim } from '../../platform/idempotency/keys';
import type { Order } from './order';

interface Batch {
  tillKeyHashes: string[];
  serials: string[];
  studentIds: string[];
  claims: Claim[];
  now: Instant;
}

function toBatch(orders: readonly Order[], now: Instant): Batch {
  const atTills = orders.filter((order) => order.channel === 'wristband');
  return {
    tillKeyHashes: [...new Set(atTills.map(({ tillKeyHash }) => tillKeyHash))],
    serials: atTills.map(({ serial }) => serial),
    studentIds: orders.filter((order) => order.channel === 'app').map(({ studentId }) => studentId),
    claims: orders.map(({ claim }) => claim),
    now,
  };
}

const lockingPayers = defineStatement((batch: Placeholder<Batch>) =>
  lockingFreeWallets(sql<string[]>`${batch.get('studentIds')}::uuid[] || ${wearersOf(batch.get('serials'))}`),
);

const readFacts = combineReads((batch: Placeholder<Batch>) => [
  tillsWithKeys(batch.get('tillKeyHashes')),
  wornBands(batch.get('serials')),
  standingsOf(LOCKED_OWNERS, batch.get('now')),
  OpenMatters.read(LOCKED_OWNERS, batch.get('now')),
  // Read after the locks are won, so that a repeat sent while its original was running finds that one's answer.
  storedAnswers(batch.get('claims')),
]);

/**
 * In one round trip, locks those payers' wallets that are free and reads all that their orders depend on. Only a payer
 * whose wallet it locked has a standing.
 */
export async function lockFacts(context: TransactionContext, orders: readonly Order[]) {
  const batch = toBatch(orders, context.clock.now());
  await sendAhead(context.db, lockingPayers(batch));
  const [tills, bands, standings, matters, stored] = await readFacts(context.db, batch);
  const now = context.clock.now();
  // Past midnight these are yesterday's figures, so the orders wait for another batch.
  if (dayOf(now) !== dayOf(batch.now)) standings.clear();
  // Each standing shares its wallet with the ledger, so a later order sees the balance that an earlier one left.
  const wallets = [...standings.values()].map(({ wallet }) => wallet);
  return {
    tills,
    standings,
    matters,
    stored,
    wallets: new LockedWallets(wallets, now),
    pins: new PinChecks(context, bands),
  };
}

export type Facts = Awaited<ReturnType<typeof lockFacts>>;
