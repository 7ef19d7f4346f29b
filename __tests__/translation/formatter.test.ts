import {initializeTranslation, selectLanguage} from '../../translation';
import {Formatter} from '../../translation/formatter';

const LOCALES = {
  us: {
    languageTags: ['en-US'],
    decimalSeparator: '.',
    groupingSeparator: ',',
    uses24HourClock: false,
  },
  de: {
    languageTags: ['de-AT'],
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: true,
  },
};

function createFormatter(localeName) {
  initializeTranslation(LOCALES[localeName]);
  return new Formatter(LOCALES[localeName]);
}

it.each([
  [['fr-CH', 'de-CH', 'en-GB'], 'de'],
  [['ja-JP'], 'en'],
])('selects from %j the language %s', (languageTags, expected) => {
  expect(selectLanguage({languageTags})).toBe(expected);
});

it.each([
  ['us', '2027-03-09T14:32', 'Today 2:32 PM'],
  ['us', '2027-01-05T08:12', '5 Jan 8:12 AM'],
  ['de', '2027-03-09T14:32', 'Heute 14:32'],
  ['de', '2026-12-18T09:02', '18. Dez. 2026 09:02'],
])(
  'formats in locale %s the time %s as "%s"',
  (localeName, timestamp, expected) => {
    jest.useFakeTimers({now: new Date('2027-03-09T18:00')});
    expect(createFormatter(localeName).formatDateTime(timestamp)).toBe(
      expected,
    );
  },
);

it.each([
  [9960, '0:10'],
  [59600, '1:00'],
  [3730000, '1:02:10'],
])('formats a duration of %i ms as %s', (durationMs, expected) => {
  expect(createFormatter('us').formatDuration(durationMs)).toBe(expected);
});

it('never rounds a stopwatch up', () => {
  expect(createFormatter('de').formatStopwatch(59990)).toBe('0:59,9');
});
