import { formatPhone, type School } from '@school-wallet/contract';
import { staffAccountApi, staffSessionApi, type Slip } from '@school-wallet/contract/staff';
import { createPortal } from 'react-dom';
import { encodeQR } from 'qr';
import { useRead } from '../api/queries';
import { Facts } from './Layout';
import { Problem } from './Loaded';

const SLIPS_PREVIEWED = 2;
const APP_ADDRESS = `${location.origin}/get`;
const APP_CODE = `data:image/svg+xml,${encodeURIComponent(encodeQR(APP_ADDRESS, 'svg', { border: 2 }))}`;

function PrintedSlip({ slip, school }: { slip: Slip; school: School | undefined }) {
  const about =
    slip.role === 'student'
      ? ['Student', slip.admission_number, slip.class]
      : [
          ['Guardian', slip.wards.join(', ')].filter(Boolean).join(' of '),
          slip.wards.length === 1 && slip.class,
        ];
  return (
    <div className="slip">
      <small className="school">{school?.name}</small>
      <strong>{slip.full_name}</strong>
      <small>{about.filter(Boolean).join(' · ')}</small>
      <Facts of={{ 'Account ID': slip.account_id, 'Temporary password': slip.password }} />
      <small>
        Get the School Wallet app at <b>{APP_ADDRESS}</b>
      </small>
      <div className="get-app">
        <small>
          Log in within 30 days and choose your own password. Keep this slip for your account ID.
          {school?.phone &&
            ` For help, call the school on ${formatPhone(school.phone).replaceAll(' ', '\u00a0')}.`}
        </small>
        <img src={APP_CODE} alt="The app's address as a QR code" />
      </div>
    </div>
  );
}

/** A guardian's slip is printed beside their first ward's, since the two go home together. */
const handedTo = (slip: Slip) => slip.wards[0] ?? slip.full_name;

function byClass(slips: Slip[]): [name: string, slips: Slip[]][] {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const sorted = slips.toSorted((first, second) => compare(handedTo(first), handedTo(second)));
  const classOf = (slip: Slip) => slip.class ?? 'No class';
  return [...new Set(slips.map(classOf))]
    .sort(compare)
    .map((name) => [name, sorted.filter((slip) => classOf(slip) === name)]);
}

/** One school's slips. The school is asked of the server, since support may be working in another by now. */
export function Slips({ slips }: { slips: Slip[] }) {
  const account = useRead(staffAccountApi.get, { params: { id: slips[0]?.id ?? '' } });
  const school = useRead(staffSessionApi.me, {}).data?.schools.find(
    ({ id }) => id === account.data?.school_id,
  );
  const classes = byClass(slips);
  const printed = (some: Slip[]) =>
    some.map((slip) => <PrintedSlip key={slip.id} slip={slip} school={school} />);
  const more = slips.length - SLIPS_PREVIEWED;
  return (
    <>
      <p>Print now. Only a roster&apos;s slips can be printed again, for seven days.</p>
      {!school && account.isError && (
        <Problem
          error={new Error("The school's name and phone could not be fetched.")}
          retry={account.refetch}
        />
      )}
      <p>
        <button aria-busy={account.isPending} onClick={() => account.isPending || print()}>
          Print
        </button>
      </p>
      {printed(classes.flatMap(([, some]) => some).slice(0, SLIPS_PREVIEWED))}
      {more > 0 && (
        <p className="muted">
          And {more.toLocaleString('en')} more on the printout
          {classes.length > 1 && ', where each class starts a page'}.
        </p>
      )}
      {createPortal(
        <div className="slip-sheet">
          {classes.map(([name, some]) => (
            <section key={name}>
              {classes.length > 1 && <h2>{name}</h2>}
              {printed(some)}
            </section>
          ))}
        </div>,
        document.body,
      )}
    </>
  );
}
