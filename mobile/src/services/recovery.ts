import { RESET_CODE_LIFE_MS } from '@school-wallet/contract';
import { navigationRef } from '@/navigation/navigation-ref';
import { useAwaitedCode, type AwaitedCode } from '@/store/recovery';
import { saved } from './saved/saved';

/** If saving fails, a restart opens at Login, from where "I already have a code" still leads on. */
const ignore = () => null;

/** Remembers that this account is waiting for a code. A deadline that is not given keeps its earlier value. */
export function awaitCode(accountId: string, deadlines: Pick<AwaitedCode, 'expiresAt' | 'resendAt'> = {}) {
  const before = useAwaitedCode.getState();
  const known = { ...(before?.accountId === accountId && before), ...deadlines };
  const awaited = { ...known, accountId, resumeUntil: known.expiresAt ?? Date.now() + RESET_CODE_LIFE_MS };
  useAwaitedCode.setState(awaited, true);
  saved.awaitedCode.write(awaited).catch(ignore);
}

/** The server said that the code no longer works, so its countdown ends now. */
export function noteCodeDead(accountId: string, resendAt: number | undefined): void {
  awaitCode(accountId, { expiresAt: Date.now(), ...(resendAt && { resendAt }) });
}

export function stopAwaitingCode(): void {
  useAwaitedCode.setState(null, true);
  saved.awaitedCode.remove().catch(ignore);
}

/** Opens a new Login. The earlier one may be scrolled down, and hold the old password and its lock. */
export function returnToLogin(accountId: string): void {
  navigationRef.reset({ routes: [{ name: 'Login', params: { accountId } }] });
}

/** Reopens the code step after a restart. A phone short of memory may close the app while the SMS is read. */
export async function resumeRecovery(): Promise<void> {
  const awaited = await saved.awaitedCode.read();
  if (!awaited) return;
  if (awaited.resumeUntil <= Date.now()) return stopAwaitingCode();
  useAwaitedCode.setState(awaited, true);
  if (navigationRef.getCurrentRoute()?.name === 'Login') {
    navigationRef.navigate('ResetPassword', { accountId: awaited.accountId });
  }
}
