import mitt from 'mitt';
import type {
  BleCharacteristic,
  BleConnection,
  Unsubscribe,
} from '../../services/device/device-services';
import {
  splitText,
  type AdapterLink,
  type LinkOpener,
} from '../simulator/client-link';
import type {GattLayout} from './gatt-layouts';

/** The payload of the default 23-byte MTU. */
const NOTIFICATION_BYTE_COUNT = 20;

type WriteProperty = 'isWritableWithResponse' | 'isWritableWithoutResponse';

export class FakeBleConnection implements BleConnection {
  private readonly events = mitt<{
    notification: string;
    disconnect: undefined;
  }>();
  private link: AdapterLink | null;

  /** Throws if the adapter is unreachable. */
  constructor(
    openLink: LinkOpener,
    private readonly layout: GattLayout,
  ) {
    this.link = openLink({
      onData: packet => this.emitNotifications(packet),
      onDrop: () => this.disconnect(),
    });
    this.getLink();
  }

  async discoverCharacteristics(): Promise<BleCharacteristic[]> {
    const {unrelated, notify, write} = this.layout;
    return [...new Set([...unrelated, notify, write])];
  }

  monitorCharacteristic(
    characteristic: BleCharacteristic,
    onValue: (base64: string) => void,
  ): Unsubscribe {
    if (characteristic.uuid === this.layout.notify.uuid) {
      this.events.on('notification', onValue);
    }
    return () => this.events.off('notification', onValue);
  }

  async writeWithResponse(
    characteristic: BleCharacteristic,
    base64: string,
  ): Promise<void> {
    this.writeValue(characteristic, base64, 'isWritableWithResponse');
  }

  async writeWithoutResponse(
    characteristic: BleCharacteristic,
    base64: string,
  ): Promise<void> {
    this.writeValue(characteristic, base64, 'isWritableWithoutResponse');
  }

  onDisconnect(listener: () => void): Unsubscribe {
    this.events.on('disconnect', listener);
    return () => this.events.off('disconnect', listener);
  }

  async disconnect(): Promise<void> {
    if (this.link) {
      this.link.close();
      this.link = null;
      this.events.emit('disconnect');
    }
  }

  private getLink(): AdapterLink {
    if (!this.link) {
      throw new Error('Device is not connected');
    }
    return this.link;
  }

  private writeValue(
    characteristic: BleCharacteristic,
    base64: string,
    property: WriteProperty,
  ): void {
    if (!characteristic[property]) {
      throw new Error(
        `Characteristic write failed: ${property} is false (uuid=${characteristic.uuid})`,
      );
    }
    if (characteristic.uuid === this.layout.write.uuid) {
      this.getLink().write(atob(base64));
    }
  }

  private emitNotifications(packet: string): void {
    for (const value of splitText(packet, NOTIFICATION_BYTE_COUNT)) {
      this.events.emit('notification', btoa(value));
    }
  }
}
