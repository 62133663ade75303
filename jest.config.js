const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist'],
  testEnvironment: '<rootDir>/test/support/time-zone-environment.js',
};

/** Packages that publish untranspiled source. */
const TRANSPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'standard-navigation',
  'toastify-react-native',
];

function createPlatformProject(platform, testPattern) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [testPattern],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-rendering.js'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  };
}

module.exports = {
  // The first test of a file also transpiles the screens that it visits.
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'unit', testMatch: ['<rootDir>/test/**/*.test.ts'] },
    createPlatformProject('android', '<rootDir>/test/**/*.test.tsx'),
    createPlatformProject('ios', '<rootDir>/test/acceptance/**/*.test.tsx'),
  ],
};
