const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'jotai',
  'arktype',
  'arkregex',
  '@ark',
  'lucide-react-native',
  'd3-',
  'internmap',
];

// A zone with daylight saving time, inherited by the worker processes.
process.env.TZ = 'Europe/Paris';

function createProject(displayName, platform, options) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@(dev|test)/(.*)$': '<rootDir>/$1/$2' },
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }], '\\.mjs$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    ...options,
  };
}

/** Screens and platform adapters run on both presets. Pure modules run once. */
const nativeOptions = {
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/platform/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup-native.ts'],
};

module.exports = {
  // The first screen test of a worker transforms every route when the cache is cold.
  testTimeout: 180_000,
  // The default leaves one core idle, which runs the tests serially on a 2-core machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    createProject('unit', 'ios', {
      testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/'],
      setupFilesAfterEnv: ['<rootDir>/test/setup-unit.ts'],
    }),
    createProject('ios', 'ios', nativeOptions),
    createProject('android', 'android', nativeOptions),
  ],
};
