import {parseSimulatorOptions} from '../../../dev/simulator/parse-options';

it.each([
  [{protocol: '3'}, {protocol: 3}],
  [{ignition: 'off'}, {isIgnitionOn: false}],
  [{codes: 'p0301,U1016'}, {engineCodes: {stored: ['P0301', 'U1016']}}],
  [{codes: ''}, {engineCodes: {stored: []}}],
  [{}, {engineCodes: undefined}],
])('parses %j', (valuesByName, expectedOptions) => {
  expect(parseSimulatorOptions(valuesByName)).toMatchObject(expectedOptions);
});

it.each([
  ['protocol', '10'],
  ['profile', 'clone'],
  ['scenario', 'rally'],
  ['codes', 'P301'],
])('names the option when rejecting %s=%s', (name, value) => {
  expect(() => parseSimulatorOptions({[name]: value})).toThrow(name);
});
