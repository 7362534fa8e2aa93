import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { role, wristband } from '../schemas/accounts';
import {
  accountId,
  byId,
  id,
  instant,
  listOf,
  mobilePhone,
  requiredText,
  text,
  TEXT_LIMITS,
} from '../schemas/fields';
import { decline, limits } from '../schemas/limits';
import { staffTopUp } from './money';
import { actOnOne, inSchool, name, readOne, searchedList } from './scope';

const account = z.object({
  id,
  account_id: z.string(),
  role,
  full_name: z.string(),
  phone: z.string().nullable(),
  admission_number: z.string().nullable(),
  class: z.string().nullable(),
  school_id: id,
  school_name: z.string(),
  balance_minor: z.int(),
  wallet_status: z.enum(['active', 'frozen']),
  must_change_password: z.boolean(),
  first_login_at: instant.nullable(),
  closed_at: instant.nullable(),
});
export type Account = z.infer<typeof account>;

/** The person at the other end of a link. */
const linkedPerson = z.object({
  id,
  account_id: z.string(),
  /** Null for a guardian of another school who has not accepted yet. */
  full_name: z.string().nullable(),
  relationship: z.string(),
  status: z.enum(['invited', 'active']),
  /** Whether the caller may open that account. */
  managed: z.boolean(),
  /** Without this link, the student would have no guardian. */
  only_guardian: z.boolean(),
});
export type LinkedPerson = z.infer<typeof linkedPerson>;

const accountInFull = account.extend({
  wristband: wristband.nullable(),
  links: z.array(linkedPerson),
  /** Null for a guardian, and for a closed account. */
  limits: limits.pick({ spending: true, blocked_categories: true, exempt_categories: true }).nullable(),
  /** The latest ten. One day's with the same merchant and amount are one. */
  refusals: z.array(
    decline.pick({
      id: true,
      reason: true,
      message: true,
      amount_minor: true,
      merchant: true,
      times: true,
      state: true,
      created_at: true,
    }),
  ),
  /** For this wallet or paid by this guardian: those still open, and those that ended unpaid in the last 7 days. */
  uncredited_topups: z.array(staffTopUp),
});
export type AccountInFull = z.infer<typeof accountInFull>;

/** What is printed for someone to sign in with. The password is answered this once. */
export const slip = z.object({
  id,
  account_id: z.string(),
  password: z.string(),
  role,
  full_name: z.string(),
  admission_number: z.string().nullable(),
  /** A student's class. For a guardian, that of the first of `wards`. */
  class: z.string().nullish(),
  /** A guardian's wards at the school, by name: the slip goes home with one of them. */
  wards: z.array(z.string()),
});
export type Slip = z.infer<typeof slip>;

const smsStatus = z.object({
  id,
  kind: z.string(),
  phone: z.string().nullable(),
  status: z.enum([
    'waiting',
    'sent',
    'unconfirmed',
    'delivered',
    'undelivered',
    'refused',
    'expired',
    'cancelled',
    'withheld',
  ]),
  detail: z.string().nullable(),
  created_at: instant,
});
export type SmsStatus = z.infer<typeof smsStatus>;

const identity = z.object({
  full_name: name,
  admission_number: requiredText('The admission number', TEXT_LIMITS.label).nullish(),
  class: requiredText('The class', TEXT_LIMITS.label).nullish(),
});

export const staffAccountApi = defineEndpoints({
  find: {
    method: 'GET',
    path: '/admin/accounts',
    summary: 'Accounts by name, account ID, phone, admission number, band serial or receipt reference',
    access: 'staff',
    query: searchedList.extend({ class: text('The class', TEXT_LIMITS.label).optional() }),
    response: listOf(account),
  },
  classes: {
    method: 'GET',
    path: '/admin/classes',
    summary: "The students' classes, by name",
    access: 'staff',
    query: inSchool,
    response: listOf(z.string()),
  },
  get: {
    ...readOne,
    path: '/admin/accounts/:id',
    summary: 'An account with its band, links, limits, recent refusals and open top-ups',
    response: accountInFull,
  },
  issue: {
    ...actOnOne,
    path: '/admin/schools/:id/accounts',
    summary: 'Issue an account',
    body: identity.extend({ role, phone: mobilePhone.nullish() }),
    response: slip,
  },
  correct: {
    ...actOnOne,
    method: 'PATCH',
    path: '/admin/accounts/:id',
    summary: 'Correct a name, admission number or class',
    body: identity.partial(),
  },
  close: { ...actOnOne, path: '/admin/accounts/:id/close', summary: 'Close an account' },
  link: {
    ...actOnOne,
    path: '/admin/accounts/:id/guardians',
    summary: "Link a guardian to a student, or invite another school's",
    body: z.object({
      account_id: accountId,
      relationship: requiredText('The relationship', TEXT_LIMITS.label),
    }),
    response: linkedPerson.pick({ status: true }),
  },
  unlink: {
    method: 'DELETE',
    path: '/admin/accounts/:id/guardians/:guardian_id',
    summary: 'Unlink a guardian from a student',
    access: 'staff',
    params: byId.extend({ guardian_id: id }),
  },
});

export const staffSignInApi = defineEndpoints({
  phone: {
    ...readOne,
    path: '/admin/accounts/:id/phone',
    summary: "What became of an account's latest SMS, and the school's other accounts on its number",
    response: z.object({ messages: z.array(smsStatus), sharing: z.array(account) }),
  },
  changePhone: {
    ...actOnOne,
    method: 'PUT',
    path: '/admin/accounts/:id/phone',
    summary: 'Change a phone number',
    body: z.object({ phone: mobilePhone.nullable() }),
  },
  reissue: {
    ...actOnOne,
    path: '/admin/accounts/:id/password',
    summary: 'Reissue a temporary password',
    body: z.object({ new_account_id: z.boolean().optional() }),
    response: slip,
  },
  countUnused: {
    ...readOne,
    path: '/admin/schools/:id/slips',
    summary: 'How many accounts have never signed in',
    response: z.object({ count: z.int() }),
  },
  reissueUnused: {
    ...actOnOne,
    path: '/admin/schools/:id/slips',
    summary: 'Reissue a page of slips for those who never signed in',
    body: z.object({ cursor: id.optional() }),
    response: listOf(slip),
  },
});
