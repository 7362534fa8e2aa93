import { Pressable, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { haptics } from '@/device/haptics';
import { makeStyles, useColors, useLargeText } from '@/hooks/common/theme';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

function Choices<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  fill,
}: Props<Value> & { fill: boolean }) {
  const styles = useStyles();
  const colors = useColors();
  const largeText = useLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => {
              haptics.tick();
              onChange(option.value);
            }}
            style={({ pressed }) => [
              styles.choice,
              fill && (largeText ? styles.grown : styles.segment),
              chosen && styles.chosen,
              (pressed || disabled) && styles.faded,
            ]}
          >
            <Text variant="label" center style={chosen && { color: colors.onFill }}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

/** One choice among pills as wide as their words. */
export function Chips<Value>(props: Props<Value>) {
  return <Choices {...props} fill={false} />;
}

/** One choice among two to four that share the width. */
export function Segments<Value>(props: Props<Value>) {
  return <Choices {...props} fill />;
}

const useStyles = makeStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.base,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: { flex: 1, paddingHorizontal: space.xs, borderRadius: radius.control },
  grown: { flexGrow: 1, borderRadius: radius.control },
  chosen: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  faded: { opacity: 0.6 },
}));
