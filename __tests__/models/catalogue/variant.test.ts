import {getFullName} from '../../../models/catalogue/variant';

it.each([
  [
    {make: 'Volkswagen', model: 'Golf', trim: 'R', generation: 'Mk7'},
    'Volkswagen Golf R (Mk7)',
  ],
  [{make: 'Mercedes-Benz', model: 'SL', trim: 'SL500'}, 'Mercedes-Benz SL500'],
  [{make: 'Mazda', model: 'Mazda3'}, 'Mazda3'],
])('names %j "%s"', (variant, expectedName) => {
  expect(getFullName(variant)).toBe(expectedName);
});
