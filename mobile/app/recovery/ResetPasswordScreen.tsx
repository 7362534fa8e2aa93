import { useNavigation } from '@react-navigation/native';
import { fields } from '@school-wallet/contract';
import { useEffect } from 'react';
import { Screen } from '@/components/common';
import { CodeStep } from '@/components/recovery/CodeStep';
import { HelpButton } from '@/components/recovery/Help';
import { PasswordStep } from '@/components/recovery/PasswordStep';
import { haptics } from '@/device/haptics';
import { useReset } from '@/hooks/recovery/reset';
import type { ScreenProps } from '@/navigation/routes';
import { returnToLogin, stopAwaitingCode } from '@/services/recovery';
import { useSession } from '@/store/session';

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
    useSession.setState({ ended: { reason: 'reset', accountId } });
    returnToLogin(accountId);
  });

  // Leaving forgets the account, since the next person may share this phone.
  useEffect(() => navigation.addListener('beforeRemove', stopAwaitingCode), [navigation]);

  return (
    <Screen footer={!reset.codeAccepted && <HelpButton label="No code?" />}>
      {reset.codeAccepted ? <PasswordStep reset={reset} /> : <CodeStep reset={reset} />}
    </Screen>
  );
}
