import { isMobile } from '@school-wallet/contract';
import { found } from '../../platform/errors';
import { classKey } from './classes';
import { describePlace, reportOn, type Findings, type Place } from './findings';
import { gatherGuardians, type Guardian } from './guardians';
import { couldBeOnePerson, nameKey, spellingKey } from './names';
import type { Entry, Mention } from './row';
import { eachInTurns } from './turns';

/** More guardians than any child has. It bounds the work on a file that gives every row one number. */
const MOST_COMPARED = 10;

export interface Tie {
  place: Place;
  guardian: Guardian;
  /** The guardian's name as this row spells it. */
  written: string;
  relationship: string;
}

export interface Student extends Omit<Entry, 'guardians'> {
  ties: Tie[];
}

function clashWith(student: Entry, entry: Entry): string | undefined {
  const earlier = describePlace(student.place);
  if (nameKey(student.full_name) !== nameKey(entry.full_name)) {
    return `Admission number ${entry.admission_number} has two names: ${entry.full_name} here, and ${student.full_name} in ${earlier}.`;
  }
  if (student.phone && entry.phone && student.phone !== entry.phone) {
    return `${student.full_name} has two phone numbers: ${entry.phone} here, and ${student.phone} in an earlier row.`;
  }
}

/** One entry for each admission number, with the guardians of all its rows and one spelling of each class. */
async function joinRows(entries: Entry[], findings: Findings): Promise<Iterable<Entry>> {
  const students = new Map<string, Entry>();
  const classes = new Map<string, string>();
  await eachInTurns(entries, (entry) => {
    const className = entry.class && (classes.get(classKey(entry.class)) ?? entry.class);
    if (className) classes.set(classKey(className), className);

    const key = entry.admission_number.toUpperCase();
    const student = students.get(key);
    if (!student)
      return void students.set(key, { ...entry, class: className, guardians: [...entry.guardians] });
    const report = reportOn(findings, entry.place);
    const clash = clashWith(student, entry);
    if (clash) return report.problem(clash);
    student.phone ??= entry.phone;
    student.class ??= className;
    student.guardians.push(...entry.guardians);
    if (className && className !== student.class)
      report.note(
        'reading',
        `${student.full_name} is in ${className} here. The earlier ${student.class} is used.`,
      );
  });
  return students.values();
}

const isReachable = ({ number, accountId }: Mention) => Boolean(number ?? accountId);

function tiesOf(mentions: Mention[], guardians: Map<Mention, Guardian>, findings: Findings): Tie[] {
  const ties = new Map<Guardian, Tie>();
  const compared = mentions.filter(isReachable).map((mention) => found(guardians.get(mention)));
  for (const mention of mentions) {
    const { place, full_name: written, relationship } = mention;
    const guardian = found(guardians.get(mention));
    if (ties.has(guardian)) continue;
    const report = reportOn(findings, place);
    // As when a father is named again as the guardian, and only there with his phone.
    const isSame = (other: Guardian) =>
      nameKey(other.full_name) === nameKey(written) && couldBeOnePerson([...other.sexes, ...guardian.sexes]);
    const same = !isReachable(mention) && compared.slice(0, MOST_COMPARED).find(isSame);
    if (same) {
      if (!same.spellings.has(spellingKey(written)))
        report.note('merge', `"${written}" is taken to be this student's guardian "${same.full_name}".`);
      continue;
    }
    compared.push(guardian);
    ties.set(guardian, { place, guardian, written, relationship });
    const remark = mention.remark ?? (!isReachable(mention) && 'has no phone number.');
    if (remark && !guardian.accountId) report.note('contact', `${written} ${remark}`);
  }
  return [...ties.values()];
}

/** Joins rows into students with their guardians, and finds the rows that contradict one another. */
export async function gatherFamilies(entries: Entry[], findings: Findings): Promise<Student[]> {
  const guardians = await gatherGuardians(
    entries.flatMap((entry) => entry.guardians),
    findings,
  );
  const students: Student[] = [];
  await eachInTurns(await joinRows(entries, findings), ({ guardians: mentions, ...student }) => {
    const ties = tiesOf(mentions, guardians, findings);
    if (ties.length === 0)
      reportOn(findings, student.place).note('contact', `${student.full_name} has no guardian in this file.`);
    const phones = ties.flatMap(({ guardian }) => guardian.phone ?? []);
    students.push({ ...student, phone: student.phone ?? phones.find(isMobile) ?? phones[0] ?? null, ties });
  });
  return students;
}
