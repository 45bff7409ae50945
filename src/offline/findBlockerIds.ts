import type { QueuedWrite } from "./WriteStorage";

/**
 * Maps the id of each write that cannot be sent to the ids of the failed writes that block it.
 * A failed write blocks itself and, transitively, every later write that shares a record key.
 */
export function findBlockerIds(
  writes: readonly QueuedWrite[],
  getRecordKeys: (write: QueuedWrite) => string[],
): Map<number, Set<number>> {
  const blockerIdsByWrite = new Map<number, Set<number>>();
  const blockerIdsByRecord = new Map<string, Set<number>>();
  for (const write of writes) {
    if (write.status !== "pending" && write.status !== "failed") continue;
    const recordKeys = getRecordKeys(write);
    const blockerIds = new Set(
      recordKeys.flatMap((key) => [...(blockerIdsByRecord.get(key) ?? [])]),
    );
    if (write.status === "failed") blockerIds.add(write.id);
    if (blockerIds.size === 0) continue;
    blockerIdsByWrite.set(write.id, blockerIds);
    recordKeys.forEach((key) => blockerIdsByRecord.set(key, blockerIds));
  }
  return blockerIdsByWrite;
}
