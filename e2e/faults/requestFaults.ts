import type { Random } from "./createRandom";

/** The chance of each fault per write request, in percent. */
const FAULT_PERCENTAGES = {
  droppedRequest: 8,
  lostResponse: 8,
  errorBeforeCommit: 4,
  errorAfterCommit: 4,
  crashBeforeRequest: 1,
  crashBeforeResponse: 1,
  crashAfterResponse: 1,
};

export type RequestFault = keyof typeof FAULT_PERCENTAGES;

export const REQUEST_FAULTS = Object.keys(FAULT_PERCENTAGES) as RequestFault[];

/** Returns undefined for a request that meets no fault. */
export function pickRequestFault(random: Random): RequestFault | undefined {
  const percentile = random.getInteger(100);
  let cumulativePercentage = 0;
  for (const fault of REQUEST_FAULTS) {
    cumulativePercentage += FAULT_PERCENTAGES[fault];
    if (percentile < cumulativePercentage) return fault;
  }
}
