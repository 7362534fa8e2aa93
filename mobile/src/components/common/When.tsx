import { dayOf, formatDateTime, formatTime, type Instant } from '@school-wallet/contract';
import { useServerNow } from '@/hooks/common/time';
import { Text } from './Text';

/** A caption such as "Today, 09:30", after `label` if there is one. */
export function When({ time, label }: { time: Instant; label?: string }) {
  const today = dayOf(useServerNow()) === dayOf(time);
  const when = today ? `Today, ${formatTime(time)}` : formatDateTime(time);
  return (
    <Text variant="caption" color="muted">
      {label ? `${label} · ${when}` : when}
    </Text>
  );
}
