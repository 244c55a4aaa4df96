module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{unit,platform}/**/*.test.{ts,tsx}'],
    },
  ],
};
