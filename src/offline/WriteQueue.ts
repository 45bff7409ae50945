import { getErrorMessage } from "@api/errors";
import { createStore, type ReadonlyStore } from "@utils/createStore";
import { getBackoffDelay } from "@utils/getBackoffDelay";

import { classifySendError } from "./classifySendError";
import type { WriteContext, WriteDefinition } from "./defineWrite";
import { findBlockerIds } from "./findBlockerIds";
import type { QueuedWrite, WriteStorage } from "./WriteStorage";

export const MAX_SERVER_ERRORS = 5;
/** Sent writes are kept so that screens can lay them over cached data that predates them. */
export const MAX_SENT_WRITES = 200;

const UNREADABLE_MESSAGE = "This change was damaged on the phone and couldn't be sent.";
const DEPENDANT_MESSAGE = "This waits for an earlier change that couldn't be sent.";

export type WriteOutcome = { definition: WriteDefinition; payload: unknown } & (
  { status: "sent"; response: unknown } | { status: "failed" | "rejected"; message: string }
);

export type WriteQueueOptions = {
  storage: WriteStorage;
  definitions: ReadonlyMap<string, WriteDefinition>;
  context: WriteContext;
  onOutcome: (outcome: WriteOutcome) => void;
  /** Receives errors that are not the server's, such as a failure of the storage. */
  onError: (error: unknown) => void;
};

/**
 * One account's persistent, ordered queue of writes.
 *
 * Writes are sent one at a time. Every state change is stored before it takes effect, so after a
 * restart at most the write that was in flight is sent again.
 */
export class WriteQueue {
  private readonly options: WriteQueueOptions;
  private readonly store = createStore<readonly QueuedWrite[]>([]);
  private storedWrites: readonly QueuedWrite[] = [];
  private lastTransaction: Promise<unknown> = Promise.resolve();
  private isLoaded = false;
  private isSending = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  /** The writes in order. One that depends on a failed write is reported as failed too. */
  readonly writes: ReadonlyStore<readonly QueuedWrite[]> = this.store;

  constructor(options: WriteQueueOptions) {
    this.options = options;
  }

  /** Loads the stored writes and starts sending. A failed load is retried with backoff. */
  async start(): Promise<void> {
    await this.ensureLoaded().catch(this.options.onError);
    this.flush();
  }

  /** Stops sending. The response to a write in flight is ignored, so that write is replayed. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once the write is stored, and rejects if it cannot be. */
  async enqueue<Payload>(definition: WriteDefinition<string, Payload>, payload: Payload) {
    const validPayload = definition.payloadSchema.parse(payload);
    await this.transact(() => {
      const createdAt = Date.now();
      return this.save({
        id: Math.max(createdAt, (this.storedWrites.at(-1)?.id ?? 0) + 1),
        type: definition.type,
        payload: validPayload,
        createdAt,
        status: "pending",
        serverErrorCount: 0,
      });
    });
    this.flush();
  }

  /** Sends now, without waiting for the end of a backoff delay. */
  flush(): void {
    if (this.isSending || this.isStopped) return;
    clearTimeout(this.retryTimer);
    void this.sendPendingWrites();
  }

  /** Gives the failed write `id`, or the failed writes that it depends on, a new set of attempts. */
  async retry(id: number): Promise<void> {
    await this.transact(async () => {
      const blockerIds = this.findBlockerIds().get(id);
      for (const write of this.storedWrites.filter((stored) => blockerIds?.has(stored.id))) {
        await this.save({ ...write, status: "pending", serverErrorCount: 0, message: undefined });
      }
    });
    this.flush();
  }

  /** Removes a failed or rejected write. Writes that waited for it are sent. */
  async discard(id: number): Promise<void> {
    await this.transact(async () => {
      const write = this.store.get().find((queued) => queued.id === id);
      if (write?.status !== "failed" && write?.status !== "rejected") return;
      await this.drop(write);
    });
    this.flush();
  }

  /** Removes the writes that have left the queue, keeping those still to be sent. */
  removeSettled(): Promise<void> {
    return this.transact(async () => {
      for (const write of this.storedWrites) {
        if (write.status === "sent" || write.status === "rejected") await this.remove(write);
      }
    });
  }

  removeAll(): Promise<void> {
    return this.transact(async () => {
      await this.options.storage.removeAll();
      for (const write of this.storedWrites) await this.deleteFiles(write);
      this.publish([]);
    });
  }

  private async sendPendingWrites(): Promise<void> {
    this.isSending = true;
    try {
      await this.ensureLoaded();
      for (let write = this.findNextWrite(); write; write = this.findNextWrite()) {
        if (!(await this.sendWrite(write))) return this.scheduleRetry();
        this.failureCount = 0;
      }
    } catch (error) {
      this.options.onError(error);
      this.scheduleRetry();
    } finally {
      this.isSending = false;
    }
  }

  private findNextWrite(): QueuedWrite | undefined {
    return this.isStopped ? undefined : this.store.get().find(({ status }) => status === "pending");
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.flush(), getBackoffDelay(this.failureCount));
  }

  /** Returns whether the queue can go on to the next write at once. */
  private async sendWrite(write: QueuedWrite): Promise<boolean> {
    const definition = this.getDefinition(write);
    let response: unknown;
    try {
      response = await definition.send(write.payload, this.options.context);
    } catch (error) {
      return !this.isStopped && this.handleSendError(write, error);
    }
    if (this.isStopped) return false;

    const sentAt = Date.now();
    this.options.onOutcome({ definition, payload: write.payload, status: "sent", response });
    await this.transact(async () => {
      await this.save({ ...write, status: "sent", sentAt });
      await this.deleteFiles(write);
      const sentWrites = this.storedWrites.filter(({ status }) => status === "sent");
      for (const oldWrite of sentWrites.slice(0, -MAX_SENT_WRITES)) await this.remove(oldWrite);
    });
    return true;
  }

  private async handleSendError(write: QueuedWrite, error: unknown): Promise<boolean> {
    const errorClass = classifySendError(error);
    if (errorClass === "transient" || errorClass === "unauthorized") return false;

    const serverErrorCount = write.serverErrorCount + 1;
    if (errorClass === "serverError" && serverErrorCount < MAX_SERVER_ERRORS) {
      await this.transact(() => this.save({ ...write, serverErrorCount }));
      return false;
    }

    if (errorClass === "unsendable") this.options.onError(error);
    const definition = this.getDefinition(write);
    if (definition.isSilent) {
      await this.transact(() => this.drop(write));
      return true;
    }

    const status = errorClass === "rejected" ? "rejected" : "failed";
    const message = getErrorMessage(error);
    await this.transact(() => this.save({ ...write, status, message }));
    if (status === "rejected") await this.deleteFiles(write);
    this.options.onOutcome({ definition, payload: write.payload, status, message });
    return true;
  }

  /** Runs `operation` after every earlier one has settled, and after the writes are loaded. */
  private transact(operation: () => Promise<void>): Promise<void> {
    const transaction = this.lastTransaction.then(async () => {
      if (!this.isLoaded) await this.load();
      await operation();
    });
    this.lastTransaction = transaction.catch(() => {});
    return transaction;
  }

  private ensureLoaded(): Promise<void> {
    return this.transact(async () => {});
  }

  private async load(): Promise<void> {
    const rows = await this.options.storage.readAll();
    this.publish(
      rows.map(({ id, write }) =>
        write?.id === id && this.isReadable(write) ? write : createUnreadableWrite(id),
      ),
    );
    this.isLoaded = true;
  }

  private isReadable({ type, payload }: QueuedWrite): boolean {
    return this.options.definitions.get(type)?.payloadSchema.safeParse(payload).success ?? false;
  }

  private async save(write: QueuedWrite): Promise<void> {
    await this.options.storage.save(write);
    const otherWrites = this.storedWrites.filter(({ id }) => id !== write.id);
    this.publish([...otherWrites, write].sort((first, second) => first.id - second.id));
  }

  private async remove(write: QueuedWrite): Promise<void> {
    await this.options.storage.remove(write.id);
    this.publish(this.storedWrites.filter(({ id }) => id !== write.id));
  }

  private async drop(write: QueuedWrite): Promise<void> {
    await this.remove(write);
    await this.deleteFiles(write);
  }

  private async deleteFiles({ type, payload }: QueuedWrite): Promise<void> {
    const { definitions, context, onError } = this.options;
    for (const fileName of definitions.get(type)?.getFileNames?.(payload) ?? []) {
      await context.fileStorage.deleteFile(fileName).catch(onError);
    }
  }

  private publish(writes: readonly QueuedWrite[]): void {
    this.storedWrites = writes;
    const blockerIds = this.findBlockerIds();
    this.store.set(
      writes.map((write) =>
        write.status === "pending" && blockerIds.has(write.id)
          ? { ...write, status: "failed", message: DEPENDANT_MESSAGE }
          : write,
      ),
    );
  }

  private findBlockerIds(): Map<number, Set<number>> {
    return findBlockerIds(this.storedWrites, (write) =>
      this.getDefinition(write).getRecordKeys(write.payload),
    );
  }

  private getDefinition({ type }: QueuedWrite): WriteDefinition {
    const definition = this.options.definitions.get(type);
    if (!definition) throw new Error(`No write definition is registered for type "${type}"`);
    return definition;
  }
}

function createUnreadableWrite(id: number): QueuedWrite {
  return {
    id,
    type: "unreadable",
    payload: null,
    createdAt: id,
    status: "rejected",
    serverErrorCount: 0,
    message: UNREADABLE_MESSAGE,
  };
}
