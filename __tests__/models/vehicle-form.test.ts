import {createVehicleFormSchema} from '../../models/vehicle-form';

const TAKEN_VIN = 'WVWLF7AU4GW000001';

function parseForm(fields) {
  return createVehicleFormSchema([TAKEN_VIN]).safeParse({
    name: 'Golf R',
    make: '',
    model: '',
    year: '',
    vin: '',
    ...fields,
  });
}

it('stores empty optional fields as null', () => {
  expect(parseForm({make: ' '}).data).toEqual({
    name: 'Golf R',
    make: null,
    model: null,
    year: null,
    vin: null,
  });
});

it('normalises the case and spacing of a VIN', () => {
  expect(parseForm({vin: ' wvw lf7au4-gw000002'}).data.vin).toBe(
    'WVWLF7AU4GW000002',
  );
});

it.each([
  [{name: '  '}, 'common.validation.nameEmpty'],
  [{name: 'x'.repeat(41)}, 'common.validation.nameTooLong'],
  [{year: '16'}, 'vehicles.errors.year'],
  [{year: '2999'}, 'vehicles.errors.year'],
  [{vin: 'WVW123'}, 'vehicles.errors.vinLength'],
  [{vin: 'WVWLF7AU4GWO00002'}, 'vehicles.errors.vinCharacters'],
  [{vin: TAKEN_VIN.toLowerCase()}, 'vehicles.errors.vinTaken'],
])('rejects %j with %s', (fields, expectedMessage) => {
  expect(parseForm(fields).error.issues[0].message).toBe(expectedMessage);
});
