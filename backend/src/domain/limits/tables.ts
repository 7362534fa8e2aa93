import type {
  Category,
  Day,
  Instant,
  LimitChange,
  Period,
  RefusalReason,
  SpendDay,
} from '@school-wallet/contract';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    spending_limits: {
      student_id: string;
      daily_minor: number | null;
      weekly_minor: number | null;
      monthly_minor: number | null;
      exempt_categories: Category[];
      version: number;
      set_by: string;
      updated_at: Instant;
    };
    blocked_categories: { student_id: string; category: Category };
    daily_spend: SpendDay & { wallet_id: string };
    /** A student with no row has the default threshold, and has not been warned about. */
    low_balance_alerts: {
      student_id: string;
      threshold_minor: number | null;
      /** The wallet's `credits` at the last warning. The next one is due only once that has moved on. */
      warned_at_credit: number | null;
    };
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
    limit_changes: Omit<LimitChange, 'id' | 'summary' | 'after_reset'> & {
      after_reset: Generated<boolean>;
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
      matter_id: string;
    };
    /** One day's refusals with the same merchant and amount, up to the purchase that pays it. */
    matters: {
      id: string;
      student_id: string;
      merchant_id: string;
      amount_minor: number;
      day: Day;
      /** Whether a limit was the reason for any of them. */
      over_limit: boolean;
      times: number;
      latest_decline_id: string;
      paid: boolean;
      asked_at: Instant | null;
      /** `extra` is an Allow stored by 0.1.0, which gave an extra and so is not an approval as well. */
      answer: 'allowed' | 'denied' | 'withdrawn' | 'extra' | null;
      answered_by: string | null;
      answered_at: Instant | null;
    };
  }
}
