import { create } from 'zustand';

/** The code that this phone is waiting for. It is saved, so it never holds the code or a password. */
export interface AwaitedCode {
  accountId: string;
  /** These are times on the phone's clock. They are absent for a code that was asked for elsewhere. */
  expiresAt?: number;
  resendAt?: number;
  /** Until then, a cold start opens at the code step. */
  resumeUntil: number;
}

export const useAwaitedCode = create<AwaitedCode | null>(() => null);

/** The number that "Text me my ID" is about. It is no route param, since those show in a browser's address bar. */
export const useIdText = create<{ phone: string | null; resendAt?: number }>(() => ({ phone: null }));
