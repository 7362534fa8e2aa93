import AsyncStorage from '@react-native-async-storage/async-storage';
import { RESET_CODE_LIFE_MS } from '@school-wallet/contract';
import { navigationRef } from '@/navigation/navigation-ref';
import { useAwaitedCode, type AwaitedCode } from '@/store/recovery';

const STORAGE_KEY = 'awaited_code';

/** Storage that fails costs only the return to the code step, which "I already have a code" also reaches. */
const ignore = () => null;

/** Deadlines that are left out stay as they were for that account. */
export function awaitCode(accountId: string, deadlines: Pick<AwaitedCode, 'expiresAt' | 'resendAt'> = {}) {
  const before = useAwaitedCode.getState();
  const known = { ...(before?.accountId === accountId && before), ...deadlines };
  const awaited = { ...known, accountId, resumeUntil: known.expiresAt ?? Date.now() + RESET_CODE_LIFE_MS };
  useAwaitedCode.setState(awaited, true);
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(awaited)).catch(ignore);
}

/** The server's word overrules the countdown. */
export function noteCodeDead(accountId: string, resendAt: number | undefined): void {
  awaitCode(accountId, { expiresAt: Date.now(), ...(resendAt && { resendAt }) });
}

export function stopAwaitingCode(): void {
  useAwaitedCode.setState(null, true);
  AsyncStorage.removeItem(STORAGE_KEY).catch(ignore);
}

/** A small phone may close the app while its owner reads the SMS. */
export async function resumeRecovery(): Promise<void> {
  const awaited = await AsyncStorage.getItem(STORAGE_KEY)
    .then((saved) => JSON.parse(saved ?? 'null') as AwaitedCode | null)
    .catch(ignore);
  if (!awaited) return;
  if (awaited.resumeUntil <= Date.now()) return stopAwaitingCode();
  useAwaitedCode.setState(awaited, true);
  if (navigationRef.getCurrentRoute()?.name === 'Login') {
    navigationRef.navigate('ResetPassword', { accountId: awaited.accountId });
  }
}
