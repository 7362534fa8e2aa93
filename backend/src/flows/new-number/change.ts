import type { Account } from '@school-wallet/contract/staff';
import { lockBorrowersOf, nextNumberFor } from '../../domain/account/borrowed-numbers';
import { warnOwner } from '../../domain/account/owner-warning';
import { setPhone } from '../../domain/account/users';
import { endAccess } from '../../domain/auth/end-access';
import { cancelWaitingSms } from '../../domain/notification/sms-outbox';
import { forgetNumber } from '../../domain/topup/saved-numbers';
import type { TransactionContext } from '../../platform/context';

type Person = Pick<Account, 'id' | 'account_id' | 'full_name' | 'phone'>;

/** The old SIM may be in a stranger's hands, so nothing more goes to it but the news of this change. */
async function giveNumber(context: TransactionContext, person: Person, phone: string | null): Promise<void> {
  if (phone === person.phone) return;
  await setPhone(context, person.id, phone);
  await endAccess(context, person);
  await cancelWaitingSms(context, person.id);
  if (person.phone) await forgetNumber(context, person.id, person.phone);
  await warnOwner(context, person, 'phone_changed', 'changed the phone number');
  await warnOwner(context, { ...person, phone }, 'phone_changed', 'made this the phone number');
}

/** The caller must have called `lockFamilies`, and locked the account. */
export async function changePhone(
  context: TransactionContext,
  account: Account,
  phone: string | null,
): Promise<void> {
  const borrowers = await lockBorrowersOf(context, account.id);
  await giveNumber(context, account, phone);
  for (const student of borrowers) {
    // A school whose invitation the guardian has not accepted does not learn the new number.
    await giveNumber(
      context,
      student,
      student.active && phone ? phone : await nextNumberFor(context, student),
    );
  }
}

/**
 * Runs `unlink`, which ends some of a guardian's links, and moves those students off that guardian's number. The
 * caller must have called `lockFamilies`.
 */
export async function takingNumberBack(
  context: TransactionContext,
  guardianId: string,
  unlink: () => Promise<void>,
): Promise<void> {
  const before = await lockBorrowersOf(context, guardianId);
  await unlink();
  const after = await lockBorrowersOf(context, guardianId);
  for (const student of before.filter(({ id }) => !after.some((still) => still.id === id)))
    await giveNumber(context, student, await nextNumberFor(context, student));
}
