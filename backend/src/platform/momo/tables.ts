import type { Instant, Network } from '@school-wallet/contract';

declare module '../database/tables' {
  interface Tables {
    /** When each network was last sent a status query, by any process. */
    network_pacing: { network: Network; last_turn_at: Instant };
  }
}
