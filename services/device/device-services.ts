import type {NumberSeparators} from '../../models/number-text';

export type Unsubscribe = () => void;

/** Writes are durable on return and throw on failure. */
export interface KeyValueStore {
  getKeys(): Promise<string[]>;
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  deleteKey(key: string): void;
  deleteAllKeys(): void;
}

export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/** File content is base64, the encoding in which it crosses to native code. */
export interface FileSystem {
  documentDirectory: string;
  cacheDirectory: string;
  hasPath(path: string): Promise<boolean>;
  /** Also creates parent directories. Resolves if `path` exists. */
  makeDirectory(path: string): Promise<void>;
  /** Rejects if `path` does not exist. */
  listFiles(path: string): Promise<FileEntry[]>;
  /** Rejects if `path` does not exist. */
  getFileSize(path: string): Promise<number>;
  /** Creates a missing file. Rejects if its directory does not exist. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** `byteCount` must be positive and must not reach past the end of the file. */
  readBase64(
    path: string,
    position: number,
    byteCount: number,
  ): Promise<string>;
  /** Deletes a file or a directory tree. Rejects if `path` does not exist. */
  deletePath(path: string): Promise<void>;
}

export interface TcpSocketOptions {
  host: string;
  port: number;
  connectTimeoutMs: number;
}

export interface TcpSocketListeners {
  onConnect(): void;
  /** `chunk` is Latin-1: one character per byte. */
  onData(chunk: string): void;
  onError(error: Error): void;
  onClose(): void;
}

export interface TcpSocket {
  write(text: string): void;
  destroy(): void;
}

export type TcpSocketFactory = (
  options: TcpSocketOptions,
  listeners: TcpSocketListeners,
) => TcpSocket;

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface BleDevice {
  id: string;
  name: string | null;
  rssi: number | null;
}

/** UUIDs are in their 128-bit, lower-case form. */
export interface BleCharacteristic {
  serviceUuid: string;
  uuid: string;
  isNotifiable: boolean;
  isWritableWithResponse: boolean;
  isWritableWithoutResponse: boolean;
}

export interface BleConnection {
  discoverCharacteristics(): Promise<BleCharacteristic[]>;
  monitorCharacteristic(
    characteristic: BleCharacteristic,
    onValue: (base64: string) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  writeWithResponse(
    characteristic: BleCharacteristic,
    base64: string,
  ): Promise<void>;
  writeWithoutResponse(
    characteristic: BleCharacteristic,
    base64: string,
  ): Promise<void>;
  onDisconnect(listener: () => void): Unsubscribe;
  disconnect(): Promise<void>;
}

export interface BleManager {
  /** Resolves once the radio has left its transient start-up states. */
  getState(): Promise<BluetoothState>;
  startScan(
    onDevice: (device: BleDevice) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  connectToDevice(deviceId: string, timeoutMs: number): Promise<BleConnection>;
}

export interface Permissions {
  /** Resolves to whether scanning and connecting are permitted. */
  requestBluetooth(): Promise<boolean>;
  /** Asks for the permission that shows the foreground service's notification. */
  requestNotifications(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export interface Sharing {
  /** `path` must be inside `FileSystem.cacheDirectory`. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(title: string, text: string): Promise<void>;
}

export interface PickedFile {
  uri: string;
  name: string;
  /** Null if the document provider does not report it. */
  sizeBytes: number | null;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to the path of a copy in the cache directory, which the caller deletes. */
  copyToCache(file: PickedFile): Promise<string>;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

export interface ForegroundNotification {
  title: string;
  description: string;
}

/** Keeps JavaScript running while the app is in the background, where the platform allows it. */
export interface ForegroundService {
  startService(notification: ForegroundNotification): Promise<void>;
  stopService(): Promise<void>;
}

export interface AppLifecycle {
  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Haptics {
  vibrate(): void;
}

export interface DeviceLocale extends NumberSeparators {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  uses24HourClock: boolean;
}

/** Everything that the app needs from the phone. Each member wraps one library. */
export interface DeviceServices {
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  createTcpSocket: TcpSocketFactory;
  bleManager: BleManager;
  permissions: Permissions;
  sharing: Sharing;
  filePicker: FilePicker;
  keepAwake: KeepAwake;
  foregroundService: ForegroundService;
  appLifecycle: AppLifecycle;
  haptics: Haptics;
  locale: DeviceLocale;
}
