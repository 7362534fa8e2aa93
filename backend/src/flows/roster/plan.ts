import type { ClassChange } from '../../domain/account/classes';
import type { Student, Tie } from './families';
import { reportOn, type Findings } from './findings';
import type { Guardian } from './guardians';
import type { Known, KnownAccount } from './known';
import { earlierLink, findAccount } from './matching';
import { nameKey, oneHoldsTheOther, ownWords, spellingKey } from './names';
import { eachInTurns } from './turns';

interface NewLink extends Tie {
  student: Student;
  /** Absent for someone whose account is yet to be issued. */
  studentId?: string;
  guardianId?: string;
  status: 'active' | 'invited';
}

/** What importing a roster would do to the school as it is now. It changes classes, and otherwise only adds. */
export interface Plan extends Findings {
  students: Student[];
  links: NewLink[];
  classes: ClassChange[];
}

export const nameOf = (guardian: Guardian) => guardian.full_name || `Account ${guardian.accountId}`;

function planNewStudent(plan: Plan, known: Known, student: Student): void {
  plan.students.push(student);
  const account = known.lookalike(student);
  if (!account) return;
  reportOn(plan, student.place).note(
    'second_account',
    `${student.full_name} seems to have an account already: ${account.full_name}, ${account.account_id}. If it is theirs, give it the admission number ${student.admission_number} before importing, or they get a second one.`,
  );
}

/** Answers whether the account is this student's, and open. */
function planKnownStudent(plan: Plan, account: KnownAccount, student: Student): boolean {
  const { admission_number, full_name } = student;
  const report = reportOn(plan, student.place);
  const renamed = account.full_name !== full_name && nameKey(account.full_name) !== nameKey(full_name);
  if (renamed && !oneHoldsTheOther(ownWords(account.full_name), ownWords(full_name))) {
    report.problem(
      `Admission number ${admission_number} already belongs to ${account.full_name}, not ${full_name}.`,
    );
    return false;
  }
  if (account.closed_at) {
    report.note('kept', `${full_name}'s account is closed, and stays closed.`);
    return false;
  }
  if (renamed)
    report.note(
      'kept',
      `${full_name}'s account keeps the name ${account.full_name}. Correct it on their page.`,
    );
  if (student.class && student.class !== account.class) {
    plan.classes.push({ id: account.id, class: student.class });
    const change = account.class ? `moves from ${account.class} to` : 'is put in';
    report.note('new_class', `${full_name} ${change} ${student.class}.`);
  }
  return true;
}

function whatIsKept(
  link: KnownAccount & { status: string },
  { guardian }: Tie,
  student: Student,
  schoolId: string,
) {
  if (link.closed_at) return 'account is closed, and stays closed';
  if (link.status === 'removed') return `link to ${student.full_name} was removed, and stays removed`;
  if (link.school_id !== schoolId || !guardian.phone || link.phone === guardian.phone) return undefined;
  return link.phone
    ? 'account has another phone number, which is kept'
    : 'account has no phone number. Add it under Sign-in help';
}

export async function planImport(known: Known, schoolId: string, students: Student[]): Promise<Plan> {
  const plan: Plan = { students: [], links: [], classes: [], problems: [], notes: [] };
  const recognised = new Map<Guardian, KnownAccount>();
  const wanted: Omit<NewLink, 'status'>[] = [];

  await eachInTurns(students, (student) => {
    const account = known.student(student);
    if (!account) planNewStudent(plan, known, student);
    else if (!planKnownStudent(plan, account, student)) return;

    for (const tie of student.ties) {
      const earlier = account && earlierLink(known, account.id, tie);
      if (!earlier) {
        wanted.push({ ...tie, student, studentId: account?.id });
        continue;
      }
      const kept = whatIsKept(earlier.link, tie, student, schoolId);
      if (kept) reportOn(plan, tie.place).note('kept', `${nameOf(tie.guardian)}'s ${kept}.`);
      if (earlier.isCertain && !earlier.link.closed_at) recognised.set(tie.guardian, earlier.link);
    }
  });

  // Two of a student's guardians may turn out to have one account, as when only one is given by its ID.
  const planned = new Set<string>();
  await eachInTurns(wanted, (link) => {
    const { guardian, written, student, studentId } = link;
    const report = reportOn(plan, link.place);
    const account = findAccount(known, link) ?? recognised.get(guardian);
    if (typeof account === 'string') return report.problem(account);
    if (!account) return void plan.links.push({ ...link, status: 'active' });

    const pair = `${account.id} ${student.admission_number}`;
    if (planned.has(pair) || (studentId && known.linksOf(studentId).some(({ id }) => id === account.id)))
      return;
    planned.add(pair);
    const isOurs = account.school_id === schoolId;
    plan.links.push({ ...link, guardianId: account.id, status: isOurs ? 'active' : 'invited' });
    if (isOurs && !guardian.accountId && spellingKey(account.full_name) !== spellingKey(written)) {
      report.note(
        'merge',
        `"${written}" is taken to be "${account.full_name}", who has the account ${account.account_id}.`,
      );
    }
  });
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
