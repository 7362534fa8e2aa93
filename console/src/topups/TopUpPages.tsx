import {
  formatDateTime,
  formatInAccra,
  formatMoney,
  formatPhone,
  nameOf,
  NETWORK_NAMES,
} from '@school-wallet/contract';
import { staffTopUpApi, type TopUpStory } from '@school-wallet/contract/staff';
import { Link, useParams } from 'wouter';
import { Failure } from '../api/client';
import { change, usePages, useRead } from '../api/queries';
import { Action } from '../parts/Dialog';
import { Choice, Field, Form, type Typed } from '../parts/Form';
import { Card, Facts, Page } from '../parts/Layout';
import { Loaded } from '../parts/Loaded';
import { PagedTable, Table, type Column } from '../parts/Table';
import { Filters, useFilters } from '../staff/Filters';
import { usePay } from '../staff/Paying';
import { useSchool } from '../staff/school';
import { adviceOn, creditableMinor } from './attention';
import { AMOUNT_COLUMN, statusOf, TOPUP_COLUMNS } from './TopUpTables';

export function TopUpsPage() {
  const { filter, school, schoolColumn } = useFilters();
  const [search, show] = [filter('search'), filter<'all' | 'unresolved'>('show')];
  const unresolved = useRead(staffTopUpApi.find, { query: { school, show: 'unresolved' } });
  return (
    <Page title="Top-ups">
      {show !== 'unresolved' && !!unresolved.data?.items.length && (
        <p className="notice warning">
          Some top-ups need looking into. <Link href="/topups?show=unresolved">Show the unresolved ones</Link>
        </p>
      )}
      <Card>
        <Filters search="Student's name, reference or Mobile Money number">
          <Choice
            name="show"
            label="Show"
            options={{ all: 'All', unresolved: 'Unresolved' }}
            defaultValue={show}
          />
        </Filters>
        <PagedTable
          label="Top-ups"
          query={usePages(staffTopUpApi.find, { query: { school, search, show } })}
          columns={[...TOPUP_COLUMNS, ...schoolColumn, AMOUNT_COLUMN]}
          empty={
            search
              ? 'No top-up matches. Try part of the name, the whole reference or the number that paid.'
              : 'None.'
          }
        />
      </Card>
    </Page>
  );
}

const TIMELINE: Column<TopUpStory['timeline'][number]>[] = [
  { title: 'When', cell: (event) => formatInAccra(event.first_at, 'D MMM YYYY, HH:mm:ss') },
  {
    title: 'What happened',
    cell: (event) => event.description,
    note: (event) => event.times > 1 && `${event.times} times, last on ${formatDateTime(event.last_at)}`,
  },
];

function Credit({ topUp, amountMinor }: { topUp: TopUpStory; amountMinor: number }) {
  const pay = usePay();
  const amount = formatMoney(amountMinor);
  const credit = (typed: Typed) =>
    pay(`credit of ${amount} to ${topUp.owner_name}'s wallet`, staffTopUpApi.credit, {
      params: { id: topUp.id },
      body: { amount_minor: amountMinor, reason: typed.text('reason') },
    });
  return (
    <Action label={`Credit ${amount}`} submit="Credit the wallet" look="main" onSubmit={credit}>
      <p>
        The network is asked once more. If it confirms {amount}, that goes into {topUp.owner_name}&apos;s
        wallet and the payer is told.
      </p>
      <Field name="reason" label="Reason" hint="It goes on the timeline." />
    </Action>
  );
}

function Remedy({ topUp }: { topUp: TopUpStory }) {
  const amountMinor = creditableMinor(topUp, useSchool().isSupport);
  if (amountMinor) return <Credit topUp={topUp} amountMinor={amountMinor} />;
  // Money that was collected stays on the list until it is credited.
  if (!topUp.attention || (topUp.attention === 'mismatch' && topUp.paid_minor !== null)) return null;
  const mark = (typed: Typed) =>
    change(staffTopUpApi.markLookedInto, {
      params: { id: topUp.id },
      body: { reason: typed.text('reason') },
    });
  return (
    <Action label="Mark as looked into" onSubmit={mark}>
      <p>It leaves the unresolved list. No money moves.</p>
      <Field name="reason" label="What you found" />
    </Action>
  );
}

async function askAgain({ id }: TopUpStory): Promise<void> {
  const { network_answered } = await change(staffTopUpApi.askAgain, { params: { id } });
  if (!network_answered) throw new Failure('The network gave no usable answer. Try again later.');
}

function Story({ topUp }: { topUp: TopUpStory }) {
  const { isSupport } = useSchool();
  return (
    <Page title={`Top-up ${topUp.reference}`} actions={<Remedy topUp={topUp} />}>
      {topUp.attention && <p className="notice warning">{adviceOn(topUp, isSupport)}</p>}
      <Card>
        <Facts
          of={{
            [topUp.paid_minor === null ? 'Amount' : 'Asked for']: formatMoney(topUp.amount_minor),
            Collected: topUp.paid_minor !== null && formatMoney(topUp.paid_minor),
            Status: statusOf(topUp),
            Why: topUp.failure_message,
            Wallet: <Link href={`/accounts/${topUp.owner_id}`}>{topUp.owner_name}</Link>,
            Payer: topUp.msisdn ? topUp.payer_name : 'Not known: credited after a restore',
            'Paid from': `${nameOf(topUp.network, NETWORK_NAMES)} ${formatPhone(topUp.msisdn)}`,
            'Request ID': topUp.provider_ref,
            "Network's ID": topUp.network_transaction_id,
          }}
        />
      </Card>
      <Card title="Timeline">
        <Table label="Timeline" rows={topUp.timeline} columns={TIMELINE} empty="Nothing was recorded." />
        <Form
          submit="Ask the network again"
          done="The network's answer is on the timeline. The payer is not prompted or charged again."
          onSubmit={() => askAgain(topUp)}
        />
      </Card>
    </Page>
  );
}

export function TopUpPage() {
  const story = useRead(staffTopUpApi.get, { params: useParams<{ id: string }>() });
  return <Loaded query={story}>{(topUp) => <Story topUp={topUp} />}</Loaded>;
}
