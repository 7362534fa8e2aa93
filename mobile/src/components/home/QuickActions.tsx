import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, IconDisc, Text, type IconName } from '@/components/common';
import { size, space } from '@/constants/theme';
import { useColors, useLargeText } from '@/hooks/common/theme';

interface Props {
  actions: { label: string; icon: IconName; onPress: () => void }[];
  /** Small and white, for use inside a BalanceCard. */
  onCard?: boolean;
}

export function QuickActions({ actions, onCard }: Props) {
  const colors = useColors();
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
          {onCard ? <Icon name={icon} color={colors.onFill} /> : <IconDisc name={icon} size={size.control} />}
          <Text variant="label" color={onCard ? 'onFill' : 'text'} center>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.base },
  action: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: size.control,
    alignItems: 'center',
    paddingTop: space.xs,
    gap: space.xs,
  },
  half: { flexBasis: '50%' },
  pressed: { opacity: 0.6 },
});
