import {z} from 'zod';
import {idSchema, timestampSchema} from './record-fields';

const bleAddressSchema = z.object({
  transport: z.literal('ble'),
  bleId: z.string(),
  name: z.string(),
});

const wifiAddressSchema = z.object({
  transport: z.literal('wifi'),
  host: z.string(),
  port: z.int(),
});

export type BleAddress = z.infer<typeof bleAddressSchema>;
export type WifiAddress = z.infer<typeof wifiAddressSchema>;
export type AdapterAddress = BleAddress | WifiAddress;
export type TransportKind = AdapterAddress['transport'];

const adapterFields = {id: idSchema, lastConnectedAt: timestampSchema};

export const adapterSchema = z.discriminatedUnion('transport', [
  bleAddressSchema.extend(adapterFields),
  wifiAddressSchema.extend(adapterFields),
]);
export type Adapter = z.infer<typeof adapterSchema>;

export function describeAddress(address: AdapterAddress): string {
  return address.transport === 'ble'
    ? address.name
    : `${address.host}:${address.port}`;
}
