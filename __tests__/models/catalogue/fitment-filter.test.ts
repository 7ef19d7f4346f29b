import {
  EMPTY_FILTER,
  filterEcus,
  listFilterYears,
} from '../../../models/catalogue/fitment-filter';
import {buildCatalogue, getIds} from '../../support/catalogue-fixtures';

const catalogue = buildCatalogue([
  {firstYear: 2015, lastYear: 2016},
  {
    id: 'a3',
    make: 'Audi',
    fuel: 'diesel',
    firstYear: 2016,
    lastYear: 2017,
    ecuId: 'edc17c64',
  },
]);

it.each([
  [{}, ['edc17c64', 'simos-18.1']],
  [{manufacturer: 'Bosch'}, ['edc17c64']],
  [{make: 'Volkswagen'}, ['simos-18.1']],
  [{fuel: 'diesel'}, ['edc17c64']],
  [{year: 2015}, ['simos-18.1']],
  [{make: 'Audi', fuel: 'petrol'}, []],
])('filters ECUs by %j', (criteria, expectedIds) => {
  const filter = {...EMPTY_FILTER, ...criteria};
  const ecus = filterEcus(catalogue, catalogue.ecus, filter);
  expect(getIds(ecus)).toEqual(expectedIds);
});

it('offers the years of the catalogue, newest first', () => {
  expect(listFilterYears(catalogue)).toEqual([2017, 2016, 2015]);
});
