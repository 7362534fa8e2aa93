import { ROSTER_MAX_ROWS } from '@school-wallet/contract/staff';
import { ApiError } from '../../platform/errors';

/** A row that holds something, under the number that a spreadsheet shows for it. */
export interface SheetRow {
  row: number;
  cells: string[];
}

export interface Sheet {
  name?: string;
  rows: SheetRow[];
  /** The row from which the file could not be read. */
  brokenAt?: number;
}

/** Room for a title and notes above the headings. */
export const MAX_ROWS_ABOVE_HEADINGS = 50;

/** Columns beyond these are not looked at. */
export const MAX_COLUMNS = 500;

export const tooManyRows = () =>
  new ApiError(
    'too_large',
    `A roster can have at most ${ROSTER_MAX_ROWS.toLocaleString('en')} rows. Split it into smaller files.`,
  );
