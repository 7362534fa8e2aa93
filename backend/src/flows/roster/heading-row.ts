import { readHeading } from './headings';
import { looksLikePhone } from './phones';
import { MAX_COLUMNS, MAX_ROWS_ABOVE_HEADINGS, type SheetRow } from './sheet';

export interface HeadingRow extends SheetRow {
  /** Above `row` when the headings take two rows. Both are 0 on a sheet that has none. */
  firstRow: number;
  recognised: number;
}

export const countHeadings = (cells: string[]) => cells.slice(0, MAX_COLUMNS).filter(readHeading).length;
const countFilled = ({ cells }: SheetRow) => cells.filter((cell) => cell.trim()).length;

/** "Father" merged over "Name" and "Phone" gives "Father Name" and "Father Phone". */
function stacked(upper: HeadingRow, lower: HeadingRow): HeadingRow {
  let group = '';
  const cells = Array.from({ length: Math.max(upper.cells.length, lower.cells.length) }, (_, index) => {
    const [above = '', below = ''] = [upper.cells[index]?.trim(), lower.cells[index]?.trim()];
    if (above || !below) group = below && above;
    const owner = group.replace(/\b(details|information|particulars|names?)( of)?\b/gi, '');
    const both = `${owner} ${below}`.trim();
    // "Student" over "Parent's phone" adds nothing, but "Doctor" over "Phone" does.
    return below ? (!readHeading(both) && readHeading(below)?.person ? below : both) : above;
  });
  return { row: lower.row, firstRow: upper.row, cells, recognised: countHeadings(cells) };
}

const countOwned = ({ cells }: HeadingRow) => cells.filter((cell) => readHeading(cell)?.person).length;

/** The row near the top that looks most like the headings. */
export function findHeadings(rows: readonly SheetRow[]): HeadingRow {
  const top = rows.slice(0, MAX_ROWS_ABOVE_HEADINGS).map(({ row, cells }) => ({
    row,
    firstRow: row,
    cells: cells.slice(0, MAX_COLUMNS),
    recognised: countHeadings(cells),
  }));
  const pairs = top.flatMap((lower, index) => {
    const upper = top[index - 1];
    const isPair = upper?.row === lower.row - 1 && countFilled(upper) > 1 && lower.recognised > 1;
    return isPair ? [stacked(upper, lower)] : [];
  });
  const [best] = [...top, ...pairs]
    // "Mother" and "Father" are also what a student's row says under "Relationship".
    .filter(({ recognised, cells }) => recognised > (cells.some(looksLikePhone) ? 2 : 1))
    .sort((a, b) => b.recognised - a.recognised || countOwned(b) - countOwned(a));
  if (best) return best;

  // The headings are unknown ones, on the first row that is wider than a title. A phone there makes it a student's.
  const widest = Math.max(0, ...top.map(countFilled));
  const first = top.find((row) => countFilled(row) > widest / 2);
  if (first && !first.cells.some(looksLikePhone)) return first;
  return { row: 0, firstRow: 0, cells: first?.cells.map(() => '') ?? [], recognised: 0 };
}
