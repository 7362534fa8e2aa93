import {
  CATEGORY_NAMES,
  formatAmount,
  formatDateTime,
  formatMoney,
  nameOf,
  PERIOD_NAMES,
  PERIODS,
  type Category,
  type PeriodSpending,
} from '@school-wallet/contract';
import type { AccountInFull } from '@school-wallet/contract/staff';
import { Card, Facts } from '../parts/Layout';
import { Table, type Column } from '../parts/Table';

const SETTERS = { guardian: 'Set by a guardian', school: 'Set by the school' };

const PERIOD_COLUMNS: Column<PeriodSpending & { name: string }>[] = [
  {
    title: 'Period',
    cell: ({ name }) => name,
    note: ({ allowed, set_by }) => (allowed ? set_by && nameOf(set_by, SETTERS) : 'Turned off by the school'),
  },
  {
    title: 'Limit (GHS)',
    end: true,
    cell: ({ limit_minor }) => (limit_minor === null ? 'None' : formatAmount(limit_minor)),
    note: ({ extra_minor }) => extra_minor > 0 && `and ${formatAmount(extra_minor)} extra`,
  },
  {
    title: 'Spent',
    end: true,
    cell: ({ spent_minor }) => formatAmount(spent_minor),
    note: ({ outside_minor }) => outside_minor > 0 && `and ${formatAmount(outside_minor)} outside the limits`,
  },
  {
    title: 'Left',
    end: true,
    cell: ({ remaining_minor }) => (remaining_minor === null ? 'No limit' : formatAmount(remaining_minor)),
  },
];

const listed = (categories: Category[]) => categories.map((each) => nameOf(each, CATEGORY_NAMES)).join(', ');

export function LimitsCard({ limits }: { limits: NonNullable<AccountInFull['limits']> }) {
  const { spending, blocked_categories: blocked, exempt_categories: exempt } = limits;
  return (
    <Card title="Limits in force">
      <Facts
        of={{
          'Can spend now': formatMoney(spending.can_spend_now_minor),
          Blocked: listed(blocked),
          'Outside the limits': listed(exempt.filter((category) => !blocked.includes(category))),
        }}
      />
      <Table
        label="Limits"
        rows={PERIODS.map((period) => ({ ...spending[period], name: PERIOD_NAMES[period] }))}
        columns={PERIOD_COLUMNS}
        empty=""
      />
    </Card>
  );
}

type Refusal = AccountInFull['refusals'][number];

const SINCE: Record<Refusal['state'], string> = {
  refused: '',
  asked: 'The student has asked a guardian',
  allowed: 'A guardian has allowed it',
  denied: 'A guardian said no',
  withdrawn: 'Allowed, then withdrawn',
  paid: 'Paid later that day',
  unanswered: 'The student asked, and no guardian answered',
  unused: 'Allowed, but not bought that day',
};

const REFUSAL_COLUMNS: Column<Refusal>[] = [
  {
    title: 'Purchase',
    cell: ({ amount_minor, merchant }) => `${formatMoney(amount_minor)} at ${merchant}`,
    note: ({ created_at, times }) =>
      formatDateTime(created_at) + (times > 1 ? `, the last of ${times} tries` : ''),
  },
  { title: 'What they were told', cell: ({ message }) => message, note: ({ state }) => nameOf(state, SINCE) },
];

export function RefusalsCard({ refusals }: { refusals: Refusal[] }) {
  return (
    <Card title="Recent refusals">
      <Table
        label="Refusals"
        rows={refusals}
        columns={REFUSAL_COLUMNS}
        empty="No purchase has been refused."
      />
    </Card>
  );
}
