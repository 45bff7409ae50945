import { setTimeout } from "node:timers/promises";

import { createServerApi } from "@api/client";

import { createDevServer } from "../support/devServer";
import { createEmail, expect, test as sharedServerTest } from "../support/fixtures";
import { createRandom } from "./createRandom";
import { createUnreliablePhone } from "./createUnreliablePhone";
import { createScenario, REGION } from "./scenario";
import { fetchReviews, fetchServerState } from "./serverState";

const WRITE_SEED = 20_270_110;
const FAULT_SEED = 4_600_013;
const WRITE_COUNT = 1000;
const BATCH_SIZE = 25;

/** These writes change many demo products, so they go to a database that no other test reads. */
const test = sharedServerTest.extend({
  server: async ({}, use) => {
    const server = await createDevServer();
    await server.start();
    await use(server);
    await server.dispose();
  },
});

/** Skips backoff delays, retries failed writes as a user would, and relaunches after a crash. */
async function sendQueuedWrites(phone: ReturnType<typeof createUnreliablePhone>) {
  for (;;) {
    const queue = await phone.getWriteQueue();
    const unsentWrite = queue.writes.get().find(({ status }) => status !== "sent");
    if (!unsentWrite) return;
    if (unsentWrite.status === "rejected")
      throw new Error(`Rejected: ${JSON.stringify(unsentWrite)}`);
    if (unsentWrite.status === "failed") await queue.retry(unsentWrite.id);
    queue.flush();
    await setTimeout(5);
  }
}

test("1,000 writes survive a failing network, app and server", async ({ server }) => {
  test.setTimeout(300_000);
  const { token } = await server.signIn(createEmail());
  const api = createServerApi({ baseUrl: server.url, fetch, getToken: () => token });
  const { items } = await api.get("/search", {
    params: { query: { category: "pantry", region: REGION } },
  });
  const products = items.filter(({ avgPrice }) => avgPrice !== null);
  const gtins = products.map(({ id }) => id);
  const reviews = (await Promise.all(gtins.map((gtin) => fetchReviews(api, gtin)))).flat();
  const expected = await fetchServerState(api, { existing: gtins, added: [] });

  const phone = createUnreliablePhone({ server, token, random: createRandom(FAULT_SEED) });
  const enqueueRandomWrite = createScenario({
    random: createRandom(WRITE_SEED),
    products,
    reviews,
    expected,
    enqueue: phone.enqueue,
    saveFile: phone.fileStorage.saveFile,
  });

  for (let index = 0; index < WRITE_COUNT; index++) {
    await enqueueRandomWrite(index);
    if ((index + 1) % BATCH_SIZE === 0) await sendQueuedWrites(phone);
  }
  phone.stop();

  test.info().annotations.push({ type: "faults", description: JSON.stringify(phone.faultCounts) });
  expect(Object.keys(phone.faultCounts), "Every kind of fault occurred").toHaveLength(8);
  expect(phone.acceptedWrites, "Each write was accepted, and none after a later one").toHaveLength(
    WRITE_COUNT,
  );
  expect(
    await fetchServerState(api, { existing: gtins, added: Object.keys(expected.products) }),
  ).toEqual(expected);
  expect([...phone.files.keys()], "Sent photos were deleted").toEqual([]);
});
