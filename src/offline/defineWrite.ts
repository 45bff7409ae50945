import type { QueryKey } from "@tanstack/react-query";
import type { z } from "zod";

import type { ServerApi } from "@api/client";
import type { IconName } from "@components/media/Icon";
import type { FileStorage } from "@device/types";

export type WriteContext = { api: ServerApi; fileStorage: FileStorage };

export type WriteDescription = { icon: IconName; title: string; detail?: string };

export type DescriptionContext = { formatMoney: (amountMinor: number) => string };

/** One kind of change that a member can queue. `send` must be safe to replay. */
export type WriteDefinition<Type extends string = string, Payload = unknown, Result = unknown> = {
  /** Stored with each queued write, so it must stay the same across releases. */
  type: Type;
  payloadSchema: z.ZodType<Payload>;
  /** Marks bookkeeping that the user never hears of, and that is dropped if it cannot be sent. */
  isSilent?: boolean;
  /** Returns the write's row in Pending changes. */
  describe(payload: NoInfer<Payload>, context: DescriptionContext): WriteDescription;
  /** A write depends on every earlier write with which it shares a record key. */
  getRecordKeys(payload: NoInfer<Payload>): string[];
  /** Returns the key prefixes of the queries to refetch once the server has answered. */
  getQueryKeys(payload: NoInfer<Payload>): QueryKey[];
  send(payload: NoInfer<Payload>, context: WriteContext): Promise<Result>;
  /** Names the stored files that the queue deletes once the write no longer needs them. */
  getFileNames?(payload: NoInfer<Payload>): string[];
  /** Returns what to tell the user about the server's response, if anything. */
  getNotice?(response: Result, payload: NoInfer<Payload>): string | null;
};

export function defineWrite<const Type extends string, Payload, Result>(
  definition: WriteDefinition<Type, Payload, Result>,
): WriteDefinition<Type, Payload, Result> {
  return definition;
}
