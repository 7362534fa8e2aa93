import { inPlainWords, type Ticket } from '@school-wallet/contract';
import type { IconName } from '@/components/common';
import type { Tone } from '@/constants/theme';

const STATUS_BADGES: Record<Ticket['status'], { label: string; tone: Tone; icon: IconName }> = {
  open: { label: 'Open', tone: 'info', icon: 'clock' },
  answered: { label: 'Answered', tone: 'success', icon: 'message-circle' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'check' },
};

export const badgeOf = (status: Ticket['status']) => STATUS_BADGES[status] ?? { label: inPlainWords(status) };
