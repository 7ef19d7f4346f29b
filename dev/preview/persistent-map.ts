import {createStore, clear, del, entries, set, type UseStore} from 'idb-keyval';

/** A map that writes through to IndexedDB, so that the preview's data survives a reload. */
export class PersistentMap<Value> extends Map<string, Value> {
  private store: UseStore | null = null;

  static async openDatabase<Value>(
    name: string,
  ): Promise<PersistentMap<Value>> {
    const store = createStore(name, 'entries');
    const map = new PersistentMap<Value>();
    for (const [key, value] of await entries<string, Value>(store)) {
      map.set(key, value);
    }
    map.store = store;
    return map;
  }

  override set(key: string, value: Value): this {
    if (this.store) {
      set(key, value, this.store);
    }
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    if (this.store) {
      del(key, this.store);
    }
    return super.delete(key);
  }

  override clear(): void {
    if (this.store) {
      clear(this.store);
    }
    super.clear();
  }
}
