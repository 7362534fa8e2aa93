import { NewPasswordForm } from '@/components/auth/NewPasswordForm';
import { Screen, Text } from '@/components/common';
import { closeOwnScreen } from '@/navigation/own-screen';
import type { ScreenProps } from '@/navigation/routes';
import { toast } from '@/store/toast';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  return (
    <Screen>
      <Text color="muted">Any other phone that uses this account will be logged out.</Text>
      <NewPasswordForm
        currentLabel="Current password"
        onChanged={() => {
          toast('Password changed');
          closeOwnScreen(navigation);
        }}
      />
    </Screen>
  );
}
