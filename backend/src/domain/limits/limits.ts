import {
  EXEMPTABLE_CATEGORIES,
  PERIODS,
  type Category,
  type limitApi,
  type Limits,
  type ParsedInputOf,
  type Period,
} from '@school-wallet/contract';
import type { Context, TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { withdrawAllApprovals } from './approvals';
import { changesSince, describeChanges, recordChanges, type Change, type Guardian } from './changes';
import { periodNotAllowed, withdrawAllExtras } from './extras';
import { lockStanding, spendingOf, type Standing, type StandingNow } from './standing';

type LimitFields = ParsedInputOf<typeof limitApi.save>['body'];

export function limitsOf({ standing, now }: StandingNow): Limits {
  const own = (period: Period) =>
    standing.periods[period].allowed ? standing.periods[period].limitMinor : null;
  return {
    daily_minor: own('daily'),
    weekly_minor: own('weekly'),
    monthly_minor: own('monthly'),
    exempt_categories: standing.exemptCategories,
    blocked_categories: standing.blockedCategories,
    version: standing.version,
    spending: spendingOf(standing, now),
  };
}

async function staleVersion(context: Context, current: StandingNow, version: number): Promise<ApiError> {
  const changes = await changesSince(context, current.standing.id, version);
  const message = changes.map((change) => describeChanges(change.actor_name, [change])).join(' ');
  return new ApiError('stale_version', message || undefined, { changes, current: limitsOf(current) });
}

function changeAmounts(standing: Standing, fields: LimitFields): Change[] {
  return PERIODS.flatMap((period) => {
    const [facts, wanted] = [standing.periods[period], fields[`${period}_minor`]];
    if (!facts.allowed && typeof wanted === 'number') throw periodNotAllowed(period);
    // While the school has a period off, its limit is kept but shown as null. A client that sends that null back
    // must not erase the kept limit.
    if (!facts.allowed || wanted === undefined || wanted === facts.limitMinor) return [];
    const change: Change = { kind: 'limit', period, from_minor: facts.limitMinor, to_minor: wanted };
    facts.limitMinor = wanted;
    return change;
  });
}

export function changeExemptions(standing: Standing, wanted: readonly Category[]): Change[] {
  const before = standing.exemptCategories;
  standing.exemptCategories = EXEMPTABLE_CATEGORIES.filter((category) => wanted.includes(category));
  return EXEMPTABLE_CATEGORIES.filter(
    (category) => wanted.includes(category) !== before.includes(category),
  ).map((category) => ({ kind: 'exemption', category, exempt: wanted.includes(category) }));
}

/** If there are changes, stores the standing's limits and exemptions as a new version. Answers the changes with it. */
export async function storeVersion(
  { db }: TransactionContext,
  guardian: Guardian,
  { standing, now }: StandingNow,
  changes: Change[],
): Promise<Change[]> {
  if (changes.length === 0) return [];
  standing.version += 1;
  const row = {
    daily_minor: standing.periods.daily.limitMinor,
    weekly_minor: standing.periods.weekly.limitMinor,
    monthly_minor: standing.periods.monthly.limitMinor,
    exempt_categories: standing.exemptCategories,
    version: standing.version,
    set_by: guardian.id,
    updated_at: now,
  };
  await db
    .insertInto('spending_limits')
    .values({ student_id: standing.id, ...row })
    .onConflict((conflict) => conflict.column('student_id').doUpdateSet(row))
    .execute();
  return changes.map((change) => ({ ...change, version: standing.version }));
}

/** Zero is meant to stop spending, so nothing granted before it stands. A cleared limit takes its own extras with it. */
async function withdrawOutdated(
  context: TransactionContext,
  guardian: Guardian,
  current: StandingNow,
  amounts: Change[],
): Promise<Change[]> {
  if (amounts.some(({ to_minor }) => to_minor === 0))
    return [
      ...(await withdrawAllExtras(context, current, PERIODS)),
      ...(await withdrawAllApprovals(context, guardian, current)),
    ];
  const cleared = amounts.flatMap(({ period, to_minor }) => (period && to_minor === null ? period : []));
  return withdrawAllExtras(context, current, cleared);
}

export async function saveLimits(
  context: TransactionContext,
  guardian: Guardian,
  wardId: string,
  fields: LimitFields,
) {
  const current = await lockStanding(context, guardian, wardId);
  const { standing } = current;
  if (fields.version !== undefined && fields.version !== standing.version) {
    throw await staleVersion(context, current, fields.version);
  }
  const amounts = changeAmounts(standing, fields);
  const { exempt_categories = standing.exemptCategories } = fields;
  const exemptions = changeExemptions(standing, exempt_categories ?? []);
  await recordChanges(context, guardian, standing, [
    ...(await storeVersion(context, guardian, current, [...amounts, ...exemptions])),
    ...(await withdrawOutdated(context, guardian, current, amounts)),
  ]);
  return limitsOf(current);
}
