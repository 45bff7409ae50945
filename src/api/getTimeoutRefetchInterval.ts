import { CallError } from "./errors";

export const TIMEOUT_REFETCH_DELAY_MS = 5000;

/**
 * Returns the `refetchInterval` of a query that timed out without data, or else false. The server
 * may answer the next probe, so no reconnection is sure to follow a timeout.
 *
 * This is every query's default. A query with its own `refetchInterval` must call it as well.
 */
export function getTimeoutRefetchInterval(state: {
  data: unknown;
  error: unknown;
}): number | false {
  const hasTimedOut = state.error instanceof CallError && state.error.kind === "timeout";
  return hasTimedOut && !state.data ? TIMEOUT_REFETCH_DELAY_MS : false;
}
