// A band reader is a keyboard: it types a serial in a burst, and ends with Enter, Tab or two Enters.
import { tillApi } from '@school-wallet/contract';

/** A reader leaves less than this between keys. Fingers do too, but only for a few keys in a row. */
export const BURST_GAP_MS = 50;
/** For this long after a scan, an Enter or Tab is still the reader's. */
export const READER_TAIL_MS = 500;

const SERIAL_LENGTH = 10;
/** Longer than a PIN, which a PIN pad may send as a burst too. */
const TOO_FAST_FOR_FINGERS = /[a-z\d]{5}/i;

/** The characters since the last Enter or Tab. */
export interface Line {
  text: string;
  /** Where the last unbroken run of quick keys starts. */
  burstFrom: number;
  lastKeyAt: number;
}

export function extendLine(line: Line | undefined, character: string, at: number): Line {
  if (!line) return { text: character, burstFrom: 0, lastKeyAt: at };
  const burstFrom = at - line.lastKeyAt < BURST_GAP_MS ? line.burstFrom : line.text.length;
  return { text: line.text + character, burstFrom, lastKeyAt: at };
}

export type Scan = { kind: 'band'; serial: string; typedBefore: string } | { kind: 'misread' };

/** The scan that a line ends with, if any. A reference is longer than a serial, so where one is due it is let be. */
export function scanIn({ text, burstFrom }: Line, isReferenceDue: boolean): Scan | undefined {
  // No amount or PIN looks like a serial, so a whole line that does is a band however slowly it came.
  for (const from of isReferenceDue ? [0] : [burstFrom, 0]) {
    const serial = tillApi.purchase.body.shape.serial.safeParse(text.slice(from)).data;
    if (serial) return { kind: 'band', serial, typedBefore: text.slice(0, from) };
  }
  const isMisread = text.length > SERIAL_LENGTH || TOO_FAST_FOR_FINGERS.test(text.slice(burstFrom));
  return isMisread && !isReferenceDue ? { kind: 'misread' } : undefined;
}
