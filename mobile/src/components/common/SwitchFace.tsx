import { Switch, View } from 'react-native';
import { useColors } from '@/hooks/common/theme';

/** Only the picture of a switch: the whole row around it is the control. */
export function SwitchFace({ value, disabled }: { value: boolean; disabled: boolean }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        disabled={disabled}
        thumbColor={colors.onFill}
        trackColor={{ true: colors.primaryFill, false: colors.outline }}
      />
    </View>
  );
}
