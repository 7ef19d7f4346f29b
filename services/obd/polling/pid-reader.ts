import partition from 'lodash-es/partition';
import {getPidDef} from '../../../models/pid-catalogue';
import {decodePidValue} from '../../../models/pid-encoding';
import {ObdError} from '../../transport/obd-error';
import type {DiscoveredEcu} from '../discovery/ecu-discovery';
import type {Elm327Client} from '../elm327-client';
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

export interface PidReading {
  pid: number;
  /** Metric. Null if the ECU marks the signal as unsupported or unavailable. */
  value: number | null;
  /** On the `performance.now` clock. */
  receivedAtMs: number;
}

/** A requested PID that is in neither list was lost to a corrupt or late response. */
export interface ReadResult {
  readings: PidReading[];
  noDataPids: number[];
}

/**
 * Reads service 01 PIDs from one ECU as fast as the adapter allows. Whatever an optimised request
 * leaves out is requested again without that optimisation, which both fills the cycle and probes the adapter.
 */
export class PidReader {
  private readonly multiPidProbe: OptimizationProbe;
  private readonly singlePidCountProbe = new OptimizationProbe(true);
  private readonly multiPidCountProbe = new OptimizationProbe(true);
  private readonly frameCountByRequestKey = new Map<string, number>();
  private readonly learnedByteCountByPid = new Map<number, number>();

  constructor(
    private readonly client: Elm327Client,
    readonly ecu: DiscoveredEcu,
  ) {
    this.multiPidProbe = new OptimizationProbe(isCanFormat(client.frameFormat));
  }

  /** Divides a poll cycle into the arguments for `readPids`. */
  planRequests(pids: number[]): number[][] {
    const [packablePids, otherPids] = partition(
      pids,
      pid => this.multiPidProbe.isEnabled && this.isByteCountKnown(pid),
    );
    return [
      ...packRequests(packablePids, pid => this.getByteCount(pid)),
      ...otherPids.map(pid => [pid]),
    ];
  }

  /** Rejects with `ignitionOff` if the ECU answers nothing at all. */
  async readPids(pids: number[]): Promise<ReadResult> {
    const result = await this.readWithFrameCount(pids);
    if (
      result.noDataPids.length === pids.length &&
      !(await this.isEcuResponding())
    ) {
      throw new ObdError('ignitionOff', {header: this.ecu.header});
    }
    return pids.length === 1
      ? result
      : this.readOmittedPids(pids, result.readings);
  }

  async isEcuResponding(): Promise<boolean> {
    const response = await this.client.sendRequestWithRetries([0x01, 0x00]);
    return getPayloads(response, this.ecu.responseHeader).length > 0;
  }

  private async readOmittedPids(
    pids: number[],
    packedReadings: PidReading[],
  ): Promise<ReadResult> {
    const omittedPids = pids.filter(
      pid => !packedReadings.some(reading => reading.pid === pid),
    );
    const result: ReadResult = {readings: [...packedReadings], noDataPids: []};
    for (const pid of omittedPids) {
      const {readings, noDataPids} = await this.readPids([pid]);
      result.readings.push(...readings);
      result.noDataPids.push(...noDataPids);
    }
    if (omittedPids.length === 0) {
      this.multiPidProbe.recordSuccess(pids.join());
    } else if (result.readings.length > packedReadings.length) {
      this.multiPidProbe.recordFailure(pids.join());
    }
    return result;
  }

  private async readWithFrameCount(pids: number[]): Promise<ReadResult> {
    const requestKey = pids.join();
    const probe =
      pids.length === 1 ? this.singlePidCountProbe : this.multiPidCountProbe;
    const frameCount = this.frameCountByRequestKey.get(requestKey);
    if (!probe.isEnabled || frameCount === undefined) {
      return this.sendRequest(pids);
    }
    const countedResult = await this.sendRequest(pids, frameCount);
    if (countedResult.readings.length === pids.length) {
      probe.recordSuccess(requestKey);
      return countedResult;
    }
    const result = await this.sendRequest(pids);
    if (result.readings.length > countedResult.readings.length) {
      probe.recordFailure(requestKey);
    }
    return result;
  }

  private async sendRequest(
    pids: number[],
    frameCount?: number,
  ): Promise<ReadResult> {
    const sentAtMs = performance.now();
    const response = await this.client.sendRequest([0x01, ...pids], frameCount);
    const receivedAtMs = performance.now();
    if (receivedAtMs - sentAtMs > MAX_ROUND_TRIP_MS) {
      return {readings: [], noDataPids: []};
    }

    this.learnByteCount(pids[0], response);
    const byteCountByPid = new Map(
      pids.map(pid => [pid, this.getByteCount(pid)]),
    );
    const dataByPid = extractPidData(
      response,
      this.ecu.responseHeader,
      byteCountByPid,
    );
    if (
      dataByPid.size === pids.length &&
      response.frameCount <= MAX_FRAME_COUNT
    ) {
      this.frameCountByRequestKey.set(pids.join(), response.frameCount);
    }
    return {
      readings: [...dataByPid].map(([pid, data]) => ({
        pid,
        value: decodePidValue(getPidDef(pid), data, this.ecu.fullScaleValues),
        receivedAtMs,
      })),
      noDataPids: isResponseCorrupt(response)
        ? []
        : pids.filter(pid => !dataByPid.has(pid)),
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
