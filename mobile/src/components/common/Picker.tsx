import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/common/theme';
import { Button } from './Button';
import type { Option } from './Choices';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface SelectProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
  warning?: string;
  error?: string;
}

/** The platform's own picker. To start with nothing chosen, give an option whose value is ''. */
function Select<Value extends string>({ options, value, onChange, ...field }: SelectProps<Value>) {
  const box = useFieldStyles();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const wheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={!wheel && [box.input, styles.picker, { backgroundColor: colors.card }]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
  if (!wheel) {
    return (
      <Field {...field}>
        <View style={[box.box, styles.holder, !!field.error && box.invalid]}>{picker}</View>
      </Field>
    );
  }

  // On iOS the picker is a tall wheel, which belongs in a sheet.
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${chosen}`}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [box.box, box.padded, pressed && box.focused, !!field.error && box.invalid]}
      >
        <Text style={styles.chosen}>{chosen}</Text>
        <Icon name="chevron-down" />
      </Pressable>
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        {picker}
        <Button label="Done" onPress={() => setOpen(false)} />
      </Sheet>
    </Field>
  );
}

export function PickerField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...select
}: FieldProps<Values, Parsed> & { options: readonly Option<string>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select {...select} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

const styles = StyleSheet.create({
  holder: { paddingRight: space.sm, overflow: 'hidden' },
  picker: {
    borderWidth: 0,
    fontFamily: 'System',
    paddingVertical: 0,
    paddingHorizontal: space.sm,
    outlineStyle: undefined,
    outlineWidth: undefined,
  },
  chosen: { flex: 1 },
});
