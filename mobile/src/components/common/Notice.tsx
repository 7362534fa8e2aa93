import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/device/announce';
import { useColors } from '@/hooks/common/theme';
import { useErrorMessage } from '@/hooks/common/time';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons, under the words. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', icon = ICONS[tone], title, message, children }: Props) {
  const { ground, ink } = useColors().tones[tone];
  // The plain tones describe a screen. The others report something that has happened.
  useAnnouncement(...(tone === 'info' || tone === 'neutral' ? [] : [title, message]));
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="label" style={{ color: ink }}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="small" style={{ color: ink }}>
            {message}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

/** Shows why a write failed, or nothing. */
export function ErrorNotice({ error, children }: { error: unknown; children?: ReactNode }) {
  const message = useErrorMessage(error);
  return message ? (
    <Notice tone="danger" message={message}>
      {children}
    </Notice>
  ) : null;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.control },
  words: { flex: 1, gap: 2 },
});
