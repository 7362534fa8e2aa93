import { Text as NativeText, type TextProps } from 'react-native';
import { DISPLAY_MAX_SCALE, typography } from '@/constants/theme';
import { useColors } from '@/hooks/common/theme';

export type TextColor =
  'text' | 'muted' | 'primary' | 'success' | 'warning' | 'danger' | 'onFill' | 'onHeroMuted';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  center?: boolean;
}

export function Text({ variant = 'body', color = 'text', center, style, ...rest }: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? DISPLAY_MAX_SCALE : undefined}
      {...rest}
      style={[
        typography[variant],
        // Without a greatest width, a browser lets one long word push past its card.
        { color: colors[color], flexShrink: 1, maxWidth: '100%' },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
