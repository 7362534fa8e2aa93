import { ROSTER_GUARDIANS, type RosterColumn } from '@school-wallet/contract/staff';
import { isFormulaError, quoted, tidy } from './cells';
import { classInTitle, classNamedBy } from './classes';
import { guardianOf } from './columns';
import { withDittos } from './dittos';
import { reportOn, type Findings, type Report } from './findings';
import { countHeadings } from './heading-row';
import { readHeading } from './headings';
import type { Layout } from './layout';
import { looksLikePhone } from './phones';
import { readRow, type Entry } from './row';
import { MAX_COLUMNS, type SheetRow } from './sheet';
import { eachInTurns } from './turns';

const TOTAL = /^(grand |sub ?)?total\b/i;
const WITHIN_A_CLASS = /^(boys|girls|(fe)?males?)$/i;
const LABELLED = /^\D+:( |$)/;
const COUNT = /^\d{1,5}\.?$/;
const SPILL_HINT = 'The row has more cells than there are headings: put a name that holds a comma in quotes.';
const FEWEST_CELLS_OF_A_STUDENT = 3;

const filledIn = (cells: string[]) => cells.slice(0, MAX_COLUMNS).filter(Boolean).map(tidy).filter(Boolean);

/** Reads one sheet from the top down, since a row may lean on those above it. */
class SheetReader {
  private above: SheetRow | undefined;
  /** From the tab's name, a title or a row between students, on a sheet with no column for the class. */
  private classOfSection: string | undefined;
  private hasClassDividers = false;
  private readonly owners;
  private readonly guardians;

  constructor(
    private readonly layout: Layout,
    private readonly findings: Findings,
  ) {
    this.owners = layout.columns.map(guardianOf);
    this.guardians = ROSTER_GUARDIANS.filter((guardian) => this.owners.includes(guardian));
  }

  readTitles(): void {
    const { sheet, headings } = this.layout;
    let name = classNamedBy(tidy(sheet.name ?? ''));
    for (const { row, cells } of sheet.rows.filter((title) => title.row < headings.firstRow)) {
      const texts = filledIn(cells);
      if (texts.length < FEWEST_CELLS_OF_A_STUDENT) name = texts.map(classInTitle).find(Boolean) ?? name;
      else
        this.reportOn(row).note(
          'left_out',
          `${quoted(texts.join(', '))} is above the headings, and is skipped.`,
        );
    }
    this.enterClass(name, headings.row || 1);
  }

  read({ row, cells }: SheetRow): Entry | undefined {
    const { sheet, headings, columns, placeOf } = this.layout;
    const place = placeOf(row);
    const own: Findings = { problems: [], notes: [] };
    const report = reportOn(own, place);
    const known = withDittos(this.layout, cells, this.above, report);
    const texts = known.map((text, index) => (columns[index] === 'ignored' ? '' : text));
    const hasNumber = /\d/.test(texts[columns.indexOf('admission_number')] ?? '');
    this.above = undefined;
    if (!hasNumber && this.isHeadings(cells)) return this.skipHeadings(row, cells);
    if (own.problems.length === 0 && this.isAboutNobody(texts)) return this.skip(row, cells);
    this.above = { row, cells: known };

    const spills = sheet.name === undefined && cells.length > headings.cells.length;
    const textsOf = (column: RosterColumn) => texts.filter((_, index) => columns[index] === column);
    const entry = readRow({ place, report, textsOf, spills }, this.guardians, this.classOfSection);
    if (own.problems.length > 0) {
      const messages = own.problems.map(({ message }) => message);
      return this.reportOn(row).problem([...messages, ...(spills ? [SPILL_HINT] : [])].join(' '));
    }
    this.findings.notes.push(...own.notes);
    return entry;
  }

  private reportOn(row: number): Report {
    return reportOn(this.findings, this.layout.placeOf(row));
  }

  private enterClass(name: string | undefined, row: number): boolean {
    if (!name || this.layout.columns.includes('class')) return false;
    this.classOfSection = name;
    this.reportOn(row).note('reading', `${quoted(name)} is taken as the class of the students below.`);
    return true;
  }

  private isHeadings(cells: string[]): boolean {
    const { columns, headings } = this.layout;
    const repeats = columns.every(
      (column, index) => column === 'ignored' || cells[index] === headings.cells[index],
    );
    return repeats || countHeadings(cells) >= FEWEST_CELLS_OF_A_STUDENT;
  }

  private skipHeadings(row: number, cells: string[]): undefined {
    const { columns, headings } = this.layout;
    const meaningOf = (cell = '') => {
      const heading = readHeading(cell);
      return heading && `${heading.person ?? 'student'} ${heading.field}`;
    };
    const differ = columns.some(
      (column, index) => column !== 'ignored' && meaningOf(cells[index]) !== meaningOf(headings.cells[index]),
    );
    const report = this.reportOn(row);
    return differ
      ? report.problem(
          'These headings differ from the first ones. Move this list to a sheet or file of its own.',
        )
      : report.note('reading', 'The headings are repeated here, and skipped.');
  }

  /** A divider such as "GIRLS", a total, or a line such as "Signed, Mr Mensah". */
  private isAboutNobody(texts: string[]): boolean {
    const filled = texts.filter(Boolean);
    const [first = '', ...rest] = filled;
    // Formulas are often copied down beyond the last student.
    if (rest.length === 0 || filled.every(isFormulaError)) return true;
    if (TOTAL.test(first) && rest.every((text) => COUNT.test(text))) return true;
    const number = texts[this.layout.columns.indexOf('admission_number')] ?? '';
    const ofGuardians = texts.filter((text, index) => text && this.owners[index]);
    if (LABELLED.test(number) && !ofGuardians.some(looksLikePhone)) return true;
    // Without its space, "P 1" could be an admission number.
    const isClass = number.includes(' ') && classInTitle(number) !== undefined;
    return ofGuardians.length === 0 && (isClass || /^\D+$/.test(number));
  }

  private skip(row: number, cells: string[]): undefined {
    const text = filledIn(cells).join(' ');
    // Lists are often numbered beyond their last student.
    const isOnlyNumbered =
      COUNT.test(text) && !cells[this.layout.columns.indexOf('admission_number')]?.trim();
    if (!text || isOnlyNumbered) return;
    if (this.enterClass(classNamedBy(text), row)) {
      this.hasClassDividers = true;
      return;
    }
    // It may name a class in words unknown here, and no class is better than a wrong one.
    const endsClass =
      this.hasClassDividers &&
      this.classOfSection &&
      filledIn(cells).length === 1 &&
      !WITHIN_A_CLASS.test(text);
    const more = endsClass ? ` The class ${this.classOfSection} is taken to end here.` : '';
    if (endsClass) this.classOfSection = undefined;
    this.reportOn(row).note(
      'left_out',
      `${quoted(text)} is skipped: it is not a student with a number and a name.${more}`,
    );
  }
}

export async function readEntries(layouts: Layout[], findings: Findings): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const layout of layouts) {
    const reader = new SheetReader(layout, findings);
    reader.readTitles();
    await eachInTurns(layout.rows, (row) => {
      const entry = reader.read(row);
      if (entry) entries.push(entry);
    });
  }
  return entries;
}
