import { HOUR_MS, notificationApi, supportApi } from '@school-wallet/contract';
import { staffTicketApi } from '@school-wallet/contract/staff';
import { describe, expect, test } from 'vitest';
import { inTransaction } from '../../src/platform/context';
import { queueSms } from '../../src/domain/notification/sms-outbox';
import { toSmsText } from '../../src/domain/notification/sms-text';
import { deliveryReportPath } from '../../src/platform/sms/gateway';
import { eventually, times, useBackend } from '../support/backend';

const gateway = { up: true, sent: [] };
const send = async (message) =>
  gateway.up ? (gateway.sent.push(message), { state: 'sent' }) : { state: 'retry', detail: 'down' };
const backend = useBackend({}, { sms: { send } });

describe('tickets', () => {
  const draft = { subject: `<b>"Ɔdɔ" 😀`, category: 'payment', message: "It's missing" };

  test("one citing a payment goes to that payment's school, with its text as typed", async () => {
    const [home, away] = [await backend.school(), await backend.school()];
    const { guardian } = home;
    await backend.sql`insert into guardian_links values (${guardian.id}, ${away.ward.id}, 'uncle', 'active')`;
    const { reference } = await away.fund(away.ward, 100);
    const open = (txn_reference) => guardian.ok(supportApi.open, { body: { ...draft, txn_reference } });
    const schoolOf = async ({ id }) =>
      (await backend.sql`select school_id from tickets where id = ${id}`)[0].school_id;

    const ticket = await open(reference.toLowerCase());
    expect(ticket).toMatchObject({ subject: draft.subject, status: 'open', txn_reference: reference });
    expect(await schoolOf(ticket)).toBe(away.id);
    expect(await schoolOf(await open((await away.fund(away.wards[1], 100)).reference))).toBe(home.id);
    expect(await open(' MP270106.1340-a1 ')).toMatchObject({ txn_reference: 'MP270106.1340-a1' });
    const aboutWard = ({ id }) => guardian.call(supportApi.open, { body: { ...draft, ward_id: id } });
    expect(await schoolOf((await aboutWard(away.ward)).body)).toBe(away.id);
    expect((await aboutWard(away.wards[1])).status).toBe(404);
    expect(await open('')).toMatchObject({ txn_reference: null });
  });

  test('an old one that staff answer or close rises to the top, and its author is told once', async () => {
    const { ward, staff } = await backend.school();
    const [first, second] = [
      await ward.ok(supportApi.open, { body: draft }),
      await ward.ok(supportApi.open, { body: draft }),
    ];
    const top = async () => (await ward.ok(supportApi.list)).items[0].id;
    await staff.ok(staffTicketApi.answer, { params: first, body: { body: 'Found it' } });
    expect(await top()).toBe(first.id);
    for (const params of [second, second]) await staff.ok(staffTicketApi.close, { params });
    expect(await top()).toBe(second.id);
    expect((await ward.ok(notificationApi.list)).items.map(({ title }) => title)).toEqual([
      'Your ticket was closed',
      'Your ticket was answered',
    ]);
  });

  test('a thread stops at 200 messages', async () => {
    const { ward } = await backend.school();
    const ticket = await ward.ok(supportApi.open, { body: draft });
    await backend.sql`insert into ticket_messages (ticket_id, author, body, created_at)
      select ${ticket.id}, 'user', 'Again', now() from generate_series(2, 199)`;
    const reply = async () =>
      (await ward.call(supportApi.reply, { params: ticket, body: { body: 'More' } })).code;
    expect([await reply(), await reply()]).toEqual([undefined, 'limit_reached']);
  });

  test('a reply reopens a closed one', async () => {
    const { ward } = await backend.school();
    const ticket = await ward.ok(supportApi.open, { body: draft });
    await backend.sql`update tickets set status = 'closed' where id = ${ticket.id}`;
    await ward.ok(supportApi.reply, { params: ticket, body: { body: 'Still missing' } });
    expect(await ward.ok(supportApi.thread, { params: ticket })).toMatchObject({
      status: 'open',
      messages: [{ body: draft.message }, { author: 'user', body: 'Still missing' }],
    });
  });
});

test('notifications are counted until read, and only by their owner', async () => {
  const school = await backend.school();
  for (let count = 0; count < 7; count += 1) await school.fund(school.guardian, 100);
  const unread = () => school.guardian.ok(notificationApi.unread);
  const { count, latest } = await unread();
  expect([count, latest.length]).toEqual([7, 5]);
  await school.otherGuardian.ok(notificationApi.markRead, { body: { ids: [latest[1].id] } });
  await school.guardian.ok(notificationApi.markRead, { body: { ids: [latest[0].id] } });
  expect((await unread()).count).toBe(6);
  await school.guardian.ok(notificationApi.markRead);
  expect(await unread()).toEqual({ count: 0, latest: [] });
});

describe('SMS', () => {
  const queue = (text, more, context = backend.context) =>
    queueSms(context, { userId: null, phone: '0240000009', kind: 'test', text, ...more }).then(([id]) => id);
  const rowOf = async (id) => (await backend.sql`select * from sms_messages where id = ${id}`)[0];

  test('text is one GSM-7 message', () => {
    expect(toSmsText('Ɔdɔm Asɛm’s café\n– 😀 [ok]')).toBe("Odom Asem's cafe - ok");
    expect(toSmsText('x'.repeat(200))).toHaveLength(160);
  });

  test('waits encrypted while the gateway is down, then is sent, erased and reported on', async () => {
    gateway.up = false;
    const id = await queue('private words');
    await eventually(async () =>
      expect(await rowOf(id)).toMatchObject({ status: 'waiting', detail: 'down' }),
    );
    expect(JSON.stringify(await rowOf(id))).not.toContain('private');
    gateway.up = true;
    backend.advance(2000);
    await eventually(async () =>
      expect(await rowOf(id)).toMatchObject({ status: 'sent', sealed_text: null }),
    );
    await fetch(`${backend.url}${deliveryReportPath(id)}?event=1`);
    expect((await rowOf(id)).status).toBe('delivered');
  });

  test('is dropped and erased once it is stale', async () => {
    gateway.up = false;
    const id = await queue('stale');
    await eventually(async () => expect((await rowOf(id)).detail).toBe('down'));
    backend.advance(12 * HOUR_MS);
    gateway.up = true;
    await eventually(async () =>
      expect(await rowOf(id)).toMatchObject({ status: 'expired', sealed_text: null }),
    );
    expect(gateway.sent.map(({ text }) => text)).not.toContain('stale');
  });

  test('an urgent one goes in the first batch, ahead of a backlog', async () => {
    gateway.sent.length = 0;
    await inTransaction(backend.context, async (context) => {
      await times(30, () => queue('alert', {}, context));
      await queue('code', { urgent: true }, context);
    });
    await eventually(() => expect(gateway.sent).toHaveLength(31));
    expect(gateway.sent.findIndex(({ text }) => text === 'code')).toBeLessThan(10);
  });
});
