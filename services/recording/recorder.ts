import type {Datalog, StopReason} from '../../models/datalog';
import {createId} from '../../models/record-fields';
import type {ObdSession} from '../obd/obd-session';
import type {Interruption} from '../obd/polling/link-watchdog';
import {PidPoller, type PollFailure} from '../obd/polling/pid-poller';
import type {PidReading} from '../obd/polling/pid-reader';
import type {AppStorage} from '../storage/app-storage';
import {deleteDatalog} from '../storage/datalog-storage';
import {SampleFileWriter} from '../storage/sample-file-writer';
import {finalizeDatalog} from './finalization';
import {SampleBuffer} from './sample-buffer';

const FLUSH_INTERVAL_MS = 1000;
/** Twelve hours of ten PIDs at 10 Hz. */
const MAX_SAMPLE_COUNT = 4320000;

type StopCause = PollFailure | 'user' | 'storageError' | 'sampleLimit';

const STOP_REASONS: Record<StopCause, StopReason> = {
  user: 'user',
  connectionLost: 'connection-lost',
  allPidsSkipped: 'connection-lost',
  suspended: 'interrupted',
  storageError: 'storage-error',
  sampleLimit: 'sample-limit',
};

interface RecorderOptions {
  storage: AppStorage;
  session: ObdSession;
  /** A new record whose channels all have a PID. */
  datalog: Datalog;
  maxHz: number;
  maxSampleCount?: number;
  /** Called from the moment that polling stops, with the share of the file that has been verified. */
  onSaveProgress?: (fraction: number) => void;
}

export interface RecordingResult {
  cause: StopCause;
  /** Null if the recording was shorter than 1 s or had no samples, and has been discarded. */
  datalog: Datalog | null;
}

interface LiveChannel {
  /** Null while the ECU marks the signal as unavailable. */
  value: number | null;
  min: number;
  max: number;
}

export interface RecordingSnapshot {
  elapsedMs: number;
  rateHz: number | null;
  liveChannelsByPid: Partial<Record<number, LiveChannel>>;
  interruption: Interruption | null;
}

/** Records one datalog, independently of any screen. */
export class Recorder {
  /** Rejects if the record cannot be completed, in which case the next launch recovers it. */
  readonly result: Promise<RecordingResult>;
  private readonly startedAtMs = performance.now();
  private readonly pids: number[];
  private readonly buffer: SampleBuffer;
  private readonly poller: PidPoller;
  private readonly flushInterval = setInterval(
    () => this.flushSamples(),
    FLUSH_INTERVAL_MS,
  );
  private readonly liveChannelsByPid: RecordingSnapshot['liveChannelsByPid'] =
    {};
  private interruption: Interruption | null = null;
  private sampleCount = 0;
  private lastFlushAtMs = performance.now();
  private resolveStopCause?: (cause: StopCause) => void;

  /** Saves the record before the first sample, so that recovery finds the recording if the app is killed. */
  static async startRecording(options: RecorderOptions): Promise<Recorder> {
    const {storage, datalog} = options;
    storage.repositories.datalogs.saveRecord(datalog);
    try {
      const channelIds = datalog.channels.map(({id}) => id);
      return new Recorder(
        options,
        await SampleFileWriter.createFile(
          storage.fileSystem,
          datalog.id,
          channelIds,
        ),
      );
    } catch (error) {
      await deleteDatalog(storage, datalog.id);
      throw error;
    }
  }

  private constructor(
    private readonly options: RecorderOptions,
    writer: SampleFileWriter,
  ) {
    this.result = new Promise<StopCause>(resolve => {
      this.resolveStopCause = resolve;
    }).then(cause => this.saveDatalog(cause));
    this.pids = options.datalog.channels.flatMap(({pid}) => pid ?? []);
    this.buffer = new SampleBuffer(writer, this.pids.length, () =>
      this.stopRecording('storageError'),
    );
    this.poller = new PidPoller(options.session, this.pids, options.maxHz, {
      onReading: reading => this.addReading(reading),
      onPidSkipped: pid =>
        this.updateDatalog(({skippedPids}) => ({
          skippedPids: [
            ...skippedPids,
            {pid, skippedAtMs: this.getElapsedMs()},
          ],
        })),
      onGap: (startMs, endMs) =>
        this.updateDatalog(({gaps}) => ({
          gaps: [
            ...gaps,
            {
              startMs: this.getElapsedMs(startMs),
              endMs: this.getElapsedMs(endMs),
            },
          ],
        })),
      onInterruptionChange: interruption => {
        this.interruption = interruption;
      },
      onFailure: failure => this.stopRecording(failure),
    });
  }

  /** Only the first call has an effect. */
  stopRecording(cause: StopCause): void {
    this.poller.stopPolling();
    clearInterval(this.flushInterval);
    this.resolveStopCause?.(cause);
  }

  flushSamples(): Promise<void> {
    this.lastFlushAtMs = performance.now();
    return this.buffer.flushSamples();
  }

  markTrigger(label: string): void {
    const trigger = {
      id: createId(),
      kind: 'manual' as const,
      timeMs: this.getElapsedMs(),
      label,
    };
    this.updateDatalog(({triggers}) => ({triggers: [...triggers, trigger]}));
  }

  getSnapshot(): RecordingSnapshot {
    return {
      elapsedMs: this.getElapsedMs(),
      rateHz: this.interruption ? null : this.poller.getRateHz(),
      liveChannelsByPid: {...this.liveChannelsByPid},
      interruption: this.interruption,
    };
  }

  private getElapsedMs(clockTimeMs = performance.now()): number {
    return Math.round(clockTimeMs - this.startedAtMs);
  }

  private addReading({pid, value, receivedAtMs}: PidReading): void {
    const liveChannel = this.liveChannelsByPid[pid];
    if (value === null) {
      this.liveChannelsByPid[pid] = liveChannel && {...liveChannel, value};
      return;
    }
    this.liveChannelsByPid[pid] = {
      value,
      min: Math.min(value, liveChannel?.min ?? value),
      max: Math.max(value, liveChannel?.max ?? value),
    };
    this.buffer.addSample(
      this.pids.indexOf(pid),
      this.getElapsedMs(receivedAtMs),
      value,
    );
    // Without the foreground service, Android pauses timers in the background while responses still arrive.
    if (receivedAtMs - this.lastFlushAtMs > FLUSH_INTERVAL_MS) {
      this.flushSamples();
    }
    this.sampleCount++;
    if (this.sampleCount >= (this.options.maxSampleCount ?? MAX_SAMPLE_COUNT)) {
      this.stopRecording('sampleLimit');
    }
  }

  private updateDatalog(
    getChanges: (datalog: Datalog) => Partial<Datalog>,
  ): void {
    const {datalogs} = this.options.storage.repositories;
    const {id} = this.options.datalog;
    try {
      datalogs.updateRecord(id, getChanges(datalogs.getById(id)));
    } catch {
      // Samples after an unrecorded gap or skip would be displayed as continuous.
      this.stopRecording('storageError');
    }
  }

  private async saveDatalog(
    requestedCause: StopCause,
  ): Promise<RecordingResult> {
    const {storage, datalog, onSaveProgress} = this.options;
    const elapsedMs = this.getElapsedMs();
    onSaveProgress?.(0);
    await this.buffer.closeFile();
    const cause = this.buffer.hasWriteFailed ? 'storageError' : requestedCause;
    const hasSamplesUntilStop = cause === 'user' && !this.interruption;
    return {
      cause,
      datalog: await finalizeDatalog(storage, datalog.id, {
        stopReason: STOP_REASONS[cause],
        durationMs: hasSamplesUntilStop ? elapsedMs : undefined,
        onProgress: onSaveProgress,
      }),
    };
  }
}
