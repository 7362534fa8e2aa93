import { dayOf, formatDate, formatTime, MINUTE_MS, SECOND_MS } from '@school-wallet/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { hasCode, messageOf } from '@/api/errors';
import { MESSAGES } from '@/constants/messages';
import { space, type Tone } from '@/constants/theme';
import type { Read } from '@/hooks/common/reads';
import { useColors } from '@/hooks/common/theme';
import { useLasting, useServerNow } from '@/hooks/common/time';
import { toServerTime } from '@/store/clock';
import { useOnline } from '@/store/connection';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Layout';
import { Notice } from './Notice';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'neutral', title, message, children }: EmptyProps) {
  return (
    <Column gap="md" style={styles.centred}>
      <IconDisc name={icon} tone={tone} size={56} />
      <Text variant="strong" center>
        {title}
      </Text>
      {!!message && (
        <Text variant="small" color="muted" center>
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}

function Loading() {
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={useColors().primary} style={styles.centred} />
  );
}

/** Draws a read's data, or says why there is none yet. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: Read<Data>;
  children: (data: Data) => ReactNode;
}) {
  const online = useOnline();
  // What the server now denies must not live on from the cache.
  const gone = hasCode(query.error, 'not_found', 'forbidden');
  if (query.data !== undefined && !gone) return children(query.data);
  if (!online)
    return (
      <EmptyState
        icon="wifi-off"
        title={MESSAGES.offline}
        message="This will load when you are back online."
      />
    );
  if (!query.error) return <Loading />;
  return (
    <EmptyState icon="alert-circle" tone="danger" title={messageOf(query.error)}>
      <Button
        label="Try again"
        variant="secondary"
        compact
        loading={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}

/** A refresh that ends sooner says nothing, so that the screen does not jump at every visit. */
const SLOW_REFRESH_MS = 2 * SECOND_MS;

export interface FreshnessProps {
  /** The reads on screen. Pulling refreshes them all. */
  queries: readonly Read[];
  /** Those of them that hold balances, whose age is then the one given. */
  balances?: readonly Read[];
}

/** Says how old the figures on screen are, when a refresh fails or keeps old ones waiting. */
export function Freshness({ queries, balances = [] }: FreshnessProps) {
  const online = useOnline();
  const now = useServerNow();
  const shown = queries.filter((query) => query.data !== undefined);
  const failed = shown.filter((query) => query.error && !hasCode(query.error, 'not_found', 'forbidden'));
  const shownBalances = shown.filter((query) => balances.includes(query));
  const dated = shownBalances.length > 0 ? shownBalances : shown;
  const isOld = (query: Read) => toServerTime(query.dataUpdatedAt + MINUTE_MS) < now;
  const slow = useLasting(
    dated.some((query) => query.isFetching && isOld(query)),
    SLOW_REFRESH_MS,
  );
  const stuck = !online || failed.length > 0;
  if (shown.length === 0 || !(stuck || slow)) return null;

  const readAt = toServerTime(Math.min(...dated.map((query) => query.dataUpdatedAt)));
  const day = dayOf(readAt) === dayOf(now) ? '' : ` on ${formatDate(readAt)}`;
  const updated = `Last updated ${formatTime(readAt)}${day}`;
  if (!stuck) return <Notice tone="neutral" icon="refresh-cw" title="Updating…" message={updated} />;
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      title={online ? messageOf(failed[0]?.error) : MESSAGES.offline}
      message={updated}
    >
      {online && (
        <Button
          label="Try again"
          variant="link"
          compact
          style={styles.retry}
          loading={failed.some((query) => query.isFetching)}
          onPress={() => failed.forEach((query) => query.refetch())}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.base },
  retry: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
