import type { WriteDefinition } from "@offline/defineWrite";

import { useQueuedWrites } from "./useQueuedWrites";

export type PendingWrite<Definition> =
  Definition extends WriteDefinition<infer Type, infer Payload>
    ? {
        id: number;
        type: Type;
        payload: Payload;
        createdAt: number;
        status: "pending" | "failed" | "sent";
        /** False once the server has the write. Its stored files are gone by then. */
        isPending: boolean;
      }
    : never;

/**
 * Returns, in order, the writes of the given kinds that the data of `query` may not include yet:
 * the unsent ones, and those acknowledged since the data was fetched. Apply them idempotently,
 * because the server already has a write whose response was lost.
 */
export function usePendingWrites<Definition extends WriteDefinition>(
  definitions: readonly Definition[],
  query: { dataUpdatedAt: number },
): PendingWrite<Definition>[] {
  const { dataUpdatedAt } = query;
  return useQueuedWrites()
    .filter((write) => definitions.some(({ type }) => type === write.type))
    .filter(({ status, sentAt = Infinity }) => status !== "rejected" && sentAt >= dataUpdatedAt)
    .map(({ id, type, payload, createdAt, status }) => {
      const isPending = status !== "sent";
      return { id, type, payload, createdAt, status, isPending } as PendingWrite<Definition>;
    });
}
