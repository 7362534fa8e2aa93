import type { Instant } from '@school-wallet/contract';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    roster_imports: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      school_id: string;
      started_by: string;
      started_at: Instant;
      progressed_at: Instant;
      accounts: number;
      accounts_ready: Generated<number>;
      /** Written in the transaction that issues the accounts, so null means that none was issued. */
      sealed_slips: string | null;
    };
  }
}
