// Installs the package outside the checkout and uses its demo mode.
//   --web-built  reuse the web builds that `npm run build:web` has just made
//   --git        install the last commit from a git URL instead; that installs and builds everything again
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { CELLS, upload, workbook } from '../backend/test/roster/files.ts';
import { createSchool } from '../backend/test/support/school.ts';

const { values: options } = parseArgs({
  options: { git: { type: 'boolean' }, 'web-built': { type: 'boolean' } },
});
const folder = mkdtempSync(join(tmpdir(), 'wallet-package-'));
const installed = join(folder, 'node_modules/school-wallet');

// Without the variables of the `npm run` that started this script, as in a user's own shell.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(package|config_local)/.test(name)),
);
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] });

async function packTarball() {
  if (options['web-built']) await import('./build-cli.mjs');
  npm(
    '.',
    'pack',
    '--loglevel=warn',
    `--pack-destination=${folder}`,
    `--ignore-scripts=${!!options['web-built']}`,
  );
  return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
}

async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const address = /running at (\S+)/.exec(line);
    if (address) return address[1];
  }
  throw new Error('The command ended before it was ready.');
}

async function checkDemo(url) {
  const get = async (path) => {
    const answer = await fetch(new URL(path, url));
    assert.ok(answer.ok, `${path} answered ${answer.status}`);
    return answer;
  };
  const textOf = async (path) => (await get(path)).text();

  let assets = 0;
  for (const page of ['/app/', '/console/', '/docs/']) {
    const scripts = [...(await textOf(page)).matchAll(/<script[^>]* src="([^"]+)"/g)];
    assert.ok(scripts.length > 0, `${page} loads no script`);
    for (const [, source] of scripts) {
      const script = await get(new URL(source, url + page));
      assert.match(script.headers.get('content-type'), /javascript/);
      // npm leaves out some folder names, and the app's fonts and images lie in folders named after packages.
      for (const [, asset] of (await script.text()).matchAll(/"(\/app\/assets\/[^"]+\.\w+)"/g)) {
        await get(asset);
        assets += 1;
      }
    }
  }

  assert.ok(assets > 0, 'No font or image was checked.');

  // Signing in needs the native password hashing, and a workbook is read by a process of its own.
  const { id, staff } = await createSchool(url, { wards: 1 });
  const roster = await upload({ id, staff }, workbook({ Pupils: CELLS }), { dry_run: 'true' });
  assert.equal(roster.body.students?.length, 3, JSON.stringify(roster.body));
  assert.ok(JSON.parse(await textOf('/demo/sample')).users.length > 0, 'No sample school was seeded.');
}

try {
  const source = options.git ? `git+${pathToFileURL(process.cwd())}` : await packTarball();
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--prefer-offline', '--no-audit', '--no-fund', source);
  assert.deepEqual(
    readdirSync(join(installed, 'backend')).filter((name) => name !== 'package.json'),
    ['dist'],
  );

  const server = spawn(join(folder, 'node_modules/.bin/school-wallet'), ['demo'], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 180_000,
  });
  const exited = once(server, 'exit');
  try {
    await checkDemo(await addressOf(server));
  } finally {
    server.kill();
    await exited;
  }
  assert.equal(server.exitCode, 0, 'It did not stop cleanly.');
  console.log(`The package from ${source} runs demo mode with the app and the console.`);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
