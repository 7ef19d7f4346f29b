import {
  PromptTransport,
  type ByteLink,
  type LinkListeners,
} from '../services/transport/prompt-transport';
import {CONNECT_TIMEOUT_MS} from '../services/transport/obd-transport';

/** A function is called for each request, so that a response can change over time. */
type ScriptedResponse = string | (() => string);

const MAX_SPEED_KMH = 255;

/** Returns the responses to `010D` of a car that accelerates from rest, starting now. */
export function createSpeedRamp(kmhPerSecond: number): ScriptedResponse {
  const startMs = performance.now();
  return () => {
    const elapsedSeconds = (performance.now() - startMs) / 1000;
    const speedKmh = Math.min(
      Math.round(kmhPerSecond * elapsedSeconds),
      MAX_SPEED_KMH,
    );
    return `41 0D ${speedKmh.toString(16).toUpperCase().padStart(2, '0')}`;
  };
}

/**
 * An `ObdTransport` that is scripted with a map of command to response.
 * An unscripted AT command returns OK, and any other unscripted command returns NO DATA.
 */
export class FakeTransport extends PromptTransport {
  readonly sentCommands: string[] = [];
  /** Above zero, so that a polling loop lets fake time advance. */
  responseDelayMs = 10;
  isSilent = false;
  protected readonly openTimeoutMs = CONNECT_TIMEOUT_MS;
  private readonly responsesByCommand: Record<string, ScriptedResponse>;
  private linkListeners: LinkListeners | null = null;

  constructor(responsesByCommand: Record<string, ScriptedResponse> = {}) {
    super();
    this.responsesByCommand = {...responsesByCommand};
  }

  setResponse(command: string, response: ScriptedResponse): void {
    this.responsesByCommand[command] = response;
  }

  dropLink(): void {
    this.linkListeners?.onFailure(new Error('Link dropped'));
  }

  protected createLink(listeners: LinkListeners): ByteLink {
    this.linkListeners = listeners;
    let responseTimer: ReturnType<typeof setTimeout> | undefined;
    return {
      open: async () => {},
      write: async text => {
        const command = text.trim();
        this.sentCommands.push(command);
        if (!this.isSilent) {
          responseTimer = setTimeout(
            () => listeners.onData(`${this.getResponse(command)}>`),
            this.responseDelayMs,
          );
        }
      },
      close: async () => clearTimeout(responseTimer),
    };
  }

  private getResponse(command: string): string {
    const response =
      this.responsesByCommand[command] ??
      (command.startsWith('AT') ? 'OK' : 'NO DATA');
    return typeof response === 'function' ? response() : response;
  }
}
