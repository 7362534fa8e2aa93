import { formatMoney } from '@school-wallet/contract';
import type { StaffTopUp } from '@school-wallet/contract/staff';

export const ATTENTION_NAMES = {
  unknown: 'No answer',
  conflict: 'Conflict',
  mismatch: 'Mismatch',
  set_up: 'Set-up fault',
  closed: 'Account closed',
};

/** The amount that this person may credit, if any. */
export function creditableMinor({ status, paid_minor, amount_minor }: StaffTopUp, isSupport: boolean) {
  if (status === 'success' || paid_minor === null) return undefined;
  return isSupport || paid_minor <= amount_minor ? paid_minor : undefined;
}

function mismatchAdvice(topUp: StaffTopUp, isSupport: boolean): string {
  if (topUp.paid_minor === null)
    return 'The network reported another amount or currency, so nothing was credited. Ask the network again: if it confirms an amount in cedis, that can be credited here. Otherwise take it up with the network.';
  const facts = `The network collected ${formatMoney(topUp.paid_minor)}, not the ${formatMoney(topUp.amount_minor)} asked for. Nothing is credited yet.`;
  return creditableMinor(topUp, isSupport)
    ? `${facts} Credit what was collected.`
    : `${facts} Only support can credit more than was asked for, so give them this top-up's reference.`;
}

function setUpAdvice({ status }: StaffTopUp): string {
  const remedy =
    'The network does not accept how this server is set up, so other top-ups may fail too. Tell whoever runs the server today: “school-wallet check” names the setting at fault.';
  if (status === 'success') return `${remedy} This top-up was credited.`;
  return status === 'failed'
    ? `${remedy} This top-up failed, and the payer can start another once that is mended.`
    : `${remedy} This one may have been paid, so ask the network again once that is mended.`;
}

/** What is wrong with an unresolved top-up, and what to do about it. */
export function adviceOn(topUp: StaffTopUp, isSupport: boolean): string {
  switch (topUp.attention) {
    case 'unknown':
      return "The network has not confirmed whether this was paid, and nothing was credited. Ask it again, and look for the payment on the network's statement.";
    case 'conflict':
      return topUp.status === 'success'
        ? "The wallet was credited, but the payment was also reported as failed or reversed. If it is not on the network's statement, record a payout from the wallet."
        : "The network's answers disagree, and nothing was credited. Read the timeline, and take it up with the network.";
    case 'mismatch':
      return mismatchAdvice(topUp, isSupport);
    case 'closed':
      return 'This was paid after the account had been closed, so nobody can spend it. Hand it back to the payer, record a payout on the account, and mark this as looked into.';
    case 'set_up':
      return setUpAdvice(topUp);
    default:
      return 'This top-up needs looking into. Reload this page to see what to do.';
  }
}
