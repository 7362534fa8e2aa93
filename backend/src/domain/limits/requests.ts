import { firstName, formatMoney, shortfallsFor, type Decline, type Shortfall } from '@school-wallet/contract';
import type { UserCaller } from '../../platform/callers';
import type { TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { notify } from '../notification/notify';
import { recordChanges, type Change, type Guardian } from './changes';
import { addExtra } from './extras';
import { getDecline, isOpenRequest, refusedTodayByLimit } from './refusals';
import { lockStanding, spendingOf } from './standing';

interface DeclineRef {
  id: string;
  decline_id: string;
}

async function lockDecline(context: TransactionContext, user: Pick<UserCaller, 'id'>, ref: DeclineRef) {
  const current = await lockStanding(context, user, ref.id);
  const decline = await getDecline(context, current.standing.id, ref.decline_id, current.now);
  if (!refusedTodayByLimit(decline, current.now)) throw new ApiError('cannot_allow');
  return {
    ...current,
    decline,
    purchase: `${formatMoney(decline.amount_minor)} at ${decline.merchant}`,
    subject: { ward_id: current.standing.id, decline_id: decline.id },
    update: context.db.updateTable('declines').where('id', '=', decline.id),
  };
}

/** Gives just enough extra on each limit for the refused purchase to pass. A second call gives nothing more. */
export async function allowDecline(context: TransactionContext, guardian: Guardian, ref: DeclineRef) {
  const locked = await lockDecline(context, guardian, ref);
  const { standing, now, decline } = locked;
  const balanceShort = Math.max(0, decline.amount_minor - standing.wallet.balance_minor);
  const granted: Shortfall[] = decline.can_allow
    ? shortfallsFor(spendingOf(standing, now), decline.amount_minor)
    : [];

  if (decline.can_allow) {
    const changes: Change[] = [];
    for (const shortfall of granted) changes.push(await addExtra(context, guardian, locked, shortfall));
    await locked.update.set({ allowed_by: guardian.id }).execute();
    await recordChanges(context, guardian, standing, changes);
    const next =
      balanceShort > 0 ? `Your wallet is still ${formatMoney(balanceShort)} short.` : 'You can pay now.';
    await notify(context, {
      to: { user: standing.id },
      kind: 'extra_answered',
      title: 'Your purchase was allowed',
      body: `${guardian.fullName} allowed ${locked.purchase}. ${next}`,
      subject: locked.subject,
    });
  }
  return { spending: spendingOf(standing, now), granted, balance_short_minor: balanceShort };
}

export async function askToAllow(
  context: TransactionContext,
  student: UserCaller,
  ref: DeclineRef,
): Promise<Decline> {
  const { now, decline, purchase, subject, update } = await lockDecline(context, student, ref);
  if (decline.request_status !== null || !decline.can_allow) return decline;
  const open = context.db
    .selectFrom('declines')
    .select('id')
    .where('student_id', '=', student.id)
    .where(isOpenRequest(now));
  if (await open.executeTakeFirst()) throw new ApiError('request_open');

  await update.set({ asked_at: now }).execute();
  await notify(context, {
    to: { guardiansOf: student.id },
    kind: 'extra_requested',
    title: `${firstName(student.fullName)} is asking to spend more`,
    body: `${purchase} was refused by a limit. You can allow it just this once.`,
    subject,
  });
  return { ...decline, request_status: 'open' };
}

/** A request that the other guardian has already answered keeps that answer. */
export async function refuseRequest(
  context: TransactionContext,
  guardian: Guardian,
  ref: DeclineRef,
): Promise<Decline> {
  const { standing, now, decline, purchase, subject, update } = await lockDecline(context, guardian, ref);
  if (decline.request_status !== 'open') return decline;

  await update.set({ refused_at: now }).execute();
  const notice = {
    kind: 'extra_answered',
    body: `${guardian.fullName} said no to ${purchase}.`,
    subject,
  } as const;
  await notify(context, [
    { ...notice, to: { user: standing.id }, title: 'Not this time' },
    {
      ...notice,
      to: { guardiansOf: standing.id, except: guardian.id },
      title: `${firstName(standing.fullName)}'s request was answered`,
    },
  ]);
  return { ...decline, request_status: 'refused' };
}
