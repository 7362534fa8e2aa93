import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { DAY_MS } from '../rules/time';
import { day, id, instant, listOf } from '../schemas/fields';
import { network } from '../schemas/topups';
import { inSchool, schoolList } from './scope';

const MAX_DAYS = 366;

const dateRange = inSchool
  .extend({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The end date is before the start.' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < MAX_DAYS * DAY_MS, {
    path: ['to'],
    error: `A statement covers at most ${MAX_DAYS} days.`,
  });

/** Transfers count only when their other wallet is at a school that the statement does not cover. */
const moneyIn = z.object({
  topups_minor: z.int(),
  transfers_in_minor: z.int(),
  refunds_minor: z.int(),
  reversals_minor: z.int(),
  cancelled_payouts_minor: z.int(),
});
const moneyOut = z.object({ sales_minor: z.int(), transfers_out_minor: z.int(), payouts_minor: z.int() });

export const WALLET_MOVEMENTS = [...moneyIn.keyof().options, ...moneyOut.keyof().options];
export type WalletMovement = (typeof WALLET_MOVEMENTS)[number];
export const isMoneyIn = (movement: WalletMovement) => movement in moneyIn.shape;

const statement = z.object({
  /** Opening, plus the money in, less the money out, is closing. No sum is negative. */
  wallets: z.object({ opening_minor: z.int(), ...moneyIn.shape, ...moneyOut.shape, closing_minor: z.int() }),
  merchants: z.array(
    z.object({
      id,
      name: z.string(),
      school_name: z.string(),
      sales: z.int(),
      sales_minor: z.int(),
      refunds_minor: z.int(),
      reversals_minor: z.int(),
      net_minor: z.int(),
    }),
  ),
  networks: z.array(z.object({ network, topups: z.int(), amount_minor: z.int() })),
  payouts: z.array(
    z.object({
      created_at: instant,
      reference: z.string(),
      full_name: z.string(),
      school_name: z.string(),
      reason: z.string().nullable(),
      /** Negative for a cancellation. */
      amount_minor: z.int(),
    }),
  ),
});
export type Statement = z.infer<typeof statement>;

export const STATEMENT_SHEETS = ['merchants', 'networks', 'topups', 'payouts', 'sales', 'balances'] as const;
export type StatementSheet = (typeof STATEMENT_SHEETS)[number];

const auditEntry = z.object({
  actor: z.string(),
  action: z.string(),
  /** The name of the account, merchant, ticket or school that it concerns. */
  about: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
  created_at: instant,
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const staffReportApi = defineEndpoints({
  statement: {
    method: 'GET',
    path: '/admin/statement',
    summary:
      "What wallets held, each merchant's sales, each network's top-ups and the payouts between two dates, both included",
    access: 'staff',
    query: dateRange,
    response: statement,
  },
  statementCsv: {
    method: 'GET',
    path: '/admin/statement/:sheet',
    summary:
      'One part of the statement as text/csv; `topups` and `sales` list each one, and `balances` each wallet at the end of `to`',
    access: 'staff',
    params: z.object({ sheet: z.enum(STATEMENT_SHEETS) }),
    query: dateRange,
    response: z.string(),
  },
  waiting: {
    method: 'GET',
    path: '/admin/waiting',
    summary: 'How many tickets and top-ups wait for staff',
    access: 'staff',
    query: inSchool,
    response: z.object({ open_tickets: z.int(), unresolved_topups: z.int() }),
  },
  audit: {
    method: 'GET',
    path: '/admin/audit',
    summary: 'The audit trail, or that of one account',
    access: 'staff',
    query: schoolList.extend({ subject: id.optional() }),
    response: listOf(auditEntry),
  },
});
