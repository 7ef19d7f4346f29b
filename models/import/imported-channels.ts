import {nice} from 'd3-array';
import clamp from 'lodash-es/clamp';
import type {Channel} from '../datalog';
import {mergeIntervals} from '../interval';
import type {Range} from '../range';
import type {Series} from '../series';
import {calculateStatistics} from '../statistics';
import {isKnockRetardChannel} from '../viewer/knock';
import {findMatchingPidDef} from './pid-mapping';
import {resolveUnit, type SourceUnit} from './source-units';

const MAX_DECIMAL_COUNT = 4;
const CONSTANT_DECIMAL_COUNT = 2;
const RANGE_TICK_COUNT = 10;
/** Lambda exceeds 10 during fuel cut, which would flatten the readings under load. */
const MAX_PETROL_LAMBDA = 1.3;
/** Rounding converted values to six decimals halves their length in the sample file. */
const ROUNDING_FACTOR = 1e6;

/** A channel as its file holds it. `series` has at least one sample, in the file's unit. */
export interface SourceChannel {
  name: string;
  unit: string;
  series: Series;
}

export interface ImportedChannel {
  channel: Channel;
  series: Series;
  minValue: number;
  maxValue: number;
}

/** Converts to metric, and gives each PID to the first channel that matches it. */
export function convertChannels(sources: SourceChannel[]): ImportedChannel[] {
  const assignedPids = new Set<number>();
  const names = numberDuplicateNames(sources.map(({name}) => name));

  const imported = sources.map((source, index) => {
    const unit = resolveUnit(source.name, source.unit);
    const pidDef = findMatchingPidDef(source.name, unit, source.series.values);
    const pid = pidDef && !assignedPids.has(pidDef.pid) ? pidDef.pid : null;
    if (pid !== null) {
      assignedPids.add(pid);
    }
    const metricSymbol = pidDef?.unit ?? unit.metricSymbol;
    const series =
      unit.symbol === metricSymbol
        ? source.series
        : convertSeries(source.series, unit);
    const {min, max} = calculateStatistics(series) ?? {min: 0, max: 0};
    // A name such as "mph" would contradict the converted values.
    const isNamedAfterUnit =
      names[index] === source.unit && unit.quantity !== 'other';
    const channel: Channel = {
      id: `channel-${index}`,
      pid,
      name: pidDef && isNamedAfterUnit ? pidDef.name : names[index],
      quantity: pidDef?.quantity ?? unit.quantity,
      unit: metricSymbol,
      decimalCount:
        pidDef?.decimalCount ?? selectDecimalCount(series, max - min),
      ...selectRange(metricSymbol, min, max),
    };
    return {channel, series, minValue: min, maxValue: max};
  });
  return shareKnockRange(imported);
}

/** With a range of its own, a cylinder that stays at 0 would be drawn at the height of another's retard. */
function shareKnockRange(imported: ImportedChannel[]): ImportedChannel[] {
  const knockEntries = imported.filter(({channel}) =>
    isKnockRetardChannel(channel),
  );
  const {min, max} = mergeIntervals(
    knockEntries.map(({minValue, maxValue}) => ({
      min: minValue,
      max: maxValue,
    })),
  );
  return imported.map(entry =>
    knockEntries.includes(entry)
      ? {
          ...entry,
          channel: {...entry.channel, ...createEnclosingRange(min, max)},
        }
      : entry,
  );
}

function numberDuplicateNames(names: string[]): string[] {
  const countsByName = new Map<string, number>();
  return names.map(name => {
    const count = (countsByName.get(name) ?? 0) + 1;
    countsByName.set(name, count);
    return count === 1 ? name : `${name} #${count}`;
  });
}

function convertSeries(
  {timesMs, values}: Series,
  {factor, offset}: SourceUnit,
): Series {
  return {
    timesMs,
    values: values.map(
      value =>
        Math.round((value * factor + offset) * ROUNDING_FACTOR) /
        ROUNDING_FACTOR,
    ),
  };
}

export function isConstantSpan(valueSpan: number): boolean {
  return valueSpan < 10 ** -MAX_DECIMAL_COUNT;
}

/** Shows three significant digits of `valueSpan`. */
function selectDecimalCount({values}: Series, valueSpan: number): number {
  if (isConstantSpan(valueSpan)) {
    return CONSTANT_DECIMAL_COUNT;
  }
  return values.every(Number.isInteger)
    ? 0
    : clamp(2 - Math.floor(Math.log10(valueSpan)), 0, MAX_DECIMAL_COUNT);
}

/** No value of the channel counts as out of the returned range. */
function selectRange(unit: string, minValue: number, maxValue: number): Range {
  const range = createEnclosingRange(minValue, maxValue);
  const isPetrolLambda = unit === 'λ' && minValue < 1;
  return isPetrolLambda && maxValue > MAX_PETROL_LAMBDA
    ? {
        ...range,
        min: Math.floor(minValue * 10) / 10,
        max: MAX_PETROL_LAMBDA,
        alertAbove: false,
      }
    : range;
}

function createEnclosingRange(minValue: number, maxValue: number): Range {
  const padding = isConstantSpan(maxValue - minValue)
    ? Math.max(1, Math.abs(maxValue) / 10)
    : 0;
  const [min, max] = nice(
    minValue - padding,
    maxValue + padding,
    RANGE_TICK_COUNT,
  );
  // A rounding error in `nice` can move a limit just inside the data.
  return {
    min: Math.min(min, minValue),
    max: Math.max(max, maxValue),
    alertBelow: true,
    alertAbove: true,
  };
}
