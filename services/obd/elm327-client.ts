import {formatHex, formatHexBytes} from '../../models/hex';
import {waitForDelay} from '../timing';
import {ObdError, type ObdErrorKind} from '../transport/obd-error';
import type {ObdTransport} from '../transport/obd-transport';
import {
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
import {
  findBanner,
  hasBanner,
  isSearchFinished,
  isSettingResponse,
  parseProtocolNumber,
} from './response/setup-responses';

/** Echo, linefeeds and spaces off; headers on. The parser copes with an adapter that rejects any of them. */
const SETUP_COMMANDS = ['ATE0', 'ATL0', 'ATS0', 'ATH1'];
const FIRST_REQUEST = '0100';
const PROTOCOL_SEARCH_TIMEOUT_MS = 30000;
/** Short, so that the end of a silence is noticed while the reconnect window is still open. */
const LINK_TEST_TIMEOUT_MS = 1000;
export const MAX_ATTEMPT_COUNT = 3;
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

interface CommandResult extends AdapterText {
  responseText: string;
}

/** The ELM327 command set on top of a transport. */
export class Elm327Client {
  /** 0 until the search has found a protocol, or if the adapter does not report it. */
  protocolNumber = 0;
  frameFormat = FRAME_FORMATS[0];
  private hasHeaders = false;
  private canWarmStart = true;

  constructor(private readonly transport: ObdTransport) {}

  /** Resets and configures the adapter, and resolves to its banner, such as "ELM327 v1.5". */
  async initializeAdapter(): Promise<string> {
    const banner = findBanner(await this.repeatCommand('ATZ', hasBanner));
    if (!banner && !(await this.applySetting('ATE0'))) {
      throw new ObdError('notAnAdapter');
    }
    await this.configureAdapter();
    return banner ?? 'ELM327';
  }

  /** Like `initializeAdapter`, but faster: ATWS omits the 0.9 s LED test of ATZ. */
  async restoreAdapter(): Promise<void> {
    await this.discardLateResponses(LINK_TEST_TIMEOUT_MS);
    if (this.canWarmStart) {
      // Cleared first, so that a timeout counts as a refusal.
      this.canWarmStart = false;
      this.canWarmStart = hasBanner(await this.sendCommand('ATWS'));
    }
    if (!this.canWarmStart) {
      await this.sendCommand('ATZ');
    }
    await this.configureAdapter();
  }

  /** Sends the first request, which starts the bus, and resolves to every ECU's response to 0100. */
  async connectToVehicle(): Promise<ObdResponse> {
    const {responseText} = await this.repeatCommand(
      FIRST_REQUEST,
      isSearchFinished,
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
  setHeader(header: string): Promise<boolean> {
    return this.applySetting(`ATSH${header}`);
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

  private async configureAdapter(): Promise<void> {
    for (const command of SETUP_COMMANDS) {
      await this.applySetting(command);
    }
    // A known protocol is reused, because a search can outlast the reconnect window.
    // ATTP is tried first, because ATSP also writes the protocol to the adapter's EEPROM.
    const isProtocolSet =
      this.protocolNumber !== 0 &&
      (await this.applySetting(`ATTP${formatHex(this.protocolNumber, 1)}`));
    if (!isProtocolSet) {
      await this.applySetting(`ATSP${formatHex(this.protocolNumber, 1)}`);
    }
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
      // This command's real response may still arrive.
      await this.discardLateResponses();
      return {...response, messages: []};
    }
    return response;
  }

  /** Responses arrive in order, so the acknowledgement of a setting marks the end of the backlog. */
  private async discardLateResponses(timeoutMs?: number): Promise<void> {
    await this.repeatCommand('ATE0', isSettingResponse, timeoutMs);
  }

  /** Resolves to whether the adapter acknowledged `command`. */
  private async applySetting(command: string): Promise<boolean> {
    const {lines} = await this.repeatCommand(command, isSettingResponse);
    return lines.includes('OK');
  }

  /** Repeats `command` after an unexpected result, such as STOPPED or a stray prompt. The last result may still be one. */
  private async repeatCommand(
    command: string,
    isExpected: (text: AdapterText) => boolean,
    timeoutMs?: number,
  ): Promise<CommandResult> {
    let result = await this.sendCommand(command, timeoutMs);
    for (
      let attemptCount = 1;
      attemptCount < MAX_ATTEMPT_COUNT && !isExpected(result);
      attemptCount++
    ) {
      await waitForDelay(DRAIN_DELAY_MS);
      result = await this.sendCommand(command, timeoutMs);
    }
    return result;
  }

  private async sendCommand(
    command: string,
    timeoutMs?: number,
  ): Promise<CommandResult> {
    const responseText = await this.transport.send(command, timeoutMs);
    return {...parseAdapterText(command, responseText), responseText};
  }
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
