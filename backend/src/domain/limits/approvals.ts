// Asking about a purchase that a limit refused, and the guardians' answers to it.
import {
  dayOf,
  formatMoney,
  periodsAt,
  type Decline,
  type limitApi,
  type ParsedInputOf,
  type RefusalReason,
} from '@school-wallet/contract';
import type { UserCaller } from '../../platform/callers';
import type { TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { notify } from '../notification/notify';
import { queueSmsAlerts } from '../notification/sms-alerts';
import { smsName } from '../notification/sms-text';
import { addToHistory, type Change, type Guardian } from './changes';
import { getDecline, isOpenMatter } from './refusals';
import { lockStanding, spendingOf, type StandingNow } from './standing';

interface DeclineRef {
  id: string;
  decline_id: string;
}

async function lockMatter(context: TransactionContext, user: Pick<UserCaller, 'id'>, ref: DeclineRef) {
  const current = await lockStanding(context, user, ref.id);
  const decline = await getDecline(context, current, ref.decline_id);
  if (decline.state === 'paid')
    throw new ApiError('cannot_allow', 'This purchase has already been paid for.');
  if (!decline.can_allow && decline.state !== 'allowed') throw new ApiError('cannot_allow');
  return {
    ...current,
    decline,
    purchase: `${formatMoney(decline.amount_minor)} at ${decline.merchant}`,
    subject: { ward_id: current.standing.id, decline_id: decline.id },
    update: context.db.updateTable('matters').where('id', '=', decline.matter_id),
  };
}
type LockedMatter = Awaited<ReturnType<typeof lockMatter>>;

const ANSWERS = {
  allowed: { verb: 'allowed', toStudent: 'Your purchase was allowed', toGuardians: 'purchase was allowed' },
  denied: { verb: 'said no to', toStudent: 'Not this time', toGuardians: 'request was answered' },
  withdrawn: {
    verb: 'no longer allows',
    toStudent: 'Your purchase is no longer allowed',
    toGuardians: 'purchase is no longer allowed',
  },
};

const OBSTACLES: Partial<Record<RefusalReason, string>> = {
  band_not_active: 'But your band cannot pay just now.',
  wallet_frozen: 'But your wallet is frozen.',
  merchant_not_approved: 'But the school has not approved that merchant.',
  category_blocked: 'But that kind of purchase is blocked.',
  insufficient_balance: 'But there is not enough money in your wallet.',
};

/** Stores a guardian's answer, and tells the student and the other guardians. */
async function giveAnswer(
  context: TransactionContext,
  guardian: Guardian,
  matter: LockedMatter,
  answer: keyof typeof ANSWERS,
): Promise<Decline> {
  const { standing, now, subject } = matter;
  await matter.update.set({ answer, answered_by: guardian.id, answered_at: now }).execute();
  const decline = await getDecline(context, matter, matter.decline.id);
  if (answer !== 'denied') {
    const amount = { [answer === 'allowed' ? 'to_minor' : 'from_minor']: decline.amount_minor };
    await addToHistory(context, guardian, standing, [
      { kind: 'approval', merchant: decline.merchant, ...amount },
    ]);
  }

  const { verb, toStudent, toGuardians } = ANSWERS[answer];
  const notice = {
    kind: 'extra_answered',
    body: `${guardian.fullName} ${verb} ${matter.purchase}.`,
    subject,
  } as const;
  const next = decline.still_refused_by ? OBSTACLES[decline.still_refused_by] : 'You can pay now.';
  await notify(context, [
    {
      ...notice,
      to: { user: standing.id },
      title: toStudent,
      body: answer === 'allowed' ? `${notice.body} ${next}` : notice.body,
    },
    {
      ...notice,
      to: { guardiansOf: standing.id, except: guardian.id },
      title: `${standing.fullName}'s ${toGuardians}`,
    },
  ]);
  return decline;
}

const OBJECTIONS: Partial<Record<Decline['state'], string>> = {
  denied: 'has already said no to this',
  withdrawn: 'has withdrawn an earlier approval of this',
};

/** Approves that one purchase. A second call, by anyone, gives nothing more. */
export async function allowDecline(
  context: TransactionContext,
  guardian: Guardian,
  ref: DeclineRef,
  { despite_no, seen_answered_at }: ParsedInputOf<typeof limitApi.allowDecline>['body'] = {},
) {
  const matter = await lockMatter(context, guardian, ref);
  const { state, answered_by, answered_by_name, answered_at } = matter.decline;
  const objection = answered_by === guardian.id ? undefined : OBJECTIONS[state];
  const isUnseen = seen_answered_at !== undefined && seen_answered_at !== answered_at;
  if (objection && (isUnseen || (state === 'denied' && !despite_no))) {
    const message = `${answered_by_name ?? 'Another guardian'} ${objection}.`;
    throw new ApiError('already_answered', message, { answered_by_name, answered_at });
  }
  const decline =
    state === 'allowed' ? matter.decline : await giveAnswer(context, guardian, matter, 'allowed');
  return {
    decline,
    spending: spendingOf(matter.standing, matter.now),
    balance_short_minor: Math.max(0, decline.amount_minor - matter.standing.wallet.balance_minor),
    still_refused_by: decline.still_refused_by,
  };
}

/** A request that the other guardian has already answered keeps that answer. */
export async function refuseRequest(
  context: TransactionContext,
  guardian: Guardian,
  ref: DeclineRef,
): Promise<Decline> {
  const matter = await lockMatter(context, guardian, ref);
  return matter.decline.state === 'asked' ? giveAnswer(context, guardian, matter, 'denied') : matter.decline;
}

export async function withdrawApproval(
  context: TransactionContext,
  guardian: Guardian,
  ref: DeclineRef,
): Promise<Decline> {
  const matter = await lockMatter(context, guardian, ref);
  if (matter.decline.state !== 'allowed') return matter.decline;
  if (matter.decline.answer === 'extra')
    throw new ApiError('not_possible', 'This was allowed with an extra. Withdraw that extra instead.');
  return giveAnswer(context, guardian, matter, 'withdrawn');
}

/** `current` must have come from `lockStanding`. Answers the changes, for the history. */
export async function withdrawAllApprovals(
  { db }: TransactionContext,
  guardian: Guardian,
  { standing, now }: StandingNow,
): Promise<Change[]> {
  const withdrawn = await db
    .updateTable('matters')
    .from('merchants')
    .set({ answer: 'withdrawn', answered_by: guardian.id, answered_at: now })
    .whereRef('merchants.id', '=', 'merchant_id')
    .where('student_id', '=', standing.id)
    .where(isOpenMatter(dayOf(now)))
    .where('answer', '=', 'allowed')
    .returning(['name as merchant', 'amount_minor as from_minor'])
    .execute();
  return withdrawn.map((approval) => ({ kind: 'approval', ...approval }));
}

export async function askToAllow(
  context: TransactionContext,
  student: Pick<UserCaller, 'id' | 'fullName'>,
  ref: DeclineRef,
): Promise<Decline> {
  const matter = await lockMatter(context, student, ref);
  const { now, decline, purchase, subject } = matter;
  if (!decline.can_ask) return decline;
  const waiting = context.db
    .selectFrom('matters')
    .select('id')
    .where('student_id', '=', student.id)
    .where(isOpenMatter(dayOf(now)))
    .where('asked_at', 'is not', null)
    .where('answer', 'is', null);
  if (await waiting.executeTakeFirst()) throw new ApiError('request_open');

  await matter.update.set({ asked_at: now, answer: null, answered_by: null, answered_at: null }).execute();
  const [to, kind, name] = [{ guardiansOf: student.id }, 'extra_requested', student.fullName] as const;
  await notify(context, {
    to,
    kind,
    subject,
    title: `${name} is asking to spend more`,
    body: `${purchase} was refused by a limit. You can allow it just this once.`,
  });
  await queueSmsAlerts(context, {
    to,
    kind,
    onceADay: true,
    expiresAt: periodsAt(now).daily.resetsAt,
    sentences: [
      `${smsName(name)} asks to spend ${formatMoney(decline.amount_minor)} at ${smsName(decline.merchant)}, over a limit.`,
      'It stays refused unless you allow it in the app today.',
    ],
  });
  return getDecline(context, matter, decline.id);
}
