import type { Instant } from '@school-wallet/contract';

export interface RecoveryState {
  /** The newest code. It stays here after it expires or runs out of tries, until replaced, used or cancelled. */
  code: { hash: string; expiresAt: Instant; guesses: number } | null;
  /** Hashes of the codes before it, so that a late SMS can be told from a slip of the thumb. */
  replaced: string[];
  /** Oldest first. */
  sends: Instant[];
  guesses: Instant[];
}

export interface RecoveryTables {
  /** One row per account ID that was typed, real or not, under a keyed hash of it. */
  recoveries: { subject: string; state: RecoveryState; prune_at: Instant };
}
