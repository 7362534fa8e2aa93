import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/hooks/common/theme';

/** react-native-web's Switch is an input, which would nest one control inside another. */
export function SwitchFace({ value, disabled }: { value: boolean; disabled: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.primaryFill },
  disabled: { opacity: 0.5 },
  thumb: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: colors.onFill },
}));
