import {
  createHttpError,
  createQueueEnvironment,
  runRetries,
} from "../../test/writeQueueEnvironment";
import { MAX_SERVER_ERRORS } from "./WriteQueue";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Answers 500 to the first of four writes until it fails. Two of the others depend on it. */
async function failFirstWrite() {
  const environment = createQueueEnvironment();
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

it("fails a write and its dependants after five answers of 500, and sends the rest", async () => {
  const { queue, attemptedNames } = await failFirstWrite();

  expect(attemptedNames).toEqual([...Array(MAX_SERVER_ERRORS).fill("first"), "unrelated"]);
  expect(queue.getStatuses()).toEqual(["failed", "failed", "failed", "sent"]);
});

it("holds back a later write to the record of a failed one", async () => {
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

it("keeps a write failed after a restart", async () => {
  const { queue, startQueue } = await failFirstWrite();

  queue.stop();

  expect((await startQueue()).getStatuses()).toEqual(["failed", "failed", "failed", "sent"]);
});
