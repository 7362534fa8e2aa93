import { ERRORS, RESEND_GAP_MS, SECOND_MS } from '@school-wallet/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Column, ErrorNotice, Icon, Inline, Notice, Text, WriteButton } from '@/components/common';
import { formatCountdown, useCountdown } from '@/hooks/common/time';
import type { Reset } from '@/hooks/recovery/reset';
import { useOnline } from '@/store/connection';
import { useAwaitedCode } from '@/store/recovery';
import { CODE_LENGTH, CodeField } from './CodeField';
import { HelpSheet } from './HelpSheet';
import { Question } from './Question';

export function CodeStep({ reset }: { reset: Reset }) {
  const { accountId, form, deadEnd, sending, saving, passwordChosen } = reset;
  const [helpOpen, setHelpOpen] = useState(false);
  const online = useOnline();
  const code = useWatch({ control: form.control, name: 'code' });
  const awaited = useAwaitedCode((saved) => (saved?.accountId === accountId ? saved : null));
  const secondsLeft = useCountdown(awaited?.expiresAt);
  const resendIn = useCountdown(awaited?.resendAt);

  const expired = awaited?.expiresAt !== undefined && secondsLeft === 0;
  // A whole code may still be tried: the server's clock decides, and a newer one may have been asked for elsewhere.
  const needsNewCode = expired && (code.length < CODE_LENGTH || code === deadEnd?.code);
  const capped = resendIn > RESEND_GAP_MS / SECOND_MS;
  const resend = { onPress: reset.resend, loading: sending.isPending, disabled: resendIn > 0 || !online };
  const wait = resendIn > 0 && !capped ? ` in ${formatCountdown(resendIn)}` : '';
  // Offline, one of the two says so.
  const [CodeButton, ResendButton] = passwordChosen ? [WriteButton, Button] : [Button, WriteButton];

  return (
    <>
      <Question title="Enter the code">
        Look for an SMS on the phone that the school has for <Text variant="strong">{accountId}</Text>.
      </Question>
      <Column gap="xs">
        <CodeField
          control={form.control}
          name="code"
          label="6-digit code"
          autoFocus={!needsNewCode}
          onTyped={reset.onCodeTyped}
          onSubmit={needsNewCode ? () => {} : reset.submitCode}
        />
        {!needsNewCode && (
          <Inline spread>
            <TimeLeft seconds={awaited?.expiresAt === undefined ? undefined : secondsLeft} />
            <ResendButton label={`Resend${wait}`} variant="link" compact {...resend} />
          </Inline>
        )}
      </Column>
      <CodeNotice reset={reset} lapsed={needsNewCode} />
      {passwordChosen && !needsNewCode && (
        <Text variant="small" color="muted">
          No need to type your new password again.
        </Text>
      )}
      <Column gap="sm">
        {!needsNewCode && (
          <CodeButton
            label={passwordChosen ? 'Save password' : 'Continue'}
            loading={saving.isPending}
            onPress={reset.submitCode}
          />
        )}
        {needsNewCode && !capped && <WriteButton label={`Send a new code${wait}`} {...resend} />}
        {needsNewCode && capped ? (
          <Button label="What the school can do" onPress={() => setHelpOpen(true)} />
        ) : (
          <Button label="No code?" variant="link" onPress={() => setHelpOpen(true)} />
        )}
      </Column>
      <HelpSheet visible={helpOpen} onClose={() => setHelpOpen(false)} />
    </>
  );
}

function TimeLeft({ seconds }: { seconds: number | undefined }) {
  const counted = seconds ? `Expires in ${formatCountdown(seconds)}` : 'The last code has expired';
  return (
    <Inline gap="xs">
      <Icon name="clock" size={16} />
      <Text variant="small" color="muted" role="timer" style={{ fontVariant: ['tabular-nums'] }}>
        {seconds === undefined ? 'A code works for 10 minutes' : counted}
      </Text>
    </Inline>
  );
}

/** The one thing most worth saying. A wrong code is not among them: it shows under the boxes. */
function CodeNotice({ reset, lapsed }: { reset: Reset; lapsed: boolean }) {
  const { deadEnd, maybeSaved, sending, saving } = reset;
  const failure = saving.error ?? sending.error;
  if (failure) return <ErrorNotice error={failure} />;
  if (!lapsed) {
    return (
      sending.isSuccess && (
        <Notice tone="success" message="A new code is on its way. Earlier ones no longer work." />
      )
    );
  }
  if (deadEnd?.error.code === 'code_expired' && maybeSaved) {
    return (
      <Notice
        tone="warning"
        title="Your earlier try may have gone through"
        message="Go back and log in with the password you chose then. If it does not work, ask for a new code."
      />
    );
  }
  if (deadEnd) return <ErrorNotice error={deadEnd.error} />;
  return <Notice tone="danger" message={ERRORS.code_expired.message} />;
}
