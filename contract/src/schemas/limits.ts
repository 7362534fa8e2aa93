import { z } from 'zod';
import { CATEGORIES, PERIODS, REFUSAL_REASONS } from '../rules/vocabulary';
import { day, id, instant } from './fields';

export const period = z.enum(PERIODS, 'The period is daily, weekly or monthly.');
export const category = z.enum(CATEGORIES, 'The category is meals, supplies, fees or other.');

const periodSpending = z.object({
  allowed: z.boolean(),
  limit_minor: z.int().nullable(),
  extra_minor: z.int(),
  purchases_minor: z.int(),
  refunds_minor: z.int(),
  spent_minor: z.int(),
  remaining_minor: z.int().nullable(),
  resets_at: instant,
});
export type PeriodSpending = z.infer<typeof periodSpending>;

export const spending = z.object({
  can_spend_now_minor: z.int(),
  /** What keeps `can_spend_now_minor` from being higher. */
  held_by: z.enum(['frozen', 'balance', ...PERIODS]),
  daily: periodSpending,
  weekly: periodSpending,
  monthly: periodSpending,
});
export type Spending = z.infer<typeof spending>;

export const limits = z.object({
  daily_minor: z.int().nullable(),
  weekly_minor: z.int().nullable(),
  monthly_minor: z.int().nullable(),
  version: z.int(),
  spending,
});
export type Limits = z.infer<typeof limits>;

export const limitChange = z.object({
  id,
  /** `policy` is the school turning a period on or off. */
  kind: z.enum(['limit', 'extra', 'block', 'policy']),
  period: period.nullable(),
  category: category.nullable(),
  /** The limit, or the period's total extra, before and after. Null is no limit. */
  from_minor: z.int().nullable(),
  to_minor: z.int().nullable(),
  /** For a block: whether the category is now blocked. */
  blocked: z.boolean().nullable(),
  actor_name: z.string(),
  /** Completes a sentence that begins with the actor: "raised the daily limit from …". */
  summary: z.string(),
  created_at: instant,
});
export type LimitChange = z.infer<typeof limitChange>;

export const extra = z.object({
  id,
  period,
  amount_minor: z.int(),
  granted_by_name: z.string(),
  created_at: instant,
  lapses_at: instant,
});
export type Extra = z.infer<typeof extra>;

export const shortfall = z.object({ period, amount_minor: z.int() });

export const decline = z.object({
  id,
  reason: z.enum(REFUSAL_REASONS),
  message: z.string(),
  periods: z.array(period),
  amount_minor: z.int(),
  merchant: z.string(),
  channel: z.enum(['app', 'wristband']),
  created_at: instant,
  /** Refused today by a limit, and not yet allowed. */
  can_allow: z.boolean(),
  allowed_by_name: z.string().nullable(),
  /** Where the student's request stands; null if they did not ask. */
  request_status: z.enum(['open', 'approved', 'refused', 'lapsed']).nullable(),
});
export type Decline = z.infer<typeof decline>;

export const spendDay = z.object({ day, purchases_minor: z.int(), refunds_minor: z.int() });
export type SpendDay = z.infer<typeof spendDay>;

export const spendEvent = z.object({
  id,
  type: z.enum(['purchase', 'refund']),
  amount_minor: z.int(),
  /** For a refund, the purchase it returns. */
  original_id: id.nullable(),
  created_at: instant,
});
export type SpendEvent = z.infer<typeof spendEvent>;
