const preset = require('@react-native/jest-preset');

// Prefixes of the packages that publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@exodus',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'd3-',
  'immer',
  'internmap',
  'lodash-es',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
  'victory',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/__tests__/support/jest-setup.ts',
  ],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  // The first render of the whole app transforms every library.
  testTimeout: 300000,
  transform: {...preset.transform, '^.+\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
};
