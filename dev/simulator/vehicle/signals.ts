import {
  AMBIENT_CELSIUS,
  BAROMETRIC_KPA,
  getFraction,
  getTorqueNm,
  type DriveState,
} from './drive-model';
import type {SignalEncoding} from './signal-encoding';

type ValueGetter = (state: DriveState) => number;
export type SignalsByPid = Record<number, [SignalEncoding, ValueGetter]>;

const REFERENCE_TORQUE_NM = 480;
const STOICHIOMETRIC_RATIO = 14.7;
const FUEL_GRAMS_PER_LITRE = 745;

const BYTE = {byteCount: 1, step: 1};
const WORD = {byteCount: 2, step: 1};
const PERCENT = {byteCount: 1, step: 100 / 255};
const FUEL_TRIM = {byteCount: 1, step: 100 / 128, offset: -100};
const TEMPERATURE = {...BYTE, offset: -40};
const EXHAUST_TEMPERATURE = {byteCount: 2, step: 0.1, offset: -40};
const TORQUE_PERCENT = {...BYTE, offset: -125};
const RPM = {byteCount: 2, step: 0.25};
const VOLTAGE = {byteCount: 2, step: 0.001};
const RAIL_PRESSURE = {byteCount: 2, step: 10};
const LAMBDA = {byteCount: 2, step: 1 / 32768, fullScaleKey: 'lambda'} as const;

/** Repeatable noise from -1 to 1, and 0 with the engine off. Each `seed` gives another waveform. */
function getNoise({timeMs, rpm}: DriveState, seed: number): number {
  const slowWave = Math.sin(timeMs / (310 + 37 * seed) + seed);
  const fastWave = Math.sin(timeMs / (43 + 5 * seed));
  return rpm === 0 ? 0 : 0.6 * slowWave + 0.4 * fastWave;
}

function isClosedLoop({rpm, isFuelCut, commandedLambda}: DriveState): boolean {
  return rpm > 0 && !isFuelCut && commandedLambda === 1;
}

const getFuelSystemStatus: ValueGetter = state => {
  const runningStatus = isClosedLoop(state) ? 2 : 4;
  return state.rpm === 0 ? 0 : runningStatus;
};
const getRpm: ValueGetter = state =>
  Math.round(state.rpm + 9 * getNoise(state, 1));
const getLoad: ValueGetter = state =>
  100 * getFraction(getTorqueNm(state), -60, 330) * Math.sign(state.rpm);
const getManifoldKpa: ValueGetter = state =>
  state.manifoldKpa * (1 + 0.008 * getNoise(state, 2));
const getLambda: ValueGetter = state =>
  state.lambda + 0.008 * getNoise(state, 3);
const getShortTermTrim: ValueGetter = state =>
  isClosedLoop(state) ? 4 * getNoise(state, 4) : 0;
const getLongTermTrim: ValueGetter = state =>
  3.9 - 5 * getFraction(state.manifoldKpa, 30, 160);
const getCoolantCelsius: ValueGetter = state =>
  80 + 0.35 * state.intakeCelsius + Math.sin(state.timeMs / 40000);
const getThrottle: ValueGetter = state => 12 + 88 * state.throttle;
const getPedal: ValueGetter = state => 14.5 + 74 * state.pedal;
const getAirFlow: ValueGetter = state =>
  (0.0625 * state.rpm * getManifoldKpa(state)) / (273 + state.intakeCelsius);
const getRailKpa: ValueGetter = state =>
  state.rpm === 0
    ? 600
    : 5000 +
      15000 * getFraction(state.manifoldKpa, 30, 200) +
      150 * getNoise(state, 5);
const getCatalystCelsius: ValueGetter = state => 20 * state.intakeCelsius - 90;
const getTorquePercent: ValueGetter = state =>
  (100 * getTorqueNm(state)) / REFERENCE_TORQUE_NM;
const getFuelLitresPerHour: ValueGetter = state => {
  const gramsPerSecond =
    getAirFlow(state) / (STOICHIOMETRIC_RATIO * state.commandedLambda);
  return state.isFuelCut ? 0 : (3600 * gramsPerSecond) / FUEL_GRAMS_PER_LITRE;
};

export const getBatteryVoltage: ValueGetter = state =>
  state.rpm === 0 ? 12.4 : 14.1 + 0.04 * getNoise(state, 6);

/** PIDs 01, 4F and 50 describe the ECU rather than the drive, so `SimulatedEcu` answers them. */
export const ENGINE_SIGNALS: SignalsByPid = {
  0x03: [{...BYTE, trailingBytes: [0]}, getFuelSystemStatus],
  0x04: [PERCENT, getLoad],
  0x05: [TEMPERATURE, getCoolantCelsius],
  0x06: [FUEL_TRIM, getShortTermTrim],
  0x07: [FUEL_TRIM, getLongTermTrim],
  0x0b: [{...BYTE, fullScaleKey: 'manifoldPressure'}, getManifoldKpa],
  0x0c: [RPM, getRpm],
  0x0d: [BYTE, state => state.speedKmh],
  0x0e: [
    {byteCount: 1, step: 0.5, offset: -64},
    state => state.timingDegrees + 0.5 * getNoise(state, 7),
  ],
  0x0f: [TEMPERATURE, state => state.intakeCelsius],
  0x10: [{byteCount: 2, step: 0.01, fullScaleKey: 'massAirFlow'}, getAirFlow],
  0x11: [PERCENT, getThrottle],
  0x13: [BYTE, () => 0b11], // O2 sensors B1S1 and B1S2 are present
  // O2 sensor B1S2 voltage
  0x15: [
    {byteCount: 1, step: 0.005, trailingBytes: [0xff]},
    state => 0.9 - 0.85 * getFraction(getLambda(state), 0.96, 1.1),
  ],
  0x1c: [BYTE, () => 6], // OBD standard: EOBD
  0x1f: [WORD, state => (state.rpm === 0 ? 0 : state.timeMs / 1000)], // Run time
  0x21: [WORD, () => 0], // Distance with the MIL on
  0x23: [RAIL_PRESSURE, getRailKpa],
  0x24: [{...LAMBDA, trailingBytes: [0x40, 0x00]}, getLambda],
  0x2e: [PERCENT, state => (isClosedLoop(state) ? 22 : 0)], // Evaporative purge
  0x2f: [PERCENT, () => 64], // Fuel level
  0x30: [BYTE, () => 41], // Warm-ups since codes were cleared
  0x31: [WORD, () => 1284], // Distance since codes were cleared
  0x33: [BYTE, () => BAROMETRIC_KPA],
  0x34: [{...LAMBDA, trailingBytes: [0x80, 0x00]}, getLambda],
  0x3c: [EXHAUST_TEMPERATURE, getCatalystCelsius],
  0x42: [VOLTAGE, getBatteryVoltage],
  0x43: [{...PERCENT, byteCount: 2}, state => 1.9 * getLoad(state)], // Absolute load
  0x44: [LAMBDA, state => state.commandedLambda],
  0x45: [PERCENT, state => 100 * state.throttle],
  0x46: [TEMPERATURE, () => AMBIENT_CELSIUS],
  0x47: [PERCENT, getThrottle],
  0x49: [PERCENT, getPedal],
  0x4a: [PERCENT, getPedal],
  0x4c: [PERCENT, state => 100 * state.throttle],
  0x4d: [WORD, () => 0], // Minutes with the MIL on
  0x4e: [WORD, () => 1630], // Minutes since codes were cleared
  0x51: [BYTE, () => 1], // Fuel type: petrol
  0x55: [FUEL_TRIM, state => getShortTermTrim(state) / 4],
  0x56: [FUEL_TRIM, state => getLongTermTrim(state) / 4],
  0x59: [RAIL_PRESSURE, state => getRailKpa(state) + BAROMETRIC_KPA],
  0x5a: [PERCENT, state => 100 * state.pedal],
  0x5e: [{byteCount: 2, step: 0.05}, getFuelLitresPerHour],
  0x61: [TORQUE_PERCENT, state => 100 * state.pedal],
  0x62: [TORQUE_PERCENT, getTorquePercent],
  0x63: [WORD, () => REFERENCE_TORQUE_NM],
  0x67: [
    {...TEMPERATURE, leadingBytes: [1], trailingBytes: [0]},
    getCoolantCelsius,
  ],
  // Exhaust gas temperature
  0x78: [
    {
      ...EXHAUST_TEMPERATURE,
      leadingBytes: [1],
      trailingBytes: [0, 0, 0, 0, 0, 0],
    },
    state => getCatalystCelsius(state) + 40,
  ],
  0x87: [
    {byteCount: 2, step: 1 / 32, leadingBytes: [1], trailingBytes: [0, 0]},
    getManifoldKpa,
  ],
  0x8e: [TORQUE_PERCENT, state => state.rpm / 600], // Friction torque
  0xa6: [{byteCount: 4, step: 0.1}, () => 84210], // Odometer
};

/**
 * While the car moves, PIDs 05, 0C and 0D differ from the engine's, so that a test detects a value from the wrong ECU.
 * The engine's rpm is always an integer and this ECU's never is.
 */
export const TRANSMISSION_SIGNALS: SignalsByPid = {
  0x04: [PERCENT, getLoad],
  0x05: [TEMPERATURE, state => getCoolantCelsius(state) - 20],
  0x0c: [RPM, state => (state.rpm === 0 ? 0 : getRpm(state) - 40.25)],
  0x0d: [BYTE, state => (state.speedKmh < 0.5 ? 0 : state.speedKmh + 3)],
  0x1c: ENGINE_SIGNALS[0x1c],
  0x30: ENGINE_SIGNALS[0x30],
  0x31: ENGINE_SIGNALS[0x31],
  0x42: [VOLTAGE, state => getBatteryVoltage(state) - 0.2],
};
