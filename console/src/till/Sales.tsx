import {
  formatAmount,
  formatMoney,
  formatTime,
  nameOf,
  SECOND_MS,
  tillApi,
  toDecimal,
  type ResponseOf,
  type Sale,
} from '@school-wallet/contract';
import { memo } from 'react';
import { usePages } from '../api/queries';
import { Badge, Card, Facts } from '../parts/Layout';
import { PagedTable, type Column } from '../parts/Table';
import type { Dispatch } from './runner';

/** A student who paid in the app is waiting at the counter for the sale to show. */
const SALES_REFRESH_MS = 3 * SECOND_MS;
const CHANNEL_NAMES = { app: 'App', wristband: 'Band', momo: 'MoMo' };

/** For one of today's sales, or with none given, for any sale by its reference. */
function RefundButton({ of, dispatch }: { of?: Sale; dispatch: Dispatch }) {
  const sale = of && {
    reference: of.reference,
    amount: toDecimal(of.amount_minor - of.refunded_minor),
    studentName: of.student_name,
  };
  return (
    <button className="outline small" onClick={() => dispatch({ type: 'refund', sale })}>
      {sale ? 'Refund' : 'Refund by reference'}
    </button>
  );
}

function saleColumns(dispatch: Dispatch): Column<Sale>[] {
  return [
    {
      title: 'Sale',
      cell: (sale) => sale.student_name,
      note: (sale) =>
        `${formatTime(sale.created_at)} · ${nameOf(sale.channel, CHANNEL_NAMES)} · ${sale.reference}`,
    },
    {
      title: 'GHS',
      end: true,
      cell: (sale) => formatAmount(sale.amount_minor),
      note: (sale) =>
        !sale.reversed && sale.refunded_minor > 0 && `${formatAmount(sale.refunded_minor)} back`,
    },
    {
      title: 'Refund',
      end: true,
      cell: (sale) =>
        sale.refunded_minor < sale.amount_minor ? (
          <RefundButton of={sale} dispatch={dispatch} />
        ) : (
          <Badge tone="quiet">{sale.reversed ? 'Reversed' : 'Refunded'}</Badge>
        ),
    },
  ];
}

function Totals({ today }: { today: ResponseOf<typeof tillApi.sales> }) {
  const reversedMinor = today.sales_minor - today.refunds_minor - today.net_minor;
  return (
    <Facts
      of={{
        Sales: formatMoney(today.sales_minor),
        Refunds: formatMoney(today.refunds_minor),
        'Earlier sales reversed': reversedMinor > 0 && formatMoney(reversedMinor),
        Taken: formatMoney(today.net_minor),
      }}
    />
  );
}

/** Memoised, so that a reader's burst does not draw the list again for every key. */
export const Sales = memo(function Sales({ dispatch }: { dispatch: Dispatch }) {
  const sales = usePages(tillApi.sales, { query: {} }, { refetchInterval: SALES_REFRESH_MS });
  const today = sales.data?.pages[0];
  return (
    <Card title="Today's sales" actions={<RefundButton dispatch={dispatch} />}>
      {today && <Totals today={today} />}
      <PagedTable
        label="Today's sales"
        query={sales}
        columns={saleColumns(dispatch)}
        empty="No sales yet today."
      />
    </Card>
  );
});
