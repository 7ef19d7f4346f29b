import once from 'lodash-es/once';
import {MMKVLoader} from 'react-native-mmkv-storage';
import type {KeyValueStore} from './device-services';

const INSTANCE_ID = 'tachline';

export function createKeyValueStore(): KeyValueStore {
  // Opened on first use, so that a failure reaches the launch error screen.
  // The per-type key indexes are separate writes, which a kill can leave stale.
  const getStorage = once(() =>
    new MMKVLoader().withInstanceID(INSTANCE_ID).disableIndexing().initialize(),
  );

  function getString(key: string): string | undefined {
    return getStorage().getString(key) ?? undefined;
  }

  // The native binding discards MMKV's result and returns true even on a full disk.
  function verifyWrite(key: string, expectedValue: string | undefined): void {
    if (getString(key) !== expectedValue) {
      throw new Error(`MMKV write was not stored (key=${key})`);
    }
  }

  return {
    async getKeys() {
      // Lists MMKV's own keys, which include a marker named after the instance.
      const keys = await getStorage().indexer.getKeys();
      if (!keys) {
        throw new Error(`MMKV instance is not open (id=${INSTANCE_ID})`);
      }
      return keys.filter(key => key !== INSTANCE_ID);
    },
    getString,
    setString(key, value) {
      getStorage().setString(key, value);
      verifyWrite(key, value);
    },
    deleteKey(key) {
      getStorage().removeItem(key);
      verifyWrite(key, undefined);
    },
    deleteAllKeys() {
      if (!getStorage().clearStore()) {
        throw new Error(`MMKV instance was not cleared (id=${INSTANCE_ID})`);
      }
    },
  };
}
