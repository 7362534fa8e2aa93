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

/** One GSM-7 message. A gateway would turn anything else into question marks, or split it at 70 characters. */
export function toSmsText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\s/g, ' ')
    .replace(BEYOND_GSM_7, (character) => STAND_INS[character] ?? '')
    .replace(/ +/g, ' ')
    .trim()
    .slice(0, MAX_LENGTH);
}

/** A name cut short enough to leave the rest of its message whole. */
export function smsName(name: string): string {
  return toSmsText(name).slice(0, 24);
}
