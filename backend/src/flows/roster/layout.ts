import { setImmediate as nextTurn } from 'node:timers/promises';
import { ROSTER_MAX_ROWS, type RosterColumn, type RosterSheet } from '@school-wallet/contract/staff';
import { quoted, shortened, tidy } from './cells';
import { letterOf, type Choices } from './choices';
import { guardianOf, isParent, problemsWithColumns, takeColumns } from './columns';
import { reportOn, type Findings, type Place, type Report } from './findings';
import { findHeadings, type HeadingRow } from './heading-row';
import { mayNamePeople } from './headings';
import { namesNobody } from './names';
import { looksLikePhone } from './phones';
import { MAX_COLUMNS, tooManyRows, type Sheet, type SheetRow } from './sheet';
import { eachInTurns } from './turns';

/** How one sheet is to be read. */
export interface Layout {
  sheet: Sheet;
  headings: HeadingRow;
  /** The rows below the headings. */
  rows: SheetRow[];
  columns: RosterColumn[];
  /** Each column's first value. */
  examples: string[];
  /** As `columns`, with those of fathers and mothers that are not read because of `namesEveryGuardian`. */
  known: RosterColumn[];
  placeOf(row: number): Place;
}

async function examplesIn(headings: HeadingRow, rows: SheetRow[]): Promise<string[]> {
  const examples = headings.cells.map(() => '');
  await eachInTurns(rows, ({ cells }) =>
    cells.slice(0, MAX_COLUMNS).forEach((cell, index) => (examples[index] ||= cell && tidy(cell))),
  );
  return examples;
}

/**
 * A school that names a guardian for every student has said who answers for each. The father and mother are then
 * only on record, and may be people who should not have the child's wallet.
 */
async function namesEveryGuardian(columns: RosterColumn[], rows: SheetRow[]): Promise<boolean> {
  const ofParents = columns.map((column) => isParent(guardianOf(column)));
  const ofGuardian = columns.map((column) => /^guardian_(name|surname|account_id)$/.test(column));
  let always = columns.includes('guardian_phone') && ofGuardian.includes(true) && ofParents.includes(true);
  await eachInTurns(always ? rows : [], ({ cells }) => {
    const anyFilled = (wanted: boolean[]) =>
      cells
        .filter((_, index) => wanted[index])
        .map(tidy)
        .some((text) => text && !namesNobody(text));
    always &&= anyFilled(ofGuardian) || !anyFilled(ofParents);
  });
  return always;
}

async function layoutOf(sheet: Sheet, chosen: Choices['columns'], isOneOfSeveral: boolean): Promise<Layout> {
  await nextTurn();
  const headings = findHeadings(sheet.rows);
  const rows = sheet.rows.filter(({ row }) => row > headings.row);
  const examples = await examplesIn(headings, rows);
  const taken = takeColumns(
    examples.map((_, index) => headings.cells[index] ?? ''),
    chosen,
  );
  const wanted = new Set([...chosen.values()].map(guardianOf));
  const isOnRecord = (column: RosterColumn) =>
    isParent(guardianOf(column)) && !wanted.has(guardianOf(column));
  const columns = (await namesEveryGuardian(taken, rows))
    ? taken.map((column) => (isOnRecord(column) ? 'ignored' : column))
    : taken;
  const placeOf = (row: number) => (isOneOfSeveral ? { row, sheet: sheet.name } : { row });
  return { sheet, headings, rows, columns, examples, placeOf, known: taken };
}

/** A list of fees has students but no guardians, and a list of staff has neither. */
function looksLikeRoster({ columns, examples }: Layout): boolean {
  const signs = [
    columns.includes('admission_number'),
    columns.some((column) => column.startsWith('student_')),
    columns.some(guardianOf),
    columns.some((column) => /_(phone|account_id)$/.test(column)) || examples.some(looksLikePhone),
  ];
  return signs.filter(Boolean).length >= 3;
}

function describeColumns({ headings, examples, columns }: Layout) {
  return columns
    .map((taken_for, index) => ({
      letter: letterOf(index),
      heading: shortened(tidy(headings.cells[index] ?? '')),
      example: shortened(examples[index] ?? ''),
      taken_for,
    }))
    .filter(({ heading, example }) => heading || example);
}

function noteUnreadPeople(layout: Layout, report: Report): void {
  const unread = describeColumns(layout)
    .filter(({ taken_for, example }) => taken_for === 'ignored' && example)
    .filter(({ heading, example }) => !heading || mayNamePeople(heading) || looksLikePhone(example))
    .map(({ letter, heading }) => (heading ? quoted(heading) : `column ${letter}`));
  const why =
    layout.columns.join() !== layout.known.join()
      ? ' Every student has a guardian named, so fathers and mothers are not added.'
      : '';
  if (unread.length > 0)
    report.note(
      'left_out',
      `Not read: ${unread.join(', ')}.${why} To read a column, say what it is under Columns.`,
    );
}

/** Answers the sheets whose rows can be read, and what was made of every sheet's columns. */
export async function layOut(sheets: Sheet[], choices: Map<Sheet, Choices>, findings: Findings) {
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  const all: Layout[] = [];
  for (const sheet of filled)
    all.push(await layoutOf(sheet, choices.get(sheet)?.columns ?? new Map(), filled.length > 1));

  const rosters = all.filter((layout) => choices.get(layout.sheet)?.read ?? looksLikeRoster(layout));
  // If no sheet looks like a roster, the closest is read, so that the clerk learns what it lacks.
  const closest = all
    .filter(({ sheet }) => !choices.has(sheet))
    .sort((a, b) => b.headings.recognised - a.headings.recognised);
  const read = new Set(rosters.length > 0 ? rosters : closest.slice(0, 1));
  if ([...read].reduce((count, { rows }) => count + rows.length, 0) > ROSTER_MAX_ROWS) throw tooManyRows();

  const layouts: Layout[] = [];
  const columns: RosterSheet[] = [];
  await eachInTurns(all, (layout) => {
    const { sheet, headings, placeOf } = layout;
    const key = String(sheets.indexOf(sheet) + 1);
    columns.push({
      key,
      sheet: sheet.name ?? null,
      read: read.has(layout),
      headings: describeColumns(layout).map(({ letter, ...column }) => ({ key: key + letter, ...column })),
    });

    const report = reportOn(findings, placeOf(headings.row || 1));
    if (!read.has(layout)) {
      const why = choices.has(sheet)
        ? 'as you chose'
        : "as its headings are not a roster's. If it lists students, read it under Columns";
      return report.note('left_out', `This whole sheet is left out, ${why}.`);
    }
    const problems = problemsWithColumns(layout.columns);
    if (problems.length > 0) return problems.forEach(report.problem);
    noteUnreadPeople(layout, report);
    layouts.push(layout);
  });
  return { layouts, columns };
}
