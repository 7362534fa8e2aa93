import { computeSpending, forEachPeriod } from '@school-wallet/contract';
import { goTo, openApp } from './app';
import { guardian, page, student, unlimited, uuid, ward } from './samples';
import { server } from './server';

export const WARD = `/wards/${ward.id}`;

/** Kofi with GHS 8.00 spent of a daily GHS 10.00, unless `facts` says otherwise. */
export function wardWith({
  balanceMinor = 4150,
  frozen = false,
  at = new Date().toISOString(),
  ...facts
} = {}) {
  const periods = forEachPeriod((period) => ({
    ...unlimited,
    limitMinor: period === 'daily' ? 1000 : null,
    purchasesMinor: 800,
    ...facts[period],
  }));
  return {
    ...ward,
    wallet: { ...ward.wallet, balance_minor: balanceMinor, status: frozen ? 'frozen' : 'active' },
    spending: computeSpending({ balanceMinor, frozen, periods }, at),
    wristband: { serial: 'BAND234567', status: 'active' },
  };
}

const own = ({ set_by, limit_minor }) => (set_by === 'guardian' ? limit_minor : null);

export const limitsOf = ({ spending }, version = 1, { blocked = [], exempt = [] } = {}) => ({
  daily_minor: own(spending.daily),
  weekly_minor: own(spending.weekly),
  monthly_minor: own(spending.monthly),
  blocked_categories: blocked,
  exempt_categories: exempt,
  version,
  spending,
});

export const decline = (changes = {}) => ({
  id: uuid(300),
  reason: 'limit_exceeded',
  message: 'Over the daily limit: GHS 2.00 left today. It resets at midnight.',
  periods: ['daily'],
  amount_minor: 500,
  merchant: 'Canteen',
  channel: 'wristband',
  created_at: new Date().toISOString(),
  merchant_id: uuid(8),
  category: 'meals',
  matter_id: uuid(300),
  times: 1,
  state: 'refused',
  answered_by_name: null,
  answered_at: null,
  still_refused_by: 'limit_exceeded',
  can_ask: true,
  can_allow: true,
  allowed_by_name: null,
  request_status: null,
  ...changes,
});

export const limitChange = (changes) => ({
  id: uuid(600),
  period: null,
  category: null,
  from_minor: null,
  to_minor: null,
  blocked: null,
  exempt: null,
  merchant: null,
  actor_name: 'Yaw Mensah',
  summary: 'changed it',
  created_at: new Date().toISOString(),
  ...changes,
});

/** Scripts every read about the ward. `lists` fills the ones that are otherwise empty. */
export function serveWard(shown, lists = {}) {
  server.on('GET /wards', page([shown]));
  server.on(`GET ${WARD}/limits`, limitsOf(shown, 1, lists));
  server.on(`GET ${WARD}/blocked-categories`, { categories: lists.blocked ?? [] });
  for (const list of ['declines', 'extras', 'spend-days', 'spend-events', 'limits/history'])
    server.on(`GET ${WARD}/${list}`, page(lists[list] ?? []));
}

/** As the guardian, on Home or on one of the ward's screens. */
export async function openWard(screenName, shown = wardWith(), lists = {}) {
  await openApp(guardian, () => serveWard(shown, lists));
  if (screenName) await goTo(screenName, { wardId: ward.id });
}

export function openAsStudent(shown = wardWith(), lists = {}) {
  const { open_request, low_balance_minor, days_left, ...standing } = shown;
  return openApp({ ...student, ...standing }, () => serveWard(shown, lists));
}
