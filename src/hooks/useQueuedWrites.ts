import { writeDefinitions } from "@api/writeRegistry";
import { useServices } from "@contexts/ServicesContext";
import type { QueuedWrite } from "@offline/WriteStorage";
import { createStore } from "@utils/createStore";

import { useStoreValue } from "./useStoreValue";

const GUEST_WRITES = createStore<readonly QueuedWrite[]>([]);

/** Returns the signed-in account's writes of every status, in order. */
export function useQueuedWrites(): readonly QueuedWrite[] {
  const account = useStoreValue(useServices().accounts.account);
  return useStoreValue(account?.writeQueue.writes ?? GUEST_WRITES);
}

/** Returns the writes that the user is told about. */
export function useListedWrites(): QueuedWrite[] {
  return useQueuedWrites().filter(({ type }) => !writeDefinitions.get(type)?.isSilent);
}

export function useWriteCounts() {
  const writes = useListedWrites();
  const countWrites = (status: QueuedWrite["status"]) =>
    writes.filter((write) => write.status === status).length;
  return {
    pendingCount: countWrites("pending"),
    failedCount: countWrites("failed"),
    rejectedCount: countWrites("rejected"),
  };
}
