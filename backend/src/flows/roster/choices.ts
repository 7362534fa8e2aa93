import type { RosterColumn } from '@school-wallet/contract/staff';
import { ApiError } from '../../platform/errors';
import { quoted } from './cells';
import { isColumn } from './columns';
import { MAX_COLUMNS, type Sheet } from './sheet';

/** What the clerk has said about one sheet. */
export interface Choices {
  read?: boolean;
  columns: Map<number, RosterColumn>;
}

/** As a spreadsheet names its columns: 0 is A, and 26 is AA. */
export const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

const LETTERS = Array.from({ length: MAX_COLUMNS }, (_, index) => letterOf(index));

/** Reads the `columns` option, such as "1C:class,2:ignored". */
export function readChoices(text: string, sheets: Sheet[]): Map<Sheet, Choices> {
  const bySheet = new Map<Sheet, Choices>();
  for (const choice of text.split(',').filter(Boolean)) {
    const refusal = (why: string) =>
      new ApiError('invalid_request', `${quoted(choice)} in columns ${why}.`, { field: 'columns' });
    const [, number, letter, meaning] = /^(\d+)([A-Z]*):(\w+)$/.exec(choice.trim()) ?? [];
    if (!meaning) throw refusal('should be like 1C:class or 2:ignored');
    const sheet = sheets[Number(number) - 1];
    if (!sheet) throw refusal('names a sheet that the file does not have');
    const choices: Choices = bySheet.get(sheet) ?? { columns: new Map() };
    bySheet.set(sheet, choices);

    if (letter) {
      const index = LETTERS.indexOf(letter);
      if (!sheet.rows.some(({ cells }) => index in cells))
        throw refusal('names a column that the sheet does not have');
      if (!isColumn(meaning)) throw refusal('names nothing that a column can be taken for');
      choices.columns.set(index, meaning);
      choices.read ??= true;
    } else {
      if (meaning !== 'read' && meaning !== 'ignored') throw refusal('should end in read or ignored');
      choices.read = meaning === 'read';
    }
  }
  return bySheet;
}
