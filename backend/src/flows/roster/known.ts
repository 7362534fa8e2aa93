import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import { nameKey } from './cells';
import { personKey, type Student } from './families';

const ACCOUNT_COLUMNS = [
  'id',
  'account_id',
  'role',
  'full_name',
  'phone',
  'school_id',
  'admission_number',
  'closed_at',
] as const;

const withoutZeros = (admissionNumber: string) => admissionNumber.toUpperCase().replace(/^0+/, '');

/** The accounts and links that a roster could be speaking of. */
export async function loadKnown({ db }: Context, schoolId: string, students: Student[]) {
  const accountIds = students.flatMap(({ ties }) => ties.flatMap(({ guardian }) => guardian.accountId ?? []));
  const accounts = db.selectFrom('users').select(ACCOUNT_COLUMNS);
  const own = await accounts.where('school_id', '=', schoolId).orderBy('created_at').orderBy('id').execute();
  const named = await accounts
    .where('account_id', '=', anyOf(accountIds))
    .where('role', '=', 'guardian')
    .execute();
  const links = await db
    .selectFrom('guardian_links')
    .innerJoin('users as student', 'student.id', 'student_id')
    .innerJoin('users as guardian', 'guardian.id', 'guardian_id')
    .select(['student_id', 'status'])
    .select(ACCOUNT_COLUMNS.map((column) => `guardian.${column}` as const))
    .where('student.school_id', '=', schoolId)
    .execute();

  const enrolled = own.filter((account) => account.role === 'student' && account.admission_number);
  const byNumber = new Map(enrolled.map((account) => [account.admission_number?.toUpperCase(), account]));
  const looseKey = (number: string | null, name: string) => `${withoutZeros(number ?? '')} ${nameKey(name)}`;
  const byLooseNumber = new Map(
    enrolled.map((account) => [looseKey(account.admission_number, account.full_name), account]),
  );
  const openGuardians = own.filter((account) => account.role === 'guardian' && !account.closed_at);
  const byPerson = new Map(
    openGuardians.toReversed().map((account) => [personKey(account.full_name, account.phone), account]),
  );
  const byAccountId = new Map(named.map((account) => [account.account_id, account]));
  const linksByStudent = new Map<string, typeof links>();
  for (const link of links)
    linksByStudent.set(link.student_id, [...(linksByStudent.get(link.student_id) ?? []), link]);

  return {
    /** A spreadsheet may have dropped an admission number's leading zeros since the last import. */
    student: ({ admission_number, full_name }: Student) =>
      byNumber.get(admission_number.toUpperCase()) ??
      byLooseNumber.get(looseKey(admission_number, full_name)),
    guardianCalled: (name: string, phone: string | null) => byPerson.get(personKey(name, phone)),
    guardianWithId: (accountId: string) => byAccountId.get(accountId),
    /** Removed links and closed guardians included. */
    guardiansOf: (studentId: string) => linksByStudent.get(studentId) ?? [],
  };
}

export type Known = Awaited<ReturnType<typeof loadKnown>>;
export type KnownAccount = NonNullable<ReturnType<Known['guardianWithId']>>;
