import { Pressable, StyleSheet } from 'react-native';
import { Text } from '@/components/common';
import { size } from '@/constants/theme';
import { useColors } from '@/hooks/common/theme';

/** The way out of a refusal, inside its red notice, where the blue of a link would be too faint. */
export function NoticeAction({ label, onPress }: { label: string; onPress: () => void }) {
  const { ink } = useColors().tones.danger;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
      <Text variant="label" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  label: { textDecorationLine: 'underline' },
});
