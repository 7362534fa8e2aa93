import { z } from 'zod';
import { id, instant } from './fields';

export const notificationKind = z.enum([
  'topup_result',
  'transfer_received',
  'purchase_over_half_daily',
  'band_suspended',
  'purchase_declined',
  'low_balance',
  'limits_changed',
  'policy_changed',
  'extra_requested',
  'extra_answered',
  'password_reset',
  'band_reported_missing',
  'band_changed',
  'ticket_answered',
  'ward_invitation',
  'wallet_changed',
]);
export type NotificationKind = z.infer<typeof notificationKind>;

/** What a notification is about, so that the app can refresh it and open its screen. */
const notificationSubject = z.object({
  ward_id: id.optional(),
  transaction_id: id.optional(),
  topup_id: id.optional(),
  decline_id: id.optional(),
  ticket_id: id.optional(),
});
export type NotificationSubject = z.infer<typeof notificationSubject>;

export const notification = z.object({
  id,
  kind: notificationKind,
  title: z.string(),
  body: z.string(),
  subject: notificationSubject,
  read: z.boolean(),
  created_at: instant,
});
export type Notification = z.infer<typeof notification>;
