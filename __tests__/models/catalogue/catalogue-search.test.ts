import {EMPTY_FILTER} from '../../../models/catalogue/fitment-filter';
import {getCatalogueSearch} from '../../../services/reference/vehicle-catalogue';

const search = getCatalogueSearch();

it.each([
  ['med1751', 'MED17.5.1'],
  ['simos 18', 'Simos 18.1'],
  ['med 17.5', 'MED17.5'],
  ['bosch me7.5', 'ME7.5'],
])('puts an ECU first for "%s"', (query, name) => {
  const {ecus, isBestMatchEcu} = search.findEcusAndVariants(
    query,
    EMPTY_FILTER,
  );
  expect(ecus[0].name).toBe(name);
  expect(isBestMatchEcu).toBe(true);
});

it('puts the BMW M3 before the ECU M3.8.3', () => {
  const matches = search.findEcusAndVariants('m3', EMPTY_FILTER);
  expect(matches.variants[0].model).toBe('M3');
  expect(matches.isBestMatchEcu).toBe(false);
});

it.each([
  ['skoda octavia', {make: 'Škoda', model: 'Octavia'}],
  ['vw golf r 2016', {model: 'Golf', trim: 'R', generation: 'Mk7'}],
  ['n54', {make: 'BMW', engineCode: expect.stringContaining('N54')}],
  ['chevy ls3', {make: 'Chevrolet', engineCode: 'LS3'}],
])('finds only the expected vehicles for "%s"', (query, expected) => {
  const variants = search.findVariants(query);
  expect(variants.length).toBeGreaterThan(0);
  expect(variants).toMatchObject(variants.map(() => expected));
});

it('does not take a displacement for the start of a year', () => {
  expect(search.findVariants('corvette 2.0')).toEqual([]);
});

it('finds a Roman generation by its number', () => {
  expect(search.findVariants('evo 9')[0].generation).toBe('IX');
});

it('applies the filter to the matches', () => {
  const filter = {...EMPTY_FILTER, fuel: 'diesel'};
  expect(search.findEcusAndVariants('simos 18', filter)).toMatchObject({
    ecus: [],
    variants: [],
  });
});

it('finds each ECU of the matching vehicles once', () => {
  expect(search.findEcus('chevy ls3')).toMatchObject([
    {ecu: {name: 'E38'}, variant: {engineCode: 'LS3'}},
  ]);
});

it('finds an ECU by its processor', () => {
  expect(search.findEcus('tc1791')[0].ecu.processors).toEqual([
    'TriCore TC1791',
  ]);
});
