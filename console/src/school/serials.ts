import { fields } from '@school-wallet/contract';
import { Failure } from '../api/client';

const isSerial = (text: string) => fields.bandSerial.safeParse(text).success;

/** A pasted column, row or sentence of serials. A space may part two serials, or the halves of one. */
export function readSerials(pasted: string): string[] {
  return pasted.split(/\r\n?|\n/).flatMap((line, index) =>
    line.split(/[,;\t]/).flatMap((cell) => {
      const words = cell.split(/\s+/).filter(Boolean);
      if (words.every(isSerial)) return words;
      if (isSerial(cell)) return [cell];
      const message = `Line ${index + 1}: "${cell.trim().slice(0, 40)}" is not a serial of 10 letters and digits. Nothing was loaded.`;
      throw new Failure(message, 400, 'serials');
    }),
  );
}
