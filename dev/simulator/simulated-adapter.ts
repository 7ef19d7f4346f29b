import type {
  TcpSocketFactory,
  Unsubscribe,
} from '../../services/device/device-services';
import {FakeBleManager} from '../stand-ins/fake-ble-manager';
import {createFakeTcpSocketFactory} from '../stand-ins/fake-tcp-socket';
import type {GattLayoutName} from '../stand-ins/gatt-layouts';
import {
  ResponseQueue,
  type AdapterLink,
  type LinkListeners,
  type LinkOpener,
} from './client-link';
import {
  getBanner,
  QUIRKS_BY_PROFILE,
  type AdapterQuirks,
  type ProfileName,
} from './elm327/adapter-profiles';
import {Elm327Chip} from './elm327/elm327-chip';
import {DEFAULT_LINK_TIMING, type LinkTiming} from './elm327/link-timing';
import type {EcuCodes} from './vehicle/fault-memory';
import type {ScenarioName} from './vehicle/scenarios';
import type {EcuName} from './vehicle/simulated-ecu';
import {
  SimulatedVehicle,
  type SentValue,
  type VehicleOptions,
} from './vehicle/simulated-vehicle';

export interface SimulatedAdapterOptions extends VehicleOptions {
  /** Default: `genuine`. */
  profile?: ProfileName;
  /** Added to the profile's quirks. */
  quirks?: AdapterQuirks;
  timing?: Partial<LinkTiming>;
  gattLayout?: GattLayoutName;
}

/**
 * An ELM327 plugged into a simulated car, reachable in-process as a Wi-Fi and as a BLE adapter.
 * It runs on `setTimeout` and `performance.now`, and holds no timer while idle.
 */
export class SimulatedAdapter {
  readonly createTcpSocket: TcpSocketFactory;
  readonly bleManager: FakeBleManager;
  readonly vehicle: SimulatedVehicle;
  /** The latest 2,000 commands, in upper case and without spaces. */
  readonly receivedCommands: string[];
  private readonly chip: Elm327Chip;
  private readonly quirks: AdapterQuirks;
  private readonly timing: LinkTiming;
  private clientQueue: ResponseQueue | null = null;
  private unreachableUntilMs = -Infinity;
  private silentUntilMs = -Infinity;
  private nextResponseDelayMs = 0;

  constructor(options: SimulatedAdapterOptions = {}) {
    const {profile = 'genuine'} = options;
    this.quirks = {...QUIRKS_BY_PROFILE[profile], ...options.quirks};
    this.timing = {...DEFAULT_LINK_TIMING, ...options.timing};
    this.vehicle = new SimulatedVehicle(options);
    this.chip = new Elm327Chip(
      {
        vehicle: this.vehicle,
        banner: getBanner(profile),
        quirks: this.quirks,
        timing: this.timing,
      },
      (text, uartMs) => this.sendResponse(text, uartMs),
    );
    this.receivedCommands = this.chip.receivedCommands;
    const openLink: LinkOpener = listeners => this.openLink(listeners);
    this.createTcpSocket = createFakeTcpSocketFactory(
      openLink,
      this.timing.linkMs,
    );
    this.bleManager = new FakeBleManager(
      openLink,
      this.timing.linkMs,
      options.gattLayout,
    );
  }

  /**
   * The adapter serves one client and keeps its settings between clients.
   * A replaced client is not notified, because it stands for an app that was killed.
   */
  openLink(listeners: LinkListeners): AdapterLink | null {
    if (!this.isReachable()) {
      return null;
    }
    this.closeLink();
    const queue = new ResponseQueue(listeners, this.quirks);
    this.clientQueue = queue;
    return {
      write: text => {
        if (this.clientQueue === queue && !this.isSilent()) {
          this.chip.receiveText(text);
        }
      },
      close: () => {
        if (this.clientQueue === queue) {
          this.closeLink();
        }
      },
    };
  }

  hasClient(): boolean {
    return this.clientQueue !== null;
  }

  isReachable(): boolean {
    return performance.now() >= this.unreachableUntilMs;
  }

  onValueSent(listener: (sentValue: SentValue) => void): Unsubscribe {
    this.vehicle.events.on('valueSent', listener);
    return () => this.vehicle.events.off('valueSent', listener);
  }

  setScenario(scenario: ScenarioName): void {
    this.vehicle.setScenario(scenario);
  }

  setIgnition(isOn: boolean): void {
    this.vehicle.isIgnitionOn = isOn;
  }

  setCodes(codes: EcuCodes, ecuName: EcuName = 'engine'): void {
    this.vehicle.ecus[ecuName].faultMemory.setCodes(codes);
  }

  /** Replaces an engine PID's metric value with a function of the time since this call. */
  overrideSignal(pid: number, getValue: (elapsedMs: number) => number): void {
    const startMs = performance.now();
    this.vehicle.ecus.engine.overridesByPid.set(pid, () =>
      getValue(performance.now() - startMs),
    );
  }

  /** An unanswered PID stays in the support bitmaps. It returns NO DATA alone and is omitted among others. */
  setPidAnswered(pid: number, isAnswered: boolean): void {
    for (const {unansweredPids} of Object.values(this.vehicle.ecus)) {
      if (isAnswered) {
        unansweredPids.delete(pid);
      } else {
        unansweredPids.add(pid);
      }
    }
  }

  /** Disconnects the client and refuses connections for `durationMs`. */
  dropLink(durationMs = 0): void {
    const listeners = this.clientQueue?.listeners;
    this.unreachableUntilMs = performance.now() + durationMs;
    this.closeLink();
    listeners?.onDrop();
  }

  /** Loses all data in both directions for `durationMs`. Connections stay open and new ones succeed. */
  goSilent(durationMs = Infinity): void {
    this.silentUntilMs = performance.now() + durationMs;
    this.clientQueue?.discardResponses();
  }

  /** Ends a drop or a silence early. */
  restoreLink(): void {
    this.unreachableUntilMs = -Infinity;
    this.silentUntilMs = -Infinity;
  }

  /** The delay is in the link, so the chip accepts further commands and their responses follow the late one. */
  delayNextResponse(delayMs: number): void {
    this.nextResponseDelayMs = delayMs;
  }

  corruptNextResponse(): void {
    this.chip.damageNextResponse('corrupt');
  }

  truncateNextResponse(): void {
    this.chip.damageNextResponse('truncate');
  }

  /** Prints LV RESET, even if no command is in flight, and restores the default settings. */
  triggerLowVoltageReset(): void {
    this.chip.triggerLowVoltageReset();
  }

  private isSilent(): boolean {
    return performance.now() < this.silentUntilMs;
  }

  private sendResponse(text: string, uartMs: number): void {
    if (!this.isSilent()) {
      this.clientQueue?.addResponse(
        text,
        this.timing.linkMs + uartMs + this.nextResponseDelayMs,
      );
      this.nextResponseDelayMs = 0;
    }
  }

  private closeLink(): void {
    this.chip.abortCommand();
    this.clientQueue?.discardResponses();
    this.clientQueue = null;
  }
}
