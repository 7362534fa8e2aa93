import { setTimeout as sleep } from 'node:timers/promises';
import type { Network } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Db } from '../database/database';

/**
 * Queries are spaced a little wider than the network asks, because one can leave late and arrive beside the
 * next.
 */
const SAFETY_MARGIN = 1.25;

/** Nobody books a turn further ahead than this, so a query that cannot wait is never far from the front. */
const LONGEST_WAIT_S = 1.5;

/**
 * Waits for this query's turn among all processes, or answers false if too many are waiting already. The network
 * counts in real time, so this alone reads the database's clock. A last turn that is further off than anyone can book
 * means that this clock has stepped back, and the turns start again from now.
 */
export async function takeQueryTurn(db: Db, network: Network, perSecond: number): Promise<boolean> {
  if (perSecond === Infinity) return true;
  const gap = sql`make_interval(secs => ${SAFETY_MARGIN / perSecond})`;
  const furthest = sql`clock_timestamp() + make_interval(secs => ${LONGEST_WAIT_S})`;
  const steppedBack = sql`pacing.last_turn_at > ${furthest} + ${gap}`;
  const { rows } = await sql<{ wait_ms: number }>`
    insert into network_pacing as pacing (network, last_turn_at) values (${network}, clock_timestamp())
    on conflict (network) do update
      set last_turn_at = greatest(
        case when ${steppedBack} then clock_timestamp() else pacing.last_turn_at end + ${gap}, clock_timestamp())
      where pacing.last_turn_at < ${furthest} or ${steppedBack}
    returning extract(epoch from last_turn_at - clock_timestamp()) * 1000 as wait_ms`.execute(db);
  if (!rows[0]) return false;
  await sleep(Math.max(0, rows[0].wait_ms));
  return true;
}
