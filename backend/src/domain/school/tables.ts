import type { Instant, SchoolPolicy } from '@school-wallet/contract';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    schools: { id: Generated<string>; name: string; phone: string | null; created_at: Instant };
    school_policies: SchoolPolicy;
  }
}
