import { toDecimal } from '@school-wallet/contract';
import { stringify } from 'csv-stringify/sync';

/** A number is an amount in pesewas. Everything else is text. */
export type Cell = string | number | null;

export function csvLines(rows: Cell[][]): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    // A negative amount begins like a formula, and must stay a number.
    cast: { number: (minor) => ({ value: toDecimal(minor), escape_formulas: false }) },
  });
}

/** Excel reads a file as UTF-8 only when it begins with the byte order mark. */
export const csvHeading = (titles: string[]) => `\uFEFF${csvLines([titles])}`;
