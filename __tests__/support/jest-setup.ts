import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Each open sheet or swipeable row logs these. Jest loads the CommonJS build of @gorhom/bottom-sheet,
// whose worklets capture the whole react-native module and so evaluate its deprecated exports.
const LIBRARY_MESSAGES = [
  'Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id",
  'has been extracted from react-native core',
  'Some of the callbacks in the gesture are worklets',
  'SafeAreaView has been deprecated',
  "'DevMenu' could not be found",
];

for (const level of ['warn', 'error']) {
  const logMessage = console[level];
  console[level] = (...args) => {
    if (!LIBRARY_MESSAGES.some(message => String(args[0]).includes(message))) {
      logMessage(...args);
    }
  };
}
