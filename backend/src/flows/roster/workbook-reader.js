// A program: it takes a workbook on standard input and prints its sheets as JSON, or null if it cannot be read.
// It is JavaScript, checked by tsc, so that Node can start it from a checkout without a TypeScript loader.
import { arrayBuffer } from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/universal';

const LONGEST_NAME = 100;

/** @param {unknown} cell */
const textOf = (cell) => String((cell instanceof Date ? cell.toJSON() : cell) ?? '');

/**
 * A tab that holds only a chart has no `data`.
 * @param {{ sheet: string, data?: unknown[][] }} sheet
 * @returns {import('./sheet').Sheet}
 */
function withoutPadding({ sheet, data = [] }) {
  const rows = data.flatMap((cells, index) => {
    const width = cells.findLastIndex((cell) => cell !== null) + 1;
    return width > 0 ? [{ row: index + 1, cells: cells.slice(0, width).map(textOf) }] : [];
  });
  // A sheet's name reaches the audit trail, and PostgreSQL cannot store every character.
  return {
    name: sheet
      .replace(/[\p{Cc}\p{Cs}]/gu, '')
      .slice(0, LONGEST_NAME)
      .toWellFormed(),
    rows,
  };
}

const printed = await arrayBuffer(process.stdin)
  .then(readWorkbook)
  .then((sheets) => JSON.stringify(sheets.map(withoutPadding)))
  .catch(() => 'null');
process.stdout.write(printed);
