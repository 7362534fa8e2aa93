import type { accountApi, ParsedInputOf, Role } from '@school-wallet/contract';
import type { Account, staffAccountApi } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { UserCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { isUniqueViolation } from '../../platform/database/failures';
import { asJson } from '../../platform/database/sql';
import { ApiError } from '../../platform/errors';
import { readableCode } from '../../platform/random';
import { temporaryPasswordLapse } from './credentials';

export interface NewUser {
  id: string;
  account_id: string;
  role: Role;
  full_name: string;
  phone: string | null;
  admission_number?: string | null;
  class?: string | null;
  /** The hash of their temporary password. */
  password_hash: string;
}

export async function addUsers({ db, clock }: Context, schoolId: string, users: NewUser[]): Promise<void> {
  const now = clock.now();
  await sql`
    insert into users (id, account_id, role, full_name, phone, admission_number, class, password_hash,
      must_change_password, temporary_password_lapses_at, school_id, created_at)
    select id, account_id, role, full_name, phone, admission_number, class, password_hash,
      true, ${temporaryPasswordLapse(now)}, ${schoolId}, ${now}
    from json_populate_recordset(null::users, ${asJson(users)})`.execute(db);
}

type Identity = ParsedInputOf<typeof staffAccountApi.correct>['body'];

/** Runs `save`, and turns a bad admission number into a message for the clerk. */
export async function saveIdentity<T>(role: Role, identity: Identity, save: () => Promise<T>): Promise<T> {
  const refusal = (message: string) => new ApiError('not_possible', message, { field: 'admission_number' });
  if (role === 'guardian' && identity.class)
    throw new ApiError('not_possible', 'Only a student has a class.', { field: 'class' });
  if (role === 'guardian' && identity.admission_number)
    throw refusal('Only a student has an admission number.');
  return save().catch((error: unknown) => {
    throw isUniqueViolation(error) ? refusal('Another student already has this admission number.') : error;
  });
}

export async function correctIdentity({ db }: Context, account: Account, identity: Identity): Promise<void> {
  if (Object.keys(identity).length === 0) return;
  await saveIdentity(account.role, identity, () =>
    db.updateTable('users').set(identity).where('id', '=', account.id).execute(),
  );
}

export async function setAlerts(
  { db }: Context,
  user: UserCaller,
  alerts: ParsedInputOf<typeof accountApi.updateMe>['body'],
) {
  if (Object.keys(alerts).length > 0)
    await db.updateTable('users').set(alerts).where('id', '=', user.id).execute();
}

export const newAccountId = () => readableCode(10);

export async function giveNewAccountId({ db }: Context, userId: string): Promise<void> {
  await db.updateTable('users').set({ account_id: newAccountId() }).where('id', '=', userId).execute();
}

export async function setPhone({ db }: Context, userId: string, phone: string | null): Promise<void> {
  await db.updateTable('users').set({ phone }).where('id', '=', userId).execute();
}

export async function markClosed({ db, clock }: Context, userId: string): Promise<void> {
  await db.updateTable('users').set({ closed_at: clock.now() }).where('id', '=', userId).execute();
}
