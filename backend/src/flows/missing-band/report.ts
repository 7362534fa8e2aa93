import { firstName, type Ticket } from '@school-wallet/contract';
import { notify } from '../../domain/notification/notify';
import { openTicket, ticketsOf } from '../../domain/support/tickets';
import { requireBandInUse, type BandOwner } from '../../domain/wristband/bands';
import type { UserCaller } from '../../platform/callers';
import type { TransactionContext } from '../../platform/context';

/**
 * A student cannot stop a band, so this tells the guardians and opens a ticket. A second report while that
 * ticket is open changes nothing.
 */
export async function reportBandMissing(
  context: TransactionContext,
  caller: UserCaller,
  student: BandOwner,
): Promise<Ticket> {
  const { serial } = await requireBandInUse(context, student);
  const subject = `I lost my band ${serial}`;
  const earlier = ticketsOf(context, student.id).where('subject', '=', subject).where('status', '=', 'open');
  const reported = await earlier.executeTakeFirst();
  if (reported) return reported;

  await notify(context, {
    to: { guardiansOf: student.id },
    kind: 'band_reported_missing',
    title: `${firstName(student.full_name)} cannot find their band`,
    body: 'Suspend it while you look for it, or report it lost.',
    subject: { ward_id: student.id },
  });
  return openTicket(context, caller, {
    subject,
    category: 'wristband',
    message: `I cannot find my band, serial ${serial}.`,
  });
}
