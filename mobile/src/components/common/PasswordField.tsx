import { passwordChecklist } from '@school-wallet/contract';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useColors } from '@/hooks/common/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

/** `isNew` makes password managers offer to save it rather than fill it. */
export function PasswordField<Values extends FieldValues, Parsed>({
  isNew,
  ...field
}: TextFieldProps<Values, Parsed> & { isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={shown ? 'eye-off' : 'eye'}
          label={shown ? 'Hide what you typed' : 'Show what you typed'}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}

export function PasswordChecklist({ password }: { password: string }) {
  const colors = useColors();
  return (
    <Column gap="xs" role="list">
      {passwordChecklist(password).map(({ label, met }) => (
        <Inline key={label} role="listitem" accessible aria-label={`${label}: ${met ? 'done' : 'not yet'}`}>
          <Icon
            name={met ? 'check-circle' : 'circle'}
            size={16}
            color={met ? colors.success : colors.muted}
          />
          <Text variant="small" color={met ? 'success' : 'muted'}>
            {label}
          </Text>
        </Inline>
      ))}
    </Column>
  );
}
