import {SearchIndex} from '../../../models/search/search-index';

/** Each item is a text whose fields are separated by "|". */
function searchTexts(texts, query) {
  const fields = [{priority: 0, getValues: text => text.split('|')}];
  return new SearchIndex(texts, fields).search(query).items;
}

it.each([
  ['case', 'Golf', 'GOLF'],
  ['accents in the data', 'Škoda', 'skoda'],
  ['accents in the query', 'Megane', 'mégane'],
  ['punctuation in the data', 'MED17.5.1', 'med1751'],
  ['punctuation in the query', 'EDC17C46', 'edc-17-c46'],
  ['spaces in the data', 'Simos 18.1', 'simos18'],
  ['spaces in the query', 'EDC17C46', 'edc 17 c46'],
  ['word order', 'Audi|S3', 's3 audi'],
  ['a hyphen between fields', 'Golf|R', 'golf-r'],
  ['a missing space before a number', 'Golf|Mk7', 'golf7'],
])('ignores %s', (_difference, text, query) => {
  expect(searchTexts([text, 'Other'], query)).toEqual([text]);
});

it('requires every word', () => {
  expect(searchTexts(['Audi|S3', 'Audi|S4'], 'audi s4')).toEqual(['Audi|S4']);
});

it('does not match the middle of a run of letters', () => {
  expect(searchTexts(['Mustang'], 'st')).toEqual([]);
});

it('treats each alternative of a list as a word', () => {
  expect(searchTexts(['CYFB/CJXD'], 'cjxd')).toEqual(['CYFB/CJXD']);
});

it('ranks a whole value above a word, and a word above a prefix', () => {
  expect(searchTexts(['R32', 'Type R', 'R'], 'r')).toEqual([
    'R',
    'Type R',
    'R32',
  ]);
});

it('ranks adjacent words in one field above words in two', () => {
  expect(searchTexts(['RS|Mk3', 'RS3'], 'rs 3')).toEqual(['RS3', 'RS|Mk3']);
});

it.each(['', ' ', '(*)'])('returns every item in order for "%s"', query => {
  expect(searchTexts(['B', 'A'], query)).toEqual(['B', 'A']);
});
