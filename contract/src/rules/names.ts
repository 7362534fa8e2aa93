import { toSearchForm } from './letters';

const TITLES = new Set(
  `mr mrs ms miss master madam madame mad mdm dr prof rev fr sr pastor ps apostle bishop elder deacon deaconess
  evangelist prophet imam mallam sheikh alhaji alhaj hajia hajj hon ing esq lady sir capt col sgt lt maj rt very
  opanyin obaapanyin auntie aunty uncle and &`.split(/\s+/),
);

/** Names of respect that many children carry before their own, and that nobody is called by alone. */
const LEADING_NAMES = new Set(['nana', 'nii', 'naa', 'maame', 'paa', 'papa', 'ewura', 'togbe', 'torgbui']);

const compared = (word: string) => toSearchForm(word).replace(/[.,()]/g, '');

/** A name's words without its titles, in the order written. */
export function wordsOfName(fullName: string): string[] {
  const words = fullName
    .replace(/([.,])(?=\p{L}{2})/gu, '$1 ')
    .split(/\s+/)
    .filter(Boolean);
  const first = words.findIndex((word) => !TITLES.has(compared(word)));
  return words.slice(Math.max(first, 0));
}

const COMMA_BEFORE_SUFFIX = /,(?=\s*(jn?r|sn?r|junior|senior|i{2,3}|iv|ph\.?d|esq)\.?\s*(,|$))/gi;

const isInCapitals = (word: string) => word === word.toUpperCase() && word !== word.toLowerCase();

/** A surname that is written first shows itself by a comma after it, or by being the only part in capitals. */
function givenNameFirst(fullName: string): string[] {
  const words = wordsOfName(fullName.replace(COMMA_BEFORE_SUFFIX, ' '));
  const afterComma = words.findIndex((word) => word.endsWith(',')) + 1;
  const start =
    afterComma ||
    Math.max(
      0,
      words.findIndex((word) => !isInCapitals(word)),
    );
  return wordsOfName([...words.slice(start), ...words.slice(0, start)].join(' ').replace(/,/g, ''));
}

/**
 * What to call someone: never a title, and long enough to tell them from `others`, the people whom the reader could
 * take them for. That list may hold the name itself. Where it is not at hand, use the whole name instead.
 */
export function shortName(fullName: string, others: readonly string[]): string {
  const words = givenNameFirst(fullName);
  const rivals = others.filter((other) => other !== fullName).map(givenNameFirst);
  const start = (name: string[], length: number) => name.slice(0, length).map(compared).join(' ');
  const first = start(words, 1);
  const fewest = LEADING_NAMES.has(first) || first.length < 2 ? 2 : 1;
  for (let length = fewest; length < words.length; length += 1) {
    if (rivals.every((rival) => start(rival, length) !== start(words, length)))
      return words.slice(0, length).join(' ');
  }
  return fullName.trim();
}
