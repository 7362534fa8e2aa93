import { NewPasswordForm } from '@/components/auth/NewPasswordForm';
import { Button, Screen, Text } from '@/components/common';
import { useSkipSavedPassword } from '@/hooks/auth/session';
import { advanceSetup, endSession } from '@/services/session';
import { useSession } from '@/store/session';

export function SetupPasswordScreen() {
  const temporaryPassword = useSession((session) => session.temporaryPassword);
  useSkipSavedPassword();
  return (
    <Screen
      title="Choose your password"
      subtitle="Step 1 of 2"
      footer={<Button label="Log out" variant="link" onPress={() => endSession('logout')} />}
    >
      <Text color="muted">The one from your school was temporary. Choose one that only you know.</Text>
      <NewPasswordForm
        currentLabel="Temporary password"
        knownCurrent={temporaryPassword}
        onChanged={() => advanceSetup('notifications')}
      />
    </Screen>
  );
}
