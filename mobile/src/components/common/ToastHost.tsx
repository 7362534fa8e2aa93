import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { size, space, type Tone } from '@/constants/theme';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';

function Banner({
  text1,
  text2,
  isVisible,
  onPress,
  hide,
  icon,
  tone,
}: ToastConfigParams<unknown> & { icon: IconName; tone: Tone }) {
  // The library only slides a toast off the screen, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    <Column
      role="status"
      aria-live="polite"
      style={{ width: '100%', maxWidth: size.column, paddingHorizontal: space.base }}
    >
      <Card
        style={{ padding: space.md }}
        onPress={() => {
          hide();
          onPress();
        }}
      >
        <Inline gap="md">
          <IconDisc name={icon} tone={tone} size={32} />
          <Column gap="xs" style={{ flex: 1 }}>
            <Text variant="label">{text1}</Text>
            {!!text2 && (
              <Text variant="small" color="muted">
                {text2}
              </Text>
            )}
          </Column>
        </Inline>
      </Card>
    </Column>
  );
}

const config: ToastConfig = {
  success: (toast) => <Banner {...toast} icon="check" tone="success" />,
  error: (toast) => <Banner {...toast} icon="alert-circle" tone="danger" />,
  info: (toast) => <Banner {...toast} icon="bell" tone="info" />,
};

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} visibilityTime={5000} />;
}
