import type {
  Category,
  Instant,
  Network,
  TopUp,
  TopUpFailure,
  Transaction,
  Wallet,
  Wristband,
} from '@school-wallet/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface MoneyTables {
  wallets: {
    id: Generated<string>;
    owner_id: string;
    /** Read-only here: the ledger is the one writer. */
    balance_minor: GeneratedAlways<number>;
    currency: GeneratedAlways<'GHS'>;
    status: Generated<Wallet['status']>;
  };
  merchants: {
    id: Generated<string>;
    school_id: string;
    name: string;
    category: Category;
    approved: boolean;
  };
  till_keys: {
    id: Generated<string>;
    merchant_id: string;
    key_hash: string;
    label: string;
    created_at: Instant;
    revoked_at: Instant | null;
  };
  wristbands: {
    id: Generated<string>;
    serial: string;
    school_id: string;
    student_id: string | null;
    status: Generated<Wristband['status']>;
    pin_hash: string | null;
    wrong_pins: Generated<number>;
    activated_at: Instant | null;
  };
  transactions: Transaction & {
    seq: GeneratedAlways<number>;
    /** The purchase that a refund or reversal returns. */
    original_id: string | null;
  };
  ledger_entries: {
    reference: string;
    account_type: 'wallet' | 'merchant' | 'network' | 'school';
    account_id: string;
    amount_minor: number;
    created_at: Instant;
  };
  topups: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    payer_id: string;
    target_wallet_id: string;
    network: Network;
    msisdn: string;
    amount_minor: number;
    status: TopUp['status'];
    provider_ref: string;
    reference: string;
    failure: TopUpFailure | null;
    network_transaction_id: string | null;
    transaction_id: string | null;
    requests_sent: Generated<number>;
    requests_refused: Generated<number>;
    request_accepted: Generated<boolean>;
    next_poll_at: Instant | null;
    /** Why staff should look: no answer in 24 hours, answers that disagree, or another amount than was asked. */
    attention: 'unknown' | 'conflict' | 'mismatch' | null;
    created_at: Instant;
    updated_at: Instant;
  };
  topup_events: {
    seq: GeneratedAlways<number>;
    topup_id: string;
    description: string;
    times: Generated<number>;
    first_at: Instant;
    last_at: Instant;
  };
  saved_momo: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    user_id: string;
    network: Network;
    msisdn: string;
    label: string;
  };
}
