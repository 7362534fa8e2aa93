import { authCalls } from '@/api/auth';
import { Credentials } from '@/api/credentials';
import { answerDialog } from '@/store/dialog';
import { useSession, type Account, type Ending } from '@/store/session';
import { activity } from './activity';
import { deviceKey } from './device-key';
import { closeReads, openReads } from './reads';
import { saved } from './saved/saved';

const credentialsFrom = (refreshToken: string) =>
  new Credentials(refreshToken, {
    saveRefreshToken: saved.refreshToken.write,
    onRefused: () => void endSession('refused'),
  });

/** At a cold start: carries on with the saved session unless it has been idle too long. */
export async function restoreSession(): Promise<void> {
  try {
    const [account, refreshToken] = await Promise.all([
      saved.account.read(),
      saved.refreshToken.read(),
      activity.load(),
    ]);
    if (!account || !refreshToken) return;
    Credentials.current = credentialsFrom(refreshToken);
    if (activity.isIdle()) return await endSession('idle', account);
    await openReads(account.userId);
    useSession.setState({ account });
  } catch {
    // The phone's storage refused to erase something. The app starts at Login.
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
    saved.account.write(account),
    saved.refreshToken.write(answer.refresh_token),
    openReads(account.userId),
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
  await saved.account.write({ ...account, setup });
}

/** Clears the screen and memory at once, then erases the saved session. It works offline. */
export async function endSession(reason: Ending, account = useSession.getState().account): Promise<void> {
  const credentials = Credentials.current;
  if (!credentials || !account) return;
  Credentials.current = null;
  const ended = reason === 'logout' ? null : { reason, accountId: account.accountId };
  useSession.setState({ account: null, temporaryPassword: null, ended });
  answerDialog(false);
  closeReads();

  // If the server cannot be told, the session lapses there by itself.
  if (reason !== 'refused') authCalls.logout(credentials).catch(() => {});
  await Promise.all([
    saved.account.remove(),
    saved.refreshToken.remove(),
    deviceKey.forget(),
    reason === 'logout' && saved.reads.remove(),
  ]);
}

export function endSessionIfIdle(): void {
  if (activity.isIdle()) void endSession('idle');
}

/** Counts a touch as activity, unless the session has already been idle too long. */
export function noteTouch(): void {
  endSessionIfIdle();
  if (useSession.getState().account) activity.touch();
}
