import { formatAmount, formatMoney, formatTime, nameOf, toDecimal, type Sale } from '@school-wallet/contract';
import { Action } from '../parts/Dialog';
import { AmountField, Field } from '../parts/Form';
import { Badge } from '../parts/Layout';
import type { Column } from '../parts/Table';
import type { usePayments } from './usePayments';

const CHANNEL_NAMES = { app: 'App', wristband: 'Band', momo: 'MoMo' };

type OnRefund = ReturnType<typeof usePayments>['refund'];

/** For one of today's sales, or with none given, for any sale by its reference. */
export function RefundAction({ sale, onRefund }: { sale?: Sale; onRefund: OnRefund }) {
  const left = sale && sale.amount_minor - sale.refunded_minor;
  return (
    <Action
      label={sale ? 'Refund' : 'Refund by reference'}
      title={sale && `Refund ${sale.student_name}`}
      submit="Refund"
      look="row"
      onSubmit={(typed) =>
        onRefund({
          reference: sale?.reference ?? typed.text('reference'),
          amount_minor: typed.amount('amount_minor'),
        })
      }
    >
      {!sale && <Field name="reference" label="Reference" hint="It is on the student's receipt." />}
      <AmountField
        name="amount_minor"
        label="Amount to refund"
        defaultValue={left && toDecimal(left)}
        hint={left ? `At most ${formatMoney(left)}.` : undefined}
        onFocus={(event) => event.currentTarget.select()}
      />
    </Action>
  );
}

export function saleColumns(onRefund: OnRefund | undefined): Column<Sale>[] {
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
          onRefund && <RefundAction sale={sale} onRefund={onRefund} />
        ) : (
          <Badge tone="quiet">{sale.reversed ? 'Reversed' : 'Refunded'}</Badge>
        ),
    },
  ];
}
