import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '@/components/common';
import { Field, useFieldStyles } from '@/components/common/Field';
import { size, space, typography } from '@/constants/theme';

const LABEL = '6-digit code';
const CODE_LENGTH = 6;
const BOXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/**
 * Spaces, and the words of a copied SMS, fall away. A whole code pasted after earlier digits replaces them, and
 * so does the first digit typed after a full code was refused.
 */
function codeFrom(typed: string, before: string, refused: boolean): string {
  const digits = typed.replace(/\D/g, '');
  const added = digits.startsWith(before) ? digits.slice(before.length) : '';
  const startsOver =
    added.length >= CODE_LENGTH || (added !== '' && refused && before.length === CODE_LENGTH);
  return (startsOver ? added : digits).slice(0, CODE_LENGTH);
}

interface Props {
  code: string;
  error: string | undefined;
  /** The code in the boxes did not get through. */
  refused: boolean;
  onChange: (code: string) => void;
}

/** One real input lies over six drawn boxes, so paste, autofill and screen readers meet an ordinary field. */
export function CodeField({ code, error, refused, onChange }: Props) {
  const [focused, setFocused] = useState(false);
  const look = useFieldStyles();
  const current = focused ? Math.min(code.length, CODE_LENGTH - 1) : undefined;

  return (
    <Field label={LABEL} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {BOXES.map((index) => (
            <View
              key={index}
              style={[
                look.box,
                styles.box,
                !!error && look.invalid,
                index === current && !error && look.focused,
                index === current && styles.current,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        {/* No maxLength: it would cut "004 217" short before the space is dropped. */}
        <TextInput
          aria-label={LABEL}
          aria-invalid={Boolean(error)}
          value={code}
          onChangeText={(typed) => {
            const next = codeFrom(typed, code, refused);
            // A stray key must not spend a second guess on the same digits.
            if (next !== code) onChange(next);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          autoCorrect={false}
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, justifyContent: 'center', minHeight: size.control + space.sm },
  current: { borderWidth: 2 },
  input: {
    // iOS gives no touches to a view that is fully transparent.
    opacity: 0.02,
    color: 'transparent',
    fontSize: typography.body.fontSize,
    // The unseen digits take no width, so a tap on any box puts the caret after the last one.
    letterSpacing: -typography.body.fontSize / 2,
    padding: 0,
  },
});
