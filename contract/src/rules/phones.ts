import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { Network } from './vocabulary';

const NETWORK_PREFIXES: Record<Network, readonly string[]> = {
  mtn: ['024', '025', '053', '054', '055', '059'],
  telecel: ['020', '050'],
  airteltigo: ['023', '026', '027', '056', '057'],
};

/** Ten digits starting with 0, or null. The library only normalises: its validity check refuses real 025 numbers. */
export function normalisePhone(typed: string): string | null {
  // Numbers copied from a contact list carry invisible direction marks.
  const visible = typed.replace(/\p{Cf}/gu, '').trim();
  const parsed = parsePhoneNumberFromString(visible, { defaultCountry: 'GH', extract: false });
  if (parsed?.countryCallingCode !== '233' || parsed.ext) return null;
  const local = `0${parsed.nationalNumber}`;
  return /^0[1-9]\d{8}$/.test(local) ? local : null;
}

/** Ghana's mobile numbers start with 02 or 05. A landline cannot take an SMS. */
export const isMobile = (phone: string) => /^0[25]/.test(phone);

/** Only a hint, since numbers move between networks. */
export function networkOfPrefix(phone: string): Network | undefined {
  const networks = Object.keys(NETWORK_PREFIXES) as Network[];
  return networks.find((network) => NETWORK_PREFIXES[network].includes(phone.slice(0, 3)));
}

/** "0241234567" is "024 123 4567". */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3');
}

/** "0241234567" is "233241234567", as networks and SMS gateways want it. */
export function toInternationalDigits(phone: string): string {
  return `233${phone.slice(1)}`;
}
