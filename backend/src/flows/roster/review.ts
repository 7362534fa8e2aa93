import type { RosterResult, RosterSheet, RowMessage } from '@school-wallet/contract/staff';
import type { Context } from '../../platform/context';
import { readChoices } from './choices';
import { readEntries } from './entries';
import { gatherFamilies, type Student } from './families';
import type { Findings } from './findings';
import { loadKnown } from './known';
import { layOut } from './layout';
import { additionsOf, nameOf, newGuardiansOf, planImport, withoutAdditions, type Plan } from './plan';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import { eachInTurns } from './turns';

export interface Roster extends Findings {
  students: Student[];
  columns: RosterSheet[];
}

export interface Wishes {
  dry_run?: 'true' | 'false';
  add_guardians?: string;
}

export async function readRoster(bytes: Buffer, format: 'csv' | 'xlsx', chosen = ''): Promise<Roster> {
  const sheets = format === 'xlsx' ? await readXlsx(bytes) : [await readCsv(bytes)];
  const findings: Findings = { problems: [], notes: [] };
  const { layouts, columns } = await layOut(sheets, readChoices(chosen, sheets), findings);
  const students = await gatherFamilies(await readEntries(layouts, findings), findings);

  const row = sheets[0]?.brokenAt;
  if (row)
    findings.problems.push({ row, message: 'A quotation mark opens in this row and is never closed.' });
  if (students.length + findings.problems.length === 0)
    findings.problems.push({ row: 1, message: 'This file lists no students.' });
  return { students, columns, ...findings };
}

function inFileOrder<Message extends RowMessage>({ columns }: Roster, messages: Message[]): Message[] {
  const positions = new Map(columns.map(({ sheet }, position) => [sheet, position]));
  const sheetOf = ({ sheet }: Message) => positions.get(sheet ?? null) ?? 0;
  return messages.toSorted((a, b) => sheetOf(a) - sheetOf(b) || a.row - b.row);
}

function describeStudent({ place, ties, ...student }: Student) {
  const guardians = ties.map(({ guardian, relationship }) => ({
    full_name: nameOf(guardian),
    phone: guardian.phone,
    relationship,
  }));
  return { ...student, guardians };
}

/** Compares the roster with the school's accounts, and says what importing it would do. It writes nothing. */
export async function reviewRoster(
  context: Context,
  schoolId: string,
  roster: Roster,
  wishes: Wishes,
): Promise<{ plan: Plan; result: RosterResult }> {
  const whole = await planImport(
    await loadKnown(context, schoolId, roster.students),
    schoolId,
    roster.students,
  );
  const additions = additionsOf(whole).map(({ place, guardian, student }) => {
    const contact = guardian.full_name ? ` (${guardian.accountId ?? guardian.phone ?? 'no phone'})` : '';
    return {
      ...place,
      message: `${nameOf(guardian)}${contact} would become a guardian of ${student.full_name} (${student.admission_number}).`,
    };
  });
  const token =
    additions.length > 0
      ? context.secrets.digest('roster additions', JSON.stringify([schoolId, additions]))
      : null;

  const declined = wishes.add_guardians === 'none';
  const mustAsk = wishes.dry_run !== 'true' && !declined && wishes.add_guardians !== token;
  const unanswered = (mustAsk ? additions : []).map(({ message, ...place }) => ({
    ...place,
    message: `${message} This student already has an account, so confirm it first.`,
  }));
  const plan = declined ? withoutAdditions(whole) : whole;
  const invitations = plan.links.filter((link) => link.status === 'invited').length;
  const students: RosterResult['students'] = [];
  await eachInTurns(roster.students, (student) => students.push(describeStudent(student)));

  return {
    plan,
    result: {
      imported: false,
      students,
      problems: inFileOrder(roster, [...roster.problems, ...plan.problems, ...unanswered]),
      notes: inFileOrder(roster, [...roster.notes, ...plan.notes]),
      columns: roster.columns,
      additions: inFileOrder(roster, additions),
      additions_token: token,
      changes: {
        students: plan.students.length,
        guardians: newGuardiansOf(plan).length,
        links: plan.links.length - invitations,
        invitations,
        classes: plan.classes.length,
      },
      slips: [],
    },
  };
}
