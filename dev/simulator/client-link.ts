import type {AdapterQuirks} from './elm327/adapter-profiles';

export interface LinkListeners {
  /** `packet` is Latin-1: one character per byte. */
  onData(packet: string): void;
  /** Called when the adapter drops the link, not when the client closes it. */
  onDrop(): void;
}

/** The client's end of an open link. */
export interface AdapterLink {
  write(text: string): void;
  close(): void;
}

/** Returns null while the adapter is unreachable. */
export type LinkOpener = (listeners: LinkListeners) => AdapterLink | null;

export function splitText(text: string, maxLength: number): string[] {
  return text.match(new RegExp(`[^]{1,${maxLength}}`, 'g')) ?? [];
}

/** Delivers responses to one client in order, so that a late response holds back those after it. */
export class ResponseQueue {
  private responses: {text: string; dueTimeMs: number}[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly listeners: LinkListeners,
    private readonly quirks: AdapterQuirks,
  ) {}

  addResponse(text: string, delayMs: number): void {
    this.responses.push({text, dueTimeMs: performance.now() + delayMs});
    if (this.responses.length === 1) {
      this.scheduleFirstResponse();
    }
  }

  discardResponses(): void {
    clearTimeout(this.timer);
    this.responses = [];
  }

  private scheduleFirstResponse(): void {
    const [{text, dueTimeMs}] = this.responses;
    // Timers truncate a fractional delay, which would overstate the sample rate.
    const delayMs = Math.max(0, Math.round(dueTimeMs - performance.now()));
    this.timer = setTimeout(() => {
      this.responses.shift();
      if (this.responses.length > 0) {
        this.scheduleFirstResponse();
      }
      this.buildPackets(text).forEach(packet => this.listeners.onData(packet));
    }, delayMs);
  }

  /** The lengths are odd, so that NUL bytes and packet boundaries also fall inside a hex pair. */
  private buildPackets(response: string): string[] {
    const {insertsNulBytes, splitsPackets} = this.quirks;
    const text = insertsNulBytes ? splitText(response, 7).join('\0') : response;
    return splitsPackets ? splitText(text, 3) : [text];
  }
}
