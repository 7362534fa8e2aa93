import {
  DEFAULT_LOW_BALANCE_MINOR,
  forEachPeriod,
  type Decline,
  type LimitChange,
  type Limits,
  type Me,
  type PeriodSpending,
  type SchoolPolicy,
  type SpendDay,
  type SpendEvent,
  type TopUp,
  type Ward,
} from '@school-wallet/contract';
import type { QueryKey } from '@tanstack/react-query';
import { queryKeys } from '@/api/query-keys';
import { nameOfRead, type SavedRead } from '@/api/query-shapes';

/** Must leave alone both what is up to date and what is damaged. The result is checked against the contract. */
type Upgrade = (data: unknown) => unknown;
type Fields = Record<string, unknown>;

const hasFields = (data: unknown): data is Fields => typeof data === 'object' && data !== null;

/** Gives an object the fields that it lacks, and upgrades those that `inside` names. */
const adding =
  <Answer>(
    fields: Partial<Answer> | ((old: Partial<Answer>) => Partial<Answer>),
    inside: Record<string, Upgrade> = {},
  ): Upgrade =>
  (data) => {
    if (!hasFields(data)) return data;
    const upgraded: Fields = {
      ...(typeof fields === 'function' ? fields(data as Partial<Answer>) : fields),
      ...data,
    };
    for (const [name, upgrade] of Object.entries(inside))
      if (name in data) upgraded[name] = upgrade(data[name]);
    return upgraded;
  };

const each =
  (upgrade: Upgrade): Upgrade =>
  (data) =>
    Array.isArray(data) ? data.map(upgrade) : data;

const paged = (upgrade: Upgrade) => adding({}, { pages: each(adding({}, { items: each(upgrade) })) });

const topUp = adding<TopUp>({ paid_minor: null, left_to_staff: false });

const periodSpending = adding<PeriodSpending>(({ limit_minor }) => ({
  set_by: limit_minor === null ? null : 'guardian',
  default_minor: null,
  outside_minor: 0,
}));
const spending = adding(
  {},
  forEachPeriod(() => periodSpending),
);

const REQUEST_STATES = {
  open: 'asked',
  approved: 'allowed',
  refused: 'denied',
  lapsed: 'unanswered',
} as const;
const UNKNOWN_MERCHANT = '00000000-0000-0000-0000-000000000000';

/** Each refusal was a matter of its own. */
const decline = adding<Decline>(({ id, reason, can_allow, allowed_by_name, request_status }) => ({
  matter_id: id,
  merchant_id: UNKNOWN_MERCHANT,
  category: 'other',
  times: 1,
  state: allowed_by_name ? 'allowed' : request_status ? REQUEST_STATES[request_status] : 'refused',
  answered_by_name: allowed_by_name,
  answered_at: null,
  still_refused_by: allowed_by_name ? null : reason,
  can_ask: can_allow && !request_status,
}));

/** When a response gains a required field, give it here the value that was true before the field existed. */
const UPGRADES: Partial<Record<SavedRead, Upgrade>> = {
  me: adding<Me>({ sms_over_half: false }, { spending }),
  wards: each(
    adding<Ward>(
      { account_id: '', low_balance_minor: DEFAULT_LOW_BALANCE_MINOR, days_left: null, refusals_today: [] },
      { spending },
    ),
  ),
  policy: adding<SchoolPolicy>({
    default_daily_minor: null,
    default_weekly_minor: null,
    default_monthly_minor: null,
  }),
  topUp,
  undismissedTopUps: each(topUp),
  limits: adding<Limits>({ exempt_categories: [] }, { spending }),
  limitHistory: paged(adding<LimitChange>({ exempt: null, merchant: null })),
  spendDays: each(adding<SpendDay>({ outside_minor: 0 })),
  spendEvents: each(adding<SpendEvent>({ category: 'other', outside_limits: null })),
  declines: paged(decline),
};

/** Brings a read that an earlier version saved up to today's contract. `savedUnder` finds those saved with it. */
export function upgradeRead(key: QueryKey, data: unknown, savedUnder: (key: QueryKey) => unknown): unknown {
  const name = nameOfRead(key);
  const upgraded = (name && UPGRADES[name]?.(data)) ?? data;
  if (name !== 'limits') return upgraded;
  // A ward's blocks were saved only as a read of their own.
  return adding({ blocked_categories: savedUnder(queryKeys.blockedCategories(String(key[1]))) })(upgraded);
}
