import type { Notification, NotificationKind, Role } from '@school-wallet/contract';
import type { StackParams } from './routes';

export type Destination = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

const HOME: Destination = { name: 'Tabs', params: { screen: 'Home' } };

/** The screen that shows what a notification is about. A student's Home holds their band and limits. */
export function destinationOf({ kind, subject }: Notification, role: Role): Destination {
  const { ward_id: wardId, transaction_id: transactionId, topup_id: topUpId, ticket_id: ticketId } = subject;
  const ward = (name: 'WardDetail' | 'Wristband' | 'Declines' | 'LimitHistory' | 'TopUp'): Destination =>
    wardId ? { name, params: { wardId } } : HOME;
  const guardianOnly = (destination: Destination) => (role === 'guardian' ? destination : HOME);
  const band = guardianOnly(ward('Wristband'));
  const detail = guardianOnly(ward('WardDetail'));
  const receipt: Destination = transactionId ? { name: 'Receipt', params: { transactionId } } : detail;

  const destinations: Record<NotificationKind, Destination> = {
    topup_result: topUpId && role === 'guardian' ? { name: 'TopUpStatus', params: { topUpId } } : receipt,
    transfer_received: receipt,
    purchase_over_half_daily: receipt,
    wallet_changed: receipt,
    band_suspended: band,
    band_changed: band,
    band_reported_missing: band,
    purchase_declined: ward('Declines'),
    extra_requested: ward('Declines'),
    extra_answered: ward('Declines'),
    low_balance: guardianOnly(ward('TopUp')),
    limits_changed: ward('LimitHistory'),
    policy_changed: detail,
    password_reset: detail,
    ticket_answered: ticketId ? { name: 'Ticket', params: { ticketId } } : HOME,
    ward_invitation: HOME,
  };
  // A newer server may send a kind that this version does not know.
  return destinations[kind] ?? HOME;
}
