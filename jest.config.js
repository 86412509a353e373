const SOURCE = '\\.[jt]sx?$';

const shared = {
  // Jest crawls only these, not the exports and the server beside them.
  roots: ['<rootDir>/src', '<rootDir>/app', '<rootDir>/scripts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

/** Expo's preset for one phone, compiling components as the app's own bundle does. */
function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[SOURCE];
  const [untransformed, ...otherUntransformed] = preset.transformIgnorePatterns;
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/tests/phone/**/*.test.ts?(x)'],
    transform: { [SOURCE]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }] },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', '(?!(@flyerhq|@shopify/flash-list|nanoid|'),
      ...otherUntransformed,
    ],
    setupFilesAfterEnv: ['<rootDir>/src/tests/support/phone/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/src/tests/node/**/*.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
