import { useQuery } from '@tanstack/react-query';
import { LongField } from '../parts/Form';

/** The code holds the bare key and is no link, so no browser opens it and no history or log can record it. */
function KeyCode({ tillKey }: { tillKey: string }) {
  // Not React's `lazy`: a failed download would take down the page, and with it a key that is shown once.
  const { data: encode, isError } = useQuery({
    queryKey: ['qr encoder'],
    queryFn: async () => (await import('qr')).encodeQR,
    staleTime: 'static',
  });
  if (!encode)
    return <p aria-busy={!isError}>{isError && 'The code could not be drawn. Use the key below.'}</p>;
  return (
    <p>
      <img src={encode(tillKey, 'data-url', { scale: 6, border: 4 })} alt="QR code of the key" />
    </p>
  );
}

export function TillKey({ tillKey }: { tillKey: string }) {
  return (
    <>
      <p>
        On the till&apos;s own device, open <strong className="secret">{location.origin}/console/till</strong>{' '}
        and press Scan the QR code. Do not use the camera app.
      </p>
      <KeyCode tillKey={tillKey} />
      <LongField
        className="secret"
        rows={2}
        name="key"
        label="Till key"
        hint="Or paste this there. The code and the key are shown only now."
        value={tillKey}
        readOnly
        onFocus={(event) => event.currentTarget.select()}
      />
    </>
  );
}
