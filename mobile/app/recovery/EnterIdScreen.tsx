import { formatPhone } from '@school-wallet/contract';
import { Button, Screen, Text } from '@/components/common';
import { HelpButton, RecoveryError } from '@/components/recovery/Help';
import { Question } from '@/components/recovery/Question';
import { SendCodeForm } from '@/components/recovery/SendCodeForm';
import { formatCountdown, useCountdown } from '@/hooks/common/time';
import { useTextAccountIds } from '@/hooks/recovery/text-id';
import { returnToLogin } from '@/services/recovery';
import { useOnline } from '@/store/connection';
import { useIdText } from '@/store/recovery';

export function EnterIdScreen() {
  // A browser that reloads here has forgotten the number.
  const { phone } = useIdText();
  return (
    <Screen footer={<HelpButton label="No SMS?" />}>
      <Question title="Enter the ID from the SMS">
        If the school has {phone ? <Text variant="strong">{formatPhone(phone)}</Text> : 'your number'}, an SMS
        with your account ID is on its way. Next comes a code to set a new password.
      </Question>
      <SendCodeForm
        hint="It follows your name in the SMS."
        otherWay={{ label: 'I know my password', take: returnToLogin }}
      >
        {() => phone !== null && <TextAgain phone={phone} />}
      </SendCodeForm>
    </Screen>
  );
}

function TextAgain({ phone }: { phone: string }) {
  const wait = useCountdown(useIdText(({ resendAt }) => resendAt));
  const online = useOnline();
  const { mutate, isPending, error } = useTextAccountIds();
  return (
    <>
      <Button
        label={wait > 0 ? `Text my ID again in ${formatCountdown(wait)}` : 'Text my ID again'}
        variant="link"
        disabled={wait > 0 || !online}
        loading={isPending}
        onPress={() => mutate(phone)}
      />
      <RecoveryError error={error} />
    </>
  );
}
