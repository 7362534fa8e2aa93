import { DAY_MS, fields, normalisePhone, PAGE_SIZE, plus, type ParsedInputOf } from '@school-wallet/contract';
import type { StaffTopUp, staffTopUpApi, TopUpStory } from '@school-wallet/contract/staff';
import { sql, type InferResult } from 'kysely';
import type { StaffCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';
import { providerRef, type PaymentStatus } from '../../platform/momo/provider';
import { mapPage, pageBySeq } from '../../platform/paging';
import { nameMatches } from '../account/name-search';
import { within, type Scope } from '../school/scope';
import { advanceTopUp } from './advance';
import { askNetwork } from './follow-up';
import { TOPUP_COLUMNS, toTopUp } from './records';

/** A top-up belongs to the school of the wallet that it is for. */
export function topUpsWithin({ db }: Context, scope: Scope) {
  return db
    .selectFrom('topups')
    .innerJoin('wallets', 'wallets.id', 'target_wallet_id')
    .innerJoin('users as owner', 'owner.id', 'wallets.owner_id')
    .innerJoin('schools', 'schools.id', 'owner.school_id')
    .where(within(scope, 'owner.school_id'));
}

function selectTopUps(context: Context, scope: Scope, staff: StaffCaller) {
  return topUpsWithin(context, scope)
    .innerJoin('users as payer', 'payer.id', 'payer_id')
    .select(TOPUP_COLUMNS)
    .select([
      'owner_id',
      'owner.full_name as owner_name',
      'payer.full_name as payer_name',
      'schools.name as school_name',
    ])
    .select(within(staff.schoolId, 'payer.school_id').as('payer_managed'));
}
type Row = InferResult<ReturnType<typeof selectTopUps>>[number];

function toStaffTopUp({ clock }: Context, row: Row): StaffTopUp {
  const { attention, network_transaction_id, payer_name, owner_id, owner_name, school_name } = row;
  const msisdn = row.payer_managed ? row.msisdn : `…${row.msisdn.slice(-3)}`;
  const names = { payer_name, owner_id, owner_name, school_name };
  return { ...toTopUp(row, clock.now()), ...names, msisdn, attention, network_transaction_id };
}

function matches(scope: Scope, search: string) {
  return sql<boolean>`(
    reference = ${fields.reference.safeParse(search).data ?? null} or msisdn = ${normalisePhone(search)}
    or provider_ref = ${providerRef.safeParse(search).data ?? null} or network_transaction_id = ${search}
    or target_wallet_id = any(array(
      select (select id from wallets where owner_id = named.id) from users named
      where ${within(scope, 'named.school_id')} and ${nameMatches('named.full_name', search)})))`;
}

export async function findTopUps(
  context: Context,
  scope: Scope,
  staff: StaffCaller,
  { search, show, cursor }: ParsedInputOf<typeof staffTopUpApi.find>['query'],
) {
  let wanted = selectTopUps(context, scope, staff);
  if (search) wanted = wanted.where(matches(scope, search));
  if (show === 'unresolved') wanted = wanted.where('attention', 'is not', null);
  return mapPage(await pageBySeq(wanted, 'topups', cursor), (row) => toStaffTopUp(context, row));
}

const ENDED_SHOWN_MS = 7 * DAY_MS;

/** Those for this person's wallet or paid by them that may still arrive, wait for staff, or lately came to nothing. */
export async function uncreditedTopUps(context: Context, staff: StaffCaller, userId: string) {
  const lately = plus(context.clock.now(), -ENDED_SHOWN_MS);
  const theirs = sql<string>`any(array(
    select id from topups
    where (payer_id = ${userId} or target_wallet_id = (select id from wallets where owner_id = ${userId}))
      and status <> 'success' and (next_poll_at is not null or attention is not null or updated_at > ${lately})))`;
  const rows = await selectTopUps(context, staff.schoolId, staff)
    .where('topups.id', '=', theirs)
    .orderBy('topups.seq', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return rows.map((row) => toStaffTopUp(context, row));
}

async function managedTopUp(context: Context, staff: StaffCaller, id: string): Promise<Row> {
  return found(
    await selectTopUps(context, staff.schoolId, staff).where('topups.id', '=', id).executeTakeFirst(),
  );
}

export async function topUpStory(context: Context, staff: StaffCaller, id: string): Promise<TopUpStory> {
  const topUp = toStaffTopUp(context, await managedTopUp(context, staff, id));
  const timeline = await context.db
    .selectFrom('topup_events')
    .select(['description', 'times', 'first_at', 'last_at'])
    .where('topup_id', '=', id)
    .orderBy('seq')
    .execute();
  return { ...topUp, timeline };
}

/** Only the network's answer can credit the wallet. Call it outside a transaction, as it waits for that answer. */
export async function askAgain(context: Context, staff: StaffCaller, id: string): Promise<PaymentStatus> {
  const row = await managedTopUp(context, staff, id);
  await advanceTopUp(context, id, { type: 'staff_asked', by: staff.username });
  return askNetwork(context, row);
}

/** Credits another amount than was asked for. `answer` comes from `askAgain`, and must confirm that amount. */
export async function creditAsPaid(
  context: Context,
  staff: StaffCaller,
  id: string,
  { amount_minor, reason }: ParsedInputOf<typeof staffTopUpApi.credit>['body'],
  answer: PaymentStatus,
) {
  await advanceTopUp(context, id, {
    type: 'staff_credit',
    by: staff.username,
    isSupport: staff.role === 'support',
    amountMinor: amount_minor,
    reason,
    answer,
  });
  return topUpStory(context, staff, id);
}

/** Takes it off the unresolved list, and moves no money. */
export async function markLookedInto(context: Context, staff: StaffCaller, id: string, reason: string) {
  await managedTopUp(context, staff, id);
  await advanceTopUp(context, id, { type: 'looked_into', by: staff.username, reason });
  return topUpStory(context, staff, id);
}
