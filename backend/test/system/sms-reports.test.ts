import { MINUTE_MS } from '@school-wallet/contract';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { queueSms } from '../../src/domain/notification/sms-outbox';
import { Environment } from '../../src/platform/settings/environment';
import { createGateway, kannelSettings } from '../../src/platform/settings/networks';
import { HANG_UP, startServer } from '../networks/simulators/server';
import { startSmsCentre } from '../networks/simulators/smpp';
import { eventually, useBackend } from '../support/backend';
import { startKannel } from '../support/kannel';

// The backend and real Kannel, with a relay between them that can lose what either says.
let loses, reports, behindRelay;
const kannel = await startKannel();
const relay = await startServer(async ({ method, path, query, headers, raw }) => {
  if (method === 'GET') {
    if (loses.reports) return { status: 200 };
    const { status } = await fetch(`${backend.url}${path}?event=${query.event}`);
    reports.push({ event: query.event, status });
    return { status };
  }
  const passedOn = Object.fromEntries(
    Object.entries(headers).filter(([name]) => /^(x-kannel|content-type)/.test(name)),
  );
  const answer = await fetch(behindRelay.KANNEL_URL + path, {
    method,
    headers: { ...passedOn, 'x-kannel-password': behindRelay.KANNEL_PASSWORD },
    body: raw,
  });
  const body = await answer.text();
  return loses.replies && answer.ok ? HANG_UP : { status: answer.status, body };
});
const settings = new Environment({ ...kannel.env, KANNEL_URL: relay.url }).finish(kannelSettings);
const backend = useBackend({}, { sms: createGateway(settings, relay.url) });

beforeEach(() => {
  [loses, reports, behindRelay] = [{}, [], kannel.env];
});
afterAll(() => Promise.all([kannel.stop(), relay.close()]));

const copiesTo = (phone) => kannel.messages().filter(({ to }) => to === phone);
const messageTo = async (phone) =>
  (await backend.sql`select status, detail from sms_messages where phone = ${phone}`)[0];
const becomes = (phone, status) =>
  eventually(async () => expect(await messageTo(phone)).toMatchObject({ status }));

/** Waits until Kannel has the message. While its link is still coming up it refuses, and the retry needs the clock. */
async function send(phone) {
  await queueSms(backend.context, { userId: null, phone, kind: 'test', text: 'Hello' });
  await eventually(async () => {
    const { status, detail } = await messageTo(phone);
    if (detail?.startsWith('HTTP')) backend.advance(200);
    expect(status !== 'waiting' || detail?.startsWith('no answer')).toBe(true);
  });
}

test('a message that expires in the network is reported as 34, and recorded', async () => {
  const centre = await startSmsCentre();
  onTestFinished(centre.close);
  const overSmpp = await startKannel({ smpp: true, smppPort: centre.port });
  onTestFinished(overSmpp.stop);
  behindRelay = overSmpp.env;
  await send('0240000000');
  await becomes('0240000000', 'expired');
  await eventually(() => expect(reports).toEqual([{ event: '34', status: 200 }]));
});

test('a report is acknowledged with 200, and settles a message whose reply was lost', async () => {
  loses = { replies: true };
  await send('0240000001');
  await becomes('0240000001', 'delivered');
  await eventually(() => expect(reports).toEqual([{ event: '1', status: 200 }]));
  await eventually(() => expect(copiesTo('0240000001')).toHaveLength(1));
});

test('with every reply and report lost, the phone gets three copies and no more', async () => {
  loses = { replies: true, reports: true };
  await send('0240000002');
  for (const copies of [1, 2, 3]) {
    await eventually(() => expect(copiesTo('0240000002')).toHaveLength(copies));
    // The lost reply is noted first, since the next try is timed from that.
    await eventually(async () =>
      expect(
        await backend.sql`update sms_messages set detail = null where phone = '0240000002' and detail is not null returning id`,
      ).toHaveLength(1),
    );
    backend.advance(MINUTE_MS);
  }
  await becomes('0240000002', 'unconfirmed');
  expect(copiesTo('0240000002')).toHaveLength(3);
});
