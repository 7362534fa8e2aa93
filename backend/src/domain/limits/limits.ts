import { PERIODS, type Limits, type Period } from '@school-wallet/contract';
import type { Context, TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { changesSince, describeChanges, recordChanges, type Change, type Guardian } from './changes';
import { lockStanding, spendingOf, type StandingNow } from './standing';

type LimitFields = Partial<Record<`${Period}_minor`, number | null>> & { version?: number };

export function limitsOf({ standing, now }: StandingNow): Limits {
  const spending = spendingOf(standing, now);
  return {
    daily_minor: spending.daily.limit_minor,
    weekly_minor: spending.weekly.limit_minor,
    monthly_minor: spending.monthly.limit_minor,
    version: standing.version,
    spending,
  };
}

export function periodNotAllowed(period: Period): ApiError {
  return new ApiError('period_not_allowed', `The school has turned ${period} limits off.`, {
    field: `${period}_minor`,
  });
}

async function staleVersion(context: Context, current: StandingNow, version: number): Promise<ApiError> {
  const changes = await changesSince(context, current.standing.id, version);
  const message = changes.map((change) => describeChanges(change.actor_name, [change])).join(' ');
  return new ApiError('stale_version', message || undefined, { changes, current: limitsOf(current) });
}

export async function saveLimits(
  context: TransactionContext,
  guardian: Guardian,
  wardId: string,
  fields: LimitFields,
) {
  const current = await lockStanding(context, guardian, wardId);
  const { standing, now } = current;
  if (fields.version !== undefined && fields.version !== standing.version) {
    throw await staleVersion(context, current, fields.version);
  }

  const changes: Change[] = [];
  for (const period of PERIODS) {
    const [facts, wanted] = [standing.periods[period], fields[`${period}_minor`]];
    if (!facts.allowed && typeof wanted === 'number') throw periodNotAllowed(period);
    // While the school has a period off, its limit is kept but shown as null. A client that sends that null back
    // must not erase the kept limit.
    if (!facts.allowed || wanted === undefined || wanted === facts.limitMinor) continue;
    changes.push({
      kind: 'limit',
      period,
      from_minor: facts.limitMinor,
      to_minor: wanted,
      version: standing.version + 1,
    });
    facts.limitMinor = wanted;
  }
  if (changes.length === 0) return limitsOf(current);

  standing.version += 1;
  const row = {
    daily_minor: standing.periods.daily.limitMinor,
    weekly_minor: standing.periods.weekly.limitMinor,
    monthly_minor: standing.periods.monthly.limitMinor,
    version: standing.version,
    set_by: guardian.id,
    updated_at: now,
  };
  await context.db
    .insertInto('spending_limits')
    .values({ student_id: standing.id, ...row })
    .onConflict((conflict) => conflict.column('student_id').doUpdateSet(row))
    .execute();
  await recordChanges(context, guardian, standing, changes);
  return limitsOf(current);
}
