import { ROSTER_COLUMNS, type RosterColumn } from '@school-wallet/contract/staff';
import { isDitto, quoted, shortened, tidy } from './cells';
import { guardianOf, isParent } from './columns';
import type { Report } from './findings';
import type { Layout } from './layout';
import { nameKey } from './names';
import type { SheetRow } from './sheet';

const isName = (column: RosterColumn) => /names?$/.test(column);
const isPhone = (column: RosterColumn) => column.endsWith('_phone');

/**
 * "Same" may also mean the father beside it, or his phone. Taking that for the row above would give a stranger the
 * child's wallet. `fresh` has the columns in which this row differs from the one above.
 */
function mayMeanThisRow(column: RosterColumn, fresh: RosterColumn[]): boolean {
  const owner = guardianOf(column);
  const named = fresh.filter(isName).map(guardianOf);
  if (isPhone(column)) return named.includes(owner) && fresh.some(isPhone);
  const mayBeAParent = isName(column) && owner !== undefined && !isParent(owner);
  return mayBeAParent && named.some((other) => other && other !== owner);
}

/** A row's tidied cells, with what each ditto mark stands for. Those of unknown columns are empty. */
export function withDittos(
  { known, columns }: Layout,
  cells: string[],
  above: SheetRow | undefined,
  report: Report,
): string[] {
  const marks: { column: RosterColumn; mark: string; text: string }[] = [];
  const texts = known.map((column, index) => {
    const cell = column === 'ignored' ? '' : (cells[index] ?? '');
    if (!isDitto(cell)) return cell && tidy(cell);
    const text = above?.cells[index] ?? '';
    if (columns[index] !== 'ignored') marks.push({ column, mark: cell.trim(), text });
    return text;
  });
  if (marks.length === 0) return texts;
  if (!above) {
    report.problem('A ditto mark has no student just above it. Type the value in.');
    return texts;
  }

  const keyOf = (text = '') => nameKey(shortened(text));
  const fresh = known.filter((_, index) => texts[index] && keyOf(texts[index]) !== keyOf(above.cells[index]));
  const unclear = marks.find(({ column, text }) => text && mayMeanThisRow(column, fresh));
  if (unclear)
    report.problem(
      `${quoted(unclear.mark)} under "${ROSTER_COLUMNS[unclear.column]}" could mean row ${above.row}, or someone else in this row. Type the value in.`,
    );
  const copied = marks.map(({ text }) => (text ? quoted(text) : 'an empty cell'));
  report.note('reading', `Ditto is read as ${copied.join(', ')}, from row ${above.row}.`);
  return texts;
}
