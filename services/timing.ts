export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Lets rendering and input run between the steps of long work. */
export function yieldToEventLoop(): Promise<void> {
  return waitForDelay(0);
}
