import { once, EventEmitter } from 'node:events';
import { connect, createServer } from 'node:net';
import { accountApi, recoveryApi } from '@school-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../networks/simulators/server';
import { eventually, times } from '../support/backend';
import { createClient } from '../support/client';
import { liveEnvironment } from '../support/live';
import { createDatabase, query, startPostgres } from '../support/postgres';
import { spawnBackend } from '../support/process';

test('a database that goes away in the middle of a job costs 503s, and the process carries on by itself', async () => {
  const [postgres, gatewayCalls] = [await startPostgres({ fsync: 'off' }), new EventEmitter()];
  const gateway = await startServer(() => new Promise((answer) => gatewayCalls.emit('call', answer)));
  const backend = await spawnBackend(
    await liveEnvironment({ DATABASE_URL: postgres.url, KANNEL_URL: gateway.url }),
    'serve',
  );
  onTestFinished(() => Promise.all([backend.kill(), gateway.close(), postgres.remove()]));
  const client = createClient(backend.url, 'no-such-token');
  await query(
    postgres.url,
    `with school as (insert into schools (name, created_at) values ('Invented', now()) returning id)
    insert into users (account_id, role, full_name, phone, school_id, password_hash, must_change_password, created_at)
    select 'ABCDEFGH23', 'guardian', 'Invented', '0240000123', id, '', false, now() from school`,
  );

  const sending = once(gatewayCalls, 'call');
  await client.ok(recoveryApi.forgot, { body: { account_id: 'ABCDEFGH23' } });
  const [answer] = await sending;
  await postgres.stop('immediate');
  answer({ status: 202 });
  await eventually(() =>
    expect(backend.output().match(/background work failed/g)?.length).toBeGreaterThan(2),
  );
  expect((await client.call(accountApi.me)).code).toBe('unavailable');

  await postgres.start();
  expect((await client.call(accountApi.me)).code).toBe('unauthorised');
});

test('a database that falls silent without closing its sockets costs 503s too, and is then reached afresh', async () => {
  const [server, sockets] = [new URL(await createDatabase()), []];
  const { port } = server;
  const relay = createServer((near) => {
    const far = connect(Number(port), '127.0.0.1');
    sockets.push(near, far);
    for (const socket of [near, far]) socket.on('error', () => undefined);
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  server.port = relay.address().port;
  const backend = await spawnBackend(await liveEnvironment({ DATABASE_URL: server.href }), 'serve');
  onTestFinished(async () => {
    await backend.kill();
    sockets.forEach((socket) => socket.destroy());
    relay.close();
  });
  const ask = async () => (await createClient(backend.url, 'no-such-token').call(accountApi.me)).code;
  await times(5, () => fetch(`${backend.url}/health`));

  sockets.forEach((socket) => socket.unpipe());
  const answers = [await ask()];
  while (answers.at(-1) === 'unavailable' && answers.length < 3) answers.push(await ask());
  expect([answers[0], answers.at(-1)]).toEqual(['unavailable', 'unauthorised']);
});
