const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/src/tests/node/**/*.test.ts'],
      moduleNameMapper,
    },
  ],
};
