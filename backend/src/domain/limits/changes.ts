import {
  CATEGORY_NAMES,
  CURRENT_PERIOD_NAMES,
  DAY_MS,
  formatMoney,
  plus,
  type LimitChange,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import type { UserCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { mapPage, pageBySeq } from '../../platform/paging';
import { notify } from '../notification/notify';
import type { Standing } from './standing';

const DETAILS = ['period', 'category', 'from_minor', 'to_minor', 'blocked', 'exempt', 'merchant'] as const;

export type Guardian = Pick<UserCaller, 'id' | 'fullName'>;
export type Change = Pick<LimitChange, 'kind'> &
  Partial<Pick<LimitChange, (typeof DETAILS)[number]>> & { version?: number };

function summarise({ kind, period, category, blocked, exempt, merchant, ...amounts }: Change) {
  const { from_minor: from = null, to_minor: to = null } = amounts;
  if (kind === 'exemption' && category)
    return exempt
      ? `put ${CATEGORY_NAMES[category]} outside the limits`
      : `made ${CATEGORY_NAMES[category]} count toward the limits`;
  if (category) return `${blocked ? 'blocked' : 'unblocked'} ${CATEGORY_NAMES[category]}`;
  if (kind === 'approval')
    return `${to === null ? 'withdrew the approval of' : 'allowed'} ${formatMoney(to ?? from ?? 0)} at ${merchant}`;
  if (kind === 'low_balance')
    return to === null
      ? 'turned the low-balance warning off'
      : `set the low-balance warning to ${formatMoney(to)}`;
  if (kind === 'extra' && period) {
    const difference = (to ?? 0) - (from ?? 0);
    const verb = difference > 0 ? 'allowed' : 'withdrew';
    return `${verb} an extra ${formatMoney(Math.abs(difference))} for ${CURRENT_PERIOD_NAMES[period]}`;
  }
  if (kind === 'policy') {
    return to === null
      ? `turned ${period} limits off, so the limit of ${formatMoney(from ?? 0)} no longer applies`
      : `turned ${period} limits on, so the limit of ${formatMoney(to)} applies`;
  }
  if (to === null) return `removed the ${period} limit of ${formatMoney(from ?? 0)}`;
  if (from === null) return `set a ${period} limit of ${formatMoney(to)}`;
  return `${to > from ? 'raised' : 'lowered'} the ${period} limit from ${formatMoney(from)} to ${formatMoney(to)}`;
}

export function describeChanges(actorName: string, changes: readonly Change[]): string {
  return `${actorName} ${new Intl.ListFormat('en-GB').format(changes.map(summarise))}.`;
}

export async function addToHistory(context: Context, guardian: Guardian, ward: Standing, changes: Change[]) {
  const now = context.clock.now();
  // Whoever holds a guardian's phone can reset their password, so what is changed just after that is marked.
  const after_reset = sql<boolean>`exists (
    select from users where id = ${guardian.id} and password_reset_at > ${plus(now, -DAY_MS)})`;
  const common = { student_id: ward.id, actor_name: guardian.fullName, after_reset, created_at: now };
  await context.db
    .insertInto('limit_changes')
    .values(changes.map((change) => ({ ...change, ...common })))
    .execute();
}

/** Adds to the ward's history, and tells the student and the other guardians. */
export async function recordChanges(context: Context, guardian: Guardian, ward: Standing, changes: Change[]) {
  if (changes.length === 0) return;
  await addToHistory(context, guardian, ward, changes);
  const notice = {
    kind: 'limits_changed' as const,
    body: describeChanges(guardian.fullName, changes),
    subject: { ward_id: ward.id },
  };
  await notify(context, [
    { ...notice, to: { user: ward.id }, title: 'Your limits changed' },
    {
      ...notice,
      to: { guardiansOf: ward.id, except: guardian.id },
      title: `${ward.fullName}'s limits changed`,
    },
  ]);
}

const changesOf = ({ db }: Context, studentId: string) =>
  db
    .selectFrom('limit_changes')
    .select(['id', 'kind', ...DETAILS, 'actor_name', 'after_reset', 'created_at'])
    .where('student_id', '=', studentId);

const withSummary = (row: Omit<LimitChange, 'summary'>): LimitChange => ({ ...row, summary: summarise(row) });

export async function listChanges(context: Context, studentId: string, cursor: string | undefined) {
  return mapPage(await pageBySeq(changesOf(context, studentId), 'limit_changes', cursor), withSummary);
}

/** The latest few changes to the limits that someone holding this version has not seen, oldest first. */
export async function changesSince(
  context: Context,
  studentId: string,
  version: number,
): Promise<LimitChange[]> {
  const rows = await changesOf(context, studentId)
    .where('version', '>', version)
    .orderBy('seq', 'desc')
    .limit(6)
    .execute();
  return rows.reverse().map(withSummary);
}
