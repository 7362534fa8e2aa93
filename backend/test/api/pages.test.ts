import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { useBackend } from '../support/backend';
import { scratchFolder } from '../support/process';

const APP_DIR = scratchFolder();
writeFileSync(join(APP_DIR, 'index.html'), 'A page');
writeFileSync(join(APP_DIR, 'index.html.gz'), gzipSync('A page'));
afterAll(() => rmSync(APP_DIR, { recursive: true }));

const backend = useBackend({ APP_DIR, APP_LINK: 'https://school.example/wallet' });

test.each([
  ['gzip', 'gzip'],
  ['identity', undefined],
])('a page asked for as %s tells caches that it varies', async (accepted, encoding) => {
  const { headers } = await backend.app.inject({
    url: '/app/history',
    headers: { 'accept-encoding': accepted },
  });
  expect([headers['content-encoding'], headers.vary]).toEqual([encoding, 'Accept-Encoding']);
});

test("the address on a slip leads to the operator's link", async () => {
  expect((await backend.app.inject('/get')).headers.location).toBe('https://school.example/wallet');
});

test("/demo refuses another site's page that is open on this computer", async () => {
  const statusWith = async (headers) =>
    (await backend.app.inject({ method: 'POST', url: '/demo/schools', headers, payload: { wards: 0 } }))
      .statusCode;
  expect(await statusWith({ host: '127.0.0.1:3000', origin: 'http://127.0.0.1:3000' })).toBe(200);
  for (const origin of ['https://site.example', 'http://127.0.0.1:8080', 'null'])
    expect(await statusWith({ host: '127.0.0.1:3000', origin })).toBe(403);
  expect(await statusWith({ host: 'site.example:3000', origin: 'http://site.example:3000' })).toBe(403);
});
