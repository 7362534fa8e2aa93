// Bundles the backend into the `school-wallet` command, at the versions in the lock file.
import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { bin, dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['backend/src/cli.ts'],
  outfile: bin['school-wallet'],
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The package's own dependencies are those with native code or data files, which cannot be bundled.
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
