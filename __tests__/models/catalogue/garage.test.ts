import {CatalogueSearch} from '../../../models/catalogue/catalogue-search';
import {
  createVehicleFields,
  matchGarageVehicle,
} from '../../../models/catalogue/garage';
import {
  buildCatalogue,
  buildRefVehicle,
  getIds,
} from '../../support/catalogue-fixtures';
import {buildVehicle} from '../../support/fixtures';

const catalogue = buildCatalogue([
  {},
  {id: 'later', ecuId: 'simos-18.10', firstYear: 2018, lastYear: 2020},
  {id: 'gtd', trim: 'GTD', ecuId: 'edc17c64'},
  {id: 'plus', model: 'Golf Plus', trim: undefined, ecuId: 'med17.5'},
]);
const search = new CatalogueSearch(catalogue);

function findEcuIds(fields) {
  const vehicle = buildVehicle({name: 'Daily', ...fields});
  return getIds(matchGarageVehicle(catalogue, search, vehicle).ecus);
}

it('lists every ECU of a linked variant', () => {
  expect(findEcuIds({refVehicleId: 'golf-r'})).toEqual([
    'simos-18.1',
    'simos-18.10',
  ]);
});

it('narrows the ECUs by year', () => {
  expect(findEcuIds({refVehicleId: 'golf-r', year: 2019})).toEqual([
    'simos-18.10',
  ]);
});

it('falls back to the model if the link is no longer in the catalogue', () => {
  expect(findEcuIds({refVehicleId: 'removed', model: 'Golf GTD'})).toEqual([
    'edc17c64',
  ]);
});

it('takes the trim from the name', () => {
  expect(findEcuIds({name: 'GTD', make: 'VW', model: 'Golf'})).toEqual([
    'edc17c64',
  ]);
});

it('prefers the exact model to a longer one', () => {
  expect(findEcuIds({model: 'golf', year: 2016})).toEqual([
    'simos-18.1',
    'edc17c64',
  ]);
});

it.each(['Daily', 'Go', '???'])('finds nothing for the name "%s"', name => {
  expect(findEcuIds({name})).toEqual([]);
});

it.each([
  [2013, 2017, null],
  [2016, 2016, 2016],
])('gives a variant of %i to %i the year %s', (firstYear, lastYear, year) => {
  const variant = buildRefVehicle({firstYear, lastYear});
  expect(createVehicleFields(variant).year).toBe(year);
});

it('shortens a new vehicle’s name to 40 characters', () => {
  const variant = buildRefVehicle({trim: 'R'.repeat(50)});
  expect(createVehicleFields(variant).name).toHaveLength(40);
});
