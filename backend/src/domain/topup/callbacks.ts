import { setTimeout as sleep } from 'node:timers/promises';
import { fields, type Network } from '@school-wallet/contract';
import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';
import type { CallbackReading } from '../../platform/momo/provider';
import { advanceTopUp } from './advance';
import { askNetwork } from './follow-up';
import { AT_ONCE } from './schedule';

/** MTN allows a callback two seconds. */
const ANSWER_WITHIN_MS = 1500;

async function followCallback(
  context: Context,
  network: Network,
  providerRef: string,
  claim: CallbackReading['claim'],
) {
  const known = await context.db
    .selectFrom('topups')
    .select('id')
    .where('provider_ref', '=', providerRef)
    .where('network', '=', network)
    .executeTakeFirst();
  if (!known) {
    // After a restore, these lines lead the operator to payments that the backup does not have.
    return context.log.warn({ network, provider_ref: providerRef, claim }, 'callback for an unknown top-up');
  }
  const { before, row } = await advanceTopUp(context, known.id, { type: 'callback', claim });
  // If a query is waiting for its turn already, it serves this callback too.
  if (row.next_poll_at === AT_ONCE && before.next_poll_at !== AT_ONCE) await askNetwork(context, row);
}

/**
 * No network signs its callbacks, so a callback is never believed: it only prompts us to ask. The reply is the
 * same whether or not we know the request.
 */
export async function receiveCallback(
  context: Context,
  { network, reference }: { network: Network; reference?: string },
  callback: { headers: Record<string, unknown>; body: unknown },
): Promise<CallbackReading['reply']> {
  const { providerRef, claim, reply } = found(context.momo[network]).readCallback(callback);
  const known = fields.id.safeParse(reference ?? providerRef);
  if (known.success) {
    const following = followCallback(context, network, known.data, claim).catch((err: unknown) =>
      context.log.error({ err }, 'following a callback failed'),
    );
    await Promise.race([following, sleep(ANSWER_WITHIN_MS, undefined, { ref: false })]);
  }
  return reply;
}
