import { toSearchForm, wordsOfName } from '@school-wallet/contract';
import { tidy } from './cells';

/** One spelling of a name, whatever its case, and whichever apostrophe a keyboard gave. */
export const spellingKey = (name: string) =>
  tidy(name)
    .toLowerCase()
    .replace(/[‘’ʼ`]/g, "'");

const NOBODY =
  /^((same as |the )?(father|mother)|both|(both )?parents?|yes|no|self|other|unknown|not (known|available|applicable|provided))$/i;

/** Words that stand where a guardian's name should, such as "Same as father". */
export const namesNobody = (text: string) => NOBODY.test(text);

const wordsIn = (text: string): string[] => toSearchForm(text).match(/[\p{L}\p{N}]+/gu) ?? [];
const holdsAll = (words: string[], wanted: string[]) => wanted.every((word) => words.includes(word));

/** As when one name is the other with a middle name added. */
export const oneHoldsTheOther = (a: string[], b: string[]) =>
  a.length > 0 && b.length > 0 && (holdsAll(a, b) || holdsAll(b, a));

/** A name's words in order of the alphabet, without titles. Those may also follow a comma or stand in brackets. */
export function ownWords(name: string): string[] {
  return (
    toSearchForm(name)
      .split(/[,(]/)
      // A last word is lent to each part, or one made only of titles would keep them.
      .flatMap((part) => wordsOfName(`${part.replace(/[^\p{L}\p{N}]+/gu, ' ')} _`).slice(0, -1))
      .sort()
  );
}

/**
 * The same for spellings of one name: with or without titles, in any order or case. A surname alone or with
 * initials keeps its title, which is all that tells Dr Mensah from Mrs Mensah.
 */
export function nameKey(name: string): string {
  const words = ownWords(name);
  const isWhole = words.filter((word) => word.length > 1).length > 1;
  return (isWhole ? words : wordsIn(name).sort()).join(' ');
}

const TITLES = {
  man: /\b(mr|master|sir|alhaji|alhaj|mallam|imam|sheikh)\b/i,
  woman: /\b(mrs|ms|miss|madame?|mad|mdm|hajia|lady|deaconess)\b/i,
};
const RELATIONSHIPS = {
  man: /father|dad|papa|grandpa\b|uncle|brother/i,
  woman: /mother|mum|mom|mama|grandma|aunt|sister/i,
};
/** A wife may go by her husband's whole name, so Mrs Kofi Mensah is not Kofi Mensah. */
const MEN_BY_DAY = /^(kwasi|kwesi|akwasi|kwadwo|kojo|kwabena|kobina|kwaku|kweku|yaw|ekow|kofi|kwame|ato)$/i;

export type Sex = keyof typeof TITLES;
const SEXES = Object.keys(TITLES) as Sex[];

/** What a name and a relationship show of someone's sex. It is used only to keep two people apart. */
export function sexesOf(name: string, relationship: string): Sex[] {
  const shown = SEXES.filter((sex) => TITLES[sex].test(name) || RELATIONSHIPS[sex].test(relationship));
  return shown.length === 0 && MEN_BY_DAY.test(wordsOfName(name)[0] ?? '') ? ['man'] : shown;
}

export const couldBeOnePerson = (sexes: Sex[]) => new Set(sexes).size < 2;

/** One name from its columns. "Name" may hold the given names or the whole, so parts that it holds are not added again. */
export function joinName([name = '', first = '', others = '', surname = '']: string[]): string {
  const joined = (parts: string[]) => parts.filter(Boolean).join(' ');
  const parts = joined([first, others, surname]);
  if (!name || !parts) return name || parts;

  const [words, partWords] = [wordsIn(name), wordsIn(parts)];
  if (first && partWords.length > words.length && holdsAll(partWords, words)) return parts;
  const unlessHeld = (part: string) => (words.length > 1 && holdsAll(words, wordsIn(part)) ? '' : part);
  return joined([unlessHeld(first), name, unlessHeld(others), unlessHeld(surname)]);
}
