import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {filePicker} from '../../../services/device/file-picker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

const FILE = {uri: 'content://documents/7', name: 'pull.csv', sizeBytes: 120};

it('resolves to null when the user cancels', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect(await filePicker.pickFile()).toBeNull();
});

it('rejects on any other picker error', async () => {
  pick.mockRejectedValueOnce({code: 'NULL_PRESENTER'});
  await expect(filePicker.pickFile()).rejects.toEqual({code: 'NULL_PRESENTER'});
});

it("converts the copy's URL to a path", async () => {
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'success', localUri: 'file:///App%20Data/datalog.csv'},
  ]);
  expect(await filePicker.copyToCache(FILE)).toBe('/App Data/datalog.csv');
});

it('rejects when the library resolves with a copy error', async () => {
  keepLocalCopy.mockResolvedValueOnce([{status: 'error', copyError: 'ENOSPC'}]);
  await expect(filePicker.copyToCache(FILE)).rejects.toThrow('ENOSPC');
});
