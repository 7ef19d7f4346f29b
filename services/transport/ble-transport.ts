import type {
  BleCharacteristic,
  BleConnection,
  BleManager,
  Unsubscribe,
} from '../device/device-services';
import {findSerialCharacteristics} from './ble-characteristics';
import {ObdError} from './obd-error';
import {CONNECT_TIMEOUT_MS} from './obd-transport';
import {
  PromptTransport,
  type ByteLink,
  type LinkListeners,
} from './prompt-transport';

const DISCOVERY_TIMEOUT_MS = 5000;

export class BleTransport extends PromptTransport {
  protected readonly openTimeoutMs = CONNECT_TIMEOUT_MS + DISCOVERY_TIMEOUT_MS;

  constructor(
    private readonly bleManager: BleManager,
    private readonly deviceId: string,
  ) {
    super();
  }

  protected createLink(listeners: LinkListeners): ByteLink {
    return new BleLink(this.bleManager, this.deviceId, listeners);
  }
}

class BleLink implements ByteLink {
  private connection: BleConnection | null = null;
  private writeCharacteristic: BleCharacteristic | null = null;
  private subscriptions: Unsubscribe[] = [];
  private isClosed = false;

  constructor(
    private readonly bleManager: BleManager,
    private readonly deviceId: string,
    private readonly listeners: LinkListeners,
  ) {}

  async open(): Promise<void> {
    const connection = await this.bleManager.connectToDevice(
      this.deviceId,
      CONNECT_TIMEOUT_MS,
    );
    if (this.isClosed) {
      return connection.disconnect();
    }
    this.connection = connection;
    const characteristics = findSerialCharacteristics(
      await connection.discoverCharacteristics(),
    );
    if (!characteristics) {
      throw new ObdError('notAnAdapter', {deviceId: this.deviceId});
    }
    if (this.isClosed) {
      return;
    }
    const {onData, onFailure} = this.listeners;
    this.writeCharacteristic = characteristics.writeCharacteristic;
    this.subscriptions = [
      connection.onDisconnect(() =>
        onFailure(new Error('BLE device disconnected')),
      ),
      connection.monitorCharacteristic(
        characteristics.notifyCharacteristic,
        base64 => onData(atob(base64)),
        onFailure,
      ),
    ];
  }

  /** The longest command is 16 bytes, which fits the smallest MTU. */
  async write(text: string): Promise<void> {
    const {connection, writeCharacteristic} = this;
    if (!connection || !writeCharacteristic) {
      throw new Error(`BLE link is not open (deviceId=${this.deviceId})`);
    }
    // Waiting for a write response can cost a connection interval.
    return writeCharacteristic.isWritableWithoutResponse
      ? connection.writeWithoutResponse(writeCharacteristic, btoa(text))
      : connection.writeWithResponse(writeCharacteristic, btoa(text));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    await this.connection?.disconnect();
  }
}
