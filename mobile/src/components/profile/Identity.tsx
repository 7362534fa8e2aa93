import { formatPhone, ROLE_NAMES, type Me } from '@school-wallet/contract';
import { StyleSheet } from 'react-native';
import { Column, DetailRow, Group, IconDisc, Inline, Text } from '@/components/common';
import { space } from '@/constants/theme';
import { useLargeText } from '@/hooks/common/theme';

export function Identity({ me }: { me: Me }) {
  const largeText = useLargeText();
  return (
    <Column gap="sm">
      <Group>
        <Inline gap="md" style={styles.person}>
          {!largeText && <IconDisc name="user" size={56} />}
          <Column gap="xs" style={styles.words}>
            <Text variant="heading">{me.full_name}</Text>
            <Text variant="small" color="muted">
              {me.school.name}
            </Text>
          </Column>
        </Inline>
        <DetailRow label="Role" value={ROLE_NAMES[me.role]} />
        <DetailRow label="Account ID" value={me.account_id} />
        <DetailRow label="Phone" value={me.phone ? formatPhone(me.phone) : 'None'} />
      </Group>
      <Text variant="small" color="muted">
        {me.phone
          ? 'Password reset codes go to this number. Your school can change it.'
          : 'Ask your school to add a phone number, so that you can reset a forgotten password.'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ person: { padding: space.base }, words: { flex: 1 } });
