/**
 * The plain letter for each letter of Ghana's languages. Few keyboards have those, so people type look-alikes from
 * Greek, Cyrillic and Hebrew, which are listed beside them.
 */
const STAND_INS = {
  e: 'ɛεєԑɜ',
  E: 'ƐԐЄ\u0395',
  o: 'ɔͻↄ\u05db',
  O: 'ƆϽↃ',
  n: 'ŋη',
  N: 'Ŋ',
  d: 'ɖđð',
  D: 'ƉĐÐ',
  f: 'ƒ',
  F: 'Ƒ',
  g: 'ɣγ',
  G: 'Ɣ',
  v: 'ʋυ',
  V: 'Ʋ',
  "'": '‘’ʼʻ`´′',
};

export const PLAIN_LETTERS = new Map(
  Object.entries(STAND_INS).flatMap(([plain, letters]) => [...letters].map((letter) => [letter, plain])),
);

const replaceLetters = (text: string) =>
  [...text].map((letter) => PLAIN_LETTERS.get(letter) ?? letter).join('');

/** "Sɛlɔm D’Almeïda" becomes "Selom D'Almeida". */
export function toPlainLetters(text: string): string {
  return replaceLetters(replaceLetters(text).normalize('NFKD').replace(/\p{M}/gu, ''));
}

/** On a phone's keyboard, 3 stands for ɛ and ) for ɔ. In a name, between small letters, they can mean nothing else. */
export const toPlainName = (name: string) =>
  toPlainLetters(name).replace(
    /([A-Za-z])([3)]+)(?=[a-z])/g,
    (_, before: string, typed: string) => before + typed.replace(/3/g, 'e').replace(/\)/g, 'o'),
  );

/** The form in which names are compared and searched for. */
export const toSearchForm = (name: string) => toPlainName(name).replace(/'/g, '').toLowerCase();
