import { authCalls } from '@/api/auth';
import { Credentials } from '@/api/credentials';
import { removeSharedPdfs } from '@/device/share-pdf';
import { answerDialog } from '@/store/dialog';
import { useKnownAccounts } from '@/store/known-accounts';
import { useSession, type Account, type Ending } from '@/store/session';
import { activity } from './activity';
import { deviceKey } from './device-key';
import { knownAccounts } from './known-accounts';
import { notificationQuestion } from './notification-question';
import { newsFeed } from './push/news-feed';
import { closeReads, openReads } from './reads';
import { saved } from './saved/saved';

const credentialsFrom = (refreshToken: string) =>
  new Credentials(refreshToken, {
    saveRefreshToken: saved.refreshToken.write,
    onRefused: () => void endSession('refused'),
  });

const eraseSession = () =>
  Promise.all([saved.account.remove(), saved.refreshToken.remove(), deviceKey.forget()]);

const eraseNewsAndReceipts = () => newsFeed.end().then(removeSharedPdfs);

/** Erases what outlives a lapsed session. */
const eraseLeftovers = () => Promise.all([eraseNewsAndReceipts(), saved.reads.remove()]);

/** At a cold start: carries on with the saved session unless it has been idle too long. */
export async function restoreSession(): Promise<void> {
  try {
    const [account, refreshToken] = await Promise.all([
      saved.account.read(),
      saved.refreshToken.read(),
      knownAccounts.load(),
    ]);
    await activity.load();
    // iOS keeps the keychain after an uninstall.
    if (activity.isNewInstall()) return void (await Promise.all([eraseSession(), newsFeed.end()]));
    if (!account || !refreshToken) return;
    Credentials.current = credentialsFrom(refreshToken);
    if (activity.isIdle()) return await endSession('idle', account);
    await openReads(account.userId);
    useSession.setState({ account });
  } catch {
    // The phone's storage refused to read or erase something. The app starts at Login.
    Credentials.current = null;
  } finally {
    useSession.setState({ restored: true });
  }
}

async function firstSetupStep(mustChangePassword: boolean): Promise<Account['setup']> {
  if (!mustChangePassword) return (await notificationQuestion.isDue()) ? 'notifications' : null;
  await notificationQuestion.raise();
  return 'password';
}

export async function logIn(accountId: string, password: string): Promise<void> {
  const answer = await authCalls.login(accountId, password);
  if ((await newsFeed.owner()) !== answer.user_id) await eraseNewsAndReceipts();
  const account: Account = {
    userId: answer.user_id,
    accountId,
    role: answer.role,
    setup: await firstSetupStep(answer.must_change_password),
    hasDeviceKey: await deviceKey.keep(answer.device_key),
  };
  await Promise.all([
    saved.account.write(account),
    saved.refreshToken.write(answer.refresh_token),
    knownAccounts.remember({ userId: account.userId, accountId, deviceToken: answer.known_device_token }),
    openReads(account.userId),
  ]);
  Credentials.current = credentialsFrom(answer.refresh_token);
  Credentials.current.accept(answer);
  activity.touch();
  useSession.setState({
    account,
    ended: null,
    temporaryPassword: account.setup === 'password' ? password : null,
  });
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

  // Logging out at the server would end the push token too, so an idle session is left to lapse there by itself.
  if (reason === 'logout') authCalls.logout(credentials).catch(() => {});
  await Promise.all([eraseSession(), reason === 'logout' && eraseLeftovers()]);
}

/** Takes an account off Login's list, with whatever its lapsed session left on the phone. */
export async function forgetAccount(userId: string): Promise<void> {
  const [usedLast] = useKnownAccounts.getState();
  if (usedLast?.userId === userId) await eraseLeftovers();
  await knownAccounts.remove(userId);
}

export function endSessionIfIdle(): void {
  if (activity.isIdle()) void endSession('idle');
}

/** Counts a touch as activity, unless the session has already been idle too long. */
export function noteTouch(): void {
  endSessionIfIdle();
  if (useSession.getState().account) activity.touch();
}
