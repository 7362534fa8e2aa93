// Accra keeps UTC, so date tests would pass by accident in that zone.
process.env.TZ = 'America/New_York';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
});

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 60_000 };
