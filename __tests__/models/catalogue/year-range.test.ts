import {
  includesYear,
  mergeYearRanges,
} from '../../../models/catalogue/year-range';

it.each([
  [{firstYear: 2013, lastYear: 2017}, 2013, true],
  [{firstYear: 2013, lastYear: 2017}, 2017, true],
  [{firstYear: 2013, lastYear: 2017}, 2018, false],
  [{firstYear: 2007}, 2014, true],
  [{firstYear: 2007}, 2015, false],
  [{lastYear: 2019}, 2012, true],
  [{}, 2016, false],
])('includesYear(%j, %i) is %s', (years, year, expected) => {
  expect(includesYear(years, year)).toBe(expected);
});

it('leaves the merged end unknown if that of the latest range is', () => {
  const ranges = [{firstYear: 2015, lastYear: 2020}, {firstYear: 2019}];
  expect(mergeYearRanges(ranges)).toEqual({firstYear: 2015});
});

it('ignores the unknown end of a much earlier range', () => {
  const ranges = [{firstYear: 1998}, {firstYear: 2003, lastYear: 2010}];
  expect(mergeYearRanges(ranges)).toEqual({firstYear: 1998, lastYear: 2010});
});
