import type { Instant } from '@school-wallet/contract';

declare module '../database/tables' {
  interface Tables {
    idempotency_keys: {
      caller: string;
      key: string;
      /** Null for a key that was cancelled before any request arrived under it. */
      fingerprint: string | null;
      status: number;
      body: string | null;
      /** Null for a key that moved money. */
      prune_at: Instant | null;
    };
  }
}
