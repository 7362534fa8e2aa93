import { periodsAt, type Extra, type Shortfall } from '@school-wallet/contract';
import type { Context, TransactionContext } from '../../platform/context';
import { ApiError, found } from '../../platform/errors';
import { recordChanges, type Change, type Guardian } from './changes';
import { periodNotAllowed } from './limits';
import { lockStanding, spendingOf, type StandingNow } from './standing';

function moveExtra({ standing }: StandingNow, { period, amount_minor }: Shortfall): Change {
  const facts = standing.periods[period];
  facts.extraMinor += amount_minor;
  return { kind: 'extra', period, from_minor: facts.extraMinor - amount_minor, to_minor: facts.extraMinor };
}

/** Stores an extra, and adds it to `current` too. The caller must have got `current` from `lockStanding`. */
export async function addExtra(
  { db }: TransactionContext,
  guardian: Guardian,
  current: StandingNow,
  extra: Shortfall,
) {
  await db
    .insertInto('extras')
    .values({
      ...extra,
      student_id: current.standing.id,
      granted_by: guardian.id,
      created_at: current.now,
      lapses_at: periodsAt(current.now)[extra.period].resetsAt,
    })
    .execute();
  return moveExtra(current, extra);
}

export async function grantExtra(
  context: TransactionContext,
  guardian: Guardian,
  wardId: string,
  extra: Shortfall,
) {
  const current = await lockStanding(context, guardian, wardId);
  const { allowed, limitMinor } = current.standing.periods[extra.period];
  if (!allowed) throw periodNotAllowed(extra.period);
  if (limitMinor === null) throw new ApiError('no_limit_set');
  await recordChanges(context, guardian, current.standing, [
    await addExtra(context, guardian, current, extra),
  ]);
  return { spending: spendingOf(current.standing, current.now) };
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
