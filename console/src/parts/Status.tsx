import { inPlainWords } from '@school-wallet/contract';
import { Badge, type Tone } from './Layout';

const STATUSES = {
  active: ['Active', 'good'],
  frozen: ['Frozen', 'warning'],
  closed: ['Closed', 'quiet'],
  unused: ['Never signed in', 'quiet'],
  invited: ['Invited', 'warning'],

  unassigned: ['Unassigned', 'quiet'],
  suspended: ['Suspended', 'warning'],
  needs_pin: ['Needs a new PIN', 'warning'],
  lost: ['Lost', 'bad'],

  open: ['Open', 'warning'],
  answered: ['Answered', 'good'],

  initiated: ['Initiated', 'quiet'],
  awaiting_approval: ['Awaiting approval', 'quiet'],
  success: ['Credited', 'good'],
  uncredited: ['Not credited', 'warning'],
  failed: ['Failed', 'bad'],
  expired: ['Expired', 'warning'],

  waiting: ['Waiting', 'quiet'],
  sent: ['Sent', 'quiet'],
  unconfirmed: ['May have been sent', 'warning'],
  delivered: ['Delivered', 'good'],
  undelivered: ['Not delivered', 'bad'],
  refused: ['Refused', 'bad'],
  cancelled: ['Cancelled', 'quiet'],
  withheld: ['Not sent', 'bad'],
} satisfies Record<string, [string, Tone]>;

export function Status({ of }: { of: keyof typeof STATUSES }) {
  const [text, tone] = STATUSES[of] ?? [inPlainWords(of), 'quiet'];
  return <Badge tone={tone}>{text}</Badge>;
}
