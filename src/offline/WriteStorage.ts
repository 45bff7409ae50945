import { z } from "zod";

import { parseStoredJson } from "@utils/parseStoredJson";

import { type KeyValueStorage, listKeys, removeKeys } from "./keyValueStorage";

const FORMAT_VERSION = 1;

const queuedWriteSchema = z.object({
  /** Increases with each write of an account, and so defines the sending order. */
  id: z.number(),
  type: z.string(),
  payload: z.unknown(),
  createdAt: z.number(),
  status: z.enum(["pending", "failed", "rejected", "sent"]),
  serverErrorCount: z.number(),
  /** Why the write failed or was rejected, in the user's words. */
  message: z.string().optional(),
  sentAt: z.number().optional(),
});

const storedRowSchema = z.object({ version: z.literal(FORMAT_VERSION), write: queuedWriteSchema });

export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

/** Stores one account's writes, one per row, so that a corrupt row affects no other write. */
export class WriteStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;

  constructor(storage: KeyValueStorage, accountId: string) {
    this.storage = storage;
    this.keyPrefix = `queue:${accountId}:`;
  }

  /** Returns the rows in sending order. `write` is null for a row that cannot be parsed. */
  async readAll(): Promise<{ id: number; write: QueuedWrite | null }[]> {
    const keys = await listKeys(this.storage, this.keyPrefix);
    const rows = keys.length > 0 ? await this.storage.multiGet(keys) : [];
    return rows
      .map(([key, text]) => ({
        id: Number(key.slice(this.keyPrefix.length)),
        write: parseStoredJson(storedRowSchema, text)?.write ?? null,
      }))
      .filter(({ id }) => Number.isSafeInteger(id))
      .sort((first, second) => first.id - second.id);
  }

  save(write: QueuedWrite): Promise<void> {
    const row = JSON.stringify({ version: FORMAT_VERSION, write });
    return this.storage.setItem(`${this.keyPrefix}${write.id}`, row);
  }

  remove(id: number): Promise<void> {
    return this.storage.removeItem(`${this.keyPrefix}${id}`);
  }

  removeAll(): Promise<void> {
    return removeKeys(this.storage, this.keyPrefix);
  }
}
