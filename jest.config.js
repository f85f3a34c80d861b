const moduleNameMapper = {
  // Jest 29 misreads chrono-node's export patterns.
  '^chrono-node/en$': require.resolve('chrono-node/en'),
  '^chrono-node/ko$': require.resolve('chrono-node/ko'),
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@core/(.*)$': '<rootDir>/core/$1',
};
const roots = [
  '<rootDir>/src',
  '<rootDir>/core',
  '<rootDir>/functions',
  '<rootDir>/dev',
  '<rootDir>/firestore',
];

const nodeProject = {
  roots,
  moduleNameMapper,
  testEnvironment: 'node',
  transform: { '\\.(ts|m?js)$': '@swc/jest' },
  transformIgnorePatterns: ['/node_modules/(?!(stemmer|p-map|s3mini)/)'],
};

// Packages that ship untranspiled source or only ES modules. Each name matches as a prefix.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@notifee',
  'gifted-charts-core',
  'immer',
  'react-redux',
  '@reduxjs',
  'stemmer',
  'pretendard',
];

function buildPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/empty-stylesheet.ts',
      // The Babel plugin turns only gesture-handler's source, not its build, into worklets.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...moduleNameMapper,
    },
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/jest-setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['**/*.test.ts', '!**/*.{emulator,s3}.test.ts'],
    },
    { ...nodeProject, displayName: 's3', testMatch: ['**/*.s3.test.ts'] },
    { ...nodeProject, displayName: 'emulator', testMatch: ['**/*.emulator.test.ts'] },
    buildPlatformProject('ios', ['**/*.test.tsx']),
    // The other component tests run the same code on both platforms.
    buildPlatformProject('android', ['**/routes.test.tsx', '**/services/**/*.test.tsx']),
  ],
};
