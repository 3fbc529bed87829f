// Workers inherit it. It equals the time zone that test/setup-screen-tests.ts reports to the app.
process.env.TZ = 'UTC';

const testPathIgnorePatterns = ['/node_modules/', '<rootDir>/server/', '<rootDir>/e2e/'];
const modulePathIgnorePatterns = ['<rootDir>/server/', '<rootDir>/dev/dist/'];

/** Packages that publish untranspiled source. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@flyerhq',
  'standard-navigation',
];

/** Screen tests (`*.test.tsx`) run once for each phone platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns,
    modulePathIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-screen-tests.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** Tests of code that does not import React Native (`*.test.ts`). */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns,
  modulePathIgnorePatterns,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  // The first test of a file also transpiles the routes that it opens.
  testTimeout: 300_000,
};
