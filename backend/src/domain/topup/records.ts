import {
  DAY_MS,
  plus,
  secondsUntil,
  TOPUP_APPROVAL_MS,
  TOPUP_FAILURES,
  type Instant,
  type TopUp,
} from '@school-wallet/contract';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../common/context';
import { found } from '../../common/errors';
import { mapPage, pageBySeq } from '../../common/paging';
import type { Tables } from '../../infrastructure/database/tables';

export type TopUpRow = Selectable<Tables['topups']>;

/** How long the backend keeps asking the network before it leaves a top-up to staff. */
export const FOLLOW_UP_MS = DAY_MS;

export const UNANSWERED = sql<boolean>`topups.status in ('awaiting_approval', 'expired')`;

export const ageMs = (row: Pick<TopUpRow, 'created_at'>, now: Instant) =>
  Date.parse(now) - Date.parse(row.created_at);

/** By the clock, so that a request reads `expired` at 3:00 exactly, whenever the job gets to it. */
export function statusAt(row: TopUpRow, now: Instant): TopUp['status'] {
  return row.status === 'awaiting_approval' && ageMs(row, now) >= TOPUP_APPROVAL_MS ? 'expired' : row.status;
}

export function toTopUp(row: TopUpRow, now: Instant): TopUp {
  const status = statusAt(row, now);
  return {
    id: row.id,
    payer_id: row.payer_id,
    target_wallet_id: row.target_wallet_id,
    network: row.network,
    msisdn: row.msisdn,
    amount_minor: row.amount_minor,
    status,
    provider_ref: row.provider_ref,
    reference: row.reference,
    failure_message: row.failure && TOPUP_FAILURES[row.failure],
    transaction_id: row.transaction_id,
    expires_in_s:
      status === 'awaiting_approval' ? secondsUntil(plus(row.created_at, TOPUP_APPROVAL_MS), now) : 0,
    created_at: row.created_at,
    updated_at: row.updated_at,
  };
}

export const topUpsOf = ({ db }: Context, payerId: string) =>
  db.selectFrom('topups').selectAll().where('payer_id', '=', payerId);

export async function getTopUp(context: Context, payerId: string, id: string): Promise<TopUp> {
  return toTopUp(
    found(await topUpsOf(context, payerId).where('id', '=', id).executeTakeFirst()),
    context.clock.now(),
  );
}

export async function listTopUps(
  context: Context,
  payerId: string,
  openOnly: boolean,
  cursor: string | undefined,
) {
  const now = context.clock.now();
  const all = topUpsOf(context, payerId);
  const wanted = openOnly ? all.where(UNANSWERED).where('created_at', '>', plus(now, -FOLLOW_UP_MS)) : all;
  return mapPage(await pageBySeq(wanted, 'topups', cursor), (row) => toTopUp(row, now));
}

export async function addToTimeline(
  { db, clock }: Context,
  topUpId: string,
  description: string,
): Promise<void> {
  const now = clock.now();
  await db
    .insertInto('topup_events')
    .values({
      topup_id: topUpId,
      description: description.replaceAll('\0', '').slice(0, 300),
      first_at: now,
      last_at: now,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['topup_id', 'description'])
        .doUpdateSet({ times: sql`topup_events.times + 1`, last_at: now }),
    )
    .execute();
}
