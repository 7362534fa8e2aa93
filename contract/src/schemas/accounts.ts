import { z } from 'zod';
import { id, instant } from './fields';
import { decline, spending } from './limits';
import { school } from './schools';
import { wallet } from './wallets';

export const role = z.enum(['guardian', 'student']);
export type Role = z.infer<typeof role>;

export const wristband = z.object({
  serial: z.string(),
  status: z.enum(['unassigned', 'active', 'suspended', 'lost']),
  /** Present when the band cannot pay until a guardian sets a new PIN. */
  needs_pin: z.boolean().optional(),
  /** Present from the student's report until a guardian acts on the band or says that it is found. */
  reported_missing: z.boolean().optional(),
});
export type Wristband = z.infer<typeof wristband>;

/** A link to a ward of another school, waiting for the guardian to accept it. */
const invitation = z.object({
  ward_id: id,
  ward_name: z.string(),
  school_name: z.string(),
  relationship: z.string(),
});
export type Invitation = z.infer<typeof invitation>;

/** Today's unpaid matters, each as its latest refusal, newest first. */
const refusalsToday = z.array(decline);

export const me = z.object({
  id,
  account_id: z.string(),
  role,
  full_name: z.string(),
  phone: z.string().nullable(),
  must_change_password: z.boolean(),
  sms_alerts: z.boolean(),
  /** Whether SMS alerts include a purchase over half the daily limit. */
  sms_over_half: z.boolean(),
  created_at: instant,
  school,
  wallet,
  invitations: z.array(invitation).optional(),
  spending: spending.optional(),
  wristband: wristband.nullable().optional(),
  refusals_today: refusalsToday.optional(),
});
export type Me = z.infer<typeof me>;

export const ward = z.object({
  id,
  account_id: z.string(),
  full_name: z.string(),
  school,
  wallet,
  spending,
  wristband: wristband.nullable(),
  /** Null when the warning is off. */
  low_balance_minor: z.int().nullable(),
  /** How many school days the balance lasts at the usual rate. Null while the history is too short to say. */
  days_left: z.int().nullable(),
  refusals_today: refusalsToday,
  /** The refused purchase that the student is asking about now. */
  open_request: z.object({ decline_id: id, amount_minor: z.int(), merchant: z.string() }).nullable(),
});
export type Ward = z.infer<typeof ward>;

export const tokens = z.object({
  access_token: z.string(),
  expires_in_s: z.int(),
  refresh_token: z.string(),
});
export type Tokens = z.infer<typeof tokens>;
