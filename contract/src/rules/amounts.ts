/** The most that any one amount may be: GHS 1,000,000. */
export const MAX_AMOUNT_MINOR = 100_000_000;

export type ParsedAmount = { ok: true; minor: number } | { ok: false; message: string };

const CURRENCY_MARK = /^(?:GH[S₵¢C]|[₵¢])\s*|\s*(?:GH[S₵¢C]|cedis?)$/gi;
const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED = /^([1-9]\d{0,2}(?:[, \u00a0\u202f]\d{3})+)(?:\.(\d{0,2}))?$/;

/** Reads an amount of cedis as a person types it. It works on the digits, so no pesewa is lost to a float. */
export function parseAmount(typed: string): ParsedAmount {
  const text = typed.trim().replace(CURRENCY_MARK, '');
  if (text === '') return { ok: false, message: 'Enter an amount.' };
  if (/^[-−]/.test(text)) return { ok: false, message: 'An amount cannot be negative.' };
  if (/^\d*\.\d{3,}$/.test(text)) {
    return { ok: false, message: 'Use at most two digits after the point, like 12.50.' };
  }
  const match = PLAIN.exec(text) ?? GROUPED.exec(text);
  if (!match || !/\d/.test(text)) return { ok: false, message: 'Enter an amount in figures, like 12.50.' };

  const [, cedis = '', pesewas = ''] = match;
  const minor = Number(cedis.replace(/\D/g, '') + pesewas.padEnd(2, '0'));
  return minor > MAX_AMOUNT_MINOR
    ? { ok: false, message: `An amount can be at most ${formatMoney(MAX_AMOUNT_MINOR)}.` }
    : { ok: true, minor };
}

/** 150000 is "1500.00": the form for input fields, CSV files and the networks. */
export function toDecimal(minor: number): string {
  const digits = String(Math.abs(minor)).padStart(3, '0');
  return `${minor < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** 150000 is "1,500.00". */
export function formatAmount(minor: number): string {
  return toDecimal(minor).replace(/\B(?=(\d{3})+\.)/g, ',');
}

/** 150000 is "GHS 1,500.00". The cedi sign is avoided because an SMS cannot carry it. */
export function formatMoney(minor: number): string {
  return `GHS ${formatAmount(minor)}`;
}
