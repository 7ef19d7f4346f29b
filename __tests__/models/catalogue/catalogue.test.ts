import {buildCatalogue, getIds} from '../../support/catalogue-fixtures';

const LATER_FITMENT = {
  id: 'later',
  ecuId: 'simos-18.10',
  firstYear: 2018,
  lastYear: 2020,
};

it('merges fitments that differ in their ECU into one variant', () => {
  const catalogue = buildCatalogue([{}, LATER_FITMENT]);
  expect(catalogue.variants).toMatchObject([
    {id: 'golf-r', firstYear: 2013, lastYear: 2020},
  ]);
});

it('finds every ECU of a variant from any of its fitments', () => {
  const catalogue = buildCatalogue([{}, LATER_FITMENT]);
  const ecus = catalogue.getVariantEcus(catalogue.getVariant('later'));
  expect(getIds(ecus)).toEqual(['simos-18.1', 'simos-18.10']);
});

it('keeps different ratings as separate variants', () => {
  const catalogue = buildCatalogue([{}, {...LATER_FITMENT, torqueNm: 400}]);
  expect(getIds(catalogue.variants)).toEqual(['golf-r', 'later']);
});

it.each([
  ['simos-18.1', ['simos-18.10']],
  ['med17.5', []],
])('relates %s to the other ECUs of its series: %j', (ecuId, expectedIds) => {
  const catalogue = buildCatalogue([]);
  const relatedEcus = catalogue.getRelatedEcus(catalogue.getEcu(ecuId));
  expect(getIds(relatedEcus)).toEqual(expectedIds);
});

it('relates variants that share an engine code, fuel and displacement', () => {
  const catalogue = buildCatalogue([
    {},
    {id: 'shared-code', model: 'S3', engineCode: 'CJXB/CJXC'},
    {id: 'other-code', model: 'Leon', engineCode: 'CJXA'},
    {id: 'other-displacement', engine: '5.7 V8'},
    {id: 'other-fuel', model: 'Passat', fuel: 'diesel'},
  ]);
  const related = catalogue.getVariantsWithSameEngine(catalogue.variants[0]);
  expect(getIds(related)).toEqual(['shared-code']);
});
