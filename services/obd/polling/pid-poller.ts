import {waitForDelay} from '../../timing';
import {getObdErrorKind} from '../../transport/obd-error';
import type {ObdSession} from '../obd-session';
import {
  LinkWatchdog,
  type ExpiryReason,
  type WatchdogListeners,
} from './link-watchdog';
import type {PidReading, ReadResult} from './pid-reader';

const MAX_CONSECUTIVE_NO_DATA_COUNT = 3;
const RETRY_DELAY_MS = 200;
const RATE_WINDOW_CYCLE_COUNT = 20;

export type PollFailure = ExpiryReason | 'allPidsSkipped';

/** Listeners must not throw. None is called after `stopPolling`. */
interface PollListeners extends WatchdogListeners {
  onReading(reading: PidReading): void;
  onPidSkipped(pid: number): void;
  /** Polling has stopped by itself. */
  onFailure(failure: PollFailure): void;
}

/** Polls the target ECU round-robin from its construction, and rides out interruptions for up to 10 s. */
export class PidPoller {
  private readonly watchdog: LinkWatchdog;
  private readonly consecutiveNoDataCounts = new Map<number, number>();
  private recentCycleEndTimesMs: number[] = [];
  private isStopped = false;

  constructor(
    private readonly session: ObdSession,
    private pids: number[],
    private readonly maxHz: number,
    private readonly listeners: PollListeners,
  ) {
    this.watchdog = new LinkWatchdog(listeners, reason => {
      this.failPolling(reason);
      session.closeSession();
    });
    this.runCycles();
  }

  stopPolling(): void {
    this.isStopped = true;
    this.watchdog.stopWatching();
  }

  /** The measured poll cycles per second, or null before the second cycle. */
  getRateHz(): number | null {
    const timesMs = this.recentCycleEndTimesMs;
    const intervalCount = timesMs.length - 1;
    return intervalCount > 0
      ? (1000 * intervalCount) / (timesMs[intervalCount] - timesMs[0])
      : null;
  }

  private async runCycles(): Promise<void> {
    let cycleStartMs = performance.now();
    while (!this.isStopped) {
      await this.runCycle();
      // Each start derives from the previous one, so timer latency does not accumulate.
      // A late cycle moves the schedule instead of being caught up in a burst.
      const nowMs = performance.now();
      cycleStartMs = Math.max(cycleStartMs + 1000 / this.maxHz, nowMs);
      if (cycleStartMs > nowMs && !this.isStopped) {
        await waitForDelay(cycleStartMs - nowMs);
      }
    }
  }

  private async runCycle(): Promise<void> {
    try {
      for (const requestPids of this.session.planRequests(this.pids)) {
        this.reportResult(await this.session.readPids(requestPids));
        if (this.isStopped) {
          return;
        }
      }
      this.recentCycleEndTimesMs = [
        ...this.recentCycleEndTimesMs.slice(-RATE_WINDOW_CYCLE_COUNT),
        performance.now(),
      ];
    } catch (error) {
      // The session restores the link and the adapter's settings at the next read.
      if (!this.isStopped) {
        this.recentCycleEndTimesMs = [];
        this.watchdog.recordFailure(getObdErrorKind(error) === 'ignitionOff');
        await waitForDelay(RETRY_DELAY_MS);
      }
    }
  }

  private reportResult({readings, noDataPids}: ReadResult): void {
    for (const reading of readings) {
      if (!this.isStopped) {
        this.consecutiveNoDataCounts.delete(reading.pid);
        this.watchdog.recordResponse(reading.receivedAtMs);
      }
      // Checked again, because the gap listener can stop the polling.
      if (!this.isStopped) {
        this.listeners.onReading(reading);
      }
    }
    noDataPids.forEach(pid => this.countNoData(pid));
  }

  private countNoData(pid: number): void {
    const consecutiveNoDataCount =
      (this.consecutiveNoDataCounts.get(pid) ?? 0) + 1;
    this.consecutiveNoDataCounts.set(pid, consecutiveNoDataCount);
    if (
      this.isStopped ||
      consecutiveNoDataCount < MAX_CONSECUTIVE_NO_DATA_COUNT
    ) {
      return;
    }
    this.pids = this.pids.filter(activePid => activePid !== pid);
    this.listeners.onPidSkipped(pid);
    if (this.pids.length === 0) {
      this.failPolling('allPidsSkipped');
    }
  }

  private failPolling(failure: PollFailure): void {
    this.stopPolling();
    this.listeners.onFailure(failure);
  }
}
