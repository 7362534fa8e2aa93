// A program: it takes a workbook on standard input and prints its sheets as JSON, or null if it cannot be read.
// It is JavaScript, checked by tsc, so that Node can start it from a checkout without a TypeScript loader.
import { arrayBuffer } from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/universal';

/** @param {unknown} cell */
const textOf = (cell) => String((cell instanceof Date ? cell.toJSON() : cell) ?? '');

/**
 * @param {{ sheet: string, data: unknown[][] }} sheet
 * @returns {import('./sheet').Sheet}
 */
function withoutPadding({ sheet, data }) {
  const rows = data.flatMap((cells, index) => {
    const width = cells.findLastIndex((cell) => cell !== null) + 1;
    return width > 0 ? [{ row: index + 1, cells: cells.slice(0, width).map(textOf) }] : [];
  });
  return { name: sheet, rows };
}

const sheets = await arrayBuffer(process.stdin)
  .then(readWorkbook)
  .catch(() => null);
process.stdout.write(JSON.stringify(sheets && sheets.map(withoutPadding)));
