import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ROSTER_MAX_ROWS } from '@school-wallet/contract/staff';
import { CsvError, parse } from 'csv-parse';
import { ApiError } from '../../platform/errors';
import { findHeadings } from './heading-row';
import { MAX_ROWS_ABOVE_HEADINGS, tooManyRows, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 8 * 1024;
const MOST_BLANK_ROWS = 10 * ROSTER_MAX_ROWS;

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError(
      'invalid_request',
      'This file is not UTF-8 text, so names could be misread. In your spreadsheet, choose Save As and pick "CSV UTF-8" or "Excel Workbook (.xlsx)".',
    );
  }
}

/** A piece at a time, so that tills are served in between. */
async function* inChunks(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await nextTurn();
  }
}

async function split(bytes: Buffer, delimiter: string): Promise<Sheet> {
  const rows: SheetRow[] = [];
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_empty_lines: true,
    // Counted in records rather than lines, since a cell may hold a line break.
    on_record(cells, { records, empty_lines }) {
      if (cells.some((cell) => cell.trim())) rows.push({ row: records + empty_lines, cells });
      if (rows.length > ROSTER_MAX_ROWS + MAX_ROWS_ABOVE_HEADINGS || records > MOST_BLANK_ROWS)
        throw tooManyRows();
      return null;
    },
  });
  try {
    await pipeline(inChunks(bytes), parser, new Writable({ objectMode: true }));
    return { rows };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, brokenAt: parser.info.records + parser.info.empty_lines + 1 };
  }
}

export async function readCsv(file: Buffer): Promise<Sheet> {
  const bytes = Buffer.from(decode(file));
  // Each separator is tried on the top of the file. The most known headings win, and then the most columns.
  let best = { delimiter: ',', recognised: 0, width: 0 };
  for (const delimiter of DELIMITERS) {
    const top = await split(bytes.subarray(0, CHUNK_BYTES), delimiter);
    const { recognised, cells } = findHeadings(top.rows);
    const width = cells.length;
    if ((recognised - best.recognised || width - best.width) > 0) best = { delimiter, recognised, width };
  }
  return split(bytes, best.delimiter);
}
