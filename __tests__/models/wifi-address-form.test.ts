import {wifiAddressFormSchema} from '../../models/wifi-address-form';

it.each([
  [' 127.0.0.1 ', '127.0.0.1'],
  ['127,0,0,1', '127.0.0.1'],
  ['localhost', 'localhost'],
])('reads host %j as %s', (host, expected) => {
  expect(wifiAddressFormSchema.parse({host, port: '35000'})).toEqual({
    host: expected,
    port: 35000,
  });
});

it.each([
  ['', '35000', 'invalidHost'],
  ['127.0.0', '35000', 'invalidHost'],
  ['127.0.0.256', '35000', 'invalidHost'],
  ['http://localhost', '35000', 'invalidHost'],
  ['127.0.0.1:35000', '35000', 'hostHasPort'],
  ['127.0.0.1', '', 'invalidPort'],
  ['127.0.0.1', '0', 'invalidPort'],
  ['127.0.0.1', '65536', 'invalidPort'],
  ['127.0.0.1', '35.000', 'invalidPort'],
])('rejects host %j with port %j as %s', (host, port, expectedError) => {
  expect(
    wifiAddressFormSchema.safeParse({host, port}).error.issues[0].message,
  ).toBe(`connect.wifi.${expectedError}`);
});
