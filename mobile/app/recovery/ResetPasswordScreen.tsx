import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { fields } from '@school-wallet/contract';
import { useEffect } from 'react';
import { Screen } from '@/components/common';
import { CodeStep } from '@/components/recovery/CodeStep';
import { PasswordStep } from '@/components/recovery/PasswordStep';
import { haptics } from '@/device/haptics';
import { useReset } from '@/hooks/recovery/reset';
import type { ScreenProps } from '@/navigation/routes';
import { stopAwaitingCode } from '@/services/recovery';

type Props = ScreenProps<'ResetPassword'>;

export function ResetPasswordScreen({ navigation, route }: Props) {
  // In a browser the address can be typed, with any ID or none.
  const accountId = fields.accountId.safeParse(route.params?.accountId).data;
  useEffect(() => {
    if (!accountId) navigation.replace('ForgotPassword');
  }, [accountId, navigation]);
  return accountId ? <Steps key={accountId} accountId={accountId} /> : null;
}

function Steps({ accountId }: { accountId: string }) {
  const navigation = useNavigation<Props['navigation']>();
  const reset = useReset(accountId, () => {
    haptics.success();
    navigation.popTo('Login', { accountId, notice: 'password_reset' });
  });

  // Back goes one step. Leaving for good also forgets the account, since the next person may share this phone.
  usePreventRemove(reset.step === 'password', ({ data: { action } }) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else reset.backToCode();
  });
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data: { action } }) => {
        if (reset.step === 'code' || action.type === 'POP_TO') stopAwaitingCode();
      }),
    [navigation, reset.step],
  );

  return (
    <Screen>{reset.step === 'code' ? <CodeStep reset={reset} /> : <PasswordStep reset={reset} />}</Screen>
  );
}
