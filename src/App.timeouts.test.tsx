import { act, screen } from "@testing-library/react-native";

import { REQUEST_TIMEOUT_MS } from "@api/client";
import { TIMEOUT_REFETCH_DELAY_MS } from "@api/getTimeoutRefetchInterval";

import type { RouteKey } from "../dev/api/core/routeTypes";
import { SAMPLE_RECEIPT_IDS } from "../dev/api/sampleReceipts";
import type { InitialRoute } from "../dev/initialRoute";
import { renderApp } from "../test/renderApp";

const advanceTimers = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Opens `route` and lets its first request to `apiRoute` time out. */
async function renderAfterTimeout(route: InitialRoute, apiRoute: RouteKey) {
  await renderApp({
    account: "member",
    route,
    prepare: ({ faults }) => faults.add({ kind: "slow", route: apiRoute, count: 1 }),
  });
  await advanceTimers(REQUEST_TIMEOUT_MS);
  await screen.findByText("This is taking too long");
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("loads the receipts list after a timeout, without Retry", async () => {
  await renderAfterTimeout({ name: "Receipts" }, "GET /receipts");

  await advanceTimers(TIMEOUT_REFETCH_DELAY_MS);

  expect(await screen.findByText("4 receipts")).toBeOnTheScreen();
});

it("loads a receipt after a timeout, without Retry", async () => {
  const params = { receiptId: SAMPLE_RECEIPT_IDS.itemized };
  await renderAfterTimeout({ name: "ReceiptDetail", params }, "GET /receipts/{id}");

  await advanceTimers(TIMEOUT_REFETCH_DELAY_MS);

  expect(await screen.findByText("Bananas")).toBeOnTheScreen();
});
