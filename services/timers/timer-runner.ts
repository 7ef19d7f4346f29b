import {SPEED_PID} from '../../models/pid-catalogue';
import type {SpeedPair} from '../../models/timer';
import {
  AccelerationTimer,
  type PairState,
} from '../../models/timers/acceleration-timer';
import type {MeasuredRun} from '../../models/timers/measured-run';
import type {ObdSession} from '../obd/obd-session';
import type {Interruption} from '../obd/polling/link-watchdog';
import {PidPoller, type PollFailure} from '../obd/polling/pid-poller';

/** Above any adapter's rate. The user's cap does not apply, because the rate limits the accuracy. */
const MAX_POLL_RATE_HZ = 100;

type TimerStopCause = PollFailure | 'user';

export interface TimerSnapshot {
  /** In km/h. Null while there is no current reading. */
  speed: number | null;
  rateHz: number | null;
  pairStates: PairState[];
  wasInterrupted: boolean;
  interruption: Interruption | null;
}

/** Polls the target ECU's speed into an `AccelerationTimer`, from its construction until it stops. */
export class TimerRunner {
  readonly stopCause: Promise<TimerStopCause>;
  private readonly timer: AccelerationTimer;
  private readonly poller: PidPoller;
  private interruption: Interruption | null = null;
  private resolveStopCause?: (cause: TimerStopCause) => void;

  /** `onPairFinished` must not throw. */
  constructor(
    session: ObdSession,
    pairs: SpeedPair[],
    onPairFinished: (run: MeasuredRun) => void,
  ) {
    this.stopCause = new Promise(resolve => {
      this.resolveStopCause = resolve;
    });
    this.timer = new AccelerationTimer(pairs, onPairFinished);
    this.poller = new PidPoller(session, [SPEED_PID], MAX_POLL_RATE_HZ, {
      onReading: ({value, receivedAtMs}) => {
        if (value !== null) {
          this.timer.addSample(receivedAtMs, value);
        }
      },
      onInterruptionChange: interruption => {
        this.interruption = interruption;
        this.timer.recordGap();
      },
      onGap: () => this.timer.recordGap(),
      onPidSkipped: () => this.timer.recordGap(),
      onFailure: failure => this.stopTiming(failure),
    });
  }

  /** Only the first call has an effect. */
  stopTiming(cause: TimerStopCause): void {
    this.poller.stopPolling();
    this.resolveStopCause?.(cause);
  }

  getSnapshot(): TimerSnapshot {
    return {
      speed: this.timer.getSpeed(),
      rateHz: this.interruption ? null : this.poller.getRateHz(),
      pairStates: this.timer.pairStates,
      wasInterrupted: this.timer.wasInterrupted,
      interruption: this.interruption,
    };
  }
}
