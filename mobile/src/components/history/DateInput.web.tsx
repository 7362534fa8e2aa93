import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useFieldStyles } from '@/components/common/Field';
import { radius, space, typography } from '@/constants/theme';
import { useColors, useScheme } from '@/hooks/common/theme';
import type { DateInput as NativeDateInput } from './DateInput';

/** The native picker draws nothing in a browser, which has its own. */
export function DateInput({ label, value, onChange }: ComponentProps<typeof NativeDateInput>) {
  const style = {
    flex: 1,
    minWidth: 0,
    padding: space.md,
    border: 0,
    borderRadius: radius.control,
    background: 'none',
    font: `${typography.body.fontSize}px Roboto, system-ui`,
    color: useColors().text,
    colorScheme: useScheme(),
  };
  return (
    <View style={useFieldStyles().box}>
      <input
        type="date"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={style}
      />
    </View>
  );
}
