import {findDevelopmentSources} from '../../../dev/cli/development-sources';

it.each([
  'dev/FakeTransport.ts',
  'node_modules/react-dom/index.js',
  'node_modules/victory/node_modules/react-dom/index.js',
  'node_modules/react-native-web/dist/index.js',
])('reports %s', path => {
  expect(
    findDevelopmentSources([`/home/dev/app/${path}`], '/home/dev/app'),
  ).toEqual([path]);
});

it.each([
  'services/device/sharing.ts',
  'node_modules/library/dev/index.js',
  'node_modules/react-native-webview/index.js',
])('accepts %s', path => {
  expect(
    findDevelopmentSources([`/home/dev/app/${path}`], '/home/dev/app'),
  ).toEqual([]);
});
