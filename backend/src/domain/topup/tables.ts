import type { Instant, Network, TopUp, TopUpFailure } from '@school-wallet/contract';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Tables } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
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
}

export type TopUpRow = Omit<Selectable<Tables['topups']>, 'seq'>;
