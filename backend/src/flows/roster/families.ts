import type { RowMessage } from '@school-wallet/contract/staff';
import { nameKey } from './cells';
import type { Entry, Place } from './entries';

/** One object for each person, shared by all their rows. */
export interface Guardian {
  place: Place;
  full_name: string;
  phone: string | null;
  accountId: string | null;
}

export interface Tie {
  place: Place;
  guardian: Guardian;
  relationship: string;
}

export interface Student {
  place: Place;
  admission_number: string;
  full_name: string;
  phone: string | null;
  ties: Tie[];
}

export const personKey = (name: string, phone: string | null) => `${phone} ${nameKey(name)}`;

const describePlace = ({ row, sheet }: Place) => (sheet ? `row ${row} of "${sheet}"` : `row ${row}`);

/** Answers each row's guardian. An account ID on one of a person's rows holds for their other rows too. */
function gatherGuardians(entries: Entry[], problems: RowMessage[]): Map<Entry, Guardian> {
  const known = new Map<string, Guardian>();
  const guardians = new Map<Entry, Guardian>();
  const withIdsFirst = entries.toSorted(
    (a, b) => Number(!a.guardian_account_id) - Number(!b.guardian_account_id),
  );
  for (const entry of withIdsFirst) {
    const { place, guardian_name: full_name } = entry;
    const [phone, accountId] = [entry.guardian_phone || null, entry.guardian_account_id || null];
    const person = full_name && phone ? personKey(full_name, phone) : undefined;
    const guardian = known.get(accountId ?? person ?? '') ?? { place, full_name, phone, accountId };
    const namesake = person && known.get(person);
    const differs =
      guardian.phone &&
      phone &&
      guardian.phone !== phone &&
      full_name &&
      guardian.full_name &&
      nameKey(guardian.full_name) !== nameKey(full_name);
    if (namesake && namesake !== guardian) {
      problems.push({
        ...place,
        message: `${full_name} has another account ID in ${describePlace(namesake.place)}.`,
      });
    } else if (differs) {
      problems.push({
        ...place,
        message: `Account ID ${accountId} is given for ${guardian.full_name} in ${describePlace(guardian.place)}.`,
      });
    }
    for (const key of [accountId, person]) if (key) known.set(key, guardian);
    guardians.set(entry, guardian);
  }
  return guardians;
}

const relationshipIn = (entry: Entry) => entry.relationship.toLowerCase().replace(/\.$/, '') || 'guardian';

function clashWith(student: Student, entry: Entry): string | undefined {
  const earlier = describePlace(student.place);
  if (nameKey(student.full_name) !== nameKey(entry.student_name)) {
    return `Admission number ${entry.admission_number} has two names: ${entry.student_name} here, and ${student.full_name} in ${earlier}.`;
  }
  if (student.phone && entry.student_phone && student.phone !== entry.student_phone) {
    return `${student.full_name} has two phone numbers: ${entry.student_phone} here, and ${student.phone} in an earlier row.`;
  }
}

/** Joins rows into students with their guardians, and finds the rows that contradict one another. */
export function gatherFamilies(entries: Entry[]): { students: Student[]; problems: RowMessage[] } {
  const problems: RowMessage[] = [];
  const guardians = gatherGuardians(entries, problems);
  const students = new Map<string, Student>();

  for (const entry of entries) {
    const { place, admission_number, student_name: full_name } = entry;
    const key = admission_number.toUpperCase();
    const student = students.get(key) ?? { place, admission_number, full_name, phone: null, ties: [] };
    students.set(key, student);
    const message = clashWith(student, entry);
    const guardian = guardians.get(entry);
    if (message) problems.push({ ...place, message });
    if (message || !guardian) continue;
    student.phone ??= entry.student_phone || null;
    if (student.ties.some((tie) => tie.guardian === guardian)) continue;
    student.ties.push({ place, guardian, relationship: relationshipIn(entry) });
  }
  for (const student of students.values()) {
    student.phone ??= student.ties.find(({ guardian }) => guardian.phone)?.guardian.phone ?? null;
  }
  return { students: [...students.values()], problems };
}
