const android = require('jest-expo/android/jest-preset');
const ios = require('jest-expo/ios/jest-preset');

const ES_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@legendapp',
  '@shopify',
  '@noble',
  '@messageformat',
  'adhan',
  'nanoid',
];

function project({ watchPlugins, ...preset }) {
  const babel = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['<rootDir>/src/domain/'],
    transform: {
      '\\.(dat|ttf|mp3|png|jpg|webp)$': '<rootDir>/test/asset-transformer.cjs',
      ...preset.transform,
      '\\.mjs$': babel,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^\\./makeDispatcher$': '<rootDir>/src/device/sqlite-dispatcher.ts',
    },
    setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
  };
}

module.exports = { projects: [project(ios), project(android)], testTimeout: 120_000, maxWorkers: '100%' };
