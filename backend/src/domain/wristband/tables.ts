import type { Instant, Wristband } from '@school-wallet/contract';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    wristbands: {
      id: Generated<string>;
      serial: string;
      school_id: string;
      student_id: string | null;
      status: Generated<Wristband['status']>;
      /** Null until the band is activated, and after a new secret until a guardian sets a PIN. */
      pin_hash: string | null;
      wrong_pins: Generated<number>;
      reported_missing: Generated<boolean>;
      activated_at: Instant | null;
    };
  }
}
