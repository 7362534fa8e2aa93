import { firstName, type Period, type School } from '@school-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database/sql';
import { notify } from '../notification/notify';
import { describeChanges, type Change } from './changes';

/** Tells the guardians of every student who has a limit for this period, and notes it in each one's history. */
export async function announcePolicySwitch(
  context: Context,
  school: School,
  period: Period,
  allowed: boolean,
) {
  const students = await context.db
    .selectFrom('users')
    .innerJoin('spending_limits', 'student_id', 'users.id')
    .select(['users.id', 'full_name', `${period}_minor as limit`])
    .where('school_id', '=', school.id)
    .where(`${period}_minor`, 'is not', null)
    .execute();
  const affected = students.map(({ id, full_name, limit }) => {
    const change: Change = {
      kind: 'policy',
      period,
      from_minor: allowed ? null : limit,
      to_minor: allowed ? limit : null,
    };
    return { id, full_name, change };
  });

  await sql`
    insert into limit_changes (student_id, kind, period, from_minor, to_minor, actor_name, created_at)
    select student_id, kind, period, from_minor, to_minor, ${school.name}, ${context.clock.now()}
    from json_populate_recordset(null::limit_changes, ${asJson(affected.map(({ id, change }) => ({ student_id: id, ...change })))})
  `.execute(context.db);
  await notify(
    context,
    affected.map(({ id, full_name, change }) => ({
      to: { guardiansOf: id },
      kind: 'policy_changed',
      title: `${firstName(full_name)}'s ${period} limit is ${allowed ? 'back on' : 'off'}`,
      body: describeChanges(school.name, [change]),
      subject: { ward_id: id },
    })),
  );
}
