import type { Instant, Transaction, Wallet } from '@school-wallet/contract';
import type { Generated, GeneratedAlways } from 'kysely';

/** `to_ward` is a guardian's money sent to a ward. `payout` is money that the school handed out of a wallet. */
export type TransferKind = 'to_ward' | 'payout';

declare module '../../platform/database/tables' {
  interface Tables {
    wallets: {
      id: Generated<string>;
      owner_id: string;
      /** Typed as read-only, so that only `Ledger.post` can change it. */
      balance_minor: GeneratedAlways<number>;
      currency: GeneratedAlways<'GHS'>;
      status: Generated<Wallet['status']>;
    };
    transactions: Transaction & {
      seq: GeneratedAlways<number>;
      /** The purchase that a refund or reversal returns. */
      original_id: string | null;
      /** Set on every `transfer_in` and `transfer_out`, and on nothing else. */
      transfer_kind: TransferKind | null;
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
