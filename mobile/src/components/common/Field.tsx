import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { radius, size, space, typography } from '@/constants/theme';
import { useAnnouncement } from '@/device/announce';
import { makeStyles } from '@/hooks/common/theme';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Shown in place of the hint; it does not stop the form. */
  warning?: string;
}

interface Props {
  label: string;
  hint?: string;
  warning?: string;
  error?: string;
  children: ReactNode;
}

/** A control's label above it, and its error, warning or hint below. */
export function Field({ label, hint, warning, error, children }: Props) {
  const note = error ?? warning ?? hint;
  useAnnouncement(error ?? warning);
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {!!note && (
        <Text
          variant="small"
          color={error ? 'danger' : warning ? 'warning' : 'muted'}
          role={error ? 'alert' : undefined}
          aria-live={error || warning ? 'polite' : undefined}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  padded: { gap: space.sm, paddingHorizontal: space.md },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: radius.control,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
