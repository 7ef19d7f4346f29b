import {createKeyValueStore} from '../../../services/device/key-value-store';

const values = new Map();
let isDiskFull = false;

/** Like the native binding, it returns true whether or not `write` took effect. */
function runNativeWrite(write) {
  if (!isDiskFull) {
    write();
  }
  return true;
}

const mockStorage = {
  indexer: {getKeys: jest.fn(async () => ['tachline', ...values.keys()])},
  getString: key => values.get(key) ?? null,
  setString: (key, value) => runNativeWrite(() => values.set(key, value)),
  removeItem: key => runNativeWrite(() => values.delete(key)),
  clearStore: jest.fn(),
};

jest.mock('react-native-mmkv-storage', () => ({
  MMKVLoader: class {
    withInstanceID = () => this;
    disableIndexing = () => this;
    initialize = () => mockStorage;
  },
}));

const store = createKeyValueStore();

beforeEach(() => {
  values.clear();
  isDiskFull = false;
  store.setString('settings', '{}');
});

it("omits the library's instance marker from the keys", async () => {
  expect(await store.getKeys()).toEqual(['settings']);
});

it('rejects instead of listing no keys when the instance is not open', async () => {
  mockStorage.indexer.getKeys.mockResolvedValueOnce(undefined);
  await expect(store.getKeys()).rejects.toThrow('not open');
});

it('returns undefined for a deleted key', () => {
  store.deleteKey('settings');
  expect(store.getString('settings')).toBeUndefined();
});

it('throws when a write is not stored', () => {
  isDiskFull = true;
  expect(() => store.setString('settings', '{"maxHz":5}')).toThrow(
    'key=settings',
  );
});

it('throws when a deletion is not stored', () => {
  isDiskFull = true;
  expect(() => store.deleteKey('settings')).toThrow('key=settings');
});

it('throws when clearing fails', () => {
  mockStorage.clearStore.mockReturnValueOnce(undefined);
  expect(() => store.deleteAllKeys()).toThrow('not cleared');
});
