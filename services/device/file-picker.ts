import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type {FilePicker} from './device-services';

const DEFAULT_FILE_NAME = 'datalog.csv';

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      // Document providers disagree on the MIME type of a CSV file, so there is no type filter.
      const [{uri, name, size}] = await pick();
      return {uri, name: name ?? DEFAULT_FILE_NAME, sizeBytes: size};
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },

  async copyToCache({uri, name}) {
    // Each copy gets a new directory. The provider's name may not be a valid file name.
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName: DEFAULT_FILE_NAME}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`File copy failed: ${copy.copyError} (name=${name})`);
    }
    return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  },
};
