import { fields } from '@school-wallet/contract';
import { Failure } from '../api/client';

/** "Wristbands" and "Band serial" happen to have ten letters. */
const HEADING = /^(wrist|bands?|serials?|numbers?|codes?|[\s-])+$/i;

const isSerial = (text: string) => fields.bandSerial.safeParse(text).success;

/** A pasted column, row or sentence of serials. A space may part two serials, or the halves of one. */
export function readSerials(pasted: string): string[] {
  return pasted.split(/\r\n?|\n/).flatMap((line, index) =>
    line.split(/[,;\t]/).flatMap((cell) => {
      const refusal = (why: string) =>
        new Failure(
          `Line ${index + 1}: "${cell.trim().slice(0, 40)}" ${why}. Nothing was loaded.`,
          400,
          'serials',
        );
      if (HEADING.test(cell.trim())) throw refusal('looks like a heading, so delete it');
      const words = cell.split(/\s+/).filter(Boolean);
      if (words.every(isSerial)) return words;
      if (isSerial(cell)) return [cell];
      throw refusal('is not a serial of 10 letters and digits');
    }),
  );
}
