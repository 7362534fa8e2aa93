import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { byId, id, instant, listOf } from '../schemas/fields';
import { slip } from './accounts';

export const ROSTER_MAX_BYTES = 5 * 1024 * 1024;
export const ROSTER_MAX_ROWS = 10_000;
export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const GUARDIANS = {
  guardian: 'Guardian',
  father: 'Father',
  mother: 'Mother',
  guardian2: 'Guardian 2',
  guardian3: 'Guardian 3',
  guardian4: 'Guardian 4',
};
const PERSON_PARTS = {
  name: 'name',
  first_name: 'first name',
  other_names: 'other names',
  surname: 'surname',
  phone: 'phone',
};
const GUARDIAN_PARTS = { ...PERSON_PARTS, relationship: 'relationship', account_id: 'account ID' };

/** The guardians that one row can name side by side. */
export type RosterGuardian = keyof typeof GUARDIANS;
export const ROSTER_GUARDIANS = Object.keys(GUARDIANS) as RosterGuardian[];

export type RosterColumn =
  | 'ignored'
  | 'admission_number'
  | 'class'
  | 'stream'
  | `student_${keyof typeof PERSON_PARTS}`
  | `${RosterGuardian}_${keyof typeof GUARDIAN_PARTS}`;

const columnsOf = (person: string, title: string, parts: Record<string, string>) =>
  Object.entries(parts).map(([part, words]) => [`${person}_${part}`, `${title} ${words}`]);

/** Everything that a column can be taken for, with its title. */
export const ROSTER_COLUMNS: Record<RosterColumn, string> = {
  ignored: 'Not read',
  admission_number: 'Admission number',
  class: 'Class',
  stream: 'Class stream',
  ...Object.fromEntries([
    ...columnsOf('student', 'Student', PERSON_PARTS),
    ...ROSTER_GUARDIANS.flatMap((guardian) => columnsOf(guardian, GUARDIANS[guardian], GUARDIAN_PARTS)),
  ]),
};

const rosterSheet = z.object({
  /** The sheet's number, from "1". */
  key: z.string(),
  /** Null for a CSV file. */
  sheet: z.string().nullable(),
  read: z.boolean(),
  headings: z.array(
    z.object({
      /** The sheet's number and the column's letter, such as "1C". */
      key: z.string(),
      heading: z.string(),
      example: z.string(),
      taken_for: z.enum(Object.keys(ROSTER_COLUMNS) as RosterColumn[]),
    }),
  ),
});
export type RosterSheet = z.infer<typeof rosterSheet>;

/** `row` is as the spreadsheet numbers it. `sheet` is given only when a workbook has several with rows. */
const rowMessage = z.object({ row: z.int(), sheet: z.string().optional(), message: z.string() });
export type RowMessage = z.infer<typeof rowMessage>;

const rosterNote = rowMessage.extend({
  kind: z.enum(['left_out', 'second_account', 'merge', 'new_class', 'contact', 'reading', 'kept']).optional(),
});
export type RosterNote = z.infer<typeof rosterNote>;

const rosterStudent = z.object({
  admission_number: z.string(),
  full_name: z.string(),
  class: z.string().nullish(),
  phone: z.string().nullable(),
  guardians: z.array(
    z.object({ full_name: z.string(), phone: z.string().nullable(), relationship: z.string() }),
  ),
});

/** The optional fields are missing only when a repeated request gets an answer that 0.1.0 stored. */
const rosterResult = z.object({
  imported: z.boolean(),
  /** As the file gives them, whether or not they have accounts already. */
  students: z.array(rosterStudent),
  problems: z.array(rowMessage),
  /** What to know before importing. Notes stop nothing. */
  notes: z.array(rosterNote),
  /** What each column was taken for, on every sheet that has rows. */
  columns: z.array(rosterSheet).optional(),
  /** Guardians who would gain a student who already has an account. */
  additions: z.array(rowMessage),
  /** Sent back as `add_guardians`, it agrees to exactly these additions. */
  additions_token: z.string().nullable(),
  /** What the import makes, or would make. */
  changes: z.object({
    students: z.int(),
    guardians: z.int(),
    links: z.int(),
    invitations: z.int(),
    classes: z.int().optional(),
  }),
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
        /** Overrides the answer's `columns` by their keys, such as "1C:class,1D:ignored,2:ignored,3:read". */
        columns: z.string().max(10_000).optional(),
      },
      'The only options are dry_run, add_guardians and columns.',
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
