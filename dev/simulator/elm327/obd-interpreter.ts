import {MAX_FRAME_PAYLOAD_LENGTH, type Frame} from '../vehicle/bus-protocols';
import type {EcuName} from '../vehicle/simulated-ecu';
import {
  createImmediateResult,
  type AdapterHardware,
  type AdapterSettings,
} from './at-interpreter';
import {
  formatDamagedFrames,
  formatFrames,
  type ResponseDamage,
} from './frame-text';
import type {CommandResult} from './link-timing';

const FUNCTIONAL_HEADER_PATTERN = /(7DF|33F1|6AF1)$/;
const UNREQUESTED_FRAME_INTERVAL = 3;
/** One more than a request can hold, so that one of them is always unrequested. */
const UNREQUESTED_PIDS = [0x05, 0x0d, 0x0c, 0x04, 0x0b, 0x0f, 0x11];
/** Only the K-line is initialised, and its fast initialisation (protocol 5) prints no dots. */
const BUS_INIT_TEXT_BY_PROTOCOL: Record<number, string | undefined> = {
  3: 'BUS INIT: ...',
  4: 'BUS INIT: ...',
  5: 'BUS INIT: ',
};

interface ObdRequest {
  bytes: number[];
  /** The number of frames, over all ECUs, after which the adapter stops listening. */
  responseCount: number | undefined;
}

function parseRequest(command: string): ObdRequest | null {
  const bytes = (command.match(/../g) ?? []).map(pair => parseInt(pair, 16));
  if (
    !/^[\dA-F]{2,}$/.test(command) ||
    bytes.length > MAX_FRAME_PAYLOAD_LENGTH
  ) {
    return null;
  }
  const countDigit = command.slice(2 * bytes.length);
  return {bytes, responseCount: parseInt(countDigit, 16) || undefined};
}

function isMultiPidRequest(bytes: number[]): boolean {
  return bytes[0] === 0x01 && bytes.length > 2;
}

function getBusErrorLine(protocolNumber: number): string {
  const busInitText = BUS_INIT_TEXT_BY_PROTOCOL[protocolNumber];
  if (busInitText) {
    return `${busInitText}ERROR`;
  }
  return protocolNumber <= 2 ? 'NO DATA' : 'CAN ERROR';
}

/** Puts hex commands on the vehicle's bus, which it opens first if necessary. */
export class ObdInterpreter {
  /** Applies to the next response that has frames. */
  pendingDamage: ResponseDamage | null = null;
  private liveResponseCount = 0;

  constructor(
    private readonly hardware: AdapterHardware,
    private readonly settings: AdapterSettings,
  ) {}

  runCommand(command: string): CommandResult {
    const request = parseRequest(command);
    if (!request) {
      return createImmediateResult('?');
    }
    const errorLine = this.findQuirkError(request);
    if (errorLine) {
      return createImmediateResult(errorLine);
    }
    return this.settings.isBusOpen
      ? this.sendRequest(request, this.settings.requestHeader)
      : this.openBus(request);
  }

  private findQuirkError({
    bytes,
    responseCount,
  }: ObdRequest): string | undefined {
    const {countError, multiPidError, multiPidWithCountError} =
      this.hardware.quirks;
    if (!isMultiPidRequest(bytes)) {
      return responseCount ? countError : undefined;
    }
    return responseCount
      ? (countError ?? multiPidError ?? multiPidWithCountError)
      : multiPidError;
  }

  private openBus(request: ObdRequest): CommandResult {
    const {vehicle} = this.hardware;
    const {protocolNumber, isAutomatic, requestHeader, timeoutMs} =
      this.settings;
    if (!vehicle.isIgnitionOn || protocolNumber !== vehicle.protocolNumber) {
      return isAutomatic
        ? this.searchProtocols(request)
        : {lines: [getBusErrorLine(protocolNumber)], busyMs: timeoutMs};
    }
    this.settings.isBusOpen = true;
    const {lines, busyMs} = this.sendRequest(request, requestHeader);
    const busInitText = BUS_INIT_TEXT_BY_PROTOCOL[protocolNumber];
    return {
      lines: busInitText ? [`${busInitText}OK`, ...lines] : lines,
      busyMs,
    };
  }

  private searchProtocols(request: ObdRequest): CommandResult {
    const {vehicle, timing} = this.hardware;
    if (!vehicle.isIgnitionOn) {
      return {
        lines: ['SEARCHING...', 'UNABLE TO CONNECT'],
        busyMs: timing.protocolSearchMs,
      };
    }
    this.settings.protocolNumber = vehicle.protocolNumber;
    this.settings.isBusOpen = true;
    // A search uses each protocol's functional header, whatever ATSH has set.
    const {lines, busyMs} = this.sendRequest(request, null);
    return {
      lines: ['SEARCHING...', ...lines],
      busyMs: timing.protocolSearchMs + busyMs,
    };
  }

  private sendRequest(
    {bytes, responseCount}: ObdRequest,
    header: string | null,
  ): CommandResult {
    const {ecuMs, adaptiveWaitMs} = this.hardware.timing;
    const {hasAdaptiveTiming, timeoutMs} = this.settings;
    const frames = this.collectFrames(bytes, header).slice(0, responseCount);
    if (frames.length === 0) {
      return {lines: ['NO DATA'], busyMs: timeoutMs};
    }
    const waitMs = hasAdaptiveTiming
      ? Math.min(adaptiveWaitMs, timeoutMs)
      : timeoutMs;
    return {
      lines: this.formatResponse([
        ...this.collectUnrequestedFrames(bytes),
        ...frames,
      ]),
      busyMs: frames.length === responseCount ? ecuMs : ecuMs + waitMs,
    };
  }

  private collectFrames(bytes: number[], header: string | null): Frame[] {
    const {vehicle, quirks} = this.hardware;
    const isPhysical =
      header !== null && !FUNCTIONAL_HEADER_PATTERN.test(header);
    if (isPhysical && quirks.dropsPhysicalRequests) {
      return [];
    }
    const request =
      quirks.returnsFirstPidOnly && isMultiPidRequest(bytes)
        ? bytes.slice(0, 2)
        : bytes;
    const ecuNames: EcuName[] = quirks.isTransmissionFirst
      ? ['transmission', 'engine']
      : ['engine', 'transmission'];
    return ecuNames.flatMap(ecuName =>
      vehicle.sendRequest(ecuName, header, request),
    );
  }

  private collectUnrequestedFrames([service, ...pids]: number[]): Frame[] {
    const {vehicle, quirks} = this.hardware;
    if (!quirks.addsUnrequestedFrames || service !== 0x01) {
      return [];
    }
    this.liveResponseCount++;
    const [otherPid] = UNREQUESTED_PIDS.filter(pid => !pids.includes(pid));
    return this.liveResponseCount % UNREQUESTED_FRAME_INTERVAL === 0
      ? vehicle.sendRequest('engine', null, [service, otherPid])
      : [];
  }

  private formatResponse(frames: Frame[]): string[] {
    const damage = this.pendingDamage;
    this.pendingDamage = null;
    return damage
      ? formatDamagedFrames(frames, this.settings, damage)
      : formatFrames(frames, this.settings);
  }
}
