import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { CATEGORY_SETTINGS, EXEMPTABLE_CATEGORIES } from '../rules/vocabulary';
import { amountMinor, byId, day, flag, id, limitMinor, listOf, paged } from '../schemas/fields';
import {
  category,
  categorySplit,
  decline,
  extra,
  limitChange,
  limits,
  period,
  refusalReason,
  spendDay,
  spendEvent,
  spending,
} from '../schemas/limits';

/** Guardians read a ward's; a student reads their own. */
const read = { method: 'GET', access: 'user', params: byId } as const;
const change = { access: 'guardian', params: byId } as const;
const blocked = z.object({ categories: z.array(category).max(20) });
const lowBalance = z.object({ threshold_minor: limitMinor.nullable() });
const byDecline = byId.extend({ decline_id: id });

export const limitApi = defineEndpoints({
  get: { ...read, path: '/wards/:id/limits', summary: "A ward's limits and spending", response: limits },
  save: {
    ...change,
    method: 'PUT',
    path: '/wards/:id/limits',
    summary: 'Change limits: an absent field is unchanged and null clears',
    body: z.object({
      daily_minor: limitMinor.nullish(),
      weekly_minor: limitMinor.nullish(),
      monthly_minor: limitMinor.nullish(),
      exempt_categories: z
        .array(z.enum(EXEMPTABLE_CATEGORIES, 'Only fees and supplies can be exempt.'))
        .max(20)
        .nullish(),
      version: z.int32().min(0).optional(),
    }),
    response: limits,
  },
  history: {
    ...read,
    path: '/wards/:id/limits/history',
    summary: 'Who changed which limit, block or extra',
    query: paged,
    response: listOf(limitChange),
  },
  spendDays: {
    ...read,
    path: '/wards/:id/spend-days',
    summary: 'Spending per day in the current week and month',
    response: listOf(spendDay),
  },
  spendEvents: {
    ...read,
    path: '/wards/:id/spend-events',
    summary: 'The recent purchases and refunds that a preview of other limits replays',
    response: listOf(spendEvent),
  },
  categorySplit: {
    ...read,
    path: '/wards/:id/spending-by-category',
    summary: 'Where the money went in the week or month that holds `day`, or today',
    query: z.object({
      period: period.exclude(['daily'], 'The period is weekly or monthly.'),
      day: day.optional(),
    }),
    response: categorySplit,
  },
  lowBalance: {
    ...read,
    path: '/wards/:id/low-balance',
    summary: 'The balance below which guardians are warned',
    response: lowBalance,
  },
  saveLowBalance: {
    ...change,
    method: 'PUT',
    path: '/wards/:id/low-balance',
    summary: 'Change that threshold; null turns the warning off',
    body: lowBalance,
    response: lowBalance,
  },
  setCategory: {
    ...change,
    method: 'PUT',
    path: '/wards/:id/categories/:category',
    summary: 'Choose whether one category counts toward the limits, is exempt or is blocked',
    params: byId.extend({ category }),
    body: z.object({ setting: z.enum(CATEGORY_SETTINGS, 'The setting is counts, exempt or blocked.') }),
    response: limits,
  },
  blockedCategories: {
    ...read,
    path: '/wards/:id/blocked-categories',
    summary: 'Blocked categories',
    response: blocked,
  },
  saveBlockedCategories: {
    ...change,
    method: 'PUT',
    path: '/wards/:id/blocked-categories',
    summary: 'Replace the blocked categories',
    body: blocked,
    response: blocked,
  },
  blockCategory: {
    ...change,
    method: 'PUT',
    path: '/wards/:id/blocked-categories/:category',
    summary: "Block or unblock one category, leaving another guardian's changes alone",
    params: byId.extend({ category }),
    body: z.object({ blocked: z.boolean() }),
    response: blocked,
  },
  extras: { ...read, path: '/wards/:id/extras', summary: 'The extras in force', response: listOf(extra) },
  grantExtra: {
    ...change,
    method: 'POST',
    path: '/wards/:id/extras',
    summary: 'Allow more for the current day, week or month',
    body: z.object({ period, amount_minor: amountMinor }),
    response: z.object({ spending }),
  },
  withdrawExtra: {
    ...change,
    method: 'DELETE',
    path: '/wards/:id/extras/:extra_id',
    summary: 'Withdraw an extra',
    params: byId.extend({ extra_id: id }),
    response: z.object({ spending }),
  },
  declines: {
    ...read,
    path: '/wards/:id/declines',
    summary: 'Declined attempts; with folded=true, only the latest of each matter',
    query: paged.extend({ folded: flag }),
    response: listOf(decline),
  },
  allowDecline: {
    ...change,
    method: 'POST',
    path: '/wards/:id/declines/:decline_id/allow',
    summary: 'Approve that merchant and amount once, outside the limits, until midnight',
    params: byDecline,
    body: z.object({
      despite_no: z.boolean().optional(),
      /** The `answered_at` that the guardian saw. Another guardian's later No or Withdraw is never overruled. */
      seen_answered_at: decline.shape.answered_at.optional(),
    }),
    response: z.object({
      spending,
      decline,
      /** How much the wallet itself lacks for the purchase. */
      balance_short_minor: z.int(),
      still_refused_by: refusalReason.nullable(),
    }),
  },
  withdrawApproval: {
    ...change,
    method: 'DELETE',
    path: '/wards/:id/declines/:decline_id/allow',
    summary: 'Withdraw an approval that has not been used',
    params: byDecline,
    response: decline,
  },
  askToAllow: {
    method: 'POST',
    path: '/wards/:id/declines/:decline_id/ask',
    summary: 'Ask the guardians to allow a refused purchase',
    access: 'student',
    params: byDecline,
    response: decline,
  },
  refuseRequest: {
    ...change,
    method: 'POST',
    path: '/wards/:id/declines/:decline_id/refuse',
    summary: "Answer no to a student's request",
    params: byDecline,
    response: decline,
  },
});
