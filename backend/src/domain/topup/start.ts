import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  describeWait,
  formatMoney,
  plus,
  secondsUntil,
  type Instant,
  type ParsedInputOf,
  type topUpApi,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import type { UserCaller } from '../../platform/callers';
import type { TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { newReference } from '../../platform/random';
import { visibleWallet } from '../account/access';
import { lockWallets } from '../ledger/wallet-locks';
import { policyOfOwner } from '../school/policy';
import { sendRequest } from './follow-up';
import { TOPUP_COLUMNS, topUpsOf, toTopUp } from './records';
import { nextPollAt, statusAt } from './schedule';
import { addToTimeline } from './timeline';

const MAX_AWAITING_APPROVAL = 5;
const MAX_UNPAID_IN_A_DAY = 15;

/** Each top-up puts a prompt on someone's phone, so a payer cannot go on starting ones that are never paid. */
async function requireRoomForAnother(
  context: TransactionContext,
  payerId: string,
  now: Instant,
): Promise<void> {
  const uncredited = await topUpsOf(context, payerId)
    .where(sql<boolean>`status <> 'success'`)
    .where('created_at', '>', plus(now, -DAY_MS))
    .orderBy('created_at')
    .execute();
  if (uncredited.filter((row) => statusAt(row, now) === 'awaiting_approval').length >= MAX_AWAITING_APPROVAL)
    throw new ApiError('too_many_open');

  // A fault on our side or the network's is not held against the payer.
  const unpaid = uncredited.filter((row) => row.paid_minor === null && row.failure !== 'service_problem');
  const nextToLapse = unpaid.at(-MAX_UNPAID_IN_A_DAY);
  if (!nextToLapse) return;
  const wait = describeWait(secondsUntil(plus(nextToLapse.created_at, DAY_MS), now));
  throw new ApiError(
    'too_many_open',
    `${MAX_UNPAID_IN_A_DAY} of your top-ups in the last 24 hours were not paid. Try again in ${wait}.`,
  );
}

type TopUpDraft = ParsedInputOf<typeof topUpApi.start>['body'];

/** Stores the request and answers at once. The network is called only after the commit, in the background. */
export async function startTopUp(
  context: TransactionContext,
  payer: Pick<UserCaller, 'id'>,
  draft: TopUpDraft,
) {
  const target = await visibleWallet(context, payer, draft.target_wallet_id);
  // The payer's own wallet is locked too, so that requests made at once are counted one after another.
  const wallets = await lockWallets(context, [payer.id, target.owner_id]);
  const { now } = wallets;
  if (wallets.of(target.owner_id).status === 'frozen') throw new ApiError('wallet_frozen');

  const { min_topup_minor, max_topup_minor } = await policyOfOwner(context, target.owner_id);
  if (draft.amount_minor < min_topup_minor || draft.amount_minor > max_topup_minor) {
    const message = `A top-up must be between ${formatMoney(min_topup_minor)} and ${formatMoney(max_topup_minor)}.`;
    throw new ApiError('amount_out_of_range', message, {
      field: 'amount_minor',
      min_topup_minor,
      max_topup_minor,
    });
  }
  if (!context.momo[draft.network])
    throw new ApiError('network_unavailable', undefined, { field: 'network' });
  await requireRoomForAnother(context, payer.id, now);

  const row = await context.db
    .insertInto('topups')
    .values({
      ...draft,
      payer_id: payer.id,
      status: 'awaiting_approval',
      provider_ref: randomUUID(),
      reference: newReference(),
      next_poll_at: nextPollAt({ created_at: now }, now),
      created_at: now,
      updated_at: now,
    })
    .returning(TOPUP_COLUMNS)
    .executeTakeFirstOrThrow();
  await addToTimeline(context, row.id, 'Initiated by the payer');
  context.afterCommit((outside) => sendRequest(outside, row));
  return toTopUp(row, now);
}
