import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { size, space } from '@/constants/theme';
import { useAnnouncement } from '@/device/announce';
import { useColors, useLargeText } from '@/hooks/common/theme';
import { navigationRef } from '@/navigation/navigation-ref';
import { clearBanners, dismissBanner, useBanners, type Banner } from '@/store/toast';
import { Card } from './Card';
import { IconDisc } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';

/** The tallest navigation bar. Banners start under it, so Back can always be pressed. */
const BAR_HEIGHT = 64;

const LOOKS = {
  success: { name: 'check', tone: 'success' },
  error: { name: 'alert-circle', tone: 'danger' },
  info: { name: 'info', tone: 'info' },
  news: { name: 'bell', tone: 'info' },
} as const;

function BannerCard({ id, type, title, body, onPress }: Banner) {
  const { outline, scrim } = useColors();
  useAnnouncement(title, body);
  return (
    <Card
      style={[styles.card, { borderColor: outline, boxShadow: `0 6px 16px -6px ${scrim}` }]}
      onPress={() => {
        dismissBanner(id);
        onPress?.();
      }}
    >
      <Inline gap="md">
        <IconDisc {...LOOKS[type]} size={32} />
        <Column gap="xs" style={styles.words}>
          <Text variant="label">{title}</Text>
          {!!body && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {body}
            </Text>
          )}
        </Column>
      </Inline>
    </Card>
  );
}

function openList() {
  clearBanners();
  navigationRef.navigate('Notifications');
}

/** The newest news is shown, and the rest is counted in one banner that leads to the list. */
function Banners() {
  const banners = useBanners();
  const mostNews = useLargeText() ? 1 : 2;
  const folded = banners.filter(({ type }) => type === 'news').slice(0, -mostNews);
  if (banners.length === 0) return null;
  return (
    <Column gap="sm" role="status" aria-live="polite" style={styles.stack}>
      {banners.map((banner) => !folded.includes(banner) && <BannerCard key={banner.id} {...banner} />)}
      {folded.length > 0 && (
        <BannerCard
          id="more"
          type="news"
          title={`${folded.length} more in Notifications`}
          onPress={openList}
        />
      )}
    </Column>
  );
}

const config: ToastConfig = { banners: () => <Banners /> };

export function ToastHost() {
  return (
    <Toast
      config={config}
      type="banners"
      topOffset={useSafeAreaInsets().top + BAR_HEIGHT}
      onHide={clearBanners}
    />
  );
}

const styles = StyleSheet.create({
  stack: { width: '100%', maxWidth: size.column, paddingHorizontal: space.base },
  card: { padding: space.md },
  words: { flex: 1 },
});
