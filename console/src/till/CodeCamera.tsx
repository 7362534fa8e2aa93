import { useEffect, useRef, useState } from 'react';

/** Looks through the rear camera until it sees a QR code or is told to stop. */
async function readCode(video: HTMLVideoElement, stop: AbortSignal): Promise<string | undefined> {
  const { QRCanvas, rearCamera } = await import('qr/dom.js');
  const camera = await rearCamera(video);
  try {
    const canvas = new QRCanvas();
    while (!stop.aborted) {
      const text = await camera.readFrame(canvas, true);
      if (typeof text === 'string' && text) return text;
      await new Promise(requestAnimationFrame);
    }
    return undefined;
  } finally {
    camera.stop();
  }
}

export function CodeCamera({ onRead }: { onRead(text: string): void }) {
  const video = useRef<HTMLVideoElement>(null);
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    if (!video.current) return;
    const leaving = new AbortController();
    readCode(video.current, leaving.signal).then(
      (text) => text && onRead(text),
      () => setFailed(true),
    );
    return () => leaving.abort();
  }, [onRead]);
  return hasFailed ? (
    <p role="alert" className="notice bad">
      The camera did not start. It needs your permission and an https address. You can paste the key instead.
    </p>
  ) : (
    <video ref={video} className="viewfinder" aria-label="What the camera sees" />
  );
}
