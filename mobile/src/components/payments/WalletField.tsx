import { formatMoney } from '@school-wallet/contract';
import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { Group, Icon, Inline, Text } from '@/components/common';
import { Field, type FieldProps } from '@/components/common/Field';
import { size, space } from '@/constants/theme';
import type { NamedWallet } from '@/hooks/account/wallets';
import { useColors } from '@/hooks/common/theme';

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  wallets: NamedWallet[];
  /** Which of the chosen wallet's ids becomes the field's value. */
  holds: 'wallet' | 'owner';
}

/** Picks one wallet, with every balance in view. */
export function WalletField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  wallets,
  holds,
}: Props<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  const colors = useColors();
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label}>
        <Group>
          {wallets.map(({ wallet, name: walletName }, index) => {
            const id = holds === 'wallet' ? wallet.id : wallet.owner_id;
            const chosen = id === field.value;
            return (
              <Pressable
                key={id}
                ref={index === 0 ? field.ref : undefined}
                role="radio"
                aria-checked={chosen}
                onPress={() => field.onChange(id)}
                style={({ pressed }) => [
                  styles.row,
                  (chosen || pressed) && { backgroundColor: colors.tones.info.ground },
                ]}
              >
                <Icon
                  name={chosen ? 'check-circle' : 'circle'}
                  color={chosen ? colors.primary : colors.outline}
                />
                <Inline spread style={styles.words}>
                  <Text variant="strong">{walletName}</Text>
                  <Text variant="small">
                    {wallet.status === 'frozen' && 'Frozen · '}
                    {formatMoney(wallet.balance_minor)}
                  </Text>
                </Inline>
              </Pressable>
            );
          })}
        </Group>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1, rowGap: 0 },
});
