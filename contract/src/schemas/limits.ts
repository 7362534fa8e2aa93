import { z } from 'zod';
import { CATEGORIES, OUTSIDE_REASONS, PERIODS, REFUSAL_REASONS } from '../rules/vocabulary';
import { day, id, instant } from './fields';

export const period = z.enum(PERIODS, 'The period is daily, weekly or monthly.');
export const category = z.enum(CATEGORIES, 'The category is meals, supplies, fees or other.');

const periodSpending = z.object({
  allowed: z.boolean(),
  /** The limit in force. */
  limit_minor: z.int().nullable(),
  set_by: z.enum(['guardian', 'school']).nullable(),
  /** What is in force when the guardians have no limit of their own. */
  default_minor: z.int().nullable(),
  extra_minor: z.int(),
  purchases_minor: z.int(),
  refunds_minor: z.int(),
  spent_minor: z.int(),
  /** Purchases outside the limits, less their refunds. They are not in `spent_minor`. */
  outside_minor: z.int(),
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

/** The three amounts are the guardians' own. */
export const limits = z.object({
  daily_minor: z.int().nullable(),
  weekly_minor: z.int().nullable(),
  monthly_minor: z.int().nullable(),
  exempt_categories: z.array(category),
  /** A category that is both exempt and blocked is blocked. */
  blocked_categories: z.array(category),
  version: z.int(),
  spending,
});
export type Limits = z.infer<typeof limits>;

export const limitChange = z.object({
  id,
  /** `policy` is the school turning a period on or off. */
  kind: z.enum(['limit', 'extra', 'block', 'policy', 'exemption', 'approval', 'low_balance']),
  period: period.nullable(),
  category: category.nullable(),
  /** The limit, the period's total extra, the approved amount or the threshold, before and after. Null is none. */
  from_minor: z.int().nullable(),
  to_minor: z.int().nullable(),
  /** For a block: whether the category is now blocked. */
  blocked: z.boolean().nullable(),
  /** For an exemption: whether the category is now outside the limits. */
  exempt: z.boolean().nullable(),
  /** For an approval. */
  merchant: z.string().nullable(),
  actor_name: z.string(),
  /** The actor's password had been reset with a code in the 24 hours before. */
  after_reset: z.boolean().optional(),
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

export const refusalReason = z.enum(REFUSAL_REASONS);

/** A refusal. One day's refusals with the same merchant and amount are one matter, and share its state. */
export const decline = z.object({
  id,
  reason: refusalReason,
  message: z.string(),
  periods: z.array(period),
  amount_minor: z.int(),
  merchant: z.string(),
  merchant_id: id,
  category,
  channel: z.enum(['app', 'wristband']),
  created_at: instant,
  matter_id: id,
  /** How many refusals the matter has. */
  times: z.int(),
  /** When its day ends, a matter that is `asked` becomes `unanswered`, and one that is `allowed` becomes `unused`. */
  state: z.enum(['refused', 'asked', 'allowed', 'denied', 'withdrawn', 'paid', 'unanswered', 'unused']),
  /** Who last allowed, denied or withdrew it, and when. */
  answered_by_name: z.string().nullable(),
  answered_at: instant.nullable(),
  /** For today's unpaid matter, what would stop the purchase now. Null if it would pass, and for any other matter. */
  still_refused_by: refusalReason.nullable(),
  /** Refused today by a limit, and neither allowed nor paid. */
  can_allow: z.boolean(),
  can_ask: z.boolean(),
  allowed_by_name: z.string().nullable(),
  /** Where the student's request stands; null if they did not ask. */
  request_status: z.enum(['open', 'approved', 'refused', 'lapsed']).nullable(),
});
export type Decline = z.infer<typeof decline>;

/** Refunds are under the day of their purchase. */
export const spendDay = z.object({
  day,
  purchases_minor: z.int(),
  refunds_minor: z.int(),
  outside_minor: z.int(),
});
export type SpendDay = z.infer<typeof spendDay>;

export const spendEvent = z.object({
  id,
  type: z.enum(['purchase', 'refund']),
  amount_minor: z.int(),
  category,
  outside_limits: z.enum(OUTSIDE_REASONS).nullable(),
  /** For a refund, the purchase it returns. */
  original_id: id.nullable(),
  created_at: instant,
});
export type SpendEvent = z.infer<typeof spendEvent>;

/** One week's or month's purchases, each less its refunds. */
export const categorySplit = z.object({
  first_day: day,
  last_day: day,
  /** A day of the period before, or null if nothing was bought before this one. */
  earlier_day: day.nullable(),
  /** A day of the period after, or null if that has not begun. */
  later_day: day.nullable(),
  total_minor: z.int(),
  /** Those with spending, largest first. `outside_minor` is the part of the amount that was outside the limits. */
  categories: z.array(
    z.object({ category, purchases: z.int(), amount_minor: z.int(), outside_minor: z.int() }),
  ),
});
export type CategorySplit = z.infer<typeof categorySplit>;
