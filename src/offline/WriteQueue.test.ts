import { z } from "zod";

import { CallError } from "@api/errors";

import { createKeyValueStorage } from "../../test/fakes/keyValueStorage";
import { defineWrite, type WriteContext } from "./defineWrite";
import { MAX_SENT_WRITES, MAX_SERVER_ERRORS, WriteQueue } from "./WriteQueue";
import { WriteStorage } from "./WriteStorage";

const NETWORK_ERROR = new CallError("network");
const LONGEST_BACKOFF_MS = 30_000;

function createHttpError(status: number, message = "Refused") {
  return new CallError("http", { status, body: { error: { code: "test_error", message } } });
}

/** Each write saves a named note; `failures` maps a note's name to the error that it meets. */
function createEnvironment() {
  const rows = new Map<string, string>();
  const storage = createKeyValueStorage(rows);
  const failures = new Map<string, Error>();
  const attemptedNames: string[] = [];
  const savedNames: string[] = [];
  const deleteFile = jest.fn(async () => {});
  const onOutcome = jest.fn();

  const saveNote = defineWrite({
    type: "note.save",
    payloadSchema: z.object({ name: z.string(), records: z.array(z.string()) }),
    describe: ({ name }) => ({ icon: "note", title: name }),
    getRecordKeys: ({ records }) => records,
    getQueryKeys: () => [],
    getFileNames: ({ name }) => [`${name}.jpg`],
    send: async ({ name }) => {
      attemptedNames.push(name);
      if (failures.has(name)) throw failures.get(name);
      savedNames.push(name);
      return { savedName: name };
    },
  });

  async function startQueue(accountId = "anna") {
    const queue = new WriteQueue({
      storage: new WriteStorage(storage, accountId),
      definitions: new Map([[saveNote.type, saveNote]]),
      context: { fileStorage: { deleteFile } } as unknown as WriteContext,
      onOutcome,
      onError: () => {},
    });
    await queue.start();
    await jest.advanceTimersByTimeAsync(0);
    return Object.assign(queue, {
      async addNote(name: string, records = [name]) {
        await queue.enqueue(saveNote, { name, records });
        await jest.advanceTimersByTimeAsync(0);
      },
      getStatuses: () => queue.writes.get().map(({ status }) => status),
      getId: (index: number) => queue.writes.get()[index]!.id,
    });
  }

  return {
    rows,
    storage,
    failures,
    attemptedNames,
    savedNames,
    deleteFile,
    onOutcome,
    saveNote,
    startQueue,
  };
}

const runRetries = (count = 10) => jest.advanceTimersByTimeAsync(count * LONGEST_BACKOFF_MS);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("sending", () => {
  it("passes the server's response on", async () => {
    const { startQueue, onOutcome } = createEnvironment();

    await (await startQueue()).addNote("first");

    expect(onOutcome).toHaveBeenCalledWith(
      expect.objectContaining({ status: "sent", response: { savedName: "first" } }),
    );
  });

  it("keeps the order of writes that are enqueued without waiting", async () => {
    const { startQueue, saveNote, savedNames } = createEnvironment();
    const queue = await startQueue();

    await Promise.all(
      ["a", "b", "c"].map((name) => queue.enqueue(saveNote, { name, records: [] })),
    );
    await runRetries();

    expect(savedNames).toEqual(["a", "b", "c"]);
  });

  it.each<readonly [string, Error]>([
    ["a network error", NETWORK_ERROR],
    ["a timeout", new CallError("timeout")],
    ...[401, 408, 429, 502, 503, 504].map(
      (status) => [`${status}`, createHttpError(status)] as const,
    ),
  ])("holds the queue in order through %s, however long it lasts", async (_cause, error) => {
    const { startQueue, failures, savedNames } = createEnvironment();
    const queue = await startQueue();
    failures.set("first", error);
    await queue.addNote("first");
    await queue.addNote("second");

    await runRetries(20);
    expect(queue.getStatuses()).toEqual(["pending", "pending"]);
    failures.clear();
    await runRetries();

    expect(savedNames).toEqual(["first", "second"]);
  });

  it("backs off between attempts", async () => {
    const { startQueue, failures, attemptedNames } = createEnvironment();
    failures.set("first", NETWORK_ERROR);
    await (await startQueue()).addNote("first");

    await jest.advanceTimersByTimeAsync(15_000);

    expect(attemptedNames.length).toBeGreaterThanOrEqual(5);
    expect(attemptedNames.length).toBeLessThanOrEqual(6);
  });

  it("drops a rejected write with the server's message, and sends those behind it", async () => {
    const { startQueue, failures, attemptedNames } = createEnvironment();
    const queue = await startQueue();
    failures.set("first", createHttpError(422, "That price is too high."));

    await queue.addNote("first", ["record"]);
    await queue.addNote("second", ["record"]);
    await runRetries();

    expect(attemptedNames).toEqual(["first", "second"]);
    expect(queue.writes.get()[0]).toMatchObject({
      status: "rejected",
      message: "That price is too high.",
    });
  });

  it("keeps a write that a proxy refused, for the user to retry", async () => {
    const { startQueue, failures } = createEnvironment();
    const queue = await startQueue();
    failures.set("first", new CallError("http", { status: 404, body: "<h1>Not Found</h1>" }));

    await queue.addNote("first");

    expect(queue.getStatuses()).toEqual(["failed"]);
  });

  it("drops a silent write that cannot be sent, without an outcome", async () => {
    const { startQueue, saveNote, failures, rows, onOutcome } = createEnvironment();
    saveNote.isSilent = true;
    failures.set("first", createHttpError(500));

    await (await startQueue()).addNote("first");
    await runRetries();

    expect(rows.size).toBe(0);
    expect(onOutcome).not.toHaveBeenCalled();
  });

  it("keeps only the newest sent writes", async () => {
    const { startQueue, rows } = createEnvironment();
    const queue = await startQueue();

    for (let index = 0; index <= MAX_SENT_WRITES; index++) await queue.addNote(`note ${index}`);

    expect(rows.size).toBe(MAX_SENT_WRITES);
    expect(queue.writes.get()[0]?.payload).toMatchObject({ name: "note 1" });
  });
});

describe("repeated answers of 500", () => {
  async function failFirstWrite() {
    const environment = createEnvironment();
    const queue = await environment.startQueue();
    environment.failures.set("first", createHttpError(500));
    await queue.addNote("first", ["card"]);
    await queue.addNote("dependant", ["card", "photo"]);
    await queue.addNote("indirect dependant", ["photo"]);
    await queue.addNote("unrelated");
    await runRetries();
    environment.failures.clear();
    return { ...environment, queue };
  }

  it("fails the write and its dependants after five, and sends the rest", async () => {
    const { queue, attemptedNames } = await failFirstWrite();

    expect(attemptedNames).toEqual([...Array(MAX_SERVER_ERRORS).fill("first"), "unrelated"]);
    expect(queue.getStatuses()).toEqual(["failed", "failed", "failed", "sent"]);
  });

  it("holds back a later write to the same record", async () => {
    const { queue, savedNames } = await failFirstWrite();

    await queue.addNote("later", ["card"]);

    expect(savedNames).toEqual(["unrelated"]);
  });

  it("sends the whole chain in order when a dependant is retried", async () => {
    const { queue, savedNames } = await failFirstWrite();

    await queue.retry(queue.getId(2));
    await runRetries();

    expect(savedNames).toEqual(["unrelated", "first", "dependant", "indirect dependant"]);
  });

  it("releases the dependants when the failed write is discarded", async () => {
    const { queue, savedNames } = await failFirstWrite();

    await queue.discard(queue.getId(0));
    await runRetries();

    expect(savedNames).toEqual(["unrelated", "dependant", "indirect dependant"]);
  });

  it("deletes the files of a failed write only once it is discarded", async () => {
    const { queue, deleteFile } = await failFirstWrite();
    expect(deleteFile).not.toHaveBeenCalledWith("first.jpg");

    await queue.discard(queue.getId(0));

    expect(deleteFile).toHaveBeenCalledWith("first.jpg");
  });

  it("stays failed after a restart", async () => {
    const { queue, startQueue } = await failFirstWrite();

    queue.stop();

    expect((await startQueue()).getStatuses()).toEqual(["failed", "failed", "failed", "sent"]);
  });
});

describe("storage", () => {
  async function storeUnsentWrites(names: string[]) {
    const environment = createEnvironment();
    const queue = await environment.startQueue();
    environment.failures.set(names[0]!, NETWORK_ERROR);
    for (const name of names) await queue.addNote(name);
    queue.stop();
    environment.failures.clear();
    return environment;
  }

  it("sends stored writes in order after a restart, and only once", async () => {
    const { startQueue, savedNames } = await storeUnsentWrites(["first", "second"]);

    (await startQueue()).stop();
    await startQueue();

    expect(savedNames).toEqual(["first", "second"]);
  });

  it("hides one account's writes from another", async () => {
    const { startQueue, savedNames } = await storeUnsentWrites(["first"]);

    const otherQueue = await startQueue("boris");

    expect(otherQueue.writes.get()).toEqual([]);
    expect(savedNames).toEqual([]);
  });

  it("keeps a write's files until it is sent", async () => {
    const { startQueue, deleteFile } = await storeUnsentWrites(["first"]);
    expect(deleteFile).not.toHaveBeenCalled();

    await startQueue();

    expect(deleteFile).toHaveBeenCalledWith("first.jpg");
  });

  it("removes every write and file on removeAll", async () => {
    const { startQueue, failures, rows, deleteFile } = await storeUnsentWrites(["first"]);
    failures.set("first", NETWORK_ERROR);

    await (await startQueue()).removeAll();

    expect(rows.size).toBe(0);
    expect(deleteFile).toHaveBeenCalledWith("first.jpg");
  });

  it("refuses a write that cannot be stored, and does not send it", async () => {
    const { startQueue, storage, attemptedNames } = createEnvironment();
    const queue = await startQueue();
    jest.spyOn(storage, "setItem").mockRejectedValue(new Error("Disk full"));

    await expect(queue.addNote("first")).rejects.toThrow("Disk full");
    await runRetries();

    expect(attemptedNames).toEqual([]);
  });

  it("does not send the next write until the last acknowledgement is stored", async () => {
    const { startQueue, storage, savedNames } = await storeUnsentWrites(["first", "second"]);
    jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("Disk full"));

    await startQueue();
    await runRetries();

    expect(savedNames).toEqual(["first", "first", "second"]);
  });

  it("loads the writes later if the first reads fail", async () => {
    const { startQueue, storage, savedNames } = await storeUnsentWrites(["first"]);
    const readError = new Error("Database locked");
    jest
      .spyOn(storage, "getAllKeys")
      .mockRejectedValueOnce(readError)
      .mockRejectedValueOnce(readError);

    await startQueue();
    await runRetries();

    expect(savedNames).toEqual(["first"]);
  });

  it.each([
    ["truncated", (row: string) => row.slice(0, 20)],
    ["of another version", (row: string) => row.replace('"version":1', '"version":99')],
    ["of an unknown type", (row: string) => row.replace("note.save", "note.burn")],
    ["an invalid payload", (row: string) => row.replace('"name"', '"title"')],
  ])("reports a row that is %s, and sends the others", async (_corruption, corruptRow) => {
    const { startQueue, rows, savedNames } = await storeUnsentWrites(["first", "second"]);
    const [key, row] = [...rows][0]!;
    rows.set(key, corruptRow(row));

    const queue = await startQueue();

    expect(savedNames).toEqual(["second"]);
    expect(queue.getStatuses()).toEqual(["rejected", "sent"]);
  });
});
