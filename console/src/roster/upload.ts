import { MINUTE_MS } from '@school-wallet/contract';
import { ROSTER_MAX_BYTES, rosterApi, XLSX_TYPE, type RosterResult } from '@school-wallet/contract/staff';
import { call, Failure, newKey } from '../api/client';

/** The largest roster needs 20,000 passwords hashed. */
const IMPORT_PATIENCE_MS = 20 * MINUTE_MS;

/** A file that has been checked. Its key makes a second try at importing it fetch the first one's answer. */
export interface Checked {
  name: string;
  file: Blob;
  key: string;
  result: RosterResult;
}

export async function checkRoster(schoolId: string, chosen: File): Promise<Checked> {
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
  const result = await call(
    rosterApi.upload,
    { params: { id: schoolId }, query: { dry_run: 'true' } },
    { file },
  );
  return { name: chosen.name, file, key: newKey(), result };
}

export function importRoster(schoolId: string, { file, key }: Checked, add_guardians: string | undefined) {
  return call(
    rosterApi.upload,
    { params: { id: schoolId }, query: { add_guardians } },
    { file, key, patienceMs: IMPORT_PATIENCE_MS },
  );
}
