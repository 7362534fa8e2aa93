import {
  formatAmount,
  formatDate,
  formatDateTime,
  nameOf,
  NETWORK_NAMES,
  periodsAt,
  type InputOf,
} from '@school-wallet/contract';
import {
  isMoneyIn,
  staffReportApi,
  WALLET_MOVEMENTS,
  type Statement,
  type StatementSheet,
  type WalletMovement,
} from '@school-wallet/contract/staff';
import { useState } from 'react';
import { download } from '../api/client';
import { useRead } from '../api/queries';
import { Field, Form } from '../parts/Form';
import { Badge, Card, Page } from '../parts/Layout';
import { Loaded } from '../parts/Loaded';
import { Table, type Column } from '../parts/Table';
import { Filters, useFilters } from '../staff/Filters';

type Range = InputOf<typeof staffReportApi.statement>['query'];

function summed<Key extends string>(
  title: string,
  key: Key,
  rows: Record<Key, number>[],
  format = formatAmount,
): Column<Record<Key, number>> {
  return {
    title,
    end: true,
    cell: (row) => format(row[key]),
    total: format(rows.reduce((sum, row) => sum + row[key], 0)),
  };
}

const count = (value: number) => value.toLocaleString('en');

const MOVEMENT_NAMES: Record<WalletMovement, string> = {
  topups_minor: 'Top-ups',
  transfers_in_minor: "Sent by other schools' guardians",
  refunds_minor: 'Refunds',
  reversals_minor: 'Reversed purchases',
  cancelled_payouts_minor: 'Cancelled payouts',
  sales_minor: 'Sales',
  transfers_out_minor: 'Sent to wards at other schools',
  payouts_minor: 'Payouts',
};

function WalletSums({ wallets, range }: { wallets: Statement['wallets']; range: Range }) {
  const movements = WALLET_MOVEMENTS.filter((name) => wallets[name] > 0).map((name) => ({
    what: MOVEMENT_NAMES[name],
    amount: (isMoneyIn(name) ? '+' : '−') + formatAmount(wallets[name]),
  }));
  const opening = {
    what: `Held at the start of ${formatDate(range.from)}`,
    amount: formatAmount(wallets.opening_minor),
  };
  return (
    <div className="sums">
      <p className="muted">Students&apos; and guardians&apos; wallets together.</p>
      <Table
        label="Wallets"
        rows={[opening, ...movements]}
        columns={[
          {
            title: 'What',
            cell: (row) => row.what,
            total: `Held at the end of ${formatDate(range.to)}`,
          },
          {
            title: 'Amount (GHS)',
            end: true,
            cell: (row) => row.amount,
            total: formatAmount(wallets.closing_minor),
          },
        ]}
        empty=""
      />
    </div>
  );
}

function Sheets({
  statement: { wallets, merchants, networks, payouts },
  range,
}: {
  statement: Statement;
  range: Range;
}) {
  const { schoolColumn } = useFilters();
  const csv = (sheet: StatementSheet, label: string) => (
    <Form
      small
      submit={label}
      onSubmit={() =>
        download(
          staffReportApi.statementCsv,
          { params: { sheet }, query: range },
          sheet === 'balances' ? `balances-${range.to}.csv` : `${sheet}-${range.from}-to-${range.to}.csv`,
        )
      }
    />
  );
  return (
    <>
      <Card title="Wallets" actions={csv('balances', 'Closing balances as CSV')}>
        <WalletSums wallets={wallets} range={range} />
      </Card>
      <Card
        title="Merchants"
        actions={
          <>
            {csv('merchants', 'Merchants as CSV')}
            {csv('sales', 'Every sale as CSV')}
          </>
        }
      >
        <Table
          label="Merchants"
          rows={merchants}
          columns={[
            { title: 'Merchant', cell: (merchant) => merchant.name, total: 'Total' },
            ...schoolColumn,
            summed('Purchases', 'sales', merchants, count),
            summed('Sales (GHS)', 'sales_minor', merchants),
            summed('Refunds', 'refunds_minor', merchants),
            summed('Reversals', 'reversals_minor', merchants),
            summed('Net (GHS)', 'net_minor', merchants),
          ]}
          empty="No merchants yet."
        />
      </Card>
      <Card
        title="Top-ups credited"
        actions={
          <>
            {csv('networks', 'Totals as CSV')}
            {csv('topups', 'Every top-up as CSV')}
          </>
        }
      >
        <Table
          label="Networks"
          rows={networks}
          columns={[
            { title: 'Network', cell: (row) => nameOf(row.network, NETWORK_NAMES), total: 'Total' },
            summed('Top-ups', 'topups', networks, count),
            summed('Amount (GHS)', 'amount_minor', networks),
          ]}
          empty="None."
        />
      </Card>
      <Card title="Payouts" actions={csv('payouts', 'Payouts as CSV')}>
        <Table
          label="Payouts"
          rows={payouts}
          columns={[
            {
              title: 'When',
              cell: (payout) => formatDateTime(payout.created_at),
              note: (payout) => payout.reference,
              total: 'Total',
            },
            {
              title: 'Wallet',
              cell: (payout) => (
                <>
                  {payout.full_name} {payout.amount_minor < 0 && <Badge tone="quiet">Cancellation</Badge>}
                </>
              ),
              note: (payout) => payout.reason,
            },
            ...schoolColumn,
            summed('Amount (GHS)', 'amount_minor', payouts),
          ]}
          empty="None between these dates."
        />
      </Card>
    </>
  );
}

export function StatementPage() {
  const { filter, school } = useFilters();
  const [{ monthly, daily }] = useState(() => periodsAt(new Date().toISOString()));
  const range = { school, from: filter('from') ?? monthly.firstDay, to: filter('to') ?? daily.firstDay };
  return (
    <Page title="Statements">
      <Filters>
        <Field name="from" label="From" type="date" defaultValue={range.from} />
        <Field name="to" label="To" type="date" defaultValue={range.to} />
      </Filters>
      <Loaded query={useRead(staffReportApi.statement, { query: range })}>
        {(statement) => <Sheets statement={statement} range={range} />}
      </Loaded>
    </Page>
  );
}
