import { accounts } from './0001-accounts';
import { money } from './0002-money';
import { limits } from './0003-limits';
import { messages } from './0004-messages';
import { recovery } from './0005-recovery';
import { staff } from './0006-staff';
import { roster } from './0007-roster';
import { payouts } from './0008-payouts';
import { settling } from './0009-settling';
import { approvals } from './0010-approvals';
import { knownDevices } from './0011-known-devices';
import { push } from './0012-push';
import { classes } from './0013-classes';
import { openTickets } from './0014-open-tickets';

/** A migration that has been released is never edited; a change is a new one. */
export const MIGRATIONS: Record<string, string> = {
  '0001-accounts': accounts,
  '0002-money': money,
  '0003-limits': limits,
  '0004-messages': messages,
  '0005-recovery': recovery,
  '0006-staff': staff,
  '0007-roster': roster,
  '0008-payouts': payouts,
  '0009-settling': settling,
  '0010-approvals': approvals,
  '0011-known-devices': knownDevices,
  '0012-push': push,
  '0013-classes': classes,
  '0014-open-tickets': openTickets,
};
