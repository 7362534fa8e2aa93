import { MINUTE_MS } from '@school-wallet/contract';
import { ROSTER_MAX_BYTES, rosterApi, XLSX_TYPE, type RosterResult } from '@school-wallet/contract/staff';
import { call, Failure, newKey } from '../api/client';

const CHECK_PATIENCE_MS = 2 * MINUTE_MS;
/** The largest roster needs 20,000 passwords hashed. */
const IMPORT_PATIENCE_MS = 20 * MINUTE_MS;

/** A file, and what the clerk has said about its sheets and columns, by their keys. */
export interface Chosen {
  name: string;
  file: Blob;
  choices: Record<string, string>;
}

/** A file that has been checked. Its key makes a second try at importing it fetch the first one's answer. */
export interface Checked {
  chosen: Chosen;
  key: string;
  result: RosterResult;
}

export async function openRoster(chosen: File): Promise<Chosen> {
  if (chosen.size > ROSTER_MAX_BYTES) {
    throw new Failure(
      `A roster can be at most ${ROSTER_MAX_BYTES / 1024 ** 2} MB. Split it into smaller files.`,
      413,
    );
  }
  // A copy, so that what is imported is what was checked. Browsers disagree on a CSV's type, so the name decides.
  const file = new Blob([await chosen.arrayBuffer()], {
    type: /\.xlsx$/i.test(chosen.name) ? XLSX_TYPE : 'text/csv',
  });
  return { name: chosen.name, file, choices: {} };
}

const columnsOf = ({ choices }: Chosen) =>
  Object.entries(choices)
    .map((choice) => choice.join(':'))
    .join() || undefined;

export async function checkRoster(schoolId: string, chosen: Chosen): Promise<Checked> {
  const result = await call(
    rosterApi.upload,
    { params: { id: schoolId }, query: { dry_run: 'true', columns: columnsOf(chosen) } },
    { file: chosen.file, patienceMs: CHECK_PATIENCE_MS },
  );
  return { chosen, key: newKey(), result };
}

export function importRoster(schoolId: string, { chosen, key }: Checked, add_guardians: string | undefined) {
  return call(
    rosterApi.upload,
    { params: { id: schoolId }, query: { add_guardians, columns: columnsOf(chosen) } },
    { file: chosen.file, key, patienceMs: IMPORT_PATIENCE_MS },
  );
}
