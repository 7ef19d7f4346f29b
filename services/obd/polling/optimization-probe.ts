/** High enough that a burst of noise does not slow down a request on which the optimisation works. */
const MAX_FAILURE_COUNT_AFTER_SUCCESS = 5;

/**
 * Disables one polling optimisation for each request on which it fails repeatedly.
 * Other requests keep it, because the cause can be the request's length or one of its PIDs.
 */
export class OptimizationProbe {
  private readonly remainingAttemptCounts = new Map<string, number>();

  constructor(private readonly maxFailureCountBeforeSuccess: number) {}

  isEnabled(pids: number[]): boolean {
    return this.getRemainingAttemptCount(pids) > 0;
  }

  recordSuccess(pids: number[]): void {
    this.remainingAttemptCounts.set(
      pids.join(),
      MAX_FAILURE_COUNT_AFTER_SUCCESS,
    );
  }

  /** A failure is a request that was answered only without the optimisation. */
  recordFailure(pids: number[]): void {
    this.remainingAttemptCounts.set(
      pids.join(),
      this.getRemainingAttemptCount(pids) - 1,
    );
  }

  private getRemainingAttemptCount(pids: number[]): number {
    return (
      this.remainingAttemptCounts.get(pids.join()) ??
      this.maxFailureCountBeforeSuccess
    );
  }
}
