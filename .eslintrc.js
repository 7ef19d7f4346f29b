const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-background-actions',
  'react-native-ble-plx',
  'react-native-blob-util',
  'react-native-get-random-values',
  'react-native-localize',
  'react-native-mmkv-storage',
  'react-native-permissions',
  'react-native-share',
  'react-native-tcp-socket',
];

// Metro does not tree-shake, so each of these barrels adds 0.3 to 1.5 MB of bytecode.
const BARREL_MODULES = ['lodash-es', 'lucide-react-native', 'victory-native'];

function restrictImports(files, forbiddenPatterns) {
  const paths = BARREL_MODULES.map(name => ({
    name,
    message: 'Import the individual module instead of the barrel.',
    allowTypeImports: true,
  }));
  const patterns = [
    {
      group: ['**/dev/**', ...forbiddenPatterns],
      message:
        'Imports point one way (components, store, services, models), and only services/device imports a device library.',
    },
  ];
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', {paths, patterns}],
      // Node and the browser preview define these globals; Hermes does not.
      'no-restricted-globals': [
        'error',
        'Buffer',
        'TextDecoder',
        'document',
        'localStorage',
        'process',
        'structuredClone',
        'window',
      ],
    },
  };
}

const ABOVE_STORE = ['**/App', '**/components/**'];
const ABOVE_SERVICES = [...ABOVE_STORE, '**/store/**', 'react'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'test-results/'],
  rules: {
    curly: 'error',
    // OBD payloads are bit fields.
    'no-bitwise': 'off',
    // React Navigation and FlashList take render functions as props.
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['__tests__/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['__tests__/**'],
      rules: {
        'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
      },
    },
    restrictImports(['App.tsx'], DEVICE_LIBRARIES),
    restrictImports(
      ['components/**', 'stylesheets/**', 'translation/**'],
      ['**/App', ...DEVICE_LIBRARIES],
    ),
    restrictImports(['store/**'], [...ABOVE_STORE, ...DEVICE_LIBRARIES]),
    restrictImports(
      ['services/**'],
      [...ABOVE_SERVICES, 'react-native', ...DEVICE_LIBRARIES],
    ),
    restrictImports(['services/device/**'], ABOVE_SERVICES),
    restrictImports(
      ['models/**'],
      [
        ...ABOVE_SERVICES,
        '**/services/**',
        'react-native',
        ...DEVICE_LIBRARIES,
      ],
    ),
  ],
};
