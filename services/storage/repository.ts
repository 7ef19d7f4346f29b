import mitt from 'mitt';
import type {ZodType} from 'zod';
import type {KeyValueStore} from '../device/device-services';

export interface StoredRecord {
  id: string;
}

/** The records of one type, each under its own key `<name>/<id>`. Writes throw on failure. */
export class Repository<T extends StoredRecord> {
  readonly events = mitt<{change: undefined}>();
  private readonly records = new Map<string, T>();
  private readonly invalidJsonByKey = new Map<string, string>();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly name: string,
    private readonly schema: ZodType<T>,
  ) {}

  /** Replaces the loaded records with those among `storedKeys`. Invalid ones stay in the store. */
  loadRecords(storedKeys: string[]): void {
    this.records.clear();
    this.invalidJsonByKey.clear();
    const keyPrefix = this.getKey('');
    for (const key of storedKeys.filter(storedKey =>
      storedKey.startsWith(keyPrefix),
    )) {
      const json = this.keyValueStore.getString(key) ?? '';
      try {
        const record = this.schema.parse(JSON.parse(json));
        this.records.set(record.id, record);
      } catch {
        this.invalidJsonByKey.set(key, json);
      }
    }
    this.events.emit('change');
  }

  countInvalidRecords(): number {
    return this.invalidJsonByKey.size;
  }

  getAll(): T[] {
    return [...this.records.values()];
  }

  getById(id: string): T {
    const record = this.records.get(id);
    if (!record) {
      throw new Error(`Record not found (key=${this.getKey(id)})`);
    }
    return record;
  }

  saveRecord(record: T): void {
    this.writeRecord(record);
    this.events.emit('change');
  }

  /** Merges `changes` into the current record, so that writers of different fields do not conflict. */
  updateRecord(id: string, changes: Partial<T>): T {
    const record = {...this.getById(id), ...changes};
    this.saveRecord(record);
    return record;
  }

  /** Emits one change event, however many records match. */
  updateMatchingRecords(
    isMatch: (record: T) => boolean,
    changes: Partial<T>,
  ): void {
    try {
      for (const record of this.getAll().filter(isMatch)) {
        this.writeRecord({...record, ...changes});
      }
    } finally {
      this.events.emit('change');
    }
  }

  deleteRecord(id: string): void {
    this.keyValueStore.deleteKey(this.getKey(id));
    this.records.delete(id);
    this.events.emit('change');
  }

  private writeRecord(record: T): void {
    // A record that fails its schema would be unreadable at the next launch.
    this.schema.parse(record);
    const key = this.getKey(record.id);
    this.backUpInvalidRecord(key);
    this.keyValueStore.setString(key, JSON.stringify(record));
    this.records.set(record.id, record);
  }

  private getKey(id: string): string {
    return `${this.name}/${id}`;
  }

  private backUpInvalidRecord(key: string): void {
    const invalidJson = this.invalidJsonByKey.get(key);
    if (invalidJson !== undefined) {
      this.keyValueStore.setString(`invalid/${key}`, invalidJson);
      this.invalidJsonByKey.delete(key);
    }
  }
}
