// Invented people and payments.
import { computeSpending, forEachPeriod } from '@school-wallet/contract';

export const uuid = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
export const page = (items, next_cursor = null) => ({ items, next_cursor });

const school = { id: uuid(9), name: 'Hilltop Basic School', phone: '0302000000' };
const walletOf = (n, balance_minor) => ({
  id: uuid(100 + n),
  owner_id: uuid(n),
  balance_minor,
  currency: 'GHS',
  status: 'active',
});
export const unlimited = {
  allowed: true,
  defaultMinor: null,
  outsideMinor: 0,
  limitMinor: null,
  extraMinor: 0,
  purchasesMinor: 0,
  refundsMinor: 0,
};
const person = {
  must_change_password: false,
  sms_alerts: true,
  sms_over_half: false,
  created_at: '2027-01-04T08:00:00.000Z',
  school,
};

const kofi = {
  id: uuid(2),
  account_id: 'STUDE2345',
  full_name: 'Kofi Mensah',
  school,
  wallet: walletOf(2, 4150),
  spending: computeSpending(
    { balanceMinor: 4150, frozen: false, periods: forEachPeriod(() => unlimited) },
    new Date().toISOString(),
  ),
  wristband: null,
  refusals_today: [],
};

export const ward = { ...kofi, open_request: null, low_balance_minor: 2000, days_left: null };

export const guardian = {
  ...person,
  id: uuid(1),
  account_id: 'GUARD2345',
  role: 'guardian',
  full_name: 'Akosua Mensah',
  phone: '0241234567',
  wallet: walletOf(1, 73100),
  invitations: [],
};

export const student = { ...person, ...kofi, role: 'student', phone: null };

export const policy = {
  school_id: school.id,
  allow_daily: true,
  allow_weekly: true,
  allow_monthly: true,
  default_daily_minor: null,
  default_weekly_minor: null,
  default_monthly_minor: null,
  min_topup_minor: 100,
  max_topup_minor: 200000,
};

export const transaction = (changes = {}) => ({
  id: uuid(200),
  wallet_id: ward.wallet.id,
  type: 'purchase',
  amount_minor: 850,
  fee_minor: 0,
  balance_after_minor: 4150,
  status: 'success',
  counterparty: 'Main Canteen',
  merchant_id: uuid(8),
  channel: 'wristband',
  reference: 'SW7K2M9QX4',
  note: null,
  created_at: '2027-02-01T00:30:00.000Z',
  ...changes,
});

export const topUp = {
  id: uuid(300),
  payer_id: guardian.id,
  target_wallet_id: ward.wallet.id,
  network: 'mtn',
  msisdn: '0241234567',
  amount_minor: 5000,
  status: 'awaiting_approval',
  reference: 'SW4T8N2PQ6',
  provider_ref: 'provider-1',
  paid_minor: null,
  left_to_staff: false,
  failure_message: null,
  transaction_id: null,
  expires_in_s: 180,
  created_at: new Date().toISOString(),
  updated_at: new Date().toISOString(),
};

export const notification = (n, changes = {}) => ({
  id: uuid(300 + n),
  kind: 'transfer_received',
  title: `News ${n}`,
  body: 'Something happened.',
  subject: { ward_id: ward.id, transaction_id: uuid(200), topup_id: uuid(400), ticket_id: uuid(500) },
  read: false,
  created_at: new Date(Date.UTC(2027, 1, 1, 9, n)).toISOString(),
  ...changes,
});
