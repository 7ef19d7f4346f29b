import {z} from 'zod';

export const DEFAULT_WIFI_ADDRESS = {host: '192.168.0.10', port: 35000};
const MAX_PORT = 65535;

function isValidHost(host: string): boolean {
  const looksLikeIpAddress = /^[\d.]*$/.test(host);
  return (looksLikeIpAddress ? z.ipv4() : z.hostname()).safeParse(host).success;
}

function isValidPort(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_PORT;
}

export const wifiAddressFormSchema = z.object({
  host: z
    .string()
    .trim()
    // A keypad in a decimal-comma locale offers a comma in place of the point.
    .transform(host => host.replaceAll(',', '.'))
    .refine(host => !/:\d+$/.test(host), 'connect.wifi.hostHasPort')
    .refine(isValidHost, 'connect.wifi.invalidHost'),
  port: z
    .string()
    .trim()
    .refine(isValidPort, 'connect.wifi.invalidPort')
    .transform(Number),
});
