import { setTimeout as sleep } from 'node:timers/promises';
import type { Network } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Db } from '../database/database';

/**
 * Queries are spaced a little wider than the network asks, because one can leave late and arrive beside the
 * next.
 */
const SAFETY_MARGIN = 1.25;

/**
 * Waits for this query's turn among all processes, or answers false if the turn is further off than `patienceMs`.
 * The network counts in real time, so this alone reads the database's clock.
 */
export async function takeQueryTurn(
  db: Db,
  network: Network,
  perSecond: number,
  patienceMs: number,
): Promise<boolean> {
  if (perSecond === Infinity) return true;
  const { rows } = await sql<{ wait_ms: number }>`
    insert into network_pacing as pacing (network, last_turn_at) values (${network}, clock_timestamp())
    on conflict (network) do update
      set last_turn_at = greatest(pacing.last_turn_at + make_interval(secs => ${SAFETY_MARGIN / perSecond}), clock_timestamp())
      where pacing.last_turn_at < clock_timestamp() + make_interval(secs => ${patienceMs / 1000})
    returning extract(epoch from last_turn_at - clock_timestamp()) * 1000 as wait_ms`.execute(db);
  if (!rows[0]) return false;
  await sleep(Math.max(0, rows[0].wait_ms));
  return true;
}
