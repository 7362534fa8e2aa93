import { defineConfig } from 'vitest/config';

// Accra is on UTC, so date tests would pass by accident in a UTC process.
const inZone = (TZ: string, include: string[]) => ({
  test: { name: TZ, include, env: { TZ }, testTimeout: 60_000, hookTimeout: 120_000 },
});

export default defineConfig({
  test: {
    projects: [
      inZone('America/New_York', ['{contract,backend}/test/**/*.test.ts', 'console/test/**/*.test.ts']),
      inZone('Pacific/Auckland', ['contract/test/**/*.test.ts', 'backend/test/limits/**/*.test.ts']),
    ],
  },
});
