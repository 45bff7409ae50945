const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay in milliseconds, with jitter, for a 1-based `failureCount`. */
export function getBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
