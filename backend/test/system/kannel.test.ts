import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { Environment } from '../../src/platform/settings/environment';
import { createGateway, kannelSettings } from '../../src/platform/settings/networks';
import { startServer } from '../networks/simulators/server';
import { startKannel } from '../support/kannel';

const PATIENCE = { timeout: 20_000 };
const sms = (to, text) => ({ id: randomUUID(), to, text, validMinutes: 10 });

describe('with real Kannel', () => {
  let kannel, backend, gateway;
  const gatewayTo = (variables) =>
    createGateway(new Environment(variables).finish(kannelSettings), backend.url);
  const sendWhenLinked = (message) =>
    vi.waitUntil(async () => (await gateway.send(message)).state === 'sent', PATIENCE);

  beforeAll(async () => {
    [kannel, backend] = await Promise.all([startKannel(), startServer(() => ({ status: 200 }))]);
    gateway = gatewayTo(kannel.env);
  });
  afterAll(() => Promise.all([kannel.stop(), backend.close()]));

  test('a message arrives as written, and its delivery is reported', async () => {
    const message = sms('0241234567', "Code for Kofi's account: 004217. 50% & more + @école #1?");
    await sendWhenLinked(message);
    expect(await kannel.messageTo('0241234567')).toEqual({
      from: 'SchoolWlt',
      to: '0241234567',
      text: message.text,
    });
    await expect
      .poll(() => backend.calls, PATIENCE)
      .toMatchObject([{ method: 'GET', path: `/callbacks/sms/${message.id}`, query: { event: '1' } }]);
  });

  test('a wrong password can be mended, so the message is kept', async () => {
    expect(
      await gatewayTo({ ...kannel.env, KANNEL_PASSWORD: 'wrong-password' }).send(sms('0201111111', 'Hello')),
    ).toEqual({
      state: 'retry',
      detail: 'HTTP 403 Authorization failed',
    });
  });

  test('a number with spaces is not sent to three people', async () => {
    expect(await gateway.send(sms('024 123 4567', 'Hello'))).toMatchObject({ state: 'refused' });
  });

  test('while the link is down Kannel keeps nothing to send later', async () => {
    await kannel.disconnect();
    await expect
      .poll(() => gateway.send(sms('0200000000', 'Is it down')), PATIENCE)
      .toMatchObject({ state: 'retry' });
    expect(await gateway.send(sms('0202222222', 'Your code is 771204'))).toEqual({
      state: 'retry',
      detail: 'HTTP 503 Temporal failure',
    });

    await kannel.connect('My code is 550913');
    await sendWhenLinked(sms('0202222222', 'Your code is 318870'));
    await kannel.messageTo('0202222222', /318870/);
    expect(kannel.messages().filter(({ to }) => to === '0202222222' || to === '0240000000')).toHaveLength(1);
  });

  test('no text, sent or received, and no password is in its logs', async () => {
    await sendWhenLinked(sms('0203333333', 'Your code is 902114'));
    await kannel.messageTo('0203333333');
    expect(kannel.logs()).not.toMatch(/code is|004217|771204|550913|318870|902114/);
    expect(kannel.logs()).not.toContain(kannel.env.KANNEL_PASSWORD.slice(0, 24));
  });

  test('the SMPP configuration loads, and an unreachable network means retry', async () => {
    const unlinked = await startKannel({ smpp: true });
    onTestFinished(unlinked.stop);
    expect(await gatewayTo(unlinked.env).send(sms('0241234567', 'Hello'))).toMatchObject({ state: 'retry' });
    expect(unlinked.logs()).toContain("SMPP[network]: Couldn't connect");
  });
});
