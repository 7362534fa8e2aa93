import type { School } from '@school-wallet/contract';
import type { Slip } from '@school-wallet/contract/staff';
import type { Context } from '../../common/context';
import { found } from '../../common/errors';
import { issuePassword, type IssuedPassword } from '../auth/passwords';
import { notify } from '../notification/notify';
import { invitationNotice } from '../school/invitation';
import { addLinks, issueAccounts } from '../school/issuing';
import type { Guardian, Student } from './families';
import { newGuardiansOf, type Plan } from './plan';

/** With its hash, which later tells whether the password still stands. */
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
  context: Context,
  school: School,
  plan: Plan,
  passwords: IssuedPassword[],
): Promise<IssuedSlip[]> {
  const drafts = await Promise.all(
    peopleIn(plan).map(async (person, index) => {
      // There are too few only if an account was closed while they were being hashed.
      const temporary = passwords[index] ?? (await issuePassword());
      const admission_number = 'admission_number' in person ? person.admission_number : null;
      const role = admission_number === null ? ('guardian' as const) : ('student' as const);
      return {
        person,
        role,
        admission_number,
        full_name: person.full_name,
        phone: person.phone,
        temporary,
        hash: temporary.hash,
      };
    }),
  );
  const accounts = await issueAccounts(context, school.id, drafts);
  const issued = new Map(
    accounts.map((account) => [account.person, { id: account.id, wards: [] as string[] }]),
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

  for (const { guardian, student } of plan.links) issued.get(guardian)?.wards.push(student.full_name);
  return accounts.map(({ person, hash, id, account_id, password, role, full_name, admission_number }) => ({
    slip: {
      id,
      account_id,
      password,
      role,
      full_name,
      admission_number,
      wards: found(issued.get(person)).wards,
    },
    hash,
  }));
}
