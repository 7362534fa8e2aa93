import type { RowMessage } from '@school-wallet/contract/staff';
import { nameKey } from './cells';
import type { Guardian, Student, Tie } from './families';
import type { Known, KnownAccount } from './known';

export interface NewLink extends Tie {
  student: Student;
  /** Absent for someone whose account is yet to be issued. */
  studentId?: string;
  guardianId?: string;
  status: 'active' | 'invited';
}

/** What importing a roster would do to the school as it is now. It only ever adds. */
export interface Plan {
  students: Student[];
  links: NewLink[];
  problems: RowMessage[];
  notes: RowMessage[];
}

export const nameOf = (guardian: Guardian) => guardian.full_name || `Account ${guardian.accountId}`;
const sameName = (a: { full_name: string }, b: { full_name: string }) =>
  nameKey(a.full_name) === nameKey(b.full_name);

/** The link that this row already has, even if the guardian's phone has changed since or their account is closed. */
function earlierLink(known: Known, studentId: string, guardian: Guardian) {
  const links = known.guardiansOf(studentId);
  if (guardian.accountId) return links.find((link) => link.account_id === guardian.accountId);
  const namesakes = links.filter((link) => sameName(link, guardian));
  // A removed guardian is also matched by phone, so that another spelling of their name cannot bring them back.
  const removed = links.find((link) => link.status === 'removed' && link.phone === guardian.phone);
  return namesakes.find((link) => link.phone === guardian.phone) ?? namesakes[0] ?? removed;
}

/**
 * The guardian's existing account, or a problem to report. Another school's guardian is found only by account
 * ID, and the messages give away nothing about their account.
 */
function findAccount(known: Known, guardian: Guardian): KnownAccount | string | undefined {
  if (!guardian.accountId) return known.guardianCalled(guardian.full_name, guardian.phone);
  const account = known.guardianWithId(guardian.accountId);
  if (!account || account.closed_at) return `No guardian has the account ID ${guardian.accountId}.`;
  const someoneElse = guardian.full_name && !sameName(account, guardian) && account.phone !== guardian.phone;
  return someoneElse
    ? `Account ID ${guardian.accountId} has neither this guardian's name nor their phone.`
    : account;
}

export function planImport(known: Known, schoolId: string, students: Student[]): Plan {
  const plan: Plan = { students: [], links: [], problems: [], notes: [] };
  const recognised = new Map<Guardian, KnownAccount>();
  const wanted: Omit<NewLink, 'status'>[] = [];

  for (const student of students) {
    const { place, admission_number, full_name } = student;
    const account = known.student(student);
    if (!account) {
      plan.students.push(student);
    } else if (!sameName(account, student)) {
      plan.problems.push({
        ...place,
        message: `Admission number ${admission_number} already belongs to ${account.full_name}, not ${full_name}.`,
      });
      continue;
    } else if (account.closed_at) {
      plan.notes.push({ ...place, message: `${full_name}'s account is closed, and stays closed.` });
      continue;
    }

    for (const tie of student.ties) {
      const { guardian } = tie;
      const link = account && earlierLink(known, account.id, guardian);
      if (!link) {
        wanted.push({ ...tie, student, studentId: account?.id });
        continue;
      }
      const note = (message: string) => plan.notes.push({ ...tie.place, message });
      if (link.closed_at) note(`${nameOf(guardian)}'s account is closed, and stays closed.`);
      else if (link.status === 'removed')
        note(`${nameOf(guardian)}'s link to ${full_name} was removed, and stays removed.`);
      else if (link.school_id === schoolId && guardian.phone && link.phone !== guardian.phone) {
        note(`${nameOf(guardian)}'s account has another phone number, which is kept.`);
      }
      if (!link.closed_at && sameName(link, guardian)) recognised.set(guardian, link);
    }
  }

  for (const link of wanted) {
    const account = findAccount(known, link.guardian) ?? recognised.get(link.guardian);
    if (typeof account === 'string') {
      plan.problems.push({ ...link.place, message: account });
    } else if (!link.studentId || !known.guardiansOf(link.studentId).some(({ id }) => id === account?.id)) {
      const status = !account || account.school_id === schoolId ? 'active' : 'invited';
      plan.links.push({ ...link, guardianId: account?.id, status });
    }
  }
  return plan;
}

/** Links that would give someone a student who already has an account, and perhaps money. */
export const additionsOf = (plan: Plan) => plan.links.filter((link) => link.studentId);

export const withoutAdditions = (plan: Plan): Plan => ({
  ...plan,
  links: plan.links.filter((link) => !link.studentId),
});

export const newGuardiansOf = (plan: Plan) => [
  ...new Set(plan.links.filter((link) => !link.guardianId).map((link) => link.guardian)),
];
