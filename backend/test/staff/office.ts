import { accountApi, notificationApi, supportApi } from '@school-wallet/contract';
import { staffAccountApi, staffWalletApi } from '@school-wallet/contract/staff';
import { hashPassword } from '../../src/domain/auth/passwords';
import { createStaff } from '../../src/domain/account/staff';
import { PASSWORD, staffAt } from '../support/school';

/** The input of a call about one account, school, merchant, ticket or top-up. */
export const about = ({ id }, body = undefined, rest = {}) => ({ params: { id }, body, ...rest });

export async function supportOf(backend) {
  const username = `support-${crypto.randomUUID()}`;
  const password_hash = await hashPassword(PASSWORD);
  await createStaff(backend.context, { username, role: 'support', school_id: null, password_hash });
  return staffAt(backend.url, { username, password: PASSWORD });
}

export const link = (staff, ward, guardian) =>
  staff.call(staffAccountApi.link, about(ward, { account_id: guardian.account_id, relationship: 'aunt' }));

/** Links a guardian to a ward of a school that did not issue their account. */
export async function linkAcross(school, guardian) {
  await link(school.staff, school.ward, guardian);
  await guardian.ok(accountApi.answerInvitation, about(school.ward, { accept: true }));
}

export const payOut = (staff, person, amount_minor, rest = {}) =>
  staff.call(staffWalletApi.payOut, about(person, { amount_minor, reason: 'Left the school' }, rest));

export const reverse = (staff, person, reference, rest = {}) =>
  staff.call(staffWalletApi.reverse, about(person, { reference, reason: 'Charged twice' }, rest));

export const openTicket = (user, txn_reference = undefined) =>
  user.ok(supportApi.open, {
    body: { subject: 'Where is my top-up?', category: 'payment', message: 'Please help.', txn_reference },
  });

export const inboxOf = async (user) => (await user.ok(notificationApi.list)).items;
