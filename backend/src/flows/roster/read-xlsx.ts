import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { SECOND_MS } from '@school-wallet/contract';
import { unzipSync } from 'fflate';
import pLimit from 'p-limit';
import { ApiError } from '../../platform/errors';
import type { Sheet } from './sheet';

const MAX_UNPACKED_MB = 50;
const MAX_UNPACKED_BYTES = MAX_UNPACKED_MB * 1024 ** 2;
const MAX_ZIP_ENTRIES = 5000;
const READER_HEAP_MB = 256;
const READER_PATIENCE_MS = 30 * SECOND_MS;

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

/**
 * The size that the zip's directory claims, read without unpacking. A file cannot cheat by claiming less,
 * because the reader unpacks no more than is claimed.
 */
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

/**
 * The library parses without a pause, and pads every row out to the sheet's farthest cell. So it runs in a process
 * of its own, where it can neither hold up the tills nor use up the server's memory.
 */
const READER = fileURLToPath(new URL('./workbook-reader.js', import.meta.url));

async function runReader(file: Buffer): Promise<Sheet[]> {
  const reading = promisify(execFile)(process.execPath, [`--max-old-space-size=${READER_HEAP_MB}`, READER], {
    env: {},
    timeout: READER_PATIENCE_MS,
    maxBuffer: MAX_UNPACKED_BYTES,
  });
  // Writing fails if the reader has already died. The reason is in its exit, which is handled below.
  reading.child.stdin?.on('error', () => undefined).end(file);
  const { stdout } = await reading.catch((error: ExecFileException) => {
    if (error.signal || error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') throw tooLarge();
    // An exit status means that the reader ran, and this file broke it.
    throw typeof error.code === 'number' ? unreadable() : error;
  });
  const sheets = JSON.parse(stdout) as Sheet[] | null;
  if (!sheets) throw unreadable();
  return sheets;
}

const withReader = pLimit(2);

export async function readXlsx(file: Buffer): Promise<Sheet[]> {
  if (unpackedSize(file) > MAX_UNPACKED_BYTES) throw tooLarge();
  return withReader(() => runReader(file));
}
