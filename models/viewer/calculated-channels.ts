import type {Channel, Datalog} from '../datalog';
import type {Range} from '../range';
import type {Series} from '../series';
import type {ValueFormat} from '../units';
import {getSampleLifetimeMs} from './sample-expiry';

const PETROL_STOICHIOMETRIC_RATIO = 14.7;
const NOMINAL_BAROMETRIC_KPA = 100;

interface Formula extends ValueFormat {
  id: string;
  name: string;
  /** For each of one or two inputs, the PIDs that can supply it, most preferred first. */
  inputPids: number[][];
  calculateValue: (first: number, second: number) => number;
  getDefaultLimits: (firstInput: Range) => Pick<Range, 'min' | 'max'>;
}

function createFuelTrimFormula(
  bank: number,
  shortTermPid: number,
  longTermPid: number,
): Formula {
  return {
    id: `calculated-fuel-trim-${bank}`,
    name: `Total fuel trim B${bank}`,
    quantity: 'other',
    unit: '%',
    decimalCount: 1,
    inputPids: [[shortTermPid], [longTermPid]],
    calculateValue: (shortTerm, longTerm) => shortTerm + longTerm,
    getDefaultLimits: () => ({min: -25, max: 25}),
  };
}

const FORMULAS: Formula[] = [
  {
    id: 'calculated-boost',
    name: 'Boost',
    quantity: 'pressure',
    unit: 'kPa',
    decimalCount: 0,
    // PID 0B saturates at 255 kPa, and PID 87 does not.
    inputPids: [[0x87, 0x0b], [0x33]],
    calculateValue: (manifold, barometric) => manifold - barometric,
    getDefaultLimits: ({min, max}) => ({
      min: min - NOMINAL_BAROMETRIC_KPA,
      max: max - NOMINAL_BAROMETRIC_KPA,
    }),
  },
  {
    id: 'calculated-afr',
    name: 'AFR (petrol)',
    quantity: 'other',
    unit: ':1',
    decimalCount: 1,
    inputPids: [[0x34, 0x24, 0x8c]],
    calculateValue: lambda => lambda * PETROL_STOICHIOMETRIC_RATIO,
    getDefaultLimits: () => ({min: 10, max: 20}),
  },
  createFuelTrimFormula(1, 0x06, 0x07),
  createFuelTrimFormula(2, 0x08, 0x09),
];

/** A channel that has no stored samples. Its values derive from those of `inputIds`. */
interface CalculatedChannel extends Channel {
  inputIds: string[];
  calculateValue: Formula['calculateValue'];
}

export function isCalculatedChannel(
  channel: Channel,
): channel is CalculatedChannel {
  return 'inputIds' in channel;
}

/** Returns the calculated channels whose inputs `datalog` has. */
export function listCalculatedChannels(datalog: Datalog): CalculatedChannel[] {
  return FORMULAS.flatMap(({inputPids, getDefaultLimits, ...fields}) => {
    const inputs = inputPids.flatMap(
      pids => findPreferredChannel(datalog.channels, pids) ?? [],
    );
    if (inputs.length < inputPids.length) {
      return [];
    }
    const range = datalog.calculatedRanges[fields.id] ?? {
      ...getDefaultLimits(inputs[0]),
      alertBelow: false,
      alertAbove: false,
    };
    return {...fields, ...range, pid: null, inputIds: inputs.map(({id}) => id)};
  });
}

function findPreferredChannel(
  channels: Channel[],
  pids: number[],
): Channel | undefined {
  return pids
    .map(pid => channels.find(channel => channel.pid === pid))
    .find(Boolean);
}

/** Calculates a value at each sample of the first input for which the second has a current sample. */
export function calculateSeries(
  {calculateValue}: CalculatedChannel,
  [first, second = first]: Series[],
  source: Datalog['source'],
): Series {
  const lifetimeMs = getSampleLifetimeMs(second, source);
  const timesMs = new Uint32Array(first.timesMs.length);
  const values = new Float64Array(first.timesMs.length);
  let sampleCount = 0;
  let secondIndex = 0;
  for (let index = 0; index < values.length; index++) {
    const timeMs = first.timesMs[index];
    while (second.timesMs[secondIndex + 1] <= timeMs) {
      secondIndex++;
    }
    const ageMs = timeMs - second.timesMs[secondIndex];
    if (ageMs >= 0 && ageMs <= lifetimeMs) {
      timesMs[sampleCount] = timeMs;
      values[sampleCount] = calculateValue(
        first.values[index],
        second.values[secondIndex],
      );
      sampleCount++;
    }
  }
  return {
    timesMs: timesMs.subarray(0, sampleCount),
    values: values.subarray(0, sampleCount),
  };
}
