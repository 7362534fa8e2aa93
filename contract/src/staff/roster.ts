import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { byId, id, instant, listOf } from '../schemas/fields';
import { slip } from './accounts';

export const ROSTER_MAX_BYTES = 5 * 1024 * 1024;
export const ROSTER_MAX_ROWS = 10_000;
export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** `row` is as the spreadsheet numbers it. `sheet` is given only when a workbook has several rosters. */
const rowMessage = z.object({ row: z.int(), sheet: z.string().optional(), message: z.string() });
export type RowMessage = z.infer<typeof rowMessage>;

const rosterStudent = z.object({
  admission_number: z.string(),
  full_name: z.string(),
  phone: z.string().nullable(),
  guardians: z.array(
    z.object({ full_name: z.string(), phone: z.string().nullable(), relationship: z.string() }),
  ),
});

const rosterResult = z.object({
  imported: z.boolean(),
  /** As the file gives them, whether or not they have accounts already. */
  students: z.array(rosterStudent),
  problems: z.array(rowMessage),
  /** Rows that are left out or differ from an account. They stop nothing. */
  notes: z.array(rowMessage),
  /** Guardians who would gain a student who already has an account. */
  additions: z.array(rowMessage),
  /** Sent back as `add_guardians`, it agrees to exactly these additions. */
  additions_token: z.string().nullable(),
  /** What the import makes, or would make. */
  changes: z.object({ students: z.int(), guardians: z.int(), links: z.int(), invitations: z.int() }),
  slips: z.array(slip),
});
export type RosterResult = z.infer<typeof rosterResult>;

const rosterImport = z.object({
  id,
  started_by: z.string(),
  started_at: instant,
  status: z.enum(['running', 'done', 'stopped']),
  accounts: z.int(),
  accounts_ready: z.int(),
});
export type RosterImport = z.infer<typeof rosterImport>;

export const rosterApi = defineEndpoints({
  upload: {
    method: 'POST',
    path: '/admin/schools/:id/roster',
    summary: "Check or import a roster. The body is the file's bytes, as text/csv or the xlsx type",
    access: 'staff',
    params: byId,
    // Strict, so that a misspelt dry_run is not taken for a real import.
    query: z.strictObject(
      {
        dry_run: z.enum(['true', 'false']).optional(),
        /** An `additions_token`, or "none" to import without the additions. */
        add_guardians: z.string().max(100).optional(),
      },
      'The only options are dry_run and add_guardians.',
    ),
    response: rosterResult,
  },
  recent: {
    method: 'GET',
    path: '/admin/schools/:id/roster-imports',
    summary: "The last week's imports that issued accounts, with the progress of any still running",
    access: 'staff',
    params: byId,
    response: listOf(rosterImport),
  },
  slips: {
    method: 'POST',
    path: '/admin/schools/:id/roster-imports/:import_id/slips',
    summary: "An import's slips whose passwords still stand. Audited",
    access: 'staff',
    params: byId.extend({ import_id: id }),
    response: listOf(slip),
  },
});
