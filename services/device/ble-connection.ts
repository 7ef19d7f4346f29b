import type {Characteristic, Device} from 'react-native-ble-plx';
import type {BleCharacteristic, BleConnection} from './device-services';

export function createBleConnection(device: Device): BleConnection {
  return {
    async discoverCharacteristics() {
      await device.discoverAllServicesAndCharacteristics();
      const services = await device.services();
      const characteristicsByService = await Promise.all(
        services.map(service => service.characteristics()),
      );
      return characteristicsByService.flat().map(convertCharacteristic);
    },

    monitorCharacteristic({serviceUuid, uuid}, onValue, onError) {
      let isSubscribed = true;
      const subscription = device.monitorCharacteristicForService(
        serviceUuid,
        uuid,
        (error, characteristic) => {
          // The library reports the subscription's own removal as an error.
          if (!isSubscribed) {
            return;
          }
          if (error) {
            onError(error);
          } else if (characteristic?.value) {
            onValue(characteristic.value);
          }
        },
      );
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },

    async writeWithResponse({serviceUuid, uuid}, base64) {
      await device.writeCharacteristicWithResponseForService(
        serviceUuid,
        uuid,
        base64,
      );
    },

    async writeWithoutResponse({serviceUuid, uuid}, base64) {
      await device.writeCharacteristicWithoutResponseForService(
        serviceUuid,
        uuid,
        base64,
      );
    },

    onDisconnect(listener) {
      const subscription = device.onDisconnected(() => listener());
      return () => subscription.remove();
    },

    async disconnect() {
      try {
        await device.cancelConnection();
      } catch (error) {
        // The library also rejects when the connection has already dropped.
        if (await device.isConnected()) {
          throw error;
        }
      }
    },
  };
}

function convertCharacteristic(
  characteristic: Characteristic,
): BleCharacteristic {
  return {
    serviceUuid: characteristic.serviceUUID,
    uuid: characteristic.uuid,
    // Monitoring falls back to indications.
    isNotifiable: characteristic.isNotifiable || characteristic.isIndicatable,
    isWritableWithResponse: characteristic.isWritableWithResponse,
    isWritableWithoutResponse: characteristic.isWritableWithoutResponse,
  };
}
