import { useNavigation } from '@react-navigation/native';
import { DetailRow, Group, QueryView, Row, Screen } from '@/components/common';
import { useMe } from '@/hooks/account/account';
import { askToLogOut } from '@/hooks/auth/session';

export function ProfileScreen() {
  const navigation = useNavigation();
  const me = useMe();
  return (
    <Screen title="Profile" queries={[me]}>
      <QueryView query={me}>
        {({ full_name, account_id }) => (
          <Group>
            <DetailRow label="Name" value={full_name} />
            <DetailRow label="Account ID" value={account_id} />
          </Group>
        )}
      </QueryView>
      <Group>
        <Row icon="lock" title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
        <Row icon="log-out" tone="danger" title="Log out" onPress={askToLogOut} />
      </Group>
    </Screen>
  );
}
