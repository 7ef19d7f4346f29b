import chunk from 'lodash-es/chunk';
import {encodeBigEndian} from './signal-encoding';

const LEGACY_CODE_COUNT_PER_MESSAGE = 3;
const MIL_BIT = 0x80;
/** Misfire, fuel system and components. */
const CONTINUOUS_MONITOR_BITS = 0x07;

export interface EcuCodes {
  stored?: string[];
  pending?: string[];
  permanent?: string[];
  /** The stored and pending codes that come back straight after clearing. */
  recurring?: string[];
}

export type CodeCategory = 'stored' | 'pending' | 'permanent';

/** Encodes a code such as "P0301". No code is two zero bytes. */
export function encodeDtc(code = 'P0000'): number[] {
  const systemBits = 'PCBU'.indexOf(code[0]) << 14;
  return encodeBigEndian(systemBits | parseInt(code.slice(1), 16), 2);
}

/** One ECU's trouble codes and readiness monitors. */
export class FaultMemory {
  private areMonitorsComplete = true;

  /** `monitorBits` is byte C of PID 01: the supported non-continuous monitors. */
  constructor(
    private readonly monitorBits: number,
    private codes: EcuCodes = {},
  ) {}

  getCodes(category: CodeCategory): string[] {
    return this.codes[category] ?? [];
  }

  setCodes(codes: EcuCodes): void {
    this.codes = codes;
    this.areMonitorsComplete = true;
  }

  clearCodes(): void {
    const {recurring = []} = this.codes;
    const isRecurring = (code: string): boolean => recurring.includes(code);
    this.codes = {
      ...this.codes,
      stored: this.getCodes('stored').filter(isRecurring),
      pending: this.getCodes('pending').filter(isRecurring),
    };
    this.areMonitorsComplete = false;
  }

  /** Returns the data of PID 01. */
  encodeMonitorStatus(): number[] {
    const storedCount = this.getCodes('stored').length;
    const incompleteMask = this.areMonitorsComplete ? 0 : 0xff;
    return [
      storedCount > 0 ? MIL_BIT | storedCount : 0,
      CONTINUOUS_MONITOR_BITS |
        ((CONTINUOUS_MONITOR_BITS << 4) & incompleteMask),
      this.monitorBits,
      this.monitorBits & incompleteMask,
    ];
  }

  /** CAN sends one message with a count. Other protocols send three codes per message, zero-padded. */
  encodeCodeMessages(category: CodeCategory, isCan: boolean): number[][] {
    const codes = this.getCodes(category);
    if (isCan) {
      return [[codes.length, ...codes.flatMap(code => encodeDtc(code))]];
    }
    const codeGroups =
      codes.length > 0 ? chunk(codes, LEGACY_CODE_COUNT_PER_MESSAGE) : [[]];
    return codeGroups.map(([first, second, third]) =>
      [first, second, third].flatMap(code => encodeDtc(code)),
    );
  }
}
