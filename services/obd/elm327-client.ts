import {formatHex, formatHexBytes} from '../../models/hex';
import {waitForDelay} from '../timing';
import {ObdError, type ObdErrorKind} from '../transport/obd-error';
import type {ObdTransport} from '../transport/obd-transport';
import {
  isBanner,
  parseAdapterText,
  type AdapterErrorKind,
  type AdapterText,
} from './response/adapter-text';
import {
  FRAME_FORMATS,
  PROTOCOLS,
  type FrameFormat,
} from './response/frame-formats';
import {NO_HEADER} from './response/messages';
import {
  isResponseCorrupt,
  parseObdResponse,
  type ObdResponse,
} from './response/obd-response';

/** Echo, linefeeds and spaces off; headers on. The parser copes with an adapter that rejects any of them. */
const SETUP_COMMANDS = ['ATE0', 'ATL0', 'ATS0', 'ATH1'];
const FIRST_REQUEST = '0100';
const PROTOCOL_SEARCH_TIMEOUT_MS = 30000;
const MAX_ATTEMPT_COUNT = 3;
/** The transport discards what arrives during this pause. */
const DRAIN_DELAY_MS = 250;

/** The errors after which the adapter must be initialised again. */
const FATAL_ERROR_KINDS: Partial<Record<AdapterErrorKind, ObdErrorKind>> = {
  'unable-to-connect': 'ignitionOff',
  'bus-init-error': 'ignitionOff',
  'can-error': 'ignitionOff',
  'bus-busy': 'adapterFault',
  'bus-error': 'adapterFault',
  'feedback-error': 'adapterFault',
  'internal-error': 'adapterFault',
  'adapter-reset': 'adapterFault',
  'low-power-alert': 'adapterFault',
};

/** The ELM327 command set on top of a transport. */
export class Elm327Client {
  /** 0 until the search has found a protocol, or if the adapter does not report it. */
  protocolNumber = 0;
  frameFormat = FRAME_FORMATS[0];
  private banner = '';
  private hasHeaders = false;

  constructor(private readonly transport: ObdTransport) {}

  /** Resets and configures the adapter, and resolves to its banner, such as "ELM327 v1.5". */
  async initializeAdapter(): Promise<string> {
    // Clones use many names, but every banner has a word that no frame or "OK" has.
    this.banner = await this.repeatUntilBanner(
      'ATZ',
      line => isBanner(line) || /OBD|STN|v\d/i.test(line),
    );
    for (const command of SETUP_COMMANDS) {
      await this.sendCommand(command);
    }
    // A known protocol is reused, because a search can outlast the reconnect window.
    await this.sendCommand(
      this.protocolNumber === 0
        ? 'ATSP0'
        : `ATTP${formatHex(this.protocolNumber, 1)}`,
    );
    return this.banner;
  }

  /** Sends the first request, which starts the bus, and resolves to every ECU's response to 0100. */
  async connectToVehicle(): Promise<ObdResponse> {
    const responseText = await this.transport.send(
      FIRST_REQUEST,
      PROTOCOL_SEARCH_TIMEOUT_MS,
    );
    if (this.protocolNumber === 0) {
      this.protocolNumber = parseProtocolNumber(
        await this.sendCommand('ATDPN'),
      );
      this.frameFormat =
        PROTOCOLS[this.protocolNumber]?.frameFormat ??
        inferFrameFormat(responseText);
    }
    let response = await this.checkResponse(FIRST_REQUEST, responseText);
    if (isResponseCorrupt(response)) {
      response = await this.sendRequestWithRetries([0x01, 0x00]);
    }
    if (response.messages.length === 0) {
      throw new ObdError('ignitionOff', {
        command: FIRST_REQUEST,
        response: responseText,
      });
    }
    this.hasHeaders = hasMessageWithHeader(response);
    return response;
  }

  /** Resolves to whether the adapter acknowledged `header`. */
  async setHeader(header: string): Promise<boolean> {
    const {lines} = await this.sendCommand(`ATSH${header}`);
    return lines.includes('OK');
  }

  /** With `frameCount`, the adapter returns after that many frames instead of waiting for further ECUs. */
  async sendRequest(
    request: number[],
    frameCount?: number,
  ): Promise<ObdResponse> {
    const command =
      formatHexBytes(request) + (frameCount ? formatHex(frameCount, 1) : '');
    return this.checkResponse(command, await this.transport.send(command));
  }

  /** Repeats `request` while its response is corrupt. The last response may still be. */
  async sendRequestWithRetries(request: number[]): Promise<ObdResponse> {
    let response = await this.sendRequest(request);
    for (
      let attemptCount = 1;
      attemptCount < MAX_ATTEMPT_COUNT && isResponseCorrupt(response);
      attemptCount++
    ) {
      response = await this.sendRequest(request);
    }
    return response;
  }

  private async sendCommand(command: string): Promise<AdapterText> {
    return parseAdapterText(command, await this.transport.send(command));
  }

  private async checkResponse(
    command: string,
    responseText: string,
  ): Promise<ObdResponse> {
    const response = parseObdResponse(command, responseText, this.frameFormat);
    // Missing headers reveal a reset between two commands. Such a message could be any ECU's.
    const hasLostHeaders =
      this.hasHeaders &&
      response.messages.some(({header}) => header === NO_HEADER);
    const errorKind = hasLostHeaders ? 'adapter-reset' : response.errorKind;
    const fatalErrorKind = errorKind && FATAL_ERROR_KINDS[errorKind];
    if (fatalErrorKind) {
      throw new ObdError(fatalErrorKind, {command, response: responseText});
    }
    if (errorKind === 'stopped' || errorKind === 'unexpected-reply') {
      // This command's real response may still arrive. The banner marks the end of the backlog.
      await waitForDelay(DRAIN_DELAY_MS);
      await this.repeatUntilBanner('ATI', line => line === this.banner);
      return {...response, messages: []};
    }
    return response;
  }

  private async repeatUntilBanner(
    command: string,
    isExpectedLine: (line: string) => boolean,
  ): Promise<string> {
    for (
      let attemptCount = 0;
      attemptCount < MAX_ATTEMPT_COUNT;
      attemptCount++
    ) {
      const banner = (await this.sendCommand(command)).lines.find(
        isExpectedLine,
      );
      if (banner) {
        return banner;
      }
      await waitForDelay(DRAIN_DELAY_MS);
    }
    throw new ObdError('notAnAdapter', {
      command,
      attemptCount: MAX_ATTEMPT_COUNT,
    });
  }
}

/** "6", or "A6" after an automatic search. */
export function parseProtocolNumber({lines}: AdapterText): number {
  const digit = /^A?([0-9A-C])$/.exec(lines[0] ?? '')?.[1];
  return digit ? parseInt(digit, 16) : 0;
}

function hasMessageWithHeader({messages}: ObdResponse): boolean {
  return messages.some(({header}) => header !== NO_HEADER);
}

/** For adapters that report no protocol after a successful search. */
function inferFrameFormat(responseText: string): FrameFormat {
  return (
    FRAME_FORMATS.find(frameFormat =>
      hasMessageWithHeader(
        parseObdResponse(FIRST_REQUEST, responseText, frameFormat),
      ),
    ) ?? FRAME_FORMATS[0]
  );
}
