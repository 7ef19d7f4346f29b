import type {KeyValueStore} from '../../services/device/device-services';

export class InMemoryKeyValueStore implements KeyValueStore {
  constructor(readonly entries = new Map<string, string>()) {}

  async getKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  getString(key: string): string | undefined {
    return this.entries.get(key);
  }

  setString(key: string, value: string): void {
    this.entries.set(key, value);
  }

  deleteKey(key: string): void {
    this.entries.delete(key);
  }

  deleteAllKeys(): void {
    this.entries.clear();
  }
}
