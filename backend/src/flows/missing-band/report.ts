import { type Ticket, type Wristband } from '@school-wallet/contract';
import { notify } from '../../domain/notification/notify';
import { queueSmsAlerts } from '../../domain/notification/sms-alerts';
import { smsName } from '../../domain/notification/sms-text';
import { openTicket, ticketsOf } from '../../domain/support/tickets';
import { markBandMissing, requireBandInUse, type BandOwner } from '../../domain/wristband/bands';
import type { UserCaller } from '../../platform/callers';
import type { TransactionContext } from '../../platform/context';

async function tellGuardians(
  context: TransactionContext,
  student: BandOwner,
  band: Wristband,
): Promise<void> {
  const [to, kind] = [{ guardiansOf: student.id }, 'band_reported_missing'] as const;
  const isActive = band.status === 'active';
  await notify(context, {
    to,
    kind,
    title: `${student.full_name} cannot find their band`,
    body: isActive
      ? 'Suspend it while you look for it, or report it lost.'
      : 'It is suspended. If it does not turn up, report it lost.',
    subject: { ward_id: student.id },
  });
  const school = await context.db
    .selectFrom('schools')
    .select('phone')
    .where('id', '=', student.school_id)
    .executeTakeFirstOrThrow();
  const call = `call the school${school.phone ? ` on ${school.phone}` : ''}`;
  const advice = isActive
    ? `To stop it paying, suspend it in the app or ${call}.`
    : 'It is suspended, so nobody can pay with it.';
  const sentences = [`${smsName(student.full_name)} cannot find their band.`, advice];
  await queueSmsAlerts(context, { to, kind, sentences, onceADay: true });
}

/**
 * A student cannot stop a band, so this tells the guardians and opens a ticket. The guardians are told again only
 * after one of them has acted, and an open ticket is not doubled.
 */
export async function reportBandMissing(
  context: TransactionContext,
  caller: UserCaller,
  student: BandOwner,
): Promise<Ticket> {
  const band = await requireBandInUse(context, student);
  if (!band.reported_missing) {
    await markBandMissing(context, band);
    await tellGuardians(context, student, band);
  }
  const subject = `I lost my band ${band.serial}`;
  const open = await ticketsOf(context, student.id)
    .where('subject', '=', subject)
    .where('status', '=', 'open')
    .executeTakeFirst();
  const message = `I cannot find my band, serial ${band.serial}.`;
  return open ?? openTicket(context, caller, { subject, category: 'wristband', message });
}
