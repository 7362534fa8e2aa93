import { defineConfig } from 'vitest/config';

/** Every API test again on a throwaway PostgreSQL, with the races and faults that the embedded database hides. */
export default defineConfig({
  test: {
    include: ['backend/test/**/*.test.ts'],
    globalSetup: ['backend/test/support/with-postgres.ts', 'backend/test/support/with-template.ts'],
    isolate: false,
    expect: { requireAssertions: true },
    env: { TZ: 'Pacific/Auckland' },
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
