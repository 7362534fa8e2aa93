import type { RosterNote, RowMessage } from '@school-wallet/contract/staff';

export type Place = Omit<RowMessage, 'message'>;
type NoteKind = NonNullable<RosterNote['kind']>;

/** What the clerk is told. A problem stops the import, and a note does not. */
export interface Findings {
  problems: RowMessage[];
  notes: RosterNote[];
}

/** Adds to the findings about one row. */
export const reportOn = ({ problems, notes }: Findings, place: Place) => ({
  problem: (message: string) => void problems.push({ ...place, message }),
  note: (kind: NoteKind, message: string) => void notes.push({ ...place, kind, message }),
});
export type Report = ReturnType<typeof reportOn>;

export const describePlace = ({ row, sheet }: Place) => (sheet ? `row ${row} of "${sheet}"` : `row ${row}`);
