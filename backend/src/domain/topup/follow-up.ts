import {
  HOUR_MS,
  MINUTE_MS,
  plus,
  SECOND_MS,
  TOPUP_APPROVAL_MS,
  type Instant,
  type Network,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../../common/context';
import type { Job } from '../../infrastructure/jobs';
import { takeQueryTurn } from '../../infrastructure/momo/pacing';
import type { PaymentRequest } from '../../infrastructure/momo/provider';
import { applyAnswer } from './outcome';
import { addToTimeline, ageMs, FOLLOW_UP_MS, type TopUpRow } from './records';

const POLL_BATCH_SIZE = 40;
const POLL_PATIENCE_MS = 30 * SECOND_MS;
const MAX_REQUESTS = 3;
/** A prompt sent later than this would reach a payer who has stopped waiting for it. */
const RESEND_WITHIN_MS = 2 * MINUTE_MS;

/** Until each age, the gap between polls. Each age itself gets a poll, because a rule changes there. */
const POLL_SCHEDULE = [
  { untilMs: TOPUP_APPROVAL_MS, gapMs: 5 * SECOND_MS },
  { untilMs: 15 * MINUTE_MS, gapMs: 30 * SECOND_MS },
  { untilMs: HOUR_MS, gapMs: 2 * MINUTE_MS },
  { untilMs: FOLLOW_UP_MS, gapMs: 15 * MINUTE_MS },
];

export function nextPollAt(row: Pick<TopUpRow, 'created_at'>, now: Instant): Instant | null {
  const age = ageMs(row, now);
  const stage = POLL_SCHEDULE.find(({ untilMs }) => age < untilMs);
  return stage ? plus(now, Math.min(stage.gapMs, stage.untilMs - age)) : null;
}

const requestOf = (row: TopUpRow): PaymentRequest => ({
  providerRef: row.provider_ref,
  msisdn: row.msisdn,
  amountMinor: row.amount_minor,
});

export async function sendRequest(outer: Context, row: TopUpRow): Promise<void> {
  const outcome = await outer.momo[row.network]?.requestPayment(requestOf(row));
  if (!outcome) return;
  await inTransaction(outer, async (context) => {
    const { requests_sent, requests_refused } = await context.db
      .updateTable('topups')
      .set({
        request_accepted: sql`request_accepted or ${outcome.state === 'accepted'}`,
        requests_refused: sql`requests_refused + ${outcome.state === 'failed' ? 1 : 0}`,
      })
      .where('id', '=', row.id)
      .returning(['requests_sent', 'requests_refused'])
      .executeTakeFirstOrThrow();
    // If it was sent more than once, the refusal of one copy says nothing about another.
    if (outcome.state === 'failed' && requests_refused === requests_sent)
      return applyAnswer(context, row.id, outcome);
    const description =
      outcome.state === 'accepted'
        ? 'Accepted by the network'
        : `Not known to be accepted: ${outcome.detail}`;
    await addToTimeline(context, row.id, description);
  });
}

/** For a request that was lost on its way, or whose process died before sending it. The reference stays the same. */
async function resendIfNeverAccepted(context: Context, row: TopUpRow): Promise<void> {
  const resend = await context.db
    .updateTable('topups')
    .set({ requests_sent: sql`requests_sent + 1` })
    .where('id', '=', row.id)
    .where('status', '=', 'awaiting_approval')
    .where('request_accepted', '=', false)
    .where('requests_sent', '<', MAX_REQUESTS)
    .where('created_at', '>', plus(context.clock.now(), -RESEND_WITHIN_MS))
    .returning('id')
    .executeTakeFirst();
  if (resend) context.afterCommit((outside) => sendRequest(outside, row));
}

/** Asks the network and applies its answer. If the network's rate leaves no turn soon enough, the job does it next. */
export async function askNetwork(context: Context, row: TopUpRow, patienceMs: number): Promise<void> {
  const provider = context.momo[row.network];
  if (!provider)
    return applyAnswer(context, row.id, { state: 'unknown', detail: 'this network is not set up' });
  if (!(await takeQueryTurn(context.db, row.network, provider.queriesPerSecond, patienceMs))) {
    await context.db
      .updateTable('topups')
      .set({ next_poll_at: context.clock.now() })
      .where('id', '=', row.id)
      .execute();
    return;
  }
  const answer = await provider.queryStatus(requestOf(row));
  await applyAnswer(context, row.id, answer);
  if (answer.state === 'not_found') await resendIfNeverAccepted(context, row);
}

const due = ({ db, clock }: Context, network: Network) =>
  db.selectFrom('topups').where('next_poll_at', '<=', clock.now()).where('network', '=', network);

/** Claiming a row moves its next poll on, so a process that dies holding it costs one interval and no more. */
function claimDue(outer: Context, network: Network): Promise<TopUpRow[]> {
  return inTransaction(outer, async (context) => {
    const now = context.clock.now();
    const rows = await due(context, network)
      .selectAll()
      .orderBy('next_poll_at')
      .limit(POLL_BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    for (const row of rows) {
      // The last poll is repeated until an answer has been applied, which is what ends the polling.
      const next = nextPollAt(row, now) ?? plus(now, MINUTE_MS);
      await context.db.updateTable('topups').set({ next_poll_at: next }).where('id', '=', row.id).execute();
    }
    return rows;
  });
}

/** One for each network, so that a network that hangs holds up no other. */
export const topUpPollJob = (network: Network): Job<Context> => ({
  name: `poll-${network}`,
  isDue: async (context) => (await due(context, network).select('id').limit(1).execute()).length > 0,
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
