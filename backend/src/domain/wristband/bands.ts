import { type Wristband } from '@school-wallet/contract';
import { sql, type Expression } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { lockWallets } from '../ledger/wallet-locks';
import { notify } from '../notification/notify';

export interface BandOwner {
  id: string;
  full_name: string;
  school_id: string;
}

/** A guardian, or the school, which has no user id. */
export interface BandActor {
  id?: string;
  fullName: string;
}

/** The band in use, or else the one lost most recently. */
const IN_USE_FIRST = sql`status = 'lost', activated_at desc`;

const BAND = sql<Wristband>`json_strip_nulls(json_build_object(
  'serial', serial, 'status', status, 'needs_pin', nullif(pin_hash is null and status <> 'lost', false),
  'reported_missing', nullif(reported_missing, false)))`;

export function currentBandOf(studentId: Expression<string>) {
  return sql<Wristband | null>`(
    select ${BAND} from wristbands
    where student_id = ${studentId} order by ${IN_USE_FIRST} limit 1)`;
}

/** A keyed hash. Four digits are too few for a slow hash to protect, so the key is kept outside the database. */
export function hashPin({ secrets }: Context, serial: string, pin: string): string {
  return secrets.digest('band pin', `${serial} ${pin}`);
}

/** Locks the student's wallet, as a purchase does, and answers their band. So no band changes in mid-purchase. */
async function lockBand(context: TransactionContext, student: BandOwner) {
  await lockWallets(context, [student.id]);
  return context.db
    .selectFrom('wristbands')
    .select(['serial', 'status', 'reported_missing', 'wrong_pins'])
    .where('student_id', '=', student.id)
    .orderBy(IN_USE_FIRST)
    .limit(1)
    .executeTakeFirst();
}

/** Refuses an action that was chosen on a screen showing another band. `shown` is null for a screen with none. */
export async function requireBandShown(
  context: TransactionContext,
  student: BandOwner,
  shown: string | null | undefined,
) {
  if (shown !== undefined && shown !== ((await lockBand(context, student))?.serial ?? null))
    throw new ApiError('band_changed');
}

export async function requireBandInUse(context: TransactionContext, student: BandOwner) {
  const band = await lockBand(context, student);
  if (!band) throw new ApiError('band_not_active', 'No band has been activated yet.');
  if (band.status === 'lost') throw new ApiError('band_lost');
  return band;
}

async function updateBand(
  { db }: Context,
  band: Wristband,
  change: {
    status?: Wristband['status'];
    pin_hash?: string;
    reported_missing?: boolean;
    wrong_pins?: number;
  },
) {
  const updated = await db
    .updateTable('wristbands')
    .set({ wrong_pins: 0, reported_missing: false, ...change })
    .where('serial', '=', band.serial)
    .returning(BAND.as('band'))
    .executeTakeFirstOrThrow();
  return updated.band;
}

function announce(context: Context, actor: BandActor, student: BandOwner, happened: string) {
  const notice = {
    kind: happened === 'suspended' ? 'band_suspended' : 'band_changed',
    body: happened === 'found' ? `${actor.fullName} says so.` : `By ${actor.fullName}.`,
    subject: { ward_id: student.id },
  } as const;
  return notify(context, [
    { ...notice, to: { user: student.id }, title: `Your band was ${happened}` },
    {
      ...notice,
      to: { guardiansOf: student.id, except: actor.id },
      title: `${student.full_name}'s band was ${happened}`,
    },
  ]);
}

export async function activateBand(
  context: TransactionContext,
  actor: BandActor,
  student: BandOwner,
  serial: string,
  pin: string,
) {
  const previous = await lockBand(context, student);
  if (previous) await updateBand(context, previous, { status: 'lost' });
  const band = await context.db
    .updateTable('wristbands')
    .set({
      student_id: student.id,
      status: 'active',
      pin_hash: hashPin(context, serial, pin),
      activated_at: context.clock.now(),
    })
    .where('serial', '=', serial)
    .where('school_id', '=', student.school_id)
    .where('status', '=', 'unassigned')
    .returning(['serial', 'status'])
    .executeTakeFirst();
  // Throwing undoes the transaction, so the previous band is not left marked as lost.
  if (!band) throw new ApiError('band_unavailable', undefined, { field: 'serial' });
  await announce(context, actor, student, previous ? 'replaced' : 'activated');
  return band;
}

export async function suspendBand(context: TransactionContext, actor: BandActor, student: BandOwner) {
  const band = await requireBandInUse(context, student);
  if (band.status !== 'active') throw new ApiError('band_not_active', 'This band is already suspended.');
  await announce(context, actor, student, 'suspended');
  // When the school suspends a missing band, the guardians still have to decide what becomes of it.
  return updateBand(context, band, {
    status: 'suspended',
    reported_missing: !actor.id && band.reported_missing,
  });
}

export async function resumeBand(context: TransactionContext, actor: BandActor, student: BandOwner) {
  const band = await requireBandInUse(context, student);
  if (band.status === 'suspended') await announce(context, actor, student, 'resumed');
  // Resuming a band that is active already, from an old screen, is no answer to a report that it is missing.
  return updateBand(context, band, {
    status: 'active',
    reported_missing: band.status === 'active' && band.reported_missing,
  });
}

export async function reportBandLost(context: TransactionContext, actor: BandActor, student: BandOwner) {
  const band = await requireBandInUse(context, student);
  await announce(context, actor, student, 'reported lost');
  return updateBand(context, band, { status: 'lost' });
}

export async function setBandPin(
  context: TransactionContext,
  actor: BandActor,
  student: BandOwner,
  pin: string,
) {
  const band = await requireBandInUse(context, student);
  await announce(context, actor, student, 'given a new PIN');
  return updateBand(context, band, { pin_hash: hashPin(context, band.serial, pin) });
}

export async function markBandFound(context: TransactionContext, actor: BandActor, student: BandOwner) {
  const band = await requireBandInUse(context, student);
  if (band.reported_missing) await announce(context, actor, student, 'found');
  return updateBand(context, band, { wrong_pins: band.wrong_pins });
}

/** It goes on working, and keeps its count of wrong PINs. */
export async function markBandMissing({ db }: TransactionContext, { serial }: Wristband): Promise<void> {
  await db.updateTable('wristbands').set({ reported_missing: true }).where('serial', '=', serial).execute();
}

/** For an account that is closing: no band of theirs works again. */
export async function retireBands({ db }: TransactionContext, studentId: string): Promise<void> {
  await db.updateTable('wristbands').set({ status: 'lost' }).where('student_id', '=', studentId).execute();
}

/** The students who wear these bands, as part of a statement. */
export const wearersOf = (serials: Expression<string[]>) =>
  sql<string[]>`array(select student_id from wristbands where serial = any(${serials}))`;
