import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 90_000, hookTimeout: 120_000 };

// Accra is on UTC, so date tests would pass by accident in a UTC process.
const inZone = (TZ: string, include: string[]) => ({
  test: { name: TZ, include, exclude: ['backend/test/system/**'], env: { TZ }, ...patience },
});

export default defineConfig({
  test: {
    projects: [
      inZone('America/New_York', ['{contract,backend,console}/test/**/*.test.ts']),
      inZone('Pacific/Auckland', ['contract/test/**/*.test.ts', 'backend/test/limits/**/*.test.ts']),
    ],
  },
});
