const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'uuid',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/testing/nativeMocks.ts', '<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The package's React Native build is .mjs, which the preset does not transform.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

// Date assertions must not depend on the machine's time zone.
process.env.TZ = 'UTC';

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  // A file's first render also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
  // A worker's heap grows with each file, and above 1 GB it can miss Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '512MB',
};
