import type { School } from '@school-wallet/contract';
import type { Slip } from '@school-wallet/contract/staff';
import { addLinks, invitationNotice } from '../../domain/account/links';
import { issuePassword, type IssuedPassword } from '../../domain/auth/passwords';
import { notify } from '../../domain/notification/notify';
import type { TransactionContext } from '../../platform/context';
import { found } from '../../platform/errors';
import { issueAccounts } from '../issuing/issue';
import type { Student } from './families';
import type { Guardian } from './guardians';
import { newGuardiansOf, type Plan } from './plan';

/** A slip and its password's hash. Comparing that with the account's later shows whether the slip still works. */
export interface IssuedSlip {
  slip: Slip;
  hash: string;
}

/** Each student is followed by their new guardians, so that a family's slips come off the printer together. */
function peopleIn(plan: Plan): (Student | Guardian)[] {
  const guardians = new Set(newGuardiansOf(plan));
  const families = plan.students.flatMap((student) => [
    student,
    ...student.ties.map((tie) => tie.guardian).filter((guardian) => guardians.has(guardian)),
  ]);
  return [...new Set([...families, ...guardians])];
}

/** Carries out a plan inside a transaction, with passwords that were hashed before it. */
export async function issuePlan(
  context: TransactionContext,
  school: School,
  plan: Plan,
  passwords: IssuedPassword[],
): Promise<IssuedSlip[]> {
  const drafts = await Promise.all(
    peopleIn(plan).map(async (person, index) => {
      // A password can be missing only if an account was closed during the hashing, so that one more is needed.
      const temporary = passwords[index] ?? (await issuePassword());
      const admission_number = 'admission_number' in person ? person.admission_number : null;
      const role = admission_number === null ? ('guardian' as const) : ('student' as const);
      return {
        person,
        role,
        admission_number,
        full_name: person.full_name,
        phone: person.phone,
        class: 'class' in person ? person.class : null,
        temporary,
        hash: temporary.hash,
      };
    }),
  );
  const accounts = await issueAccounts(context, school.id, drafts);
  const issued = new Map(
    accounts.map((account) => [account.person, { id: account.id, wards: [] as Student[] }]),
  );

  const links = plan.links.map(({ student, guardian, studentId, guardianId, relationship, status }) => ({
    student_id: studentId ?? found(issued.get(student)).id,
    guardian_id: guardianId ?? found(issued.get(guardian)).id,
    relationship,
    status,
    ward: student.full_name,
  }));
  await addLinks(context, links);
  const invited = links.filter((link) => link.status === 'invited');
  await notify(
    context,
    invited.map((link) => invitationNotice(link.guardian_id, link.ward, school.name)),
  );

  for (const { guardian, student } of plan.links) issued.get(guardian)?.wards.push(student);
  return accounts.map(({ person, hash, wallet_id, phone, ...account }) => {
    const { wards } = found(issued.get(person));
    const names = wards.map((ward) => ward.full_name);
    return { slip: { ...account, class: (wards[0] ?? account).class, wards: names }, hash };
  });
}
