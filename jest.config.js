const transform = { '\\.m?[jt]sx?$': 'babel-jest' };

// These ship only as ES modules, or as untranspiled React Native source.
const needTransform = [
  'jose',
  'uuid',
  '@peculiar',
  'asn1js',
  'lucide-',
  '@shopify',
  '@?react-nat',
  '@react-navigation',
  '@?expo',
];

const shared = {
  // Drizzle and React read these constantly, and a global is slow to reach inside Jest's sandbox.
  sandboxInjectedGlobals: ['Object', 'Array', 'Error', 'Symbol', 'Map', 'Set', 'String', 'Math'],
  transformIgnorePatterns: [
    `/node_modules/(?!${needTransform.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-worklets/plugin/',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/cleanUp.ts'],
};

const phone = (platform, folders) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
  testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.tsx`),
  transform: { '\\.mjs$': 'babel-jest' },
  setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/tests/support/nativeLibraries.ts'],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'node',
      transform,
      testMatch: ['<rootDir>/**/*.test.ts'],
    },
    // Screens do not differ by platform, so only the acceptance checks run under both presets.
    phone('ios', ['tests', 'app']),
    phone('android', ['tests']),
  ],
};
