import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MESSAGES } from '@/constants/messages';
import { radius, size, space, type Colors } from '@/constants/theme';
import { useColors } from '@/hooks/common/theme';
import { useIsAfterWrite } from '@/hooks/common/writes';
import { useOnline } from '@/store/connection';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

const looks = (colors: Colors) => ({
  primary: { ground: colors.primaryFill, ink: colors.onFill },
  secondary: colors.tones.info,
  neutral: colors.tones.neutral,
  danger: { ground: colors.dangerFill, ink: colors.onFill },
  dangerSoft: colors.tones.danger,
  link: { ground: undefined, ink: colors.primary },
});

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof ReturnType<typeof looks>;
  icon?: IconName;
  /** 44 high rather than 52, for use inside cards and rows. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Where the label alone is unclear, as with one button per row. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  loading,
  disabled,
  accessibilityLabel,
  style,
}: Props) {
  const colors = useColors();
  const look = looks(colors)[variant];
  const { ground, ink } = disabled ? { ground: look.ground && colors.fill, ink: colors.muted } : look;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        variant === 'link' && styles.link,
        { backgroundColor: ground },
        pressed && styles.pressed,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} center style={{ color: ink }}>
        {label}
      </Text>
    </Pressable>
  );
}

/** A button that changes something on the server: offline, it is disabled and says why. */
export function WriteButton({ style, ...button }: Props) {
  const online = useOnline();
  const isAfterWrite = useIsAfterWrite();
  return (
    <Column gap="xs" style={style}>
      <Button {...button} disabled={button.disabled || !online || isAfterWrite} />
      {!online && (
        <Text variant="small" color="muted" center>
          {MESSAGES.offline}
        </Text>
      )}
    </Column>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Drawn over the icon, such as a count. */
  children?: ReactNode;
}

export function IconButton({ icon, label, onPress, disabled, children }: IconButtonProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.iconButton, pressed && { backgroundColor: colors.fill }]}
    >
      <Icon name={icon} size={22} color={disabled ? colors.outline : colors.text} />
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.base,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch },
  link: { minHeight: size.touch, minWidth: size.touch, paddingHorizontal: space.xs },
  pressed: { opacity: 0.7 },
  iconButton: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
