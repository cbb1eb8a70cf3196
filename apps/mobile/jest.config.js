const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'koroman',
  'lottie-react-native',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  const babelTransform = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro bundles this component's source. Jest would load a build whose callbacks are no worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  };
}

// Component and screen tests (.tsx) run under both presets. Pure rules (.ts) run once.
module.exports = {
  // With an empty cache, a file's first test also transforms the modules that load lazily.
  testTimeout: 240_000,
  // A worker's heap grows with every React Native test file, so Jest restarts it at this size.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/**/*.test.tsx']),
  ],
};
