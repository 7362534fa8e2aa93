// An installed app or an open console can be older than the server. So a status, type or category in an answer may
// be a word that was added later, and is in none of this version's tables.
import { TRANSACTION_SIGNS, type TransactionType } from './vocabulary';

/** "on_hold" becomes "On hold". */
export const inPlainWords = (word: string) => word.charAt(0).toUpperCase() + word.slice(1).replace(/_/g, ' ');

/** What to call one of the server's words on screen. A later word is shown as it is spelled. */
export const nameOf = <Word extends string>(word: Word, names: Record<Word, string>): string =>
  names[word] ?? inPlainWords(word);

/** Empty for a later type, since a guess could show money received as money spent. */
export function signOf(type: TransactionType): '+' | '−' | '' {
  if (!(type in TRANSACTION_SIGNS)) return '';
  return TRANSACTION_SIGNS[type] > 0 ? '+' : '−';
}
