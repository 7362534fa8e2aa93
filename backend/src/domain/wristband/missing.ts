import { firstName, type Ticket } from '@school-wallet/contract';
import type { UserCaller } from '../../common/callers';
import type { Context } from '../../common/context';
import { notify } from '../notification/notify';
import { openTicket, ticketsOf } from '../support/tickets';
import { requireBandInUse, type BandOwner } from './bands';

/** A student cannot stop a band, so this asks those who can. Saying it again while the ticket is open adds nothing. */
export async function reportBandMissing(
  context: Context,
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
