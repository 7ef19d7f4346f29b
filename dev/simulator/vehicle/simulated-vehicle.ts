import mitt from 'mitt';
import {
  BUS_PROTOCOLS,
  type BusProtocol,
  type Frame,
  type ProtocolNumber,
} from './bus-protocols';
import type {DriveState} from './drive-model';
import {FaultMemory, type EcuCodes} from './fault-memory';
import {getScenarioState, type ScenarioName} from './scenarios';
import type {FullScaleValues} from './signal-encoding';
import {
  ENGINE_SIGNALS,
  TRANSMISSION_SIGNALS,
  type SignalsByPid,
} from './signals';
import {SimulatedEcu, type EcuName} from './simulated-ecu';
import type {EcuIdentity} from './vehicle-information';

/** The VIN is fictitious, with a valid check digit. */
export const ENGINE_IDENTITY = {
  vin: 'WVWLF7AU4GW000001',
  calibrationId: '5G0906259 S2RB',
  cvn: '7C41E90B',
  name: 'ECM\0-EngineControl',
} satisfies EcuIdentity;

const TRANSMISSION_IDENTITY: EcuIdentity = {
  vin: null,
  calibrationId: '0D9300012 4521',
  cvn: '1F08A3D2',
  name: 'TCM\0-TransmisCtrl',
};

/** Catalyst, evaporative system, O2 sensor, O2 heater and EGR/VVT. */
const ENGINE_MONITOR_BITS = 0xe5;
/** Later PIDs can exceed the one frame that a message has outside CAN. */
const LAST_LEGACY_PID = 0x67;

export interface VehicleOptions {
  /** Default: 6, CAN 11-bit at 500 kbit/s. */
  protocol?: ProtocolNumber;
  /** Default: `pulls`. */
  scenario?: ScenarioName;
  isIgnitionOn?: boolean;
  /** Null for a vehicle that does not report its VIN. */
  vin?: string | null;
  /** The engine's PIDs, without the bitmap PIDs. One that has no signal is listed but never answered. */
  supportedPids?: number[];
  fullScaleValues?: FullScaleValues;
  engineCodes?: EcuCodes;
  transmissionCodes?: EcuCodes;
  hasTransmissionEcu?: boolean;
  /** The engine ECU answers service 04 with 7F 04 22 unless the scenario is `engine-off`. */
  refusesClearWhileRunning?: boolean;
}

/** A service 01 value that an ECU put on the bus. */
export interface SentValue {
  ecuName: EcuName;
  /** The response header: "7E8", "18DAF110" or, outside CAN, "10". */
  header: string;
  pid: number;
  /** Metric, quantised to the PID's step and not rounded further. */
  value: number;
}

export class SimulatedVehicle {
  readonly events = mitt<{valueSent: SentValue}>();
  readonly protocolNumber: ProtocolNumber;
  readonly protocol: BusProtocol;
  readonly ecus: Record<EcuName, SimulatedEcu>;
  isIgnitionOn: boolean;
  private readonly hasTransmissionEcu: boolean;
  private scenario: ScenarioName;
  private scenarioStartMs = performance.now();

  constructor(options: VehicleOptions) {
    const {vin = ENGINE_IDENTITY.vin} = options;
    this.protocolNumber = options.protocol ?? 6;
    this.protocol = BUS_PROTOCOLS[this.protocolNumber];
    this.scenario = options.scenario ?? 'pulls';
    this.isIgnitionOn = options.isIgnitionOn ?? true;
    this.hasTransmissionEcu = options.hasTransmissionEcu ?? true;
    this.ecus = {
      engine: new SimulatedEcu({
        identity: {...ENGINE_IDENTITY, vin},
        signals: ENGINE_SIGNALS,
        supportedPids: options.supportedPids ?? [
          0x01,
          0x4f,
          0x50,
          ...this.listPids(ENGINE_SIGNALS),
        ],
        fullScaleValues: options.fullScaleValues ?? {},
        faultMemory: new FaultMemory(ENGINE_MONITOR_BITS, options.engineCodes),
        isCan: this.protocol.isCan,
        refusesClearWhileRunning: options.refusesClearWhileRunning ?? false,
        onValueSent: (pid, value) => this.emitValue('engine', pid, value),
      }),
      transmission: new SimulatedEcu({
        identity: TRANSMISSION_IDENTITY,
        signals: TRANSMISSION_SIGNALS,
        supportedPids: [0x01, ...this.listPids(TRANSMISSION_SIGNALS)],
        fullScaleValues: {},
        faultMemory: new FaultMemory(0, options.transmissionCodes),
        isCan: this.protocol.isCan,
        refusesClearWhileRunning: false,
        onValueSent: (pid, value) => this.emitValue('transmission', pid, value),
      }),
    };
  }

  getScenario(): ScenarioName {
    return this.scenario;
  }

  /** Starts `scenario` from its beginning. */
  setScenario(scenario: ScenarioName): void {
    this.scenario = scenario;
    this.scenarioStartMs = performance.now();
  }

  getDriveState(): DriveState {
    // Clearing Jest's fake timers moves the clock backwards.
    const elapsedMs = Math.max(0, performance.now() - this.scenarioStartMs);
    const scenario = this.isIgnitionOn ? this.scenario : 'engine-off';
    return getScenarioState(scenario, elapsedMs);
  }

  /** Returns one ECU's response frames. A null `requestHeader` is the protocol's functional header. */
  sendRequest(
    ecuName: EcuName,
    requestHeader: string | null,
    request: number[],
  ): Frame[] {
    const isPowered =
      this.isIgnitionOn && (ecuName === 'engine' || this.hasTransmissionEcu);
    const isAddressed =
      requestHeader === null ||
      this.protocol.getRequestHeaderPattern(ecuName).test(requestHeader);
    if (!isPowered || !isAddressed || !this.isValidLength(request)) {
      return [];
    }
    return this.ecus[ecuName]
      .answerRequest(request, this.getDriveState())
      .flatMap(message => this.protocol.buildFrames(ecuName, message));
  }

  /** Outside CAN a request names one PID, which service 02 follows with a frame number. */
  private isValidLength([service, ...parameters]: number[]): boolean {
    return (
      this.protocol.isCan || parameters.length <= (service === 0x02 ? 2 : 1)
    );
  }

  private listPids(signals: SignalsByPid): number[] {
    return Object.keys(signals)
      .map(Number)
      .filter(pid => this.protocol.isCan || pid <= LAST_LEGACY_PID);
  }

  private emitValue(ecuName: EcuName, pid: number, value: number): void {
    const header = this.protocol.getResponseHeader(ecuName);
    this.events.emit('valueSent', {ecuName, header, pid, value});
  }
}
