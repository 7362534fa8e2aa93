import { defineConfig } from 'vitest/config';

// Accra is on UTC, so date tests would pass by accident in a UTC process.
const inZone = (TZ: string, include: string[]) => ({
  test: {
    name: TZ,
    include,
    exclude: ['backend/test/system/**'],
    env: { TZ },
    // Files share their worker's modules, so the embedded database is compiled once a worker and not once a file.
    // A test must therefore undo its spies, and cannot use vi.mock.
    isolate: false,
    expect: { requireAssertions: true },
    testTimeout: 90_000,
    hookTimeout: 120_000,
  },
});

export default defineConfig({
  test: {
    globalSetup: 'backend/test/support/with-template.ts',
    // Workers spend much of their time waiting for background jobs, so no core needs to be kept free.
    maxWorkers: '100%',
    projects: [
      inZone('America/New_York', ['{contract,backend,console}/test/**/*.test.ts']),
      inZone('Pacific/Auckland', ['contract/test/**/*.test.ts', 'backend/test/limits/**/*.test.ts']),
    ],
  },
});
