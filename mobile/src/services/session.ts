import { authCalls } from '@/api/auth';
import { Credentials } from '@/api/credentials';
import { answerDialog } from '@/store/dialog';
import { useSession, type Account, type Ending } from '@/store/session';
import { activity } from './activity';
import { deviceKey } from './device-key';
import { closeSavedReads, eraseSavedReads, openSavedReads } from './saved-reads';
import { secureStorage } from './secure-storage';

const ACCOUNT = 'account';
const REFRESH_TOKEN = 'refresh_token';

const saveRefreshToken = (token: string) => secureStorage.write(REFRESH_TOKEN, token);
const saveAccount = (account: Account) => secureStorage.write(ACCOUNT, JSON.stringify(account));

const credentialsFrom = (refreshToken: string) =>
  new Credentials(refreshToken, { saveRefreshToken, onRefused: () => void endSession('refused') });

/** At a cold start: carries on with the saved session unless it has been idle too long. */
export async function restoreSession(): Promise<void> {
  try {
    const [saved, refreshToken] = await Promise.all([
      secureStorage.read(ACCOUNT),
      secureStorage.read(REFRESH_TOKEN),
      activity.load(),
    ]);
    if (!saved || !refreshToken) return;
    const account = JSON.parse(saved) as Account;
    Credentials.current = credentialsFrom(refreshToken);
    if (activity.isIdle()) return await endSession('idle', account);
    await openSavedReads(account.userId);
    useSession.setState({ account });
  } catch {
    // A keystore that cannot be read, as after a change of screen lock, leads to Login.
    Credentials.current = null;
  } finally {
    useSession.setState({ restored: true });
  }
}

export async function logIn(accountId: string, password: string): Promise<void> {
  const answer = await authCalls.login({ account_id: accountId, password });
  const account: Account = {
    userId: answer.user_id,
    accountId,
    role: answer.role,
    setup: answer.must_change_password ? 'password' : null,
    hasDeviceKey: await deviceKey.keep(answer.device_key),
  };
  await Promise.all([
    saveAccount(account),
    saveRefreshToken(answer.refresh_token),
    openSavedReads(account.userId),
  ]);
  Credentials.current = credentialsFrom(answer.refresh_token);
  Credentials.current.accept(answer);
  activity.touch();
  useSession.setState({ account, ended: null, temporaryPassword: account.setup ? password : null });
}

export async function advanceSetup(setup: Account['setup']): Promise<void> {
  const { account } = useSession.getState();
  if (!account) return;
  useSession.setState({ account: { ...account, setup }, temporaryPassword: null });
  await saveAccount({ ...account, setup });
}

/** Leaves the screen and memory at once, then storage. It needs no connection. */
export async function endSession(reason: Ending, account = useSession.getState().account): Promise<void> {
  const credentials = Credentials.current;
  if (!credentials || !account) return;
  Credentials.current = null;
  const ended = reason === 'logout' ? null : { reason, accountId: account.accountId };
  useSession.setState({ account: null, temporaryPassword: null, ended });
  answerDialog(false);
  closeSavedReads();

  // If the server cannot be told, the session lapses there by itself.
  if (reason !== 'refused') authCalls.logout(credentials).catch(() => {});
  await Promise.all([
    secureStorage.remove(ACCOUNT),
    secureStorage.remove(REFRESH_TOKEN),
    deviceKey.forget(),
    reason === 'logout' && eraseSavedReads(),
  ]);
}

export function endSessionIfIdle(): void {
  if (activity.isIdle()) void endSession('idle');
}

/** A touch after the half hour does not rescue the session. */
export function noteTouch(): void {
  endSessionIfIdle();
  if (useSession.getState().account) activity.touch();
}
