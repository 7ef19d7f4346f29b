import {createTimeAxis} from '../../../components/chart/time-axis';
import {Formatter} from '../../../translation/formatter';

const FORMATTER = new Formatter({
  languageTags: ['en'],
  decimalSeparator: '.',
  groupingSeparator: ',',
});

it.each([
  [20000, 0, ['0 s', '5 s', '10 s', '15 s', '20 s']],
  [8000, -4200, ['−4 s', '−2 s', '0 s', '2 s']],
  [600, 0, ['0.0 s', '0.2 s', '0.4 s', '0.6 s']],
  [100, 0, ['0.00 s', '0.05 s', '0.10 s']],
  [1800000, 0, ['0:00', '10:00', '20:00', '30:00']],
  [36000000, 0, ['0:00', '3:00:00', '6:00:00', '9:00:00']],
])('labels %d ms shifted by %d ms', (end, offsetMs, expectedLabels) => {
  const bounds = {start: 0, end};
  const ticks = createTimeAxis(FORMATTER, bounds, offsetMs).listTicks(
    bounds,
    4,
  );
  expect(ticks.map(({label}) => label)).toEqual(expectedLabels);
});
