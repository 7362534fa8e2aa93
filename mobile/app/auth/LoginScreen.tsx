import { StyleSheet } from 'react-native';
import { hasCode } from '@/api/errors';
import { AccountIdField } from '@/components/auth/AccountIdField';
import { KnownAccounts } from '@/components/auth/KnownAccounts';
import { Logo } from '@/components/auth/Logo';
import {
  Button,
  Column,
  ErrorNotice,
  Inline,
  Notice,
  PasswordField,
  Screen,
  Text,
} from '@/components/common';
import { HelpButton } from '@/components/recovery/Help';
import { NoticeAction } from '@/components/recovery/NoticeAction';
import { space } from '@/constants/theme';
import { useLoginForm } from '@/hooks/auth/login-form';
import { useFindId } from '@/hooks/recovery/text-id';
import type { ScreenProps } from '@/navigation/routes';

const ENDINGS = {
  idle: { message: 'You were logged out after 30 minutes away. Log in again.' },
  refused: { message: 'Your session has ended. Log in again.' },
  reset: { tone: 'success', message: 'Your password was changed. Log in with the new one.' },
} as const;

export function LoginScreen({ navigation, route: { params } }: ScreenProps<'Login'>) {
  const login = useLoginForm(params?.accountId);
  const { form, known, chosen, accountId, ending, error, submit } = login;
  const findId = useFindId();
  const recover = () => navigation.navigate('ForgotPassword', accountId ? { accountId } : undefined);
  const focusPassword = () => form.setFocus('password');

  return (
    <Screen bare footer={<HelpButton label="Help logging in" />}>
      <Welcome returning={known.length > 0} />
      {ending && <Notice {...ENDINGS[ending]} />}
      <KnownAccounts
        accounts={known}
        chosen={chosen}
        onChoose={(account) => {
          login.choose(account);
          if (account) focusPassword();
        }}
        onRemove={login.askToRemove}
      />
      {!chosen && (
        <AccountIdField
          control={form.control}
          name="account_id"
          autoFocus={known.length > 0 && !accountId}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={focusPassword}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={known.length > 1 && chosen ? `For ${chosen.name ?? chosen.accountId}` : undefined}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={error}>
        {hasCode(error, 'locked') && <NoticeAction label="Reset your password now" onPress={recover} />}
        {chosen && hasCode(error, 'invalid_credentials', 'locked') && (
          <NoticeAction label="The school gave me a new ID" onPress={() => login.choose()} />
        )}
      </ErrorNotice>
      <Column gap="sm">
        <Button label="Log in" loading={login.isPending} onPress={submit} />
        <Inline spread>
          <Button label="Forgot password" variant="link" onPress={recover} />
          <Button label="Text me my ID" variant="link" onPress={() => findId(login.typedId)} />
        </Inline>
      </Column>
    </Screen>
  );
}

/** Once the phone has accounts to list, it takes one line, so that Log in stays in sight. */
function Welcome({ returning }: { returning: boolean }) {
  const Frame = returning ? Inline : Column;
  return (
    <Frame gap={returning ? 'md' : 'sm'} style={returning ? styles.brief : styles.welcome}>
      <Logo size={returning ? 40 : 56} />
      <Text variant="title" role="heading">
        School Wallet
      </Text>
      {!returning && <Text color="muted">Your school gives you an account ID and a first password.</Text>}
    </Frame>
  );
}

const styles = StyleSheet.create({
  welcome: { marginTop: space.lg, marginBottom: space.sm },
  brief: { marginTop: space.sm },
});
