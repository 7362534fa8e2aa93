import {
  formatAmount,
  formatDateTime,
  formatInAccra,
  formatMoney,
  formatPhone,
  inPlainWords,
  nameOf,
  NETWORK_NAMES,
} from '@school-wallet/contract';
import { staffTopUpApi, type StaffTopUp, type TopUpStory } from '@school-wallet/contract/staff';
import { Link, useParams } from 'wouter';
import { change, usePages, useRead } from '../api/queries';
import { Action } from '../parts/Dialog';
import { Choice, Field, Form } from '../parts/Form';
import { Badge, Card, Facts, Page } from '../parts/Layout';
import { Loaded } from '../parts/Loaded';
import { Status } from '../parts/Status';
import { PagedTable, Table, type Column } from '../parts/Table';
import { Filters, useFilters } from '../staff/Filters';

const ATTENTION = {
  unknown: {
    name: 'No answer',
    advice:
      "The network gave no final answer in 24 hours, and nothing was credited. Ask it again, and look for the payment on the network's statement.",
  },
  conflict: {
    name: 'Conflict',
    advice:
      "The wallet was credited, but the payment was also reported as failed. If it is not on the network's statement, record a payout from the wallet.",
  },
  mismatch: {
    name: 'Mismatch',
    advice:
      'The network reports another amount or currency than was asked for, so nothing was credited. Take it up with the network.',
  },
};

const attentionOf = (word: keyof typeof ATTENTION) =>
  ATTENTION[word] ?? {
    name: inPlainWords(word),
    advice: `${inPlainWords(word)}. Reload this page to see what to do.`,
  };

const COLUMNS: Column<StaffTopUp>[] = [
  {
    title: 'Reference',
    cell: (topUp) => <Link href={`/topups/${topUp.id}`}>{topUp.reference}</Link>,
    note: (topUp) => formatDateTime(topUp.created_at),
  },
  { title: 'Wallet', cell: (topUp) => topUp.owner_name },
  {
    title: 'Paid from',
    cell: (topUp) => <span className="unbroken">{formatPhone(topUp.msisdn)}</span>,
    note: (topUp) => nameOf(topUp.network, NETWORK_NAMES),
  },
  {
    title: 'Status',
    cell: ({ status, attention }) => (
      <>
        <Status of={status} /> {attention && <Badge tone="bad">{attentionOf(attention).name}</Badge>}
      </>
    ),
  },
];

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
        <Filters search="Reference or Mobile Money number">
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
          columns={[
            ...COLUMNS,
            ...schoolColumn,
            { title: 'Amount (GHS)', end: true, cell: (topUp) => formatAmount(topUp.amount_minor) },
          ]}
          empty={search ? 'No top-up matches. Try the whole reference or the number that paid.' : 'None.'}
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

function Story({ topUp }: { topUp: TopUpStory }) {
  const params = { id: topUp.id };
  return (
    <Page
      title={`Top-up ${topUp.reference}`}
      actions={
        topUp.attention && (
          <Action
            label="Mark as looked into"
            onSubmit={(typed) =>
              change(staffTopUpApi.markLookedInto, { params, body: { reason: typed.text('reason') } })
            }
          >
            <p>It leaves the unresolved list. No money moves.</p>
            <Field name="reason" label="What you found" />
          </Action>
        )
      }
    >
      {topUp.attention && <p className="notice warning">{attentionOf(topUp.attention).advice}</p>}
      <Card>
        <Facts
          of={{
            Amount: formatMoney(topUp.amount_minor),
            Status: <Status of={topUp.status} />,
            Why: topUp.failure_message,
            Wallet: <Link href={`/accounts/${topUp.owner_id}`}>{topUp.owner_name}</Link>,
            Payer: topUp.payer_name,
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
          done="Asked. The payer is not prompted or charged again."
          onSubmit={() => change(staffTopUpApi.askAgain, { params })}
        />
      </Card>
    </Page>
  );
}

export function TopUpPage() {
  const story = useRead(staffTopUpApi.get, { params: useParams<{ id: string }>() });
  return <Loaded query={story}>{(topUp) => <Story topUp={topUp} />}</Loaded>;
}
