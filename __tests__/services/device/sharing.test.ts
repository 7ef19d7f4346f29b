import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import FileShare from 'react-native-share';
import {sharing} from '../../../services/device/sharing';

jest.mock('react-native-blob-util', () => ({
  ios: {presentOptionsMenu: jest.fn()},
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

it('shares a plain path on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await sharing.shareFile('/cache/Pull #2.csv', 'text/csv');
  expect(BlobUtil.ios.presentOptionsMenu).toHaveBeenCalledWith(
    '/cache/Pull #2.csv',
  );
});

it('shares a percent-encoded file URL on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await sharing.shareFile('/cache/Pull #2.csv', 'text/csv');
  expect(FileShare.open).toHaveBeenCalledWith({
    url: 'file:///cache/Pull%20%232.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
