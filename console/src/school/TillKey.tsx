import { encodeQR } from 'qr';
import { LongField } from '../parts/Form';

/** The code holds the bare key and is no link, so no browser opens it and no history or log can record it. */
function KeyCode({ tillKey }: { tillKey: string }) {
  return (
    <p>
      <img src={encodeQR(tillKey, 'data-url', { scale: 6, border: 4 })} alt="QR code of the key" />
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
