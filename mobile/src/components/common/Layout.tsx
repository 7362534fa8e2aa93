import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

export function Column({ gap = 'base', style, ...rest }: Props) {
  return <View {...rest} style={[{ gap: space[gap] }, style]} />;
}

/** Side by side. With `spread`, pushed to both ends; with either flag, wrapped when there is no room. */
export function Inline({
  gap = 'sm',
  spread,
  wrap,
  style,
  ...rest
}: Props & { spread?: boolean; wrap?: boolean }) {
  return (
    <View
      {...rest}
      style={[
        styles.inline,
        { gap: space[gap] },
        (wrap || spread) && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
