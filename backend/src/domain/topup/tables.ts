import type { Instant, Network, TopUp, TopUpFailure } from '@school-wallet/contract';
import type { StaffTopUp } from '@school-wallet/contract/staff';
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
      network_request_id: string | null;
      network_transaction_id: string | null;
      transaction_id: string | null;
      requests_sent: Generated<number>;
      requests_refused: Generated<number>;
      /** The network has shown that it holds the request. */
      request_accepted: Generated<boolean>;
      /** A callback said that it was paid, and the network has not said otherwise since. */
      called_paid: Generated<boolean>;
      paid_minor: number | null;
      left_to_staff: Generated<boolean>;
      dismissed: Generated<boolean>;
      next_poll_at: Instant | null;
      /** Why it is on the staff's list. */
      attention: StaffTopUp['attention'];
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
      /** The highest is the default. Until one is chosen, that is the first saved. */
      preference: Generated<number>;
    };
  }
}

export type TopUpRow = Omit<Selectable<Tables['topups']>, 'seq'>;
