import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { wristband } from '../schemas/accounts';
import { bandSerial, byId, id, instant, listOf, requiredText, TEXT_LIMITS } from '../schemas/fields';
import { merchant } from '../schemas/wallets';
import { actOnOne, name, readOne, searchedList } from './scope';

const MAX_SERIALS = 4000;

const merchantDraft = z.object({ name, category: merchant.shape.category, approved: z.boolean() });
const staffMerchant = merchant.extend({ approved: z.boolean() });
const merchantWithKeys = staffMerchant.extend({
  till_keys: z.array(
    z.object({ id, label: z.string(), created_at: instant, revoked_at: instant.nullable() }),
  ),
});
export type MerchantWithKeys = z.infer<typeof merchantWithKeys>;

const tillKey = z.object({ id, key: z.string() });

export const staffMerchantApi = defineEndpoints({
  list: {
    ...readOne,
    path: '/admin/schools/:id/merchants',
    summary: "A school's merchants and their till keys, by name",
    response: listOf(merchantWithKeys),
  },
  add: {
    ...actOnOne,
    path: '/admin/schools/:id/merchants',
    summary: 'Add a merchant',
    body: merchantDraft,
    response: staffMerchant,
  },
  change: {
    ...actOnOne,
    method: 'PATCH',
    path: '/admin/merchants/:id',
    summary: 'Change a merchant or its approval',
    body: merchantDraft.partial(),
    response: staffMerchant,
  },
  issueKey: {
    ...actOnOne,
    path: '/admin/merchants/:id/till-keys',
    summary: 'Issue a till key',
    body: z.object({ label: requiredText('The label', TEXT_LIMITS.label) }),
    response: tillKey,
  },
  replaceKey: {
    ...actOnOne,
    path: '/admin/merchants/:id/till-keys/:key_id/replace',
    summary: 'Give a till a new key',
    params: byId.extend({ key_id: id }),
    response: tillKey,
  },
  revokeKey: {
    method: 'DELETE',
    path: '/admin/merchants/:id/till-keys/:key_id',
    summary: 'Revoke a till key',
    access: 'staff',
    params: byId.extend({ key_id: id }),
  },
});

export const staffBandApi = defineEndpoints({
  list: {
    ...readOne,
    path: '/admin/schools/:id/wristbands',
    summary: "A school's bands, by serial",
    query: searchedList.omit({ school: true }).extend({ status: wristband.shape.status.optional() }),
    response: listOf(wristband.extend({ student_id: id.nullable(), student_name: z.string().nullable() })),
  },
  load: {
    ...actOnOne,
    path: '/admin/schools/:id/wristbands',
    summary: 'Load band serials',
    body: z.object({
      serials: z
        .array(bandSerial)
        .min(1, 'Enter at least one serial.')
        .max(MAX_SERIALS, `Load at most ${MAX_SERIALS.toLocaleString('en')} serials at a time.`),
    }),
    response: z.object({
      added: z.int(),
      already_loaded: z.int(),
      /** Loaded by another school, and so left out. */
      unavailable: z.array(z.string()),
    }),
  },
  remove: {
    method: 'DELETE',
    path: '/admin/schools/:id/wristbands/:serial',
    summary: 'Remove an unassigned serial',
    access: 'staff',
    params: byId.extend({ serial: bandSerial }),
  },
  suspend: {
    ...actOnOne,
    path: '/admin/accounts/:id/wristband/suspend',
    summary: 'Suspend a band',
    response: wristband,
  },
});
