import type { Instant, OutsideReason, Transaction, Wallet } from '@school-wallet/contract';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    wallets: {
      id: Generated<string>;
      owner_id: string;
      /** Typed as read-only, so that only `Ledger` can change it. */
      balance_minor: GeneratedAlways<number>;
      /** A counter that goes up whenever money comes in. */
      credits: GeneratedAlways<number>;
      currency: GeneratedAlways<'GHS'>;
      status: Generated<Wallet['status']>;
    };
    transactions: Omit<Transaction, 'category' | 'outside_limits'> & {
      outside_limits: OutsideReason | null;
      seq: GeneratedAlways<number>;
      /** The purchase or payout that a refund or reversal returns. */
      original_id: string | null;
      /** Money that the school handed out of the wallet, or the reversal that cancels that. */
      is_payout: boolean | null;
    };
    ledger_entries: {
      reference: string;
      account_type: 'wallet' | 'merchant' | 'network' | 'school';
      /** The id of that wallet, merchant, network or school. It is not a login name. */
      account_id: string;
      amount_minor: number;
      created_at: Instant;
    };
  }
}
