import {z} from 'zod';
import {adapterSchema, type Adapter} from '../../models/adapter';
import {datalogSchema, type Datalog} from '../../models/datalog';
import {dtcScanSchema, type DtcScan} from '../../models/dtc-scan';
import {ecuSchema, type Ecu} from '../../models/ecu';
import {
  parameterGroupSchema,
  type ParameterGroup,
} from '../../models/parameter-group';
import {settingsSchema, type Settings} from '../../models/settings';
import {
  timerRunSchema,
  timerTestSchema,
  type TimerRun,
  type TimerTest,
} from '../../models/timer';
import {vehicleSchema, type Vehicle} from '../../models/vehicle';
import type {FileSystem, KeyValueStore} from '../device/device-services';
import {Repository} from './repository';

const STORE_FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

export interface RecordTypes {
  adapters: Adapter;
  datalogs: Datalog;
  dtcScans: DtcScan;
  ecus: Ecu;
  groups: ParameterGroup;
  settings: Settings;
  timerRuns: TimerRun;
  timerTests: TimerTest;
  vehicles: Vehicle;
}

export type RepositoryName = keyof RecordTypes;
export type Repositories = {
  [Name in RepositoryName]: Repository<RecordTypes[Name]>;
};

interface StorageDevices {
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
}

export interface AppStorage extends StorageDevices {
  repositories: Repositories;
}

/** The store was written by a later release, whose records this one could damage. */
export class UnsupportedStoreVersionError extends Error {
  constructor(storedVersion: string) {
    super(
      `Unsupported store format version: expected ${STORE_FORMAT_VERSION}, found ${storedVersion}`,
    );
  }
}

export async function openStorage({
  keyValueStore,
  fileSystem,
}: StorageDevices): Promise<AppStorage> {
  const repositories: Repositories = {
    adapters: new Repository(keyValueStore, 'adapters', adapterSchema),
    // Launch validates every datalog, and the compiled schema is several times faster.
    datalogs: new Repository(
      keyValueStore,
      'datalogs',
      z.compile(datalogSchema),
    ),
    dtcScans: new Repository(keyValueStore, 'dtcScans', dtcScanSchema),
    ecus: new Repository(keyValueStore, 'ecus', ecuSchema),
    groups: new Repository(keyValueStore, 'groups', parameterGroupSchema),
    settings: new Repository(keyValueStore, 'settings', settingsSchema),
    timerRuns: new Repository(keyValueStore, 'timerRuns', timerRunSchema),
    timerTests: new Repository(keyValueStore, 'timerTests', timerTestSchema),
    vehicles: new Repository(keyValueStore, 'vehicles', vehicleSchema),
  };
  const storage = {keyValueStore, fileSystem, repositories};
  await loadRepositories(storage);
  return storage;
}

/** Checks the store's format version, or sets it on an empty store, and loads every record. */
export async function loadRepositories({
  keyValueStore,
  repositories,
}: AppStorage): Promise<void> {
  const storedVersion = keyValueStore.getString(FORMAT_VERSION_KEY);
  if (storedVersion === undefined) {
    keyValueStore.setString(FORMAT_VERSION_KEY, String(STORE_FORMAT_VERSION));
  } else if (Number(storedVersion) !== STORE_FORMAT_VERSION) {
    throw new UnsupportedStoreVersionError(storedVersion);
  }
  const storedKeys = await keyValueStore.getKeys();
  for (const repository of Object.values(repositories)) {
    repository.loadRecords(storedKeys);
  }
}
