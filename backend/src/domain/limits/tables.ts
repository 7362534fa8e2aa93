import type { Category, Day, Instant, LimitChange, Period, RefusalReason } from '@school-wallet/contract';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    spending_limits: {
      student_id: string;
      daily_minor: number | null;
      weekly_minor: number | null;
      monthly_minor: number | null;
      version: number;
      set_by: string;
      updated_at: Instant;
    };
    blocked_categories: { student_id: string; category: Category };
    daily_spend: { wallet_id: string; day: Day; purchases_minor: number; refunds_minor: number };
    extras: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      student_id: string;
      period: Period;
      amount_minor: number;
      granted_by: string;
      created_at: Instant;
      lapses_at: Instant;
      withdrawn_at: Instant | null;
    };
    limit_changes: Omit<LimitChange, 'id' | 'summary'> & {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      student_id: string;
      /** The version of the limits that this change made. */
      version: number | null;
    };
    /** Refused purchases. */
    declines: {
      id: string;
      seq: GeneratedAlways<number>;
      student_id: string;
      merchant_id: string;
      channel: 'app' | 'wristband';
      reason: RefusalReason;
      message: string;
      periods: Period[];
      amount_minor: number;
      created_at: Instant;
      asked_at: Instant | null;
      refused_at: Instant | null;
      allowed_by: string | null;
    };
  }
}
