import { limitInForce, type Period, type School, type SchoolPolicy } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/sql';
import { notify } from '../notification/notify';
import { describeChanges, type Change } from './changes';
import { withdrawExtrasOf } from './extras';

const limitUnder = (policy: SchoolPolicy, period: Period, limitMinor: number | null) =>
  limitInForce({
    limitMinor,
    allowed: policy[`allow_${period}`],
    defaultMinor: policy[`default_${period}_minor`],
  });

/** Tells the guardians of every student whose limit in force has changed, and notes it in each one's history. */
export async function applyPolicyChange(
  context: Context,
  school: School,
  period: Period,
  { before, after }: { before: SchoolPolicy; after: SchoolPolicy },
) {
  const { db, clock } = context;
  const switched = before[`allow_${period}`] !== after[`allow_${period}`];
  const newDefault = after[`default_${period}_minor`];
  if (!switched && before[`default_${period}_minor`] === newDefault) return;

  const students = await db
    .selectFrom('users')
    .leftJoin('spending_limits', 'student_id', 'users.id')
    .select(['users.id', 'full_name', `${period}_minor as own`])
    .where('school_id', '=', school.id)
    .where('role', '=', 'student')
    .where('closed_at', 'is', null)
    .execute();
  if (newDefault === null) {
    const leftWithNoLimit = students.filter(({ own }) => own === null).map(({ id }) => id);
    await withdrawExtrasOf(context, leftWithNoLimit, period, clock.now());
  }

  const affected = students.flatMap(({ id, full_name, own }) => {
    const [from_minor, to_minor] = [limitUnder(before, period, own), limitUnder(after, period, own)];
    const change: Change = { kind: switched ? 'policy' : 'limit', period, from_minor, to_minor };
    return from_minor === to_minor ? [] : { id, full_name, change };
  });
  await sql`
    insert into limit_changes (student_id, kind, period, from_minor, to_minor, actor_name, created_at)
    select student_id, kind, period, from_minor, to_minor, ${school.name}, ${clock.now()}
    from json_populate_recordset(null::limit_changes, ${asJson(affected.map(({ id, change }) => ({ student_id: id, ...change })))})
  `.execute(db);
  const happened = switched ? (after[`allow_${period}`] ? 'is back on' : 'is off') : 'changed';
  await notify(
    context,
    affected.map(({ id, full_name, change }) => ({
      to: { guardiansOf: id },
      kind: 'policy_changed',
      title: `${full_name}'s ${period} limit ${happened}`,
      body: describeChanges(school.name, [change]),
      subject: { ward_id: id },
    })),
  );
}
