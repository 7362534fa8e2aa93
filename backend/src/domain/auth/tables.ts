import type { Instant } from '@school-wallet/contract';
import type { Listed } from '../../platform/database/tables';

export interface RecoveryState {
  /** The newest code. It stays here after it expires or runs out of tries, until replaced, used or cancelled. */
  code: { hash: string; expiresAt: Instant; guesses: number } | null;
  /** Hashes of earlier codes, so that someone who types one from a late SMS is told to use the newest. */
  replaced: string[];
  /** Oldest first. */
  sends: Instant[];
  guesses: Instant[];
}

declare module '../../platform/database/tables' {
  interface Tables {
    sessions: {
      id: string;
      user_id: string | null;
      staff_id: string | null;
      /** The known device that it was opened on. Null for a session opened by 0.1.0. */
      device_id: string | null;
      device_key_hash: string | null;
      /** The refresh token used most recently. Only it and its successors still work. */
      last_refresh_hash: string | null;
      last_seen_at: Instant;
      ends_at: Instant;
    };
    session_tokens: {
      access_hash: string;
      session_id: string;
      access_expires_at: Instant;
      refresh_hash: string | null;
      parent_refresh_hash: string | null;
    };
    known_devices: Listed<{ holder_id: string; token_hash: string; last_login_at: Instant }>;
    push_tokens: { device_id: string; token_hash: string };
    login_guards: { subject: string; failures: number; locked_until: Instant | null; failed_at: Instant };
    /** Under a keyed hash: a row for each account ID or phone number typed, real or not, and for each account's known devices. */
    recoveries: { subject: string; state: RecoveryState; prune_at: Instant };
  }
}
