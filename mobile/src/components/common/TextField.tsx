import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { space, typography } from '@/constants/theme';
import { SELECT_ON_FOCUS } from '@/device/select-on-focus';
import { useColors } from '@/hooks/common/theme';
import { noteTouch } from '@/services/session';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Text } from './Text';

export type TextFieldProps<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> &
  Omit<TextInputProps, 'value' | 'onFocus' | 'onBlur'> & { leading?: ReactNode; trailing?: ReactNode };

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  warning,
  leading,
  trailing,
  style,
  onChangeText,
  selectTextOnFocus,
  ...input
}: TextFieldProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const box = useFieldStyles();
  const colors = useColors();
  const selecting = selectTextOnFocus ? SELECT_ON_FOCUS : undefined;

  return (
    <Field label={label} hint={hint} warning={warning} error={error?.message}>
      <View style={[box.box, focused && box.focused, error && box.invalid]}>
        {leading}
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          {...input}
          {...selecting}
          value={value ?? ''}
          onChangeText={(typed) => {
            // The keyboard is outside the app's views, so typing is not seen as a touch.
            noteTouch();
            onChange(typed);
            onChangeText?.(typed);
          }}
          onFocus={(event) => {
            setFocused(true);
            selecting?.onFocus?.(event);
          }}
          onBlur={() => {
            setFocused(false);
            onBlur();
          }}
          style={[box.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

/** Holds the text as typed; `typedAmount` and `typedPayment` turn it into pesewas. */
export function AmountField<Values extends FieldValues, Parsed>({
  large,
  ...field
}: TextFieldProps<Values, Parsed> & { large?: boolean }) {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      placeholder="0.00"
      leading={
        <Text variant="strong" color="muted" style={styles.currency}>
          GHS
        </Text>
      }
      style={large && styles.large}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 128, textAlignVertical: 'top' },
  currency: { flexShrink: 0, paddingLeft: space.md },
  large: { fontSize: typography.title.fontSize, fontWeight: typography.title.fontWeight },
});
