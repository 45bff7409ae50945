import { CallError } from "@api/errors";

import {
  createHttpError,
  createQueueEnvironment,
  NETWORK_ERROR,
  runRetries,
} from "../../test/writeQueueEnvironment";
import { MAX_SENT_WRITES } from "./WriteQueue";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("passes the server's response on", async () => {
  const { startQueue, onOutcome } = createQueueEnvironment();

  await (await startQueue()).addNote("first");

  expect(onOutcome).toHaveBeenCalledWith(
    expect.objectContaining({ status: "sent", response: { savedName: "first" } }),
  );
});

it("keeps the order of writes that are enqueued without waiting", async () => {
  const { startQueue, saveNote, savedNames } = createQueueEnvironment();
  const queue = await startQueue();

  await Promise.all(["a", "b", "c"].map((name) => queue.enqueue(saveNote, { name, records: [] })));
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
  const { startQueue, failures, savedNames } = createQueueEnvironment();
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
  const { startQueue, failures, attemptedNames } = createQueueEnvironment();
  failures.set("first", NETWORK_ERROR);
  await (await startQueue()).addNote("first");

  await jest.advanceTimersByTimeAsync(15_000);

  expect(attemptedNames.length).toBeGreaterThanOrEqual(5);
  expect(attemptedNames.length).toBeLessThanOrEqual(6);
});

it("drops a rejected write with the server's message, and sends those behind it", async () => {
  const { startQueue, failures, attemptedNames } = createQueueEnvironment();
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
  const { startQueue, failures } = createQueueEnvironment();
  const queue = await startQueue();
  failures.set("first", new CallError("http", { status: 404, body: "<h1>Not Found</h1>" }));

  await queue.addNote("first");

  expect(queue.getStatuses()).toEqual(["failed"]);
});

it("drops a silent write that cannot be sent, without an outcome", async () => {
  const { startQueue, saveNote, failures, rows, onOutcome } = createQueueEnvironment();
  saveNote.isSilent = true;
  failures.set("first", createHttpError(500));

  await (await startQueue()).addNote("first");
  await runRetries();

  expect(rows.size).toBe(0);
  expect(onOutcome).not.toHaveBeenCalled();
});

it("keeps only the newest sent writes", async () => {
  const { startQueue, rows } = createQueueEnvironment();
  const queue = await startQueue();

  for (let index = 0; index <= MAX_SENT_WRITES; index++) await queue.addNote(`note ${index}`);

  expect(rows.size).toBe(MAX_SENT_WRITES);
  expect(queue.writes.get()[0]?.payload).toMatchObject({ name: "note 1" });
});
