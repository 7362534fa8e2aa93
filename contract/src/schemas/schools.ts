import { z } from 'zod';
import { id } from './fields';

export const school = z.object({ id, name: z.string(), phone: z.string().nullable() });
export type School = z.infer<typeof school>;

export const schoolPolicy = z.object({
  school_id: id,
  allow_daily: z.boolean(),
  allow_weekly: z.boolean(),
  allow_monthly: z.boolean(),
  default_daily_minor: z.int().nullable(),
  default_weekly_minor: z.int().nullable(),
  default_monthly_minor: z.int().nullable(),
  min_topup_minor: z.int(),
  max_topup_minor: z.int(),
});
export type SchoolPolicy = z.infer<typeof schoolPolicy>;
