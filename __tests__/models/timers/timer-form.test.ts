import {
  BLANK_PAIR_DRAFT,
  convertPairDraft,
  createTimerFormSchema,
  isExitUnreachable,
  togglePairDraft,
} from '../../../models/timers/timer-form';

const separators = {decimalSeparator: '.', groupingSeparator: ','};
const METRIC = {units: 'metric', separators};

function buildDraft(entry, exit) {
  return {entry: {text: entry, exactKmh: 0}, exit: {text: exit, exactKmh: 0}};
}

function parseForm(pairs, units = 'metric') {
  return createTimerFormSchema(separators).safeParse({
    name: 'Sprint',
    units,
    pairs,
  });
}

it.each([
  ['', '100', 'entry', 'common.numberErrors.empty'],
  ['0', 'fast', 'exit', 'common.numberErrors.notNumeric'],
  ['-1', '100', 'entry', 'timers.validation.outOfRange'],
  ['0', '301', 'exit', 'timers.validation.outOfRange'],
  ['100', '100', 'exit', 'timers.validation.notOrdered'],
  ['100', '60', 'exit', 'timers.validation.notOrdered'],
])('rejects "%s" to "%s" at the %s field', (entry, exit, field, message) => {
  expect(parseForm([buildDraft(entry, exit)]).error.issues).toMatchObject([
    {path: ['pairs', 0, field], message},
  ]);
});

it.each([
  [0, false],
  [1, true],
  [3, true],
  [4, false],
])('with %i pairs is valid: %s', (pairCount, isValid) => {
  const drafts = Array(pairCount).fill(buildDraft('0', '300'));
  expect(parseForm(drafts).success).toBe(isValid);
});

it('stores mph as km/h', () => {
  const {pairs} = parseForm([buildDraft('0', '60')], 'imperial').data;
  expect(pairs[0].exit).toBeCloseTo(96.56);
});

it('keeps the exact speeds when the units change', () => {
  const draft = convertPairDraft(buildDraft('0', '100'), METRIC, 'imperial');
  expect(parseForm([draft], 'imperial').data.pairs).toEqual([
    {entry: 0, exit: 100},
  ]);
});

it.each([
  ['255', false],
  ['256', true],
])('an exit of %s km/h is unreachable: %s', (exit, expected) => {
  expect(isExitUnreachable(buildDraft('0', exit), METRIC)).toBe(expected);
});

describe('a preset', () => {
  const preset = buildDraft('0', '100');

  it('replaces a blank pair', () => {
    expect(togglePairDraft([BLANK_PAIR_DRAFT], preset)).toEqual([preset]);
  });

  it('is removed by a second toggle', () => {
    expect(togglePairDraft([preset], preset)).toEqual([]);
  });
});
