import { ERRORS, RESEND_GAP_MS, SECOND_MS } from '@school-wallet/contract';
import { hasCode, isTemporary } from '@/api/errors';
import { Button, Column, Icon, Inline, Notice, Text, WriteButton } from '@/components/common';
import { formatCountdown, useCountdown } from '@/hooks/common/time';
import { isWrongGuess, type Reset } from '@/hooks/recovery/reset';
import { useAwaitedCode } from '@/store/recovery';
import { CodeField } from './CodeField';
import { RecoveryError } from './Help';
import { Question } from './Question';

export function CodeStep({ reset }: { reset: Reset }) {
  const { accountId, code, error, sending, checking } = reset;
  const awaited = useAwaitedCode((saved) => (saved?.accountId === accountId ? saved : null));
  const secondsLeft = useCountdown(awaited?.expiresAt);
  const resendIn = useCountdown(awaited?.resendAt);

  // The boxes stay even then: the server's clock decides, and a newer code may have been asked for elsewhere.
  const lapsed = awaited?.expiresAt !== undefined && secondsLeft === 0;
  const capped = resendIn > RESEND_GAP_MS / SECOND_MS;
  const resend = {
    onPress: reset.resend,
    loading: sending.isPending,
    disabled: resendIn > 0 || checking.isPending,
  };
  const wait = resendIn > 0 && !capped ? ` in ${formatCountdown(resendIn)}` : '';
  const unchecked = isTemporary(checking.error) || hasCode(checking.error, 'rate_limited');

  return (
    <>
      <Question title="Enter the code">
        Look for an SMS on the phone that the school has for <Text variant="strong">{accountId}</Text>.
      </Question>
      <Column gap="xs">
        <CodeField
          code={code}
          error={isWrongGuess(error) ? error?.message : undefined}
          refused={!!error}
          onChange={reset.enterCode}
        />
        {!lapsed && (
          <Inline spread>
            <TimeLeft seconds={secondsLeft} />
            <WriteButton label={`Resend${wait}`} variant="link" compact {...resend} />
          </Inline>
        )}
      </Column>
      {checking.isPending ? (
        <Notice icon="loader" message="Checking the code…" />
      ) : (
        <CodeNotice reset={reset} lapsed={lapsed} />
      )}
      {unchecked && <Button label="Check the code" onPress={() => reset.enterCode(code)} />}
      {lapsed && !capped && (
        <WriteButton
          label={`Send a new code${wait}`}
          variant={unchecked ? 'secondary' : 'primary'}
          {...resend}
        />
      )}
    </>
  );
}

/** With no seconds, the code was asked for elsewhere and its age is not known. */
function TimeLeft({ seconds }: { seconds: number }) {
  return (
    <Inline gap="xs">
      <Icon name="clock" size={16} />
      <Text variant="small" color="muted" role="timer" style={{ fontVariant: ['tabular-nums'] }}>
        {seconds ? `Expires in ${formatCountdown(seconds)}` : 'A code works for 10 minutes'}
      </Text>
    </Inline>
  );
}

/** The one thing most worth saying. A wrong guess is not among them: it shows under the boxes. */
function CodeNotice({ reset: { error, maybeSaved, sending }, lapsed }: { reset: Reset; lapsed: boolean }) {
  if (isWrongGuess(error)) return null;
  if (maybeSaved && hasCode(error, 'code_expired')) {
    return (
      <Notice
        tone="warning"
        title="Your earlier try may have gone through"
        message="Go back and log in with the password you chose then. If it does not work, ask for a new code."
      />
    );
  }
  if (error) return <RecoveryError error={error} />;
  if (lapsed) return <Notice tone="danger" message={ERRORS.code_expired.message} />;
  if (!sending.data) return null;
  return sending.data.isNew ? (
    <Notice tone="success" message="A new code is on its way. Earlier ones no longer work." />
  ) : (
    <Notice message="A code was sent a moment ago. Use the latest SMS." />
  );
}
