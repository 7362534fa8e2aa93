import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/database/sql';
import type { Student } from './families';
import { nameKey, oneHoldsTheOther, ownWords } from './names';
import { groupInTurns } from './turns';

const ACCOUNT_COLUMNS = [
  'id',
  'account_id',
  'role',
  'full_name',
  'phone',
  'school_id',
  'admission_number',
  'class',
  'closed_at',
] as const;

const withoutZeros = (admissionNumber: string) => admissionNumber.toUpperCase().replace(/^0+/, '');

const withoutMarks = (admissionNumber: string) =>
  admissionNumber.toUpperCase().replace(/(?<!\d)0+|[^A-Z\d]/g, '');
const personKey = (name: string, phone: string | null) => `${phone} ${nameKey(name)}`;

const MOST_WORDS_PAIRED = 6;
/** Two names share one of these if they share two words, or are the same single word. */
function wordPairs(words: string[]): string[] {
  if (words.length < 2) return words;
  const some = words.slice(0, MOST_WORDS_PAIRED);
  return some.flatMap((word, index) => some.slice(index + 1).map((later) => `${word} ${later}`));
}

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
    .select(['student_id', 'status', 'relationship'])
    .select(ACCOUNT_COLUMNS.map((column) => `guardian.${column}` as const))
    .where('student.school_id', '=', schoolId)
    .execute();

  const enrolled = own.filter((account) => account.role === 'student');
  const byNumber = await groupInTurns(enrolled, ({ admission_number }) =>
    admission_number ? [withoutZeros(admission_number)] : [],
  );
  const open = enrolled.filter((account) => !account.closed_at);
  // A numbered account can be a student's only if its number differs in no more than dashes, spaces and zeros.
  const byLikeness = await groupInTurns(open, ({ admission_number, full_name }) =>
    admission_number ? [`#${withoutMarks(admission_number)}`] : wordPairs(ownWords(full_name)),
  );
  const byPerson = await groupInTurns(own, ({ role, closed_at, full_name, phone }) =>
    role === 'guardian' && !closed_at && phone ? [personKey(full_name, phone)] : [],
  );
  const byAccountId = new Map(named.map((account) => [account.account_id, account]));
  const linksByPerson = await groupInTurns(links, (link) => [link.student_id, link.id]);

  return {
    /** A spreadsheet may have dropped an admission number's leading zeros since the last import. */
    student({ admission_number, full_name }: Student) {
      const alike = byNumber.get(withoutZeros(admission_number)) ?? [];
      return (
        alike.find((account) => account.admission_number?.toUpperCase() === admission_number.toUpperCase()) ??
        alike.find((account) => nameKey(account.full_name) === nameKey(full_name))
      );
    },
    /** An account that may be this student's, though it does not have their admission number. */
    lookalike({ admission_number, full_name }: Student) {
      const words = ownWords(full_name);
      return [`#${withoutMarks(admission_number)}`, ...wordPairs(words)]
        .flatMap((key) => byLikeness.get(key) ?? [])
        .find((account) => oneHoldsTheOther(ownWords(account.full_name), words));
    },
    /** The school's open guardians on this phone, under any spelling of this name. The oldest is first. */
    guardiansCalled: (name: string, phone: string | null) => byPerson.get(personKey(name, phone)) ?? [],
    guardianWithId: (accountId: string) => byAccountId.get(accountId),
    /** A student's or a guardian's links, each with its guardian. Removed links and closed guardians included. */
    linksOf: (id: string) => linksByPerson.get(id) ?? [],
  };
}

export type Known = Awaited<ReturnType<typeof loadKnown>>;
export type KnownAccount = NonNullable<ReturnType<Known['guardianWithId']>>;
