import { formatPhone, nameOf, NETWORK_NAMES, type SavedMomo } from '@school-wallet/contract';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Column, ErrorNotice, IconButton, Inline, Text } from '@/components/common';
import { space } from '@/constants/theme';
import { useIsAfterWrite } from '@/hooks/common/writes';
import { useChooseNumber, useDeleteNumber } from '@/hooks/topup/saved-numbers';
import { useOnline } from '@/store/connection';
import { confirm } from '@/store/dialog';

export function SavedNumberRow({ number, isDefault }: { number: SavedMomo; isDefault: boolean }) {
  const online = useOnline();
  const choice = useChooseNumber();
  const deletion = useDeleteNumber();
  const disabled = useIsAfterWrite() || !online || deletion.isPending;
  const phone = formatPhone(number.msisdn);

  async function askToDelete() {
    const agreed = await confirm({
      title: `Delete ${phone}?`,
      message: 'You can still top up from it by typing it in.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed) deletion.mutate(number);
  }

  return (
    <Column gap="sm" style={styles.row}>
      <Inline>
        <Inline spread style={styles.words}>
          <View style={styles.number}>
            <Text variant="strong">{phone}</Text>
            <Text variant="small" color="muted">
              {[nameOf(number.network, NETWORK_NAMES), number.label].filter(Boolean).join(' · ')}
            </Text>
          </View>
          {isDefault ? (
            <View>
              <Badge label="Default" tone="success" icon="check" />
            </View>
          ) : (
            <Button
              compact
              variant="link"
              label="Make default"
              accessibilityLabel={`Make default: ${phone}`}
              disabled={disabled}
              loading={choice.isPending}
              onPress={() => choice.mutate(number)}
            />
          )}
        </Inline>
        <IconButton icon="trash-2" label={`Delete ${phone}`} disabled={disabled} onPress={askToDelete} />
      </Inline>
      <ErrorNotice error={deletion.error ?? (isDefault ? null : choice.error)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, paddingLeft: space.base, paddingRight: space.sm },
  words: { flex: 1 },
  number: { maxWidth: '100%' },
});
