import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS, type Network } from '@school-wallet/contract';
import { inTransaction, type Context } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { notKnown } from '../../platform/momo/answers';
import { takeQueryTurn } from '../../platform/momo/pacing';
import type { PaymentStatus } from '../../platform/momo/provider';
import { advanceTopUp } from './advance';
import type { TopUpRow } from './tables';

const MOST_QUERIES_IN_FLIGHT = 40;

export async function sendRequest(context: Context, row: TopUpRow): Promise<void> {
  const answer = await context.momo[row.network]?.requestPayment({
    providerRef: row.provider_ref,
    msisdn: row.msisdn,
    amountMinor: row.amount_minor,
  });
  if (answer) await advanceTopUp(context, row.id, { type: 'request_answered', answer });
}

const takeTurn = ({ db, momo }: Context, network: Network) =>
  takeQueryTurn(db, network, momo[network]?.queriesPerSecond ?? Infinity);

async function query(context: Context, row: TopUpRow): Promise<PaymentStatus> {
  const about = { providerRef: row.provider_ref, networkRequestId: row.network_request_id };
  const answer =
    (await context.momo[row.network]?.queryStatus(about)) ?? notKnown('this network is not set up');
  const { resend } = await advanceTopUp(context, row.id, { type: 'status_answered', answer });
  if (resend) context.afterCommit((outside) => sendRequest(outside, row));
  return answer;
}

/**
 * Asks the network about a top-up that is due at once, and applies its answer. If its rate allows no query just now,
 * the top-up stays due, and the job asks about it before any other.
 */
export async function askNetwork(context: Context, { id, network }: TopUpRow): Promise<PaymentStatus> {
  if (!(await takeTurn(context, network))) return notKnown('too many queries are waiting');
  return query(context, (await advanceTopUp(context, id, { type: 'query_started' })).row);
}

const mostOverdue = ({ db, clock }: Context, network: Network) =>
  db
    .selectFrom('topups')
    .select('id')
    .where('next_poll_at', '<=', clock.now())
    .where('network', '=', network)
    .orderBy('next_poll_at')
    .limit(1);

/** The top-up is chosen only once the turn has come, so one that a callback has just made due goes first. */
async function claimNext(outer: Context, network: Network): Promise<TopUpRow | undefined> {
  if (!(await mostOverdue(outer, network).executeTakeFirst()) || !(await takeTurn(outer, network)))
    return undefined;
  return inTransaction(outer, async (context) => {
    const due = await mostOverdue(context, network).forNoKeyUpdate().skipLocked().executeTakeFirst();
    return due && (await advanceTopUp(context, due.id, { type: 'query_started' })).row;
  });
}

/** One for each network, so that a network that hangs holds up no other. */
export const topUpPollJob = (network: Network): Job => ({
  name: `poll-${network}`,
  async run(context) {
    const inFlight = new Set<Promise<unknown>>();
    for (;;) {
      const row = inFlight.size < MOST_QUERIES_IN_FLIGHT && (await claimNext(context, network));
      if (row) {
        const asking = query(context, row)
          .catch((err: unknown) => context.log.error({ err }, 'polling a top-up failed'))
          .finally(() => inFlight.delete(asking));
        inFlight.add(asking);
      } else if (inFlight.size === 0) return;
      // A slow answer must not hold up the top-ups that fall due meanwhile.
      else await Promise.race([...inFlight, sleep(SECOND_MS, undefined, { ref: false })]);
    }
  },
});
