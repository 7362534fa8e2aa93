import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/common/theme';
import { Button } from './Button';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed, style]}
    >
      {children}
    </Pressable>
  );
}

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.section}>
      <Inline spread>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && <Button {...action} variant="link" compact style={styles.action} />}
      </Inline>
      {children}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.base,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  pressed: { backgroundColor: colors.fill },
  section: { marginTop: space.sm },
  // The touch area overhangs, so a title sits at the same height with or without an action.
  action: { marginVertical: -space.md },
}));
