import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { createRequire } from 'node:module';
import { SECOND_MS } from '@school-wallet/contract';
import { unzipSync } from 'fflate';
import pLimit from 'p-limit';
import { ApiError } from '../../common/errors';
import type { Sheet } from './sheet';

const MAX_UNPACKED_MB = 50;
const MAX_UNPACKED_BYTES = MAX_UNPACKED_MB * 1024 ** 2;
const MAX_ZIP_ENTRIES = 5000;
const READER_HEAP_MB = 256;
const READER_PATIENCE_MS = 30 * SECOND_MS;
const UNREADABLE_EXIT = 65;

const unreadable = () =>
  new ApiError(
    'invalid_request',
    'This file could not be opened as a workbook. Remove any password, and save it again as "Excel Workbook (.xlsx)" or "CSV UTF-8".',
  );
const tooLarge = () =>
  new ApiError(
    'too_large',
    `This workbook is too large once opened; the most is ${MAX_UNPACKED_MB} MB. Copy the roster's rows into a new workbook, or save it as "CSV UTF-8".`,
  );

/** From the zip's directory, with nothing unpacked. A false size gains nothing: the reader keeps no more than it. */
function unpackedSize(file: Buffer): number {
  let bytes = 0;
  let entries = 0;
  try {
    unzipSync(file, {
      filter({ originalSize }) {
        // A damaged directory can claim billions of entries.
        if (++entries > MAX_ZIP_ENTRIES) throw unreadable();
        bytes += originalSize;
        return false;
      },
    });
  } catch {
    throw unreadable();
  }
  return bytes;
}

// The library parses without a pause, and pads every row out to the sheet's farthest cell. In a process of its
// own, it can neither hold up the tills nor exhaust the server's memory.
const READER = `
  const text = (cell) => (cell instanceof Date ? cell.toJSON() : cell)?.toString() ?? '';
  const library = require(process.argv[1]);
  require('node:stream/consumers').arrayBuffer(process.stdin).then(library.default ?? library).then((sheets) => {
    const read = sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((cells, index) => {
        const width = cells.findLastIndex((cell) => cell !== null) + 1;
        return width > 0 ? [{ row: index + 1, cells: cells.slice(0, width).map(text) }] : [];
      }),
    }));
    process.stdout.write(JSON.stringify(read));
  }, () => process.exit(${UNREADABLE_EXIT}));`;

async function runReader(file: Buffer): Promise<Sheet[]> {
  const library = createRequire(import.meta.url).resolve('read-excel-file/universal');
  const reading = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${READER_HEAP_MB}`, '--eval', READER, library],
    { env: {}, timeout: READER_PATIENCE_MS, maxBuffer: MAX_UNPACKED_BYTES },
  );
  // A reader that has given up stops listening, and its exit says why.
  reading.child.stdin?.on('error', () => undefined).end(file);
  const { stdout } = await reading.catch((error: ExecFileException) => {
    if (error.code === UNREADABLE_EXIT) throw unreadable();
    throw error.signal || error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER' ? tooLarge() : error;
  });
  return JSON.parse(stdout) as Sheet[];
}

const withReader = pLimit(2);

export async function readXlsx(file: Buffer): Promise<Sheet[]> {
  if (unpackedSize(file) > MAX_UNPACKED_BYTES) throw tooLarge();
  return withReader(() => runReader(file));
}
