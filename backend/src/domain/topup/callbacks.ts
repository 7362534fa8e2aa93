import { setTimeout as sleep } from 'node:timers/promises';
import { fields, type Network } from '@school-wallet/contract';
import { Answer } from '../../common/answer';
import type { Context } from '../../common/context';
import { found } from '../../common/errors';
import type { CallbackReading } from '../../infrastructure/momo/provider';
import { askNetwork } from './follow-up';
import { addToTimeline } from './records';

/** MTN allows a callback two seconds. */
const ANSWER_WITHIN_MS = 1500;

async function followCallback(
  context: Context,
  network: Network,
  providerRef: string,
  claim: CallbackReading['claim'],
) {
  const { db } = context;
  const row = await db
    .selectFrom('topups')
    .selectAll()
    .where('provider_ref', '=', providerRef)
    .where('network', '=', network)
    .executeTakeFirst();
  if (!row) return;
  await addToTimeline(context, row.id, claim ? `A callback reported ${claim}` : 'A callback arrived');
  const whileUnchanged = db.updateTable('topups').where('id', '=', row.id).where('status', '=', row.status);
  if (row.status === 'success') {
    if (claim === 'failure') await whileUnchanged.set({ attention: 'conflict' }).execute();
    return;
  }
  // Polling had stopped, and this may be the only callback: it must outlast a query that gets no answer.
  if (row.status === 'failed' && claim === 'success') {
    await whileUnchanged.set({ attention: 'unknown', next_poll_at: context.clock.now() }).execute();
  }
  await askNetwork(context, row, ANSWER_WITHIN_MS);
}

/** No network signs its callbacks, so one only prompts us to ask. The reply is the same whether or not we know the request. */
export async function receiveCallback(
  context: Context,
  { network, reference }: { network: Network; reference?: string },
  callback: { headers: Record<string, unknown>; body: unknown },
): Promise<Answer> {
  const { providerRef, claim, reply } = found(context.momo[network]).readCallback(callback);
  const known = fields.id.safeParse(reference ?? providerRef);
  if (known.success) {
    const following = followCallback(context, network, known.data, claim).catch((err: unknown) =>
      context.log.error({ err }, 'following a callback failed'),
    );
    await Promise.race([following, sleep(ANSWER_WITHIN_MS, undefined, { ref: false })]);
  }
  return new Answer(reply.status, reply.body === undefined ? null : JSON.stringify(reply.body));
}
