const MAX_FAILURE_COUNT_BEFORE_SUCCESS = 2;
/** Higher, so that a burst of noise does not slow down a connection on which the optimisation works. */
const MAX_FAILURE_COUNT_AFTER_SUCCESS = 5;

/** Tracks whether one polling optimisation works on a connection, and disables it if it does not. */
export class OptimizationProbe {
  private hasSucceeded = false;
  // Counted per request, because some adapters fail only on long requests.
  private readonly consecutiveFailureCounts = new Map<string, number>();

  constructor(public isEnabled: boolean) {}

  recordSuccess(requestKey: string): void {
    this.hasSucceeded = true;
    this.consecutiveFailureCounts.delete(requestKey);
  }

  /** A failure is a request that returned less than it did without the optimisation. */
  recordFailure(requestKey: string): void {
    const failureCount =
      (this.consecutiveFailureCounts.get(requestKey) ?? 0) + 1;
    this.consecutiveFailureCounts.set(requestKey, failureCount);
    if (
      failureCount >=
      (this.hasSucceeded
        ? MAX_FAILURE_COUNT_AFTER_SUCCESS
        : MAX_FAILURE_COUNT_BEFORE_SUCCESS)
    ) {
      this.isEnabled = false;
    }
  }
}
