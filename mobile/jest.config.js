// Accra keeps UTC, so date tests would pass by accident in that zone.
process.env.TZ = 'America/New_York';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // A Wednesday morning, so that no test meets the end of a day, week or month by chance.
  fakeTimers: { enableGlobally: true, now: Date.parse('2027-02-03T10:00:00Z') },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
});

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 60_000, maxWorkers: '100%' };
