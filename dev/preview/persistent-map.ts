import {createStore, clear, del, entries, set, type UseStore} from 'idb-keyval';
import noop from 'lodash-es/noop';

let pendingWrites = Promise.resolve();

export function waitForPendingWrites(): Promise<void> {
  return pendingWrites;
}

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
      pendingWrites = Promise.all([
        pendingWrites,
        set(key, value, this.store),
      ]).then(noop);
    }
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    if (this.store) {
      pendingWrites = Promise.all([pendingWrites, del(key, this.store)]).then(
        noop,
      );
    }
    return super.delete(key);
  }

  override clear(): void {
    if (this.store) {
      pendingWrites = Promise.all([pendingWrites, clear(this.store)]).then(
        noop,
      );
    }
    super.clear();
  }
}
