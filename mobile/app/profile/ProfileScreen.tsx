import { useNavigation } from '@react-navigation/native';
import { Button, Group, QueryView, Row, Screen } from '@/components/common';
import { AlertSettings } from '@/components/profile/AlertSettings';
import { Identity } from '@/components/profile/Identity';
import { useMe } from '@/hooks/account/account';
import { askToLogOut } from '@/hooks/auth/session';
import { useIsGuardian } from '@/store/session';

export function ProfileScreen() {
  const { navigate } = useNavigation();
  const me = useMe();
  const guardian = useIsGuardian();
  return (
    <Screen
      title="Profile"
      queries={[me]}
      footer={<Button label="Log out" icon="log-out" variant="dangerSoft" onPress={askToLogOut} />}
    >
      <QueryView query={me}>{(user) => <Identity me={user} />}</QueryView>
      <Group>
        {guardian && (
          <Row icon="smartphone" title="Saved MoMo numbers" onPress={() => navigate('SavedNumbers')} />
        )}
        <Row icon="lock" title="Change password" onPress={() => navigate('ChangePassword')} />
      </Group>
      <AlertSettings me={me.data} />
    </Screen>
  );
}
