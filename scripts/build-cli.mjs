// Bundles the backend into the `school-wallet` command, at the versions in the lock file.
import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { build } from 'esbuild';

const { bin, dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: {
    'school-wallet': 'backend/src/modes/cli.ts',
    // Started as a process of its own, from beside the command.
    'workbook-reader': 'backend/src/flows/roster/workbook-reader.js',
  },
  outdir: dirname(bin['school-wallet']),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The package's own dependencies are those with native code or data files, which cannot be bundled.
  // @fastify/static is among them only to keep Swagger UI from installing a later one, which needs Node 22.
  external: [...Object.keys(dependencies), 'pg-native'],
  banner: {
    js: [
      '#!/usr/bin/env node',
      "import { createRequire as createBundleRequire } from 'node:module';",
      'const require = createBundleRequire(import.meta.url);',
    ].join('\n'),
  },
  logLevel: 'warning',
});
