// These packages ship ES modules, or worklets that Babel must compile.
const TRANSFORMED_PACKAGES = ['d3-', 'internmap', '@shopify/flash-list', '@gorhom'];

const sharedConfig = {
  testEnvironment: '<rootDir>/dev/testing/TimeZoneEnvironment.js',
  // The time comes from the clock service, so Date stays real.
  fakeTimers: { enableGlobally: true, doNotFake: ['Date', 'nextTick', 'queueMicrotask'] },
};

/** Returns the project that runs the UI flows and the native adapters under one platform's preset. */
function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/app/**/*.test.tsx', '<rootDir>/app/native/**/*.test.ts'],
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro loads this entry too. The worklets of the CommonJS build capture all of React Native.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/setupTests.ts',
      '<rootDir>/dev/testing/setupUiTests.ts',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testMatch: ['<rootDir>/{app,bin,dev,plugins}/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/app/native/'],
  moduleNameMapper: { '^(app|dev)/(.*)$': '<rootDir>/$1/$2' },
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupTests.ts'],
  transform: { '\\.(ts|m?js)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}|expo/virtual))`],
};

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  maxWorkers: '100%',
  // The first render of a file includes the transform of React Native when the cache is cold.
  testTimeout: 120_000,
};
