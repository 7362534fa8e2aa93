const MAX_LENGTH = 160;

/** Plain stand-ins for letters of Ghana's languages and for typographic marks, which an SMS cannot carry. */
const STAND_INS: Record<string, string> = {
  ɛ: 'e',
  Ɛ: 'E',
  ɔ: 'o',
  Ɔ: 'O',
  ŋ: 'ng',
  Ŋ: 'Ng',
  ɖ: 'd',
  Ɖ: 'D',
  ƒ: 'f',
  Ƒ: 'F',
  ɣ: 'g',
  Ɣ: 'G',
  ʋ: 'v',
  Ʋ: 'V',
  '‘': "'",
  '’': "'",
  '`': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

/** Everything but the plain ASCII characters of GSM-7, the alphabet of a 160-character SMS. */
const BEYOND_GSM_7 = /[^ -Z_a-z]/gu;

/** A gateway would turn anything but GSM-7 into question marks, or split the message at 70 characters. */
function toGsm7(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\s/g, ' ')
    .replace(BEYOND_GSM_7, (character) => STAND_INS[character] ?? '')
    .replace(/ +/g, ' ')
    .trim();
}

export const toSmsText = (text: string) => toGsm7(text).slice(0, MAX_LENGTH);

/** One message, with each further sentence that fits whole. */
export function fitSms(first: string, more: string[]): string {
  const add = (text: string, sentence: string) =>
    text.length + 1 + sentence.length > MAX_LENGTH ? text : `${text} ${sentence}`;
  return more.map(toGsm7).reduce(add, toSmsText(first));
}

/** A name cut short enough to leave the rest of its message whole. */
export function smsName(name: string): string {
  return toSmsText(name).slice(0, 24);
}
