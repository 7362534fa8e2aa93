import type { Slip } from '@school-wallet/contract/staff';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Dialog } from './Dialog';
import { Facts } from './Layout';

const SLIPS_PREVIEWED = 2;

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

function PrintedSlip({ slip }: { slip: Slip }) {
  const about =
    slip.role === 'student'
      ? ['Student', slip.admission_number].filter(Boolean).join(' · ')
      : ['Guardian', slip.wards.join(', ')].filter(Boolean).join(' of ');
  return (
    <div className="slip">
      <strong>{slip.full_name}</strong>
      <small>{about}</small>
      <Facts of={{ 'Account ID': slip.account_id, 'Temporary password': slip.password }} />
      <small>
        Log in to School Wallet within 30 days and choose your own password. Keep this slip for your account
        ID.
      </small>
    </div>
  );
}

function Slips({ slips }: { slips: Slip[] }) {
  const printed = slips.map((slip) => <PrintedSlip key={slip.id} slip={slip} />);
  const more = slips.length - SLIPS_PREVIEWED;
  return (
    <>
      <p>Print now: a password cannot be shown again, only reissued.</p>
      <p>
        <button onClick={() => print()}>Print</button>
      </p>
      {printed.slice(0, SLIPS_PREVIEWED)}
      {more > 0 && <p className="muted">And {more.toLocaleString('en')} more on the printout.</p>}
      {createPortal(<div className="slip-sheet">{printed}</div>, document.body)}
    </>
  );
}

/** A guardian's slip is printed beside their first ward's, since the two go home together. */
const handedTo = (slip: Slip) => slip.wards[0] ?? slip.full_name;

export function showSlips(slips: Slip[]): void {
  const sorted = slips.toSorted((first, second) => handedTo(first).localeCompare(handedTo(second)));
  const title = slips.length === 1 ? 'Sign-in slip' : `${slips.length.toLocaleString('en')} sign-in slips`;
  showOnce(title, <Slips slips={sorted} />);
}
