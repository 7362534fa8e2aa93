import { limitInForce, periodsAt, type Extra, type Instant, type Period } from '@school-wallet/contract';
import type { Context, TransactionContext } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { ApiError, found } from '../../platform/errors';
import { recordChanges, type Change, type Guardian } from './changes';
import { lockStanding, spendingOf, type StandingNow } from './standing';

type ExtraDraft = Pick<Extra, 'period' | 'amount_minor'>;

export function periodNotAllowed(period: Period): ApiError {
  return new ApiError('period_not_allowed', `The school has turned ${period} limits off.`, {
    field: `${period}_minor`,
  });
}

function moveExtra({ standing }: StandingNow, { period, amount_minor }: ExtraDraft): Change {
  const facts = standing.periods[period];
  facts.extraMinor += amount_minor;
  return { kind: 'extra', period, from_minor: facts.extraMinor - amount_minor, to_minor: facts.extraMinor };
}

export async function grantExtra(
  context: TransactionContext,
  guardian: Guardian,
  wardId: string,
  extra: ExtraDraft,
) {
  const current = await lockStanding(context, guardian, wardId);
  const { standing, now } = current;
  if (!standing.periods[extra.period].allowed) throw periodNotAllowed(extra.period);
  if (limitInForce(standing.periods[extra.period]) === null) throw new ApiError('no_limit_set');
  await context.db
    .insertInto('extras')
    .values({
      ...extra,
      student_id: standing.id,
      granted_by: guardian.id,
      created_at: now,
      lapses_at: periodsAt(now)[extra.period].resetsAt,
    })
    .execute();
  await recordChanges(context, guardian, standing, [moveExtra(current, extra)]);
  return { spending: spendingOf(standing, now) };
}

/** Withdraws every extra that these students have for a period. */
export async function withdrawExtrasOf(
  { db }: Context,
  studentIds: string[],
  period: Period,
  now: Instant,
): Promise<void> {
  await db
    .updateTable('extras')
    .set({ withdrawn_at: now })
    .where('student_id', '=', anyOf(studentIds))
    .where('period', '=', period)
    .where('lapses_at', '>', now)
    .where('withdrawn_at', 'is', null)
    .execute();
}

/** The same for one student, whose `current` came from `lockStanding`. Answers the changes, for the history. */
export async function withdrawAllExtras(
  context: TransactionContext,
  current: StandingNow,
  periods: readonly Period[],
) {
  const changes: Change[] = [];
  for (const period of periods) {
    const { extraMinor } = current.standing.periods[period];
    await withdrawExtrasOf(context, [current.standing.id], period, current.now);
    if (extraMinor > 0) changes.push(moveExtra(current, { period, amount_minor: -extraMinor }));
  }
  return changes;
}

/** Withdrawing one that has lapsed, or that the other guardian has just withdrawn, changes nothing. */
export async function withdrawExtra(
  context: TransactionContext,
  guardian: Guardian,
  wardId: string,
  extraId: string,
) {
  const current = await lockStanding(context, guardian, wardId);
  const { standing, now } = current;
  const extra = found(
    await context.db
      .selectFrom('extras')
      .select(['id', 'period', 'amount_minor', 'lapses_at', 'withdrawn_at'])
      .where('id', '=', extraId)
      .where('student_id', '=', standing.id)
      .executeTakeFirst(),
  );
  if (extra.withdrawn_at === null && now < extra.lapses_at) {
    await context.db.updateTable('extras').set({ withdrawn_at: now }).where('id', '=', extra.id).execute();
    const change = moveExtra(current, { period: extra.period, amount_minor: -extra.amount_minor });
    await recordChanges(context, guardian, standing, [change]);
  }
  return { spending: spendingOf(standing, now) };
}

export async function listExtras({ db }: Context, { standing, now }: StandingNow): Promise<Extra[]> {
  const extras = await db
    .selectFrom('extras')
    .innerJoin('users', 'users.id', 'granted_by')
    .select([
      'extras.id',
      'period',
      'amount_minor',
      'full_name as granted_by_name',
      'extras.created_at',
      'lapses_at',
    ])
    .where('student_id', '=', standing.id)
    .where('lapses_at', '>', now)
    .where('withdrawn_at', 'is', null)
    .orderBy('seq', 'desc')
    .execute();
  const spending = spendingOf(standing, now);
  return extras.filter((extra) => spending[extra.period].limit_minor !== null);
}
