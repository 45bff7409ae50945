import { expect, test } from "@playwright/test";

import { createServerApi, type ServerApi } from "@api/client";

import { createDevServer, createEmail, type DevServer } from "../support/devServer";
import { createRandom } from "./createRandom";
import { createUnreliablePhone, type UnreliablePhone } from "./createUnreliablePhone";
import { REQUEST_FAULTS } from "./requestFaults";
import { createScenario } from "./scenario";
import { fetchReviews, fetchServerState, REGION, type ServerState } from "./serverState";

const WRITE_SEED = 20_270_110;
const FAULT_SEED = 4_600_013;
const WRITE_COUNT = 1000;
const BATCH_SIZE = 25;
const SCENARIO_TIMEOUT_MS = 300_000;

async function fetchPricedProducts(api: ServerApi) {
  const { items } = await api.get("/search", {
    params: { query: { category: "pantry", region: REGION } },
  });
  return items.filter(({ avgPrice }) => avgPrice !== null);
}

test.describe("after 1,000 writes through a failing network, app and server", () => {
  let server: DevServer;
  let phone: UnreliablePhone;
  let expectedState: ServerState;
  let finalState: ServerState;

  test.beforeAll(async () => {
    test.setTimeout(SCENARIO_TIMEOUT_MS);
    // The writes change many demo products, so they go to a database that no other test reads.
    server = await createDevServer();
    await server.start();
    const { token } = await server.signIn(createEmail());
    const api = createServerApi({ baseUrl: server.url, fetch, getToken: () => token });

    const products = await fetchPricedProducts(api);
    const gtins = products.map(({ id }) => id);
    const reviews = (await Promise.all(gtins.map((gtin) => fetchReviews(api, gtin)))).flat();
    expectedState = await fetchServerState(api, { existing: gtins, added: [] });

    phone = createUnreliablePhone({ server, token, random: createRandom(FAULT_SEED) });
    const enqueueRandomWrite = createScenario({
      random: createRandom(WRITE_SEED),
      products,
      reviews,
      expected: expectedState,
      enqueue: phone.enqueue,
      saveFile: phone.fileStorage.saveFile,
    });
    for (let index = 0; index < WRITE_COUNT; index++) {
      await enqueueRandomWrite(index);
      if ((index + 1) % BATCH_SIZE === 0) await phone.sendQueuedWrites();
    }

    const addedGtins = Object.keys(expectedState.products);
    finalState = await fetchServerState(api, { existing: gtins, added: addedGtins });
  });

  test.afterAll(async () => {
    phone?.stop();
    await server?.dispose();
  });

  test("every kind of fault has occurred", () => {
    const description = JSON.stringify(phone.faultCounts);
    test.info().annotations.push({ type: "faults", description });

    const expectedFaults = [...REQUEST_FAULTS, "serverRestart"];
    expect(Object.keys(phone.faultCounts).sort()).toEqual(expectedFaults.sort());
  });

  test("the server has accepted each write, and none after a later one", () => {
    expect(phone.acceptedWrites).toHaveLength(WRITE_COUNT);
  });

  test("the server holds exactly the records that the writes describe", () => {
    expect(finalState).toEqual(expectedState);
  });

  test("the phone has deleted the photos that it sent", () => {
    expect([...phone.files.keys()]).toEqual([]);
  });
});
