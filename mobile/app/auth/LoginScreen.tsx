import { authApi, fields } from '@school-wallet/contract';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { hasCode } from '@/api/errors';
import { Logo } from '@/components/auth/Logo';
import {
  Button,
  Column,
  ErrorNotice,
  Notice,
  PasswordField,
  Screen,
  Text,
  TextField,
} from '@/components/common';
import { NoticeAction } from '@/components/recovery/NoticeAction';
import { space } from '@/constants/theme';
import { useLogIn } from '@/hooks/auth/session';
import { useZodForm } from '@/hooks/common/forms';
import { formatCountdown, useCountdown } from '@/hooks/common/time';
import type { ScreenProps } from '@/navigation/routes';
import { useSession } from '@/store/session';

const ENDINGS = {
  idle: 'You were logged out after 30 minutes away. Log in again.',
  refused: 'Your session has ended. Log in again.',
};

export function LoginScreen({ navigation, route: { params } }: ScreenProps<'Login'>) {
  const ended = useSession((session) => session.ended);
  const form = useZodForm(authApi.login.body, {
    account_id: params?.accountId ?? ended?.accountId ?? '',
    password: '',
  });
  const { control, reset: resetForm } = form;
  const { mutate, reset: forgetAttempt, error, variables, isPending, isIdle } = useLogIn();

  // Back from recovery, the old password and its lock no longer apply.
  useEffect(() => {
    if (!params?.accountId) return;
    resetForm({ account_id: params.accountId, password: '' });
    forgetAttempt();
  }, [params, resetForm, forgetAttempt]);

  const accountId = fields.accountId.safeParse(useWatch({ control, name: 'account_id' })).data;
  const lock = hasCode(error, 'locked') ? error : null;
  // The lock is one account's: someone else can still log in on this phone.
  const lockedFor = useCountdown(variables?.account_id === accountId ? lock?.retryAt : null);
  const submit = form.handleSubmit((values) => isPending || lockedFor > 0 || mutate(values));
  const recover = () => navigation.navigate('ForgotPassword', accountId ? { accountId } : undefined);

  return (
    <Screen
      bare
      footer={
        <Text variant="small" color="muted" center>
          No account yet? Your school gives you an account ID and a first password.
        </Text>
      }
    >
      <Column gap="sm" style={styles.welcome}>
        <Logo size={56} />
        <Text variant="title" role="heading">
          School Wallet
        </Text>
        <Text color="muted">Log in with the details from your school.</Text>
      </Column>
      {isIdle && params?.notice === 'password_reset' ? (
        <Notice tone="success" message="Your password was changed. Log in with the new one." />
      ) : (
        isIdle && ended && <Notice message={ENDINGS[ended.reason]} />
      )}
      <TextField
        control={control}
        name="account_id"
        label="Account ID"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      {lockedFor > 0 && (
        <Notice tone="danger" icon="lock" message={lock?.message}>
          <NoticeAction label="Reset your password now" onPress={recover} />
        </Notice>
      )}
      {!lock && <ErrorNotice error={error} />}
      <Column gap="sm">
        <Button
          label={lockedFor > 0 ? `Try again in ${formatCountdown(lockedFor)}` : 'Log in'}
          disabled={lockedFor > 0}
          loading={isPending}
          onPress={submit}
        />
        <Button label="Forgot password" variant="link" onPress={recover} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ welcome: { marginTop: space.lg, marginBottom: space.sm } });
