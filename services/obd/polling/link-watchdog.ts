const RECONNECT_WINDOW_MS = 10000;
/** Longer than the slowest poll cycle, 1 s, plus a slow response. */
const MAX_SILENCE_MS = 2500;
const CHECK_INTERVAL_MS = 100;

export interface Interruption {
  isIgnitionOff: boolean;
  /** Whole seconds until the reconnect window closes. */
  remainingSeconds: number;
}

/** `suspended` means that the operating system paused the app for part of the reconnect window. */
export type ExpiryReason = 'connectionLost' | 'suspended';

/** Times are on the `performance.now` clock. */
export interface WatchdogListeners {
  /** Null means that data is arriving again. */
  onInterruptionChange(interruption: Interruption | null): void;
  /** Called before the first reading after an interruption, with the times of the responses around it. */
  onGap(startMs: number, endMs: number): void;
}

/** Measures the time since the last valid response. */
export class LinkWatchdog {
  private lastResponseAtMs = performance.now();
  private lastResponseEpochMs = Date.now();
  private lastCheckAtMs = performance.now();
  private interruption: Interruption | null = null;
  private wasSuspended = false;
  private readonly interval = setInterval(
    () => this.checkSilence(),
    CHECK_INTERVAL_MS,
  );

  constructor(
    private readonly listeners: WatchdogListeners,
    private readonly onExpiry: (reason: ExpiryReason) => void,
  ) {}

  recordResponse(receivedAtMs: number): void {
    if (
      this.interruption ||
      receivedAtMs - this.lastResponseAtMs > MAX_SILENCE_MS
    ) {
      this.interruption = null;
      this.listeners.onGap(this.lastResponseAtMs, receivedAtMs);
      this.listeners.onInterruptionChange(null);
    }
    this.lastResponseAtMs = receivedAtMs;
    this.lastResponseEpochMs = Date.now();
    this.wasSuspended = false;
  }

  recordFailure(isIgnitionOff: boolean): void {
    const remainingMs =
      this.lastResponseAtMs + RECONNECT_WINDOW_MS - performance.now();
    const remainingSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
    if (
      this.interruption?.remainingSeconds !== remainingSeconds ||
      this.interruption.isIgnitionOff !== isIgnitionOff
    ) {
      this.interruption = {isIgnitionOff, remainingSeconds};
      this.listeners.onInterruptionChange(this.interruption);
    }
  }

  stopWatching(): void {
    clearInterval(this.interval);
  }

  private checkSilence(): void {
    const nowMs = performance.now();
    this.wasSuspended ||= nowMs - this.lastCheckAtMs > MAX_SILENCE_MS;
    this.lastCheckAtMs = nowMs;
    const silenceMs = nowMs - this.lastResponseAtMs;
    const isInterrupted = this.interruption || silenceMs > MAX_SILENCE_MS;
    // On iOS the monotonic clock stops while the phone sleeps, so a resumed log would have wrong times.
    const sleepMs = Date.now() - this.lastResponseEpochMs - silenceMs;
    if (isInterrupted && sleepMs > MAX_SILENCE_MS) {
      this.onExpiry('suspended');
    } else if (silenceMs >= RECONNECT_WINDOW_MS) {
      this.onExpiry(this.wasSuspended ? 'suspended' : 'connectionLost');
    } else if (isInterrupted) {
      this.recordFailure(this.interruption?.isIgnitionOff ?? false);
    }
  }
}
