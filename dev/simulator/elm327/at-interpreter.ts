import {getBatteryVoltage} from '../vehicle/signals';
import type {SimulatedVehicle} from '../vehicle/simulated-vehicle';
import type {AdapterQuirks} from './adapter-profiles';
import type {CommandResult, LinkTiming} from './link-timing';

const DEFAULT_TIMEOUT_MS = 200;
const TIMEOUT_UNIT_MS = 4;

export interface AdapterHardware {
  vehicle: SimulatedVehicle;
  banner: string;
  quirks: AdapterQuirks;
  timing: LinkTiming;
}

interface ProtocolSelection {
  /** 0 until an automatic search finds a protocol. */
  protocolNumber: number;
  isAutomatic: boolean;
}

export interface AdapterSettings extends ProtocolSelection {
  hasEcho: boolean;
  hasLinefeeds: boolean;
  hasSpaces: boolean;
  hasHeaders: boolean;
  hasAdaptiveTiming: boolean;
  timeoutMs: number;
  /** Null for the protocol's functional header. */
  requestHeader: string | null;
  isBusOpen: boolean;
}

/** A handler that returns nothing answers OK. */
type AtCommand = [
  pattern: RegExp,
  handle: (argument: string) => CommandResult | void,
];

function createDefaultSettings(protocol: ProtocolSelection): AdapterSettings {
  return {
    ...protocol,
    hasEcho: true,
    hasLinefeeds: true,
    hasSpaces: true,
    hasHeaders: false,
    hasAdaptiveTiming: true,
    timeoutMs: DEFAULT_TIMEOUT_MS,
    requestHeader: null,
    isBusOpen: false,
  };
}

/** Parses "6", "A6" (try 6, then search) or "0" (search). */
function parseProtocolSelection(argument: string): ProtocolSelection {
  const protocolNumber = parseInt(argument.slice(-1), 16);
  return {
    protocolNumber,
    isAutomatic: protocolNumber === 0 || argument.length > 1,
  };
}

export function createImmediateResult(line: string): CommandResult {
  return {lines: [line], busyMs: 0};
}

/** Runs AT commands and holds the settings that they change. */
export class AtInterpreter {
  /** `ATSP` writes this to EEPROM, so it survives a reset. */
  private savedProtocol: ProtocolSelection = {
    protocolNumber: 0,
    isAutomatic: true,
  };
  readonly settings = createDefaultSettings(this.savedProtocol);

  private readonly commands: AtCommand[] = [
    [/^Z$/, () => this.restartChip(this.hardware.timing.resetMs)],
    [/^WS$/, () => this.restartChip(0)],
    [/^D$/, () => this.restoreDefaults()],
    [/^I$/, () => createImmediateResult(this.hardware.banner)],
    [/^RV$/, () => this.readVoltage()],
    [/^DPN$/, () => this.describeProtocol()],
    [/^E([01])$/, flag => this.updateSettings({hasEcho: this.isKeptOn(flag)})],
    [
      /^S([01])$/,
      flag => this.updateSettings({hasSpaces: this.isKeptOn(flag)}),
    ],
    [/^L([01])$/, flag => this.updateSettings({hasLinefeeds: flag === '1'})],
    [/^H([01])$/, flag => this.updateSettings({hasHeaders: flag === '1'})],
    [
      /^AT([012])$/,
      mode => this.updateSettings({hasAdaptiveTiming: mode !== '0'}),
    ],
    [/^ST([\dA-F]{2})$/, digits => this.setResponseTimeout(digits)],
    [
      /^SH([\dA-F]{3}|[\dA-F]{6}|[\dA-F]{8})$/,
      header => this.setRequestHeader(header),
    ],
    [/^SP(A?[\dA-C])$/, argument => this.saveProtocol(argument)],
    [/^TP(A?[\dA-C])$/, argument => this.tryProtocol(argument)],
    [/^PC$/, () => this.updateSettings({isBusOpen: false})],
  ];

  constructor(private readonly hardware: AdapterHardware) {}

  /** `command` is upper case, without spaces and without its AT prefix. */
  runCommand(command: string): CommandResult {
    for (const [pattern, handle] of this.commands) {
      const match = pattern.exec(command);
      if (match) {
        return handle(match[1]) ?? createImmediateResult('OK');
      }
    }
    return createImmediateResult('?');
  }

  restoreDefaults(): void {
    this.updateSettings(createDefaultSettings(this.savedProtocol));
  }

  private updateSettings(changes: Partial<AdapterSettings>): void {
    Object.assign(this.settings, changes);
  }

  private isKeptOn(flag: string): boolean {
    return flag === '1' || Boolean(this.hardware.quirks.keepsEchoAndSpaces);
  }

  private restartChip(busyMs: number): CommandResult {
    this.restoreDefaults();
    return {lines: ['', '', this.hardware.banner], busyMs};
  }

  private readVoltage(): CommandResult {
    const voltage = getBatteryVoltage(this.hardware.vehicle.getDriveState());
    return createImmediateResult(`${voltage.toFixed(1)}V`);
  }

  private describeProtocol(): CommandResult {
    const {isAutomatic, protocolNumber} = this.settings;
    const digit = protocolNumber.toString(16).toUpperCase();
    return createImmediateResult(isAutomatic ? `A${digit}` : digit);
  }

  private setResponseTimeout(digits: string): void {
    this.settings.timeoutMs =
      parseInt(digits, 16) * TIMEOUT_UNIT_MS || DEFAULT_TIMEOUT_MS;
  }

  private setRequestHeader(header: string): void {
    if (!this.hardware.quirks.ignoresHeader) {
      this.settings.requestHeader = header;
    }
  }

  private saveProtocol(argument: string): void {
    this.savedProtocol = parseProtocolSelection(argument);
    this.tryProtocol(argument);
  }

  private tryProtocol(argument: string): void {
    this.updateSettings({
      ...parseProtocolSelection(argument),
      isBusOpen: false,
    });
  }
}
