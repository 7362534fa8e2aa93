import { SECOND_MS, type Network } from '@school-wallet/contract';
import { inTransaction, type Context } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { notKnown } from '../../platform/momo/answers';
import { takeQueryTurn } from '../../platform/momo/pacing';
import type { PaymentRequest } from '../../platform/momo/provider';
import { advanceTopUp } from './advance';
import { TOPUP_COLUMNS } from './records';
import type { TopUpRow } from './tables';
import type { TopUpEvent } from './transition';

const POLL_BATCH_SIZE = 40;
const POLL_PATIENCE_MS = 30 * SECOND_MS;

const requestOf = (row: TopUpRow): PaymentRequest => ({
  providerRef: row.provider_ref,
  msisdn: row.msisdn,
  amountMinor: row.amount_minor,
});

export async function sendRequest(context: Context, row: TopUpRow): Promise<void> {
  const answer = await context.momo[row.network]?.requestPayment(requestOf(row));
  if (answer) await advanceTopUp(context, row.id, { type: 'request_answered', answer });
}

async function queryStatus(context: Context, row: TopUpRow, patienceMs: number): Promise<TopUpEvent> {
  const provider = context.momo[row.network];
  if (!provider) return { type: 'status_answered', answer: notKnown('this network is not set up') };
  return (await takeQueryTurn(context.db, row.network, provider.queriesPerSecond, patienceMs))
    ? { type: 'status_answered', answer: await provider.queryStatus(requestOf(row)) }
    : { type: 'query_postponed' };
}

/** Asks the network and applies its answer. If its rate allows no query within `patienceMs`, the job asks later. */
export async function askNetwork(context: Context, row: TopUpRow, patienceMs: number): Promise<void> {
  const { resend } = await advanceTopUp(context, row.id, await queryStatus(context, row, patienceMs));
  if (resend) context.afterCommit((outside) => sendRequest(outside, row));
}

function claimDue(outer: Context, network: Network): Promise<TopUpRow[]> {
  return inTransaction(outer, async (context) => {
    const rows = await context.db
      .selectFrom('topups')
      .select(TOPUP_COLUMNS)
      .where('next_poll_at', '<=', context.clock.now())
      .where('network', '=', network)
      .orderBy('next_poll_at')
      .limit(POLL_BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    for (const row of rows) await advanceTopUp(context, row.id, { type: 'poll_started' });
    return rows;
  });
}

/** One for each network, so that a network that hangs holds up no other. */
export const topUpPollJob = (network: Network): Job => ({
  name: `poll-${network}`,
  async run(context) {
    const report = (err: unknown) => context.log.error({ err }, 'polling a top-up failed');
    for (
      let rows = await claimDue(context, network);
      rows.length > 0;
      rows = await claimDue(context, network)
    ) {
      await Promise.all(rows.map((row) => askNetwork(context, row, POLL_PATIENCE_MS).catch(report)));
    }
  },
});
