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

/** SWC, since Babel takes minutes over React Native's source when the cache is empty. */
function transformFor(platform) {
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    // Expo's packages expect the compiler to write the platform in.
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: `'${platform}'` } } },
  };
  const swc = (parser) => [
    '@swc/jest',
    { jsc: { parser, transform }, sourceMaps: true, inputSourceMap: false },
  ];
  return {
    '\\.ts$': swc({ syntax: 'typescript' }),
    '\\.tsx$': swc({ syntax: 'typescript', tsx: true }),
    '\\.m?js$': swc({ syntax: 'flow', all: true, jsx: true, enums: true, components: true }),
  };
}

const shared = {
  // Drizzle and React read these constantly, and a global is slow to reach inside Jest's sandbox.
  sandboxInjectedGlobals: ['Object', 'Array', 'Error', 'Symbol', 'Map', 'Set', 'String', 'Math'],
  transformIgnorePatterns: [`/node_modules/(?!${needTransform.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/cleanUp.ts'],
};

const phone = (platform, folders) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
  testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.tsx`),
  transform: transformFor(platform),
  setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/tests/support/nativeLibraries.ts'],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: '<rootDir>/tests/support/nodeEnvironment.js',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: transformFor('node'),
    },
    // Screens do not differ by platform, so only the acceptance checks run under both presets.
    phone('ios', ['tests', 'app']),
    phone('android', ['tests']),
  ],
};
