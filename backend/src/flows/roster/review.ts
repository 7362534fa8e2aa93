import type { RosterResult, RowMessage } from '@school-wallet/contract/staff';
import type { Context } from '../../platform/context';
import { readEntries } from './entries';
import { gatherFamilies, type Student } from './families';
import { loadKnown } from './known';
import { additionsOf, nameOf, newGuardiansOf, planImport, withoutAdditions, type Plan } from './plan';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';

export interface Roster {
  students: Student[];
  problems: RowMessage[];
}

export interface Wishes {
  dry_run?: 'true' | 'false';
  add_guardians?: string;
}

export async function readRoster(bytes: Buffer, format: 'csv' | 'xlsx'): Promise<Roster> {
  const read = await readEntries(format === 'xlsx' ? await readXlsx(bytes) : [await readCsv(bytes)]);
  const { students, problems } = gatherFamilies(read.entries);
  return { students, problems: [...read.problems, ...problems] };
}

const inRowOrder = (messages: RowMessage[]) =>
  messages.toSorted((a, b) => (a.sheet ?? '').localeCompare(b.sheet ?? '') || a.row - b.row);

function describeStudent({ admission_number, full_name, phone, ties }: Student) {
  const guardians = ties.map(({ guardian, relationship }) => ({
    full_name: nameOf(guardian),
    phone: guardian.phone,
    relationship,
  }));
  return { admission_number, full_name, phone, guardians };
}

/** Compares the roster with the school's accounts, and says what importing it would do. It writes nothing. */
export async function reviewRoster(
  context: Context,
  schoolId: string,
  roster: Roster,
  wishes: Wishes,
): Promise<{ plan: Plan; result: RosterResult }> {
  const whole = planImport(await loadKnown(context, schoolId, roster.students), schoolId, roster.students);
  const additions = additionsOf(whole).map(({ place, guardian, student }) => {
    const contact = guardian.full_name ? ` (${guardian.accountId ?? guardian.phone})` : '';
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

  return {
    plan,
    result: {
      imported: false,
      students: roster.students.map(describeStudent),
      problems: inRowOrder([...roster.problems, ...plan.problems, ...unanswered]),
      notes: inRowOrder(plan.notes),
      additions: inRowOrder(additions),
      additions_token: token,
      changes: {
        students: plan.students.length,
        guardians: newGuardiansOf(plan).length,
        links: plan.links.length - invitations,
        invitations,
      },
      slips: [],
    },
  };
}
