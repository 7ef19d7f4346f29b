import {convertToMetric, type Quantity} from '../units';

/** A unit as a file writes it. metric = value * factor + offset */
export interface SourceUnit {
  symbol: string;
  quantity: Quantity;
  metricSymbol: string;
  factor: number;
  offset: number;
}

function createUnconvertedUnit(symbol: string): SourceUnit {
  return createMetricUnit(symbol, 'other');
}

function createMetricUnit(
  symbol: string,
  quantity: Quantity,
  metricSymbol = symbol,
  factor = 1,
): SourceUnit {
  return {symbol, quantity, metricSymbol, factor, offset: 0};
}

/** Uses the display conversion, so that the app shows the file's own values in imperial. */
function createImperialUnit(
  symbol: string,
  quantity: Quantity,
  metricSymbol: string,
): SourceUnit {
  const offset = convertToMetric(0, quantity, 'imperial');
  const factor = convertToMetric(1, quantity, 'imperial') - offset;
  return {symbol, quantity, metricSymbol, factor, offset};
}

/** Each pattern matches lower-case text without spaces, dots or hyphens. */
// prettier-ignore
const KNOWN_UNITS: [RegExp, SourceUnit][] = [
  [/^(rpm|[1ur]?\/min|tr\/min|min1|об\/мин)$/, createUnconvertedUnit('rpm')],
  [/^(%|%?dk|%?ped|pct|percent|tps)$/, createUnconvertedUnit('%')],
  [/^(°|deg|degrees?)(btdc|ca|crk|kw|vot)?$/, createUnconvertedUnit('°')],
  [/^(v|volts?)$/, createUnconvertedUnit('V')],
  [/^(λ|lambda)$/, createUnconvertedUnit('λ')],
  [/^mg\/m[3³]$/, createUnconvertedUnit('mg/m³')],
  [/^(km\/?hr?|kph)$/, createMetricUnit('km/h', 'speed')],
  [/^(m\/s|meters\/second)$/, createMetricUnit('m/s', 'speed', 'km/h', 3.6)],
  [/^mph$/, createImperialUnit('mph', 'speed', 'km/h')],
  [/^((°|deg|degrees?)?c|℃|celsius)$/, createMetricUnit('°C', 'temperature')],
  [/^((°|deg|degrees?)?f|℉|fahrenheit)$/, createImperialUnit('°F', 'temperature', '°C')],
  [/^kpa(absolute)?$/, createMetricUnit('kPa', 'pressure')],
  [/^(mbar|hpa)$/, createMetricUnit('hPa', 'pressure', 'kPa', 0.1)],
  [/^bar(absolute)?$/, createMetricUnit('bar', 'pressure', 'kPa', 100)],
  [/^mpa$/, createMetricUnit('MPa', 'pressure', 'kPa', 1000)],
  [/^inhg$/, createMetricUnit('inHg', 'pressure', 'kPa', 3.38639)],
  [/^psi(a|absolute)?$/, createImperialUnit('psi', 'pressure', 'kPa')],
  [/^nm$/, createMetricUnit('Nm', 'torque')],
  [/^(lb[fs]?ft|ftlb[fs]?)$/, createImperialUnit('lb·ft', 'torque', 'Nm')],
  [/^kw$/, createMetricUnit('kW', 'power')],
  [/^b?hp$/, createImperialUnit('hp', 'power', 'kW')],
  [/^(g|grams)\/s(ec)?$/, createMetricUnit('g/s', 'massFlow')],
  [/^kg\/hr?$/, createMetricUnit('kg/h', 'massFlow', 'g/s', 1 / 3.6)],
  [/^lbs?\/min$/, createImperialUnit('lb/min', 'massFlow', 'g/s')],
  [/^l\/hr?$/, createMetricUnit('L/h', 'volumeFlow')],
  [/^gal\/hr?$/, createImperialUnit('gal/h', 'volumeFlow', 'L/h')],
  [/^km$/, createMetricUnit('km', 'distance')],
  [/^(mi|miles)$/, createImperialUnit('mi', 'distance', 'km')],
];

/** Some tools write the degree sign as `*`, and a Latin-1 one decodes to U+FFFD. */
function restoreDegreeSign(unitText: string): string {
  return unitText.replace(/^[*º\uFFFD](?=[A-Z ]|$)/, '°');
}

export function findKnownUnit(unitText: string): SourceUnit | undefined {
  const spelling = restoreDegreeSign(unitText)
    .toLowerCase()
    .replace(/[\s.·_\uFFFD-]/g, '');
  return KNOWN_UNITS.find(([pattern]) => pattern.test(spelling))?.[1];
}

/** An unknown unit keeps its text and is not converted. */
export function resolveUnit(channelName: string, unitText: string): SourceUnit {
  if (unitText === 'l' && /lambda/i.test(channelName)) {
    return createUnconvertedUnit('λ');
  }
  const unit =
    findKnownUnit(unitText) ??
    createUnconvertedUnit(unitText === '-' ? '' : restoreDegreeSign(unitText));
  const isDifference = /delta|difference|error|offset/i.test(channelName);
  return unit.quantity === 'temperature' && isDifference
    ? {...unit, quantity: 'temperatureDifference', offset: 0}
    : unit;
}
