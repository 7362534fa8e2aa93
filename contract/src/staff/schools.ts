import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { amountMinor, byId, limitMinor, phone } from '../schemas/fields';
import { school, schoolPolicy } from '../schemas/schools';
import { name } from './scope';

const reconciliation = z.object({
  balanced: z.boolean(),
  wallets_checked: z.int(),
  problems: z.array(z.object({ kind: z.string(), wallet_id: z.string().nullable(), message: z.string() })),
});
export type Reconciliation = z.infer<typeof reconciliation>;

/** Not zero, so that a slip of the keyboard cannot stop a whole school's lunches. */
const defaultLimit = limitMinor.min(100, 'A default limit is at least GHS 1.00.').nullable();

export const staffSchoolApi = defineEndpoints({
  saveDetails: {
    method: 'PUT',
    path: '/admin/schools/:id',
    summary: 'Change the name and phone number that families see',
    access: 'staff',
    params: byId,
    body: z.object({ name, phone: phone.nullable() }).partial(),
    response: school,
  },
  policy: {
    method: 'GET',
    path: '/admin/schools/:id/policy',
    summary: "A school's policy",
    access: 'staff',
    params: byId,
    response: schoolPolicy,
  },
  savePolicy: {
    method: 'PUT',
    path: '/admin/schools/:id/policy',
    summary: 'Change any fields of the policy',
    access: 'staff',
    params: byId,
    body: schoolPolicy
      .omit({ school_id: true })
      .extend({
        min_topup_minor: amountMinor,
        max_topup_minor: amountMinor,
        default_daily_minor: defaultLimit,
        default_weekly_minor: defaultLimit,
        default_monthly_minor: defaultLimit,
      })
      .partial(),
    response: schoolPolicy,
  },
  reconcile: {
    method: 'GET',
    path: '/admin/schools/:id/reconciliation',
    summary: "Check a school's wallets against their entries, transactions and spend rows",
    access: 'staff',
    params: byId,
    response: reconciliation,
  },
  reconcileAll: {
    method: 'GET',
    path: '/admin/reconciliation',
    summary: 'Check every wallet',
    access: 'support',
    response: reconciliation,
  },
});
