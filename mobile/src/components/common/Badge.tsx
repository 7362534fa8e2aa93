import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/common/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { ground, ink } = useColors().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="caption" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
});
