import type { Network } from '@school-wallet/contract';
import { Notice } from '@/components/common';

// Menus are named, not numbered, as the numbers have changed before. Only MTN's route is known.
const ROUTES: Record<Network, string> = {
  mtn: 'Dial *170#, open My Wallet, then My Approvals. Enter your PIN and approve this request.',
  telecel: 'Dial *110# and look for a payment waiting for your approval.',
  airteltigo: 'Dial *110# and look for a payment waiting for your approval.',
};

export function ApprovalHelp({ network }: { network: Network }) {
  const route = ROUTES[network] ?? 'Open your MoMo menu and look for a payment waiting for your approval.';
  return <Notice icon="phone" title="No prompt?" message={route} />;
}
