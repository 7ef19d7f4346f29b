import chunk from 'lodash-es/chunk';
import type {DriveState} from './drive-model';
import {encodeDtc, type FaultMemory} from './fault-memory';
import {getScenarioState} from './scenarios';
import {
  encodeSignal,
  encodeSupportBitmap,
  type FullScaleValues,
} from './signal-encoding';
import type {SignalsByPid} from './signals';
import {
  encodeVehicleInformation,
  type EcuIdentity,
} from './vehicle-information';

const POSITIVE_RESPONSE_OFFSET = 0x40;
const CLEAR_REFUSAL = [0x7f, 0x04, 0x22];
const FREEZE_FRAME_DTC_PID = 0x02;
/** The moment of the `pulls` scenario that a freeze frame holds: peak boost in third gear. */
const FREEZE_FRAME_TIME_MS = 6800;

export type EcuName = 'engine' | 'transmission';

interface EcuOptions {
  identity: EcuIdentity;
  signals: SignalsByPid;
  supportedPids: number[];
  fullScaleValues: FullScaleValues;
  faultMemory: FaultMemory;
  isCan: boolean;
  refusesClearWhileRunning: boolean;
  onValueSent(pid: number, value: number): void;
}

function isBitmapPid(pid: number): boolean {
  return pid % 0x20 === 0;
}

/** Joins the answered parts of a request into one message. An ECU with no answer stays silent. */
function joinParts(parts: number[][]): number[][] {
  const message = parts.flat();
  return message.length > 0 ? [message] : [];
}

/** Answers OBD-II requests with message payloads. It knows nothing of frames or the adapter. */
export class SimulatedEcu {
  /** PIDs that the support bitmaps list but that get no answer. */
  readonly unansweredPids = new Set<number>();
  readonly overridesByPid = new Map<number, () => number>();
  readonly faultMemory: FaultMemory;

  constructor(private readonly options: EcuOptions) {
    this.faultMemory = options.faultMemory;
  }

  answerRequest(
    [service, ...parameters]: number[],
    state: DriveState,
  ): number[][] {
    if (
      service === 0x04 &&
      this.options.refusesClearWhileRunning &&
      state.rpm > 0
    ) {
      return [CLEAR_REFUSAL];
    }
    return this.runService(service, parameters, state).map(message => [
      service + POSITIVE_RESPONSE_OFFSET,
      ...message,
    ]);
  }

  private runService(
    service: number,
    parameters: number[],
    state: DriveState,
  ): number[][] {
    const {identity, isCan} = this.options;
    switch (service) {
      case 0x01:
        return joinParts(parameters.map(pid => this.answerLivePid(pid, state)));
      case 0x02:
        return joinParts(
          chunk(parameters, 2).map(([pid, frameNumber]) =>
            this.answerFreezeFramePid(pid, frameNumber),
          ),
        );
      case 0x03:
        return this.faultMemory.encodeCodeMessages('stored', isCan);
      case 0x04:
        this.faultMemory.clearCodes();
        return [[]];
      case 0x07:
        return this.faultMemory.encodeCodeMessages('pending', isCan);
      case 0x09:
        return encodeVehicleInformation(identity, parameters[0], isCan);
      case 0x0a:
        return this.faultMemory.encodeCodeMessages('permanent', isCan);
      default:
        return [];
    }
  }

  private answerLivePid(pid: number, state: DriveState): number[] {
    const data = this.unansweredPids.has(pid)
      ? null
      : this.readLiveData(pid, state);
    return data ? [pid, ...data] : [];
  }

  private answerFreezeFramePid(pid: number, frameNumber: number): number[] {
    const data = frameNumber === 0 ? this.readFreezeFrameData(pid) : null;
    return data ? [pid, frameNumber, ...data] : [];
  }

  private readLiveData(pid: number, state: DriveState): number[] | null {
    const {supportedPids, fullScaleValues} = this.options;
    const {lambda = 0, manifoldPressure = 0, massAirFlow = 0} = fullScaleValues;
    if (isBitmapPid(pid)) {
      return encodeSupportBitmap(supportedPids, pid);
    }
    if (!supportedPids.includes(pid)) {
      return null;
    }
    switch (pid) {
      case 0x01:
        return this.faultMemory.encodeMonitorStatus();
      case 0x4f:
        return [lambda, 0, 0, manifoldPressure / 10];
      case 0x50:
        return [massAirFlow / 10, 0, 0, 0];
      default:
        return this.readSignal(pid, state);
    }
  }

  private readSignal(pid: number, state: DriveState): number[] | null {
    const {signals, fullScaleValues, onValueSent} = this.options;
    if (!signals[pid]) {
      return null;
    }
    const [encoding, getValue] = signals[pid];
    const value = this.overridesByPid.get(pid)?.() ?? getValue(state);
    const {data, quantizedValue} = encodeSignal(
      encoding,
      value,
      fullScaleValues,
    );
    onValueSent(pid, quantizedValue);
    return data;
  }

  private readFreezeFrameData(pid: number): number[] | null {
    const {signals, supportedPids, fullScaleValues} = this.options;
    const [code] = this.faultMemory.getCodes('stored');
    const storedPids = code ? supportedPids.filter(id => signals[id]) : [];
    if (isBitmapPid(pid)) {
      return encodeSupportBitmap([FREEZE_FRAME_DTC_PID, ...storedPids], pid);
    }
    if (pid === FREEZE_FRAME_DTC_PID) {
      return encodeDtc(code);
    }
    if (!storedPids.includes(pid)) {
      return null;
    }
    const [encoding, getValue] = signals[pid];
    const value = getValue(getScenarioState('pulls', FREEZE_FRAME_TIME_MS));
    return encodeSignal(encoding, value, fullScaleValues).data;
  }
}
