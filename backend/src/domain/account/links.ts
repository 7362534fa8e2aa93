import { type ParsedInputOf } from '@school-wallet/contract';
import type { Account, LinkedPerson, staffAccountApi } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { UserCaller } from '../../platform/callers';
import type { Context, TransactionContext } from '../../platform/context';
import { asJson } from '../../platform/database/sql';
import { ApiError, found } from '../../platform/errors';
import { notify, type Notice } from '../notification/notify';

export async function linkGuardian(
  context: TransactionContext,
  student: Account,
  { account_id, relationship }: ParsedInputOf<typeof staffAccountApi.link>['body'],
): Promise<Pick<LinkedPerson, 'status'>> {
  if (student.role !== 'student')
    throw new ApiError('not_possible', 'Only a student can be given a guardian.');
  const guardian = await context.db
    .selectFrom('users')
    .select(['id', 'school_id'])
    .where('account_id', '=', account_id)
    .where('role', '=', 'guardian')
    .where('closed_at', 'is', null)
    .forShare()
    .executeTakeFirst();
  if (!guardian) throw new ApiError('not_found', 'No guardian has that account ID.', { field: 'account_id' });

  const earlier = await context.db
    .selectFrom('guardian_links')
    .select('status')
    .where('guardian_id', '=', guardian.id)
    .where('student_id', '=', student.id)
    .forUpdate()
    .executeTakeFirst();
  const status =
    guardian.school_id === student.school_id || earlier?.status === 'active' ? 'active' : 'invited';
  await context.db
    .insertInto('guardian_links')
    .values({ guardian_id: guardian.id, student_id: student.id, relationship, status })
    .onConflict((conflict) =>
      conflict.columns(['guardian_id', 'student_id']).doUpdateSet({ relationship, status }),
    )
    .execute();
  if (status === 'invited' && earlier?.status !== 'invited') {
    await notify(context, invitationNotice(guardian.id, student.full_name, student.school_name));
  }
  return { status };
}

export async function unlinkGuardian({ db }: Context, student: Account, guardianId: string): Promise<void> {
  found(
    await db
      .updateTable('guardian_links')
      .set({ status: 'removed' })
      .where('student_id', '=', student.id)
      .where('guardian_id', '=', guardianId)
      .returning('status')
      .executeTakeFirst(),
  );
}

/** For a guardian who is asked to take a ward of another school. */
export function invitationNotice(guardianId: string, wardName: string, schoolName: string): Notice {
  return {
    to: { user: guardianId },
    kind: 'ward_invitation',
    title: `Is ${wardName} your ward?`,
    body: `${schoolName} would like to link ${wardName} to your account. Accept or decline on Home.`,
    subject: {},
  };
}

export interface LinkDraft {
  guardian_id: string;
  student_id: string;
  relationship: string;
  status: 'invited' | 'active';
}

/** A pair that already has a link, even a removed one, is left as it is. */
export async function addLinks({ db }: Context, links: LinkDraft[]): Promise<void> {
  await sql`
    insert into guardian_links (guardian_id, student_id, relationship, status)
    select guardian_id, student_id, relationship, status
    from json_to_recordset(${asJson(links)}) as link(guardian_id uuid, student_id uuid, relationship text, status text)
    on conflict do nothing`.execute(db);
}

export async function answerInvitation(
  { db }: Context,
  guardian: UserCaller,
  wardId: string,
  accept: boolean,
) {
  found(
    await db
      .updateTable('guardian_links')
      .set({ status: accept ? 'active' : 'removed' })
      .where('guardian_id', '=', guardian.id)
      .where('student_id', '=', wardId)
      .where('status', '=', 'invited')
      .returning('status')
      .executeTakeFirst(),
  );
}

/** Removes every link of a student or a guardian. */
export async function removeLinksOf({ db }: Context, user: Pick<Account, 'id' | 'role'>): Promise<void> {
  await db
    .updateTable('guardian_links')
    .set({ status: 'removed' })
    .where(user.role === 'student' ? 'student_id' : 'guardian_id', '=', user.id)
    .execute();
}

export async function hasWardAtAnotherSchool({ db }: Context, guardian: Account): Promise<boolean> {
  const ward = await db
    .selectFrom('guardian_links')
    .innerJoin('users', 'users.id', 'student_id')
    .select('student_id')
    .where('guardian_id', '=', guardian.id)
    .where('active', '=', true)
    .where('users.school_id', '<>', guardian.school_id)
    .executeTakeFirst();
  return ward !== undefined;
}
