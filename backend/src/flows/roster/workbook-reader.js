// A program: it takes a workbook on standard input and prints its sheets as JSON, or null if it cannot be read.
// It is JavaScript, checked by tsc, so that Node can start it from a checkout without a TypeScript loader.
import { arrayBuffer } from 'node:stream/consumers';
import { unzipSync, zipSync } from 'fflate';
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

const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]{0,200}?\bt=["'])e(?=["'])/g;

/**
 * The library reads a formula error such as #REF! as an empty cell, which would drop part of a name in silence. So
 * such cells are marked as text first.
 * @param {ArrayBuffer} workbook
 */
function withErrorsAsText(workbook) {
  const parts = unzipSync(new Uint8Array(workbook), { filter: ({ name }) => /\.(xml|rels)$/i.test(name) });
  for (const [name, bytes] of Object.entries(parts))
    parts[name] = Buffer.from(Buffer.from(bytes).toString('latin1').replace(ERROR_CELL, '$1str'), 'latin1');
  return zipSync(parts, { level: 0 }).slice().buffer;
}

const printed = await arrayBuffer(process.stdin)
  .then(withErrorsAsText)
  .then(readWorkbook)
  .then((sheets) => JSON.stringify(sheets.map(withoutPadding)))
  .catch(() => 'null');
process.stdout.write(printed);
