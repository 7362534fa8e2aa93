import type { Category, Instant } from '@school-wallet/contract';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    merchants: {
      id: Generated<string>;
      school_id: string;
      name: string;
      category: Category;
      approved: boolean;
    };
    till_keys: {
      id: Generated<string>;
      merchant_id: string;
      key_hash: string;
      label: string;
      created_at: Instant;
      revoked_at: Instant | null;
    };
  }
}
