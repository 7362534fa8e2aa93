import * as contract from '@school-wallet/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tap, topmost } from './support/forms';
import { server } from './support/server';
import { wait, weakSignalTo } from './support/weak-signal';
import { WRITES } from './support/writes';

/** No tap sends these, and no screen shows their result. The tests of sessions and of push lose their answers. */
const SENT_BY_THE_APP_ITSELF = [
  'POST /auth/refresh',
  'POST /payments/settle',
  'POST /push/register',
  'DELETE /push/token',
];
const TROUBLE = /^Can't connect|may have been sent$|did not (reach us|go through)|cannot be empty/;
const troubles = () => screen.queryAllByText(TROUBLE).map(({ props }) => props.children);

test('every write in the source has a row', () => {
  const source = ['../app', '../src']
    .flatMap((folder) =>
      readdirSync(join(__dirname, folder), { recursive: true }).map((file) => join(__dirname, folder, file)),
    )
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'));
  const used = [...source.join('\n').matchAll(/\b(\w+Api)\.(\w+)/g)]
    .map(([, api, name]) => Reflect.get(contract, api)[name])
    .map(({ method, path }) => `${method} ${path.replace(/:\w+/g, '*')}`)
    .filter((route) => !route.startsWith('GET') && !SENT_BY_THE_APP_ITSELF.includes(route));
  const rows = Object.keys(WRITES).map((route) => route.replace(/[\da-f-]{36}|other$/g, '*'));
  expect(new Set(rows)).toEqual(new Set(used));
});

describe.each(Object.entries(WRITES))('%s', (route, write) => {
  const { taps, shows, hides, checks, next } = write;
  const last = taps.at(-1);
  let signal;

  function isDone() {
    if (checks) return screen.queryByRole(checks[0], { name: checks[1], checked: true }) !== null;
    return shows ? topmost(shows) !== undefined : topmost(hides) === undefined;
  }

  function expectDoneOnce() {
    expect(write.isHarmlessTwice ? [1, 2] : [1]).toContain(signal.timesApplied);
    expect([isDone(), troubles()]).toEqual([true, []]);
  }

  async function sendLosing(part) {
    signal.loses = part;
    for (const label of taps) await tap(label);
    await wait(1);
  }

  async function mendAndWait() {
    signal.mend();
    await wait(10);
    await wait(1);
  }

  beforeEach(async () => {
    await write.open();
    await wait(1);
    signal = weakSignalTo(route, write.apply);
  });

  if (write.needsNoAnswer)
    test.each(['request', 'reply'])('it is done though its %s is lost', async (part) => {
      await sendLosing(part);
      expect([isDone(), troubles()]).toEqual([true, []]);
    });
  else
    test('after a lost request and then a lost reply, it is done once and the screen says so', async () => {
      await sendLosing('request');
      expect(troubles()).not.toEqual([]);
      await mendAndWait();
      expect([signal.timesApplied, isDone()]).toEqual([0, false]);

      await sendLosing('reply');
      await mendAndWait();
      if (write.isSentAgain) await sendLosing(null);
      expectDoneOnce();
    });

  test('a second tap, at once or 200 ms later, changes nothing more', async () => {
    for (const label of taps.slice(0, -1)) await tap(label);
    const before = server.requests().length;
    const control = topmost(last);
    await act(async () => {
      fireEvent.press(control);
      fireEvent.press(control);
    });
    await wait(0.2);
    if (next ?? topmost(last)) await tap(next ?? last);
    await wait(1);

    const sent = server
      .requests()
      .slice(before)
      .map((request) => request.route);
    const writes = sent.filter((each) => !each.startsWith('GET') && !SENT_BY_THE_APP_ITSELF.includes(each));
    expect([...new Set(writes)]).toEqual([route]);
    expectDoneOnce();
  });
});
