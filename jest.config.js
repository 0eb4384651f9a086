const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'standard-navigation',
  'three',
  'uuid',
  'color',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')}))`],
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/src/platform/**/*.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupScreenTests.ts'],
  };
}

// Logic tests (*.test.ts) run once in Node. Screen tests (*.test.tsx) run under both phone presets.
module.exports = {
  // On a cold cache, a file's first test also compiles the modules that React Native loads lazily.
  testTimeout: 180_000,
  // Each screen test file leaves React Native's module registry in its worker.
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/platform/'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { platform: 'ios' } }] },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
