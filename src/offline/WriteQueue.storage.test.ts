import {
  createQueueEnvironment,
  NETWORK_ERROR,
  runRetries,
} from "../../test/writeQueueEnvironment";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function storeUnsentWrites(names: string[]) {
  const environment = createQueueEnvironment();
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
  const { startQueue, storage, attemptedNames } = createQueueEnvironment();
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
