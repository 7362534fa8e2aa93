import {
  formatAmount,
  formatDateTime,
  formatMoney,
  nameOf,
  signOf,
  TRANSACTION_TYPE_NAMES,
} from '@school-wallet/contract';
import { staffWalletApi, type Account, type WalletEntry } from '@school-wallet/contract/staff';
import { useState } from 'react';
import { change, usePages } from '../api/queries';
import { Action } from '../parts/Dialog';
import { AmountField, Field, Form, type Typed } from '../parts/Form';
import { Badge, Card } from '../parts/Layout';
import { PagedTable, type Column } from '../parts/Table';
import { usePay } from '../staff/Paying';

const REASON = <Field name="reason" label="Reason" hint="The family sees it." />;

function Freeze({ account }: { account: Account }) {
  const frozen = account.wallet_status === 'frozen';
  const body = { status: frozen ? 'active' : 'frozen' } as const;
  return (
    <Action
      // A new status closes the question, which would otherwise turn into its opposite.
      key={account.wallet_status}
      label={frozen ? 'Unfreeze' : 'Freeze'}
      look="row"
      danger={!frozen}
      onSubmit={() => change(staffWalletApi.setStatus, { params: { id: account.id }, body })}
    >
      <p>
        {frozen
          ? 'The wallet can be used again.'
          : 'Purchases, transfers and new top-ups are refused. Refunds and top-ups under way still arrive.'}{' '}
        The family is told.
      </p>
    </Action>
  );
}

function Payout({ account }: { account: Account }) {
  const pay = usePay();
  function payOut(typed: Typed) {
    const body = { amount_minor: typed.amount('amount_minor'), reason: typed.text('reason') };
    const note = `payout of ${formatMoney(body.amount_minor)} from ${account.full_name}'s wallet`;
    return pay(note, staffWalletApi.payOut, { params: { id: account.id }, body });
  }
  return (
    <Action label="Record a payout" submit="Record the payout" look="row" danger onSubmit={payOut}>
      <p>
        This takes money out of {account.full_name}&apos;s wallet. It sends nothing: the school hands the
        money over itself.{' '}
        {account.closed_at
          ? 'It cannot be undone.'
          : 'A mistake can be cancelled for 7 days, while the account is open.'}
      </p>
      <AmountField
        name="amount_minor"
        label="Amount"
        hint={`The wallet holds ${formatMoney(account.balance_minor)}.`}
      />
      {REASON}
    </Action>
  );
}

function PayoutCancellation({ account, payout }: { account: Account; payout: WalletEntry }) {
  const pay = usePay();
  if (payout.status === 'reversed') return <Badge tone="quiet">Cancelled</Badge>;
  const amount = formatMoney(payout.amount_minor);
  const cancel = (typed: Typed) =>
    pay(`cancellation of ${account.full_name}'s ${amount} payout`, staffWalletApi.cancelPayout, {
      params: { id: account.id },
      body: { reference: payout.reference, reason: typed.text('reason') },
    });
  return (
    payout.can_cancel && (
      <Action
        label="Cancel payout"
        title="Cancel this payout?"
        submit={`Put ${amount} back`}
        dismiss="Keep the payout"
        look="row"
        danger
        onSubmit={cancel}
      >
        <p>
          {amount} goes back into {account.full_name}&apos;s wallet. Do this only if the school still has the
          money, or has got it back.
        </p>
        {REASON}
      </Action>
    )
  );
}

function Reversal({ account, purchase }: { account: Account; purchase: WalletEntry }) {
  const pay = usePay();
  if (purchase.status === 'reversed') return <Badge tone="quiet">Reversed</Badge>;
  if (purchase.returned_minor > 0)
    return <Badge tone="quiet">{formatAmount(purchase.returned_minor)} refunded</Badge>;
  const amount = formatMoney(purchase.amount_minor);
  const reverse = (typed: Typed) =>
    pay(`reversal of ${account.full_name}'s ${amount} purchase`, staffWalletApi.reverse, {
      params: { id: account.id },
      body: { reference: purchase.reference, reason: typed.text('reason') },
    });
  return (
    !account.closed_at && (
      <Action
        label="Reverse"
        title="Reverse this purchase?"
        submit={`Reverse ${amount}`}
        look="row"
        danger
        onSubmit={reverse}
      >
        <p>
          {amount} goes from {purchase.counterparty} back to {account.full_name}, and no longer counts toward
          limits.
        </p>
        {REASON}
      </Action>
    )
  );
}

function kindOf({ type, is_payout }: WalletEntry): string {
  if (is_payout) return type === 'reversal' ? 'Payout cancellation' : 'Payout';
  return nameOf(type, TRANSACTION_TYPE_NAMES);
}

const COLUMNS: Column<WalletEntry>[] = [
  { title: 'When', cell: (entry) => formatDateTime(entry.created_at), note: (entry) => entry.reference },
  {
    title: 'What',
    cell: (entry) => `${kindOf(entry)} · ${entry.counterparty}`,
    note: (entry) => entry.note,
  },
  {
    title: 'Amount (GHS)',
    end: true,
    cell: (entry) => signOf(entry.type) + formatAmount(entry.amount_minor),
  },
  { title: 'Balance', end: true, cell: (entry) => formatAmount(entry.balance_after_minor) },
];

export function WalletCard({ account }: { account: Account }) {
  const [reference, setReference] = useState<string>();
  const entries = usePages(staffWalletApi.transactions, { params: { id: account.id }, query: { reference } });
  return (
    <Card
      title="Wallet"
      actions={
        <>
          {!account.closed_at && <Freeze account={account} />}
          {account.balance_minor > 0 && <Payout account={account} />}
        </>
      }
    >
      <Form inline submit="Find" onSubmit={(typed) => setReference(typed.optional('reference') ?? undefined)}>
        <Field name="reference" label="Reference" required={false} />
      </Form>
      <PagedTable
        label="Transactions"
        query={entries}
        columns={[
          ...COLUMNS,
          {
            title: 'Change',
            end: true,
            cell: (entry) =>
              entry.type === 'purchase' ? (
                <Reversal account={account} purchase={entry} />
              ) : (
                entry.type === 'transfer_out' && <PayoutCancellation account={account} payout={entry} />
              ),
          },
        ]}
        empty={reference ? 'This wallet has no transaction with that reference.' : 'No transactions yet.'}
      />
    </Card>
  );
}
