import { formatMoney, SECOND_MS, tillApi } from '@school-wallet/contract';
import { demoApi } from '@school-wallet/contract/demo';
import { usePages, useRead } from '../api/queries';
import { tillKey, useStored } from '../api/stored';
import { Action } from '../parts/Dialog';
import { Card, Facts, Page } from '../parts/Layout';
import { PagedTable } from '../parts/Table';
import { ChargeForm } from './ChargeForm';
import type { Outcome } from './outcomes';
import { RefundAction, saleColumns } from './Sales';
import { StrandedPayments } from './StrandedPayments';
import { TillSetup } from './TillSetup';
import { usePayments } from './usePayments';

/** A student who paid in the app is waiting at the counter for the sale to show. */
const SALES_REFRESH_MS = 3 * SECOND_MS;
const READY: Outcome = {
  tone: 'quiet',
  headline: 'Ready',
  detail: 'Type the amount, serial and PIN, with Enter after each. Esc starts again.',
};

function Result({ outcome: { tone, headline, detail, retry } }: { outcome: Outcome }) {
  return (
    <div className={`result ${tone}`}>
      <div role="status">
        <strong>{headline}</strong>
        <p>{detail}</p>
      </div>
      {retry && (
        <button autoFocus onClick={retry}>
          Try again
        </button>
      )}
    </div>
  );
}

function SampleBands() {
  const sample = useRead(demoApi.sample, {}).data;
  if (!sample?.tills.some((till) => till.terminal_key === tillKey.get())) return null;
  const bands = sample.bands.map((band) => [band.student_name, `${band.serial}, PIN ${band.pin}`]);
  return (
    <Card title="Sample bands">
      <Facts of={Object.fromEntries(bands)} />
    </Card>
  );
}

function Till({ token }: { token: string }) {
  const sales = usePages(tillApi.sales, { query: {} }, { refetchInterval: SALES_REFRESH_MS });
  const { tillId, isOpening, outcome, needingPin, charge, refund, clear } = usePayments(token);
  const today = sales.data?.pages[0];
  const free = !outcome?.open;
  return (
    <main className="till">
      <Page
        title={today?.merchant_name ?? 'Till'}
        actions={
          (free || outcome.retry) && (
            <Action
              label="Change till key"
              look="row"
              submit="Forget the key"
              danger
              onSubmit={() => tillKey.set(null)}
            >
              <p>This browser forgets its key. You will need one to sell again.</p>
            </Action>
          )
        }
      >
        {!isOpening && <StrandedPayments tillId={tillId} />}
        <div className="columns">
          {/* The last customer's "Paid" must not stand while the next sale is typed. */}
          <div onInput={clear}>
            <Result outcome={outcome ?? READY} />
            {free && (
              <Card>
                <ChargeForm needingPin={needingPin} onCharge={charge} />
              </Card>
            )}
            <SampleBands />
          </div>
          <Card title="Today's sales" actions={free && <RefundAction onRefund={refund} />}>
            {today && (
              <Facts
                of={{
                  Sales: formatMoney(today.sales_minor),
                  Refunds: formatMoney(today.refunds_minor),
                  Taken: formatMoney(today.sales_minor - today.refunds_minor),
                }}
              />
            )}
            <PagedTable
              label="Today's sales"
              query={sales}
              columns={saleColumns(free ? refund : undefined)}
              empty="No sales yet today."
            />
          </Card>
        </div>
      </Page>
    </main>
  );
}

export function TillPage() {
  const token = useStored(tillKey);
  return token ? <Till key={token} token={token} /> : <TillSetup />;
}
