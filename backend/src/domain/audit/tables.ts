import type { Instant } from '@school-wallet/contract';
import type { GeneratedAlways } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    audit_events: {
      seq: GeneratedAlways<number>;
      actor: string;
      action: string;
      school_id: string | null;
      subject_id: string | null;
      details: Record<string, unknown>;
      created_at: Instant;
    };
  }
}
