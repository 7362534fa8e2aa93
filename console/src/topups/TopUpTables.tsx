import { formatAmount, formatDateTime, formatPhone, nameOf, NETWORK_NAMES } from '@school-wallet/contract';
import type { StaffTopUp } from '@school-wallet/contract/staff';
import { Link } from 'wouter';
import { Badge, Card } from '../parts/Layout';
import { Status } from '../parts/Status';
import { Table, type Column } from '../parts/Table';
import { ATTENTION_NAMES } from './attention';

/** One that is left to staff may well have been paid, so it does not read as expired. */
export const statusOf = (topUp: StaffTopUp) => (
  <Status of={topUp.left_to_staff ? 'uncredited' : topUp.status} />
);

export const TOPUP_COLUMNS: Column<StaffTopUp>[] = [
  {
    title: 'Reference',
    cell: (topUp) => <Link href={`/topups/${topUp.id}`}>{topUp.reference}</Link>,
    note: (topUp) => formatDateTime(topUp.created_at),
  },
  { title: 'Wallet', cell: (topUp) => topUp.owner_name },
  {
    title: 'Paid from',
    cell: (topUp) => <span className="unbroken">{formatPhone(topUp.msisdn) || 'Not known'}</span>,
    note: (topUp) => nameOf(topUp.network, NETWORK_NAMES),
  },
  {
    title: 'Status',
    cell: (topUp) => (
      <>
        {statusOf(topUp)}{' '}
        {topUp.attention && <Badge tone="bad">{nameOf(topUp.attention, ATTENTION_NAMES)}</Badge>}
      </>
    ),
    note: (topUp) => topUp.failure_message,
  },
];

export const AMOUNT_COLUMN: Column<StaffTopUp> = {
  title: 'Amount (GHS)',
  end: true,
  cell: (topUp) => formatAmount(topUp.paid_minor ?? topUp.amount_minor),
  note: (topUp) => topUp.paid_minor !== null && `${formatAmount(topUp.amount_minor)} asked for`,
};

export function UncreditedTopUps({ topUps }: { topUps: StaffTopUp[] }) {
  return (
    <Card title="Top-ups not credited">
      <Table
        label="Top-ups not credited"
        rows={topUps}
        columns={[...TOPUP_COLUMNS, AMOUNT_COLUMN]}
        empty="None is open, and none failed in the last 7 days."
      />
    </Card>
  );
}
