import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { radius, type Tint } from '@/constants/theme';
import { useColors } from '@/hooks/common/theme';

export type IconName = ComponentProps<typeof Feather>['name'];

/** Decoration only: screen readers skip it, so words must say the same. */
export function Icon({ name, size = 20, color }: { name: IconName; size?: number; color?: string }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={color ?? colors.muted} />
    </View>
  );
}

export function IconDisc({ name, tone = 'info', size = 40 }: { name: IconName; tone?: Tint; size?: number }) {
  const { ground, ink } = useColors().tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.full,
        backgroundColor: ground,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.46)} color={ink} />
    </View>
  );
}
