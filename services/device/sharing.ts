import {Platform, Share} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import FileShare from 'react-native-share';
import type {Sharing} from './device-services';

export const sharing: Sharing = {
  async shareFile(path, mimeType) {
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.presentOptionsMenu(path);
      return;
    }
    // react-native-blob-util has no send intent on Android.
    await FileShare.open({
      url: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(title, text) {
    await Share.share({title, message: text}, {subject: title});
  },
};
