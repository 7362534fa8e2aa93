import type { ParsedInputOf, Role, School } from '@school-wallet/contract';
import type { Account, Slip, staffAccountApi } from '@school-wallet/contract/staff';
import { sql } from 'kysely';
import type { StaffCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { ApiError, found } from '../../common/errors';
import { isUniqueViolation } from '../../infrastructure/database/failures';
import type { IssuedPassword } from '../auth/passwords';
import { issueAccounts } from '../school/issuing';
import { currentBandOf } from '../wristband/bands';
import { managedAccount } from './directory';
import { linksOf } from './links';

type Draft = ParsedInputOf<typeof staffAccountApi.issue>['body'];
type Identity = ParsedInputOf<typeof staffAccountApi.correct>['body'];

export async function describeAccount(context: Context, staff: StaffCaller, id: string) {
  const account = await managedAccount(context, staff, id);
  const { wristband } = await context.db
    .selectNoFrom(currentBandOf(sql.val(id)).as('wristband'))
    .executeTakeFirstOrThrow();
  return { ...account, wristband, links: await linksOf(context, staff, account) };
}

async function saveIdentity<T>(
  role: Role,
  { admission_number }: Identity,
  save: () => Promise<T>,
): Promise<T> {
  const refusal = (message: string) => new ApiError('not_possible', message, { field: 'admission_number' });
  if (role === 'guardian' && admission_number) throw refusal('Only a student has an admission number.');
  return save().catch((error: unknown) => {
    throw isUniqueViolation(error) ? refusal('Another student already has this admission number.') : error;
  });
}

export async function issueAccount(
  context: Context,
  school: School,
  draft: Draft,
  temporary: IssuedPassword,
): Promise<Slip> {
  const { role, full_name, phone = null, admission_number = null } = draft;
  const [issued] = await saveIdentity(role, draft, () =>
    issueAccounts(context, school.id, [{ role, full_name, phone, admission_number, temporary }]),
  );
  const { id, account_id, password } = found(issued);
  return { id, account_id, password, role, full_name, admission_number, wards: [] };
}

export async function correctIdentity({ db }: Context, account: Account, identity: Identity): Promise<void> {
  await saveIdentity(account.role, identity, () =>
    db.updateTable('users').set(identity).where('id', '=', account.id).execute(),
  );
}
