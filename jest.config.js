const preset = require('@react-native/jest-preset');

const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@reduxjs',
  'expo[^/]*',
  'immer',
  'react-redux',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/src'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/testing/jestSetup.js'],
    transform: {
      '\\.(js|mjs|ts|tsx)$': ['babel-jest', { caller: { name: 'metro', platform } }],
      '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
    },
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    clearMocks: true,
  };
}

// Every test runs as iOS. A file named *.platform.test.ts(x) runs as Android too.
module.exports = {
  // A file's first test also loads React Native's lazy modules, which is slow on a cold cache.
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    createProject('android', ['**/*.platform.test.ts?(x)']),
  ],
};
