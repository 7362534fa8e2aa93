import { Pressable, StyleSheet, View } from 'react-native';
import { IconDisc, Text, type IconName } from '@/components/common';
import { size, space } from '@/constants/theme';
import { useLargeText } from '@/hooks/common/theme';

export function QuickActions({
  actions,
}: {
  actions: { label: string; icon: IconName; onPress: () => void }[];
}) {
  const largeText = useLargeText();
  return (
    <View style={styles.actions}>
      {actions.map(({ label, icon, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.action, largeText && styles.half, pressed && styles.pressed]}
        >
          <IconDisc name={icon} size={size.control} />
          <Text variant="label" center>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.base },
  action: { flexGrow: 1, flexBasis: 0, alignItems: 'center', gap: space.xs },
  half: { flexBasis: '50%' },
  pressed: { opacity: 0.6 },
});
