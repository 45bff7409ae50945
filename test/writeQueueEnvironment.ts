import { z } from "zod";

import { CallError } from "@api/errors";
import { defineWrite, type WriteContext } from "@offline/defineWrite";
import { WriteQueue } from "@offline/WriteQueue";
import { WriteStorage } from "@offline/WriteStorage";

import { createKeyValueStorage } from "./fakes/keyValueStorage";

export const NETWORK_ERROR = new CallError("network");
const LONGEST_BACKOFF_MS = 30_000;

export function createHttpError(status: number, message = "Refused") {
  return new CallError("http", { status, body: { error: { code: "test_error", message } } });
}

/**
 * Each write saves a named note; `failures` maps a note's name to the error that sending it throws.
 * Requires fake timers.
 */
export function createQueueEnvironment() {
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

export const runRetries = (count = 10) => jest.advanceTimersByTimeAsync(count * LONGEST_BACKOFF_MS);
