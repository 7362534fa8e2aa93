import { setImmediate as nextTurn } from 'node:timers/promises';
import { ROSTER_MAX_ROWS, type RowMessage } from '@school-wallet/contract/staff';
import {
  CellProblem,
  readAccountId,
  readAdmissionNumber,
  readLabel,
  readName,
  readPhone,
  tidy,
} from './cells';
import { findHeadings, type Column, type Headings } from './columns';
import { tooManyRows, type Sheet } from './sheet';

export type Place = Omit<RowMessage, 'message'>;

/** One row's cells, each valid by itself. An empty cell is ''. */
export type Entry = Record<Column, string> & { place: Place };

const READERS: Record<Column, [what: string, read: (what: string, text: string) => string]> = {
  admission_number: ['The admission number', readAdmissionNumber],
  student_name: ["The student's name", readName],
  student_phone: ["The student's phone", readPhone],
  guardian_name: ["The guardian's name", readName],
  guardian_phone: ["The guardian's phone", readPhone],
  guardian_account_id: ["The guardian's account ID", readAccountId],
  relationship: ['The relationship', readLabel],
};
const COLUMNS = Object.keys(READERS) as Column[];
const ROWS_PER_TURN = 100;
const TOTAL = /^(grand )?total\b/i;

/** The row's values, or what is wrong with it. Undefined for a row that is not about anyone. */
function readRow(headings: Headings, cells: string[]): Record<Column, string> | string[] | undefined {
  const cellsOf = (row: string[]) =>
    COLUMNS.map((column) => tidy(row[headings.positions[column] ?? -1] ?? ''));
  const texts = cellsOf(cells);
  const filled = texts.filter(Boolean);
  const isTotal = TOTAL.test(filled[0] ?? '') && filled.slice(1).every((text) => /^\d{1,5}$/.test(text));
  if (filled.length === 0 || isTotal || texts.join() === cellsOf(headings.cells).join()) return undefined;

  const problems: string[] = [];
  const values = {} as Record<Column, string>;
  COLUMNS.forEach((column, index) => {
    const [what, read] = READERS[column];
    try {
      values[column] = read(what, texts[index] ?? '');
    } catch (error) {
      if (!(error instanceof CellProblem)) throw error;
      problems.push(error.message);
    }
  });
  const required: Column[] = ['admission_number', 'student_name'];
  if (values.guardian_account_id === '') required.push('guardian_name', 'guardian_phone');
  const missing = required.filter((column) => values[column] === '');
  if (filled.length === 1 && missing.length > 1)
    return ['This row has only one cell filled in. Complete it or delete it.'];
  problems.push(...missing.map((column) => `${READERS[column][0]} is missing.`));
  return problems.length > 0 ? problems : values;
}

/**
 * Every sheet that looks like a roster, since a workbook may have one for each class. If none does, the
 * closest, so that its problems can be reported.
 */
function rostersAmong(sheets: Sheet[]) {
  const headed = sheets.flatMap((sheet) => {
    const headings = findHeadings(sheet.rows);
    return headings ? [{ ...sheet, headings, rows: sheet.rows.filter(({ row }) => row > headings.row) }] : [];
  });
  const rosters = headed.filter(({ headings }) => headings.recognised >= 3);
  return rosters.length > 0
    ? rosters
    : headed.sort((a, b) => b.headings.recognised - a.headings.recognised).slice(0, 1);
}

export async function readEntries(sheets: Sheet[]): Promise<{ entries: Entry[]; problems: RowMessage[] }> {
  const rosters = rostersAmong(sheets);
  if (rosters.reduce((count, { rows }) => count + rows.length, 0) > ROSTER_MAX_ROWS) throw tooManyRows();
  const entries: Entry[] = [];
  const problems: RowMessage[] = [];

  for (const { name, headings, rows } of rosters) {
    const placeOf = (row: number): Place => (rosters.length > 1 ? { row, sheet: name } : { row });
    problems.push(...headings.problems.map((message) => ({ ...placeOf(headings.row), message })));
    if (headings.problems.length > 0) continue;
    for (const [index, { row, cells }] of rows.entries()) {
      if (index % ROWS_PER_TURN === 0) await nextTurn();
      const read = readRow(headings, cells);
      if (!Array.isArray(read)) {
        if (read) entries.push({ ...read, place: placeOf(row) });
        continue;
      }
      const spills = name === undefined && cells.slice(headings.cells.length).some(tidy);
      const hint = spills
        ? ' The row has more cells than there are headings: put a name that holds a comma in quotes.'
        : '';
      problems.push({ ...placeOf(row), message: read.join(' ') + hint });
    }
  }

  const row = sheets[0]?.brokenAt;
  if (row) problems.push({ row, message: 'A quotation mark opens in this row and is never closed.' });
  if (entries.length + problems.length === 0)
    problems.push({ row: 1, message: 'This file lists no students.' });
  return { entries, problems };
}
