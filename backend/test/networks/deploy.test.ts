import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readNetworkSettings } from '../../src/platform/settings/networks';
import { useBackend } from '../support/backend';

const backend = useBackend();
const deployed = (name) => readFileSync(new URL(`../../../deploy/${name}`, import.meta.url), 'utf8');

test('the proxy drops an idle connection before the backend does', () => {
  const [, seconds] = /^\s*keepalive (\d+)s$/m.exec(deployed('Caddyfile'));
  expect(seconds * 1000).toBeLessThan(backend.app.server.keepAliveTimeout);
});

test('every network setting can be given through Compose', () => {
  const names = Object.values(readNetworkSettings({ readIfAnySet: Object.keys }, 'live')).flat();
  for (const name of names) {
    expect(deployed('compose.yaml')).toContain(` ${name}:\n`);
    expect(deployed('.env.example')).toContain(`\n${name}=\n`);
  }
});
