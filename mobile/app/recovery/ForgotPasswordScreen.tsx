import { Button, Screen } from '@/components/common';
import { HelpButton } from '@/components/recovery/Help';
import { Question } from '@/components/recovery/Question';
import { SendCodeForm } from '@/components/recovery/SendCodeForm';
import { useFindId } from '@/hooks/recovery/text-id';
import type { ScreenProps } from '@/navigation/routes';
import { awaitCode } from '@/services/recovery';

export function ForgotPasswordScreen({ navigation, route: { params } }: ScreenProps<'ForgotPassword'>) {
  const findId = useFindId();
  function enterCode(accountId: string) {
    awaitCode(accountId);
    navigation.navigate('ResetPassword', { accountId });
  }

  return (
    <Screen footer={<HelpButton label="Lost your phone or SIM?" />}>
      <Question title="Which account?">
        We will send a 6-digit code to the phone number that the school has for it.
      </Question>
      <SendCodeForm
        accountId={params?.accountId}
        hint="It is on the slip from your school."
        otherWay={{ label: 'I already have a code', take: enterCode }}
      >
        {(typedId) => <Button label="Text me my ID" variant="link" onPress={() => findId(typedId)} />}
      </SendCodeForm>
    </Screen>
  );
}
