import chunk from 'lodash-es/chunk';
import partition from 'lodash-es/partition';
import {getPidDef} from '../../../models/pid-catalogue';
import {decodePidValue} from '../../../models/pid-encoding';
import {ObdError} from '../../transport/obd-error';
import type {DiscoveredEcu} from '../discovery/ecu-discovery';
import {MAX_ATTEMPT_COUNT, type Elm327Client} from '../elm327-client';
import {isCanFormat} from '../response/frame-formats';
import {
  getPayloads,
  isResponseCorrupt,
  type ObdResponse,
} from '../response/obd-response';
import {OptimizationProbe} from './optimization-probe';
import {extractPidData} from './pid-data';
import {packRequests} from './request-packing';

/** Fuel trims have a second byte on an engine with banks 3 and 4. */
const VARIABLE_LENGTH_PIDS = [0x06, 0x07, 0x08, 0x09, 0x55, 0x56, 0x57, 0x58];
const MAX_FRAME_COUNT = 0xf;
/** After a longer round trip, the time at which the ECU measured the value is unknown. */
const MAX_ROUND_TRIP_MS = 2000;
/** Halving a request by mistake costs little, but losing its frame count halves its rate. */
const MULTI_PID_TRIAL_COUNT = 1;
const FRAME_COUNT_TRIAL_COUNT = 2;

export interface PidReading {
  pid: number;
  /** Metric. Null if the ECU marks the signal as unsupported or unavailable. */
  value: number | null;
  /** On the `performance.now` clock. */
  receivedAtMs: number;
}

export interface ReadResult {
  readings: PidReading[];
  /** The PIDs for which the ECU sent nothing usable, although it answers 0100. */
  noDataPids: number[];
}

interface RequestResult {
  /** One for each requested PID, or none. */
  readings: PidReading[];
  isCorruptOrLate: boolean;
}

/**
 * Reads service 01 PIDs from one ECU as fast as the adapter allows. An optimised request that fails
 * is repeated without that optimisation, which both fills the cycle and probes the adapter.
 */
export class PidReader {
  private readonly multiPidProbe = new OptimizationProbe(MULTI_PID_TRIAL_COUNT);
  private readonly frameCountProbe = new OptimizationProbe(
    FRAME_COUNT_TRIAL_COUNT,
  );
  private readonly frameCountByRequestKey = new Map<string, number>();
  private readonly learnedByteCountByPid = new Map<number, number>();

  constructor(
    private readonly client: Elm327Client,
    readonly ecu: DiscoveredEcu,
  ) {}

  /** Divides a poll cycle into the arguments for `readPids`. */
  planRequests(pids: number[]): number[][] {
    const [packablePids, otherPids] = partition(
      pids,
      pid => isCanFormat(this.client.frameFormat) && this.isByteCountKnown(pid),
    );
    return [
      ...packRequests(packablePids, pid => this.getByteCount(pid)),
      ...otherPids.map(pid => [pid]),
    ].flatMap(requestPids => this.splitFailingRequest(requestPids));
  }

  /** Rejects with `ignitionOff` if the ECU answers nothing at all. */
  async readPids(pids: number[]): Promise<ReadResult> {
    if (pids.length === 1) {
      return this.readEachPid(pids);
    }
    const {readings} = await this.readWithFrameCount(pids);
    if (readings.length > 0) {
      this.multiPidProbe.recordSuccess(pids);
      return {readings, noDataPids: []};
    }
    const result = await this.readEachPid(pids);
    if (result.noDataPids.length === 0) {
      this.multiPidProbe.recordFailure(pids);
    }
    return result;
  }

  async isEcuResponding(): Promise<boolean> {
    const response = await this.client.sendRequestWithRetries([0x01, 0x00]);
    return getPayloads(response, this.ecu.responseHeader).length > 0;
  }

  private splitFailingRequest(pids: number[]): number[][] {
    return this.multiPidProbe.isEnabled(pids)
      ? [pids]
      : chunk(pids, Math.ceil(pids.length / 2)).flatMap(half =>
          this.splitFailingRequest(half),
        );
  }

  private async readEachPid(pids: number[]): Promise<ReadResult> {
    const result: ReadResult = {readings: [], noDataPids: []};
    for (const pid of pids) {
      const reading = await this.readWithRetries(pid);
      if (reading) {
        result.readings.push(reading);
      } else if (await this.isEcuResponding()) {
        result.noDataPids.push(pid);
      } else {
        throw new ObdError('ignitionOff', {header: this.ecu.header});
      }
    }
    return result;
  }

  private async readWithRetries(pid: number): Promise<PidReading | undefined> {
    for (
      let attemptCount = 0;
      attemptCount < MAX_ATTEMPT_COUNT;
      attemptCount++
    ) {
      const {readings, isCorruptOrLate} = await this.readWithFrameCount([pid]);
      if (readings.length > 0 || !isCorruptOrLate) {
        return readings[0];
      }
    }
    return undefined;
  }

  private async readWithFrameCount(pids: number[]): Promise<RequestResult> {
    const frameCount = this.frameCountByRequestKey.get(pids.join());
    if (frameCount === undefined || !this.frameCountProbe.isEnabled(pids)) {
      return this.sendRequest(pids);
    }
    const countedResult = await this.sendRequest(pids, frameCount);
    if (countedResult.readings.length > 0) {
      this.frameCountProbe.recordSuccess(pids);
      return countedResult;
    }
    const result = await this.sendRequest(pids);
    if (result.readings.length > 0) {
      this.frameCountProbe.recordFailure(pids);
    }
    return result;
  }

  private async sendRequest(
    pids: number[],
    frameCount?: number,
  ): Promise<RequestResult> {
    const sentAtMs = performance.now();
    const response = await this.client.sendRequest([0x01, ...pids], frameCount);
    const receivedAtMs = performance.now();
    if (receivedAtMs - sentAtMs > MAX_ROUND_TRIP_MS) {
      return {readings: [], isCorruptOrLate: true};
    }

    this.learnByteCount(pids[0], response);
    const dataByPid = extractPidData(
      response,
      this.ecu.responseHeader,
      new Map(pids.map(pid => [pid, this.getByteCount(pid)])),
    );
    // A PID that seems omitted may have been read as the data of a short PID before it.
    if (dataByPid.size < pids.length) {
      return {readings: [], isCorruptOrLate: isResponseCorrupt(response)};
    }
    if (response.frameCount <= MAX_FRAME_COUNT) {
      this.frameCountByRequestKey.set(pids.join(), response.frameCount);
    }
    return {
      readings: [...dataByPid].map(([pid, data]) => ({
        pid,
        value: decodePidValue(getPidDef(pid), data, this.ecu.fullScaleValues),
        receivedAtMs,
      })),
      isCorruptOrLate: false,
    };
  }

  /** A PID of unknown length is requested alone, so its payload is `41 pid data`. */
  private learnByteCount(pid: number, response: ObdResponse): void {
    const [payload] = this.isByteCountKnown(pid)
      ? []
      : getPayloads(response, this.ecu.responseHeader);
    if (payload) {
      this.learnedByteCountByPid.set(pid, payload.length === 4 ? 2 : 1);
    }
  }

  private isByteCountKnown(pid: number): boolean {
    return (
      !VARIABLE_LENGTH_PIDS.includes(pid) || this.learnedByteCountByPid.has(pid)
    );
  }

  private getByteCount(pid: number): number {
    return this.learnedByteCountByPid.get(pid) ?? getPidDef(pid).byteCount;
  }
}
