import { randomUUID } from 'node:crypto';
import type { ParsedInputOf, Role, School } from '@school-wallet/contract';
import type { Slip, staffAccountApi } from '@school-wallet/contract/staff';
import { addUsers, newAccountId, saveIdentity, type NewUser } from '../../domain/account/users';
import type { IssuedPassword } from '../../domain/auth/passwords';
import { openWallets } from '../../domain/ledger/wallets';
import type { TransactionContext } from '../../platform/context';
import { found } from '../../platform/errors';

export interface AccountDraft {
  role: Role;
  full_name: string;
  phone: string | null;
  admission_number?: string | null;
  class?: string | null;
  /** From `issuePassword`. That is slow, so call it before opening the transaction. */
  temporary: IssuedPassword;
}

export type IssuedAccount<Draft extends AccountDraft> = Omit<Draft, 'temporary'> & {
  id: string;
  account_id: string;
  wallet_id: string;
  password: string;
};

/** Makes any number of accounts, each with an empty wallet, and answers them in the order given. */
export async function issueAccounts<Draft extends AccountDraft>(
  context: TransactionContext,
  schoolId: string,
  drafts: Draft[],
) {
  const made = drafts.map(({ temporary, ...draft }) => {
    const [id, account_id] = [randomUUID(), newAccountId()];
    const { role, full_name, phone, admission_number } = draft;
    const user: NewUser = {
      id,
      account_id,
      role,
      full_name,
      phone,
      admission_number,
      class: draft.class,
      password_hash: temporary.hash,
    };
    const account: IssuedAccount<Draft> = {
      ...draft,
      id,
      account_id,
      wallet_id: randomUUID(),
      password: temporary.password,
    };
    return { user, account };
  });
  await addUsers(
    context,
    schoolId,
    made.map(({ user }) => user),
  );
  await openWallets(
    context,
    made.map(({ account }) => ({ id: account.wallet_id, owner_id: account.id })),
  );
  return made.map(({ account }) => account);
}

type TypedAccount = ParsedInputOf<typeof staffAccountApi.issue>['body'];

export async function issueAccount(
  context: TransactionContext,
  school: School,
  draft: TypedAccount,
  temporary: IssuedPassword,
): Promise<Slip> {
  const person = { phone: null, admission_number: null, class: null, ...draft };
  const [issued] = await saveIdentity(draft.role, draft, () =>
    issueAccounts(context, school.id, [{ ...person, temporary }]),
  );
  const { id, account_id, password } = found(issued);
  return { ...person, id, account_id, password, wards: [] };
}
