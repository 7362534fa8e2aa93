// A server that keeps idempotency keys as the real one does, behind a connection that can drop.
import { act } from '@testing-library/react-native';
import { noAnswer, refusal, server } from './server';

export const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

/**
 * `apply` makes the write's change and gives its answer. With `loses` set to "request" or "reply", the next write
 * loses that, and neither it nor settling gets through again until `mend()`. Reads go on working.
 */
export function weakSignalTo(route, apply) {
  const answers = new Map();
  let isDown = false;
  const signal = {
    loses: null,
    timesApplied: 0,
    mend() {
      isDown = false;
      signal.loses = null;
    },
  };

  server.on(route, (request) => {
    const arrives = !isDown && signal.loses !== 'request';
    const key = request.key ?? Symbol();
    if (arrives && !answers.has(key)) {
      answers.set(key, apply(request));
      signal.timesApplied += 1;
    }
    isDown = signal.loses !== null;
    return isDown ? noAnswer() : answers.get(key);
  });
  server.on('POST /payments/settle', ({ body: { key } }) => {
    if (isDown) return noAnswer();
    return answers.has(key)
      ? { status: 200, body: answers.get(key) ?? null }
      : { ...refusal('payment_cancelled') };
  });
  return signal;
}
