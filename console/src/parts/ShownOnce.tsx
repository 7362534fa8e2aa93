import type { Slip } from '@school-wallet/contract/staff';
import { useEffect, useState, type ReactNode } from 'react';
import { Dialog } from './Dialog';
import { Slips } from './Slips';

interface Secret {
  title: string;
  content: ReactNode;
}

let present: ((secret: Secret) => void) | undefined;

/** For a password or key that the server cannot give again. It stays up whatever becomes of the page behind it. */
export const showOnce = (title: string, content: ReactNode) => present?.({ title, content });

export function ShownOnce() {
  const [secrets, setSecrets] = useState<Secret[]>([]);
  const [secret] = secrets;
  useEffect(() => {
    present = (next) => setSecrets((waiting) => [...waiting, next]);
  }, []);
  useLeaveWarning(secret !== undefined);
  if (!secret) return null;
  return (
    <Dialog title={secret.title}>
      {secret.content}
      <footer>
        <button className="outline" onClick={() => setSecrets(secrets.slice(1))}>
          Done
        </button>
      </footer>
    </Dialog>
  );
}

/** Has the browser ask before the tab is closed or reloaded. */
export function useLeaveWarning(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [active]);
}

export function showSlips(slips: Slip[]): void {
  const title = slips.length === 1 ? 'Sign-in slip' : `${slips.length.toLocaleString('en')} sign-in slips`;
  showOnce(title, <Slips slips={slips} />);
}
