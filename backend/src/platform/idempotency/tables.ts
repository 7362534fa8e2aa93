import type { Instant } from '@school-wallet/contract';
import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    idempotency_keys: {
      caller: string;
      key: string;
      /** Null for a key that was cancelled before any request arrived, or stored under an earlier secret. */
      fingerprint: string | null;
      outline: string | null;
      /** Whether `body` is encrypted. */
      sealed: Generated<boolean>;
      status: number;
      body: string | null;
      /** Null for a key that moved money. */
      prune_at: Instant | null;
    };
  }
}
