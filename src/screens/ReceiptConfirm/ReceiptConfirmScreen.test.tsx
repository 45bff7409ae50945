import { screen, waitFor } from "@testing-library/react-native";

import { FETCH_POLL_INTERVAL_MS } from "@api/queries/receipts";

import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderApp, type RenderedApp } from "../../../test/renderApp";

const QR_CODE = "t=20240105T1230&s=1234.50&fn=9287440300000001&i=12345&fp=1234567890&n=1";

async function scanReceipt(qrCode = QR_CODE) {
  const app = await renderApp({ account: "member" });
  await app.scanCode(qrCode, "qr-code");
  await screen.findByText("New receipt");
  return app;
}

async function rescanReceipt(app: RenderedApp, qrCode = QR_CODE) {
  await app.restart();
  await app.scanCode(qrCode, "qr-code");
}

async function typeStoreName(storeName: string) {
  await pressButton("Store not known yet, edit store");
  await fillField("Store name", storeName);
  await pressButton("Save name");
}

test("stores nothing until Save, which opens the receipt's month", async () => {
  const app = await scanReceipt();
  await typeStoreName("Corner shop");
  expect(app.api.getRequests("POST /receipts")).toEqual([]);

  await pressButton("Save");

  expect(await screen.findByText("January 2024")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /^Corner shop, 5 Jan 2024/ })).toBeOnTheScreen();
});

test("shows the store that is remembered for the till", async () => {
  await scanReceipt("t=20240105T1230&s=10&fn=9999078911110001&i=99&fp=99");

  expect(await screen.findByText("Greenmart")).toBeOnTheScreen();
});

test("asks before a typed store name is lost", async () => {
  await scanReceipt();
  await typeStoreName("Corner shop");

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

test("Fetch items stores the receipt first, and Save does not store it again", async () => {
  const app = await scanReceipt();

  await pressButton("Fetch items");
  expect(await screen.findByText("Bananas")).toBeOnTheScreen();
  await pressButton("Save");

  await screen.findByText("January 2024");
  expect(app.api.getRequests("POST /receipts")).toHaveLength(1);
});

test("polls for the result when no live update arrives", async () => {
  const app = await scanReceipt();
  const { records } = app.api;
  const fetchResult = records.receiptFetchResult;
  records.receiptFetchResult = { state: "fetching" };
  await pressButton("Fetch items");
  await waitFor(() => expect(records.receipts[0]?.state).toBe("fetching"));
  await waitFor(() => expect(screen.queryByText("Pending")).toBeNull());

  Object.assign(records.receipts[0]!, fetchResult);

  const timeout = FETCH_POLL_INTERVAL_MS * 5;
  expect(await screen.findByText("Bananas", {}, { timeout })).toBeOnTheScreen();
});

test("a duplicate with leading zeros opens the existing receipt", async () => {
  const app = await renderApp({ account: "member" });

  await app.scanCode("t=20240105T1230&s=1234.50&fn=9999078911110001&i=001&fp=01", "qr-code");

  expect(await screen.findByText("You already have this receipt")).toBeOnTheScreen();
  expect(await screen.findByText("Bananas")).toBeOnTheScreen();
});

test("a duplicate that is still queued opens the queued receipt", async () => {
  const app = await scanReceipt();
  await app.setOffline(true);
  await pressButton("Save");
  await screen.findByText("Pending");

  await rescanReceipt(app);

  expect(await screen.findByRole("button", { name: "Delete receipt" })).toBeOnTheScreen();
  expect(screen.getByText("Pending")).toBeOnTheScreen();
});

test("a duplicate is found in the cache while offline", async () => {
  const app = await scanReceipt();
  await pressButton("Save");
  await waitFor(() => expect(app.api.getRequests("GET /spending").length).toBeGreaterThan(0));
  await waitFor(() => expect(screen.queryByText("Pending")).toBeNull());
  await app.setOffline(true);

  await rescanReceipt(app);

  expect(await screen.findByText("You already have this receipt")).toBeOnTheScreen();
});

test("a cached receipt that another phone deleted can be saved again", async () => {
  const app = await scanReceipt();
  await pressButton("Fetch items");
  await screen.findByText("Bananas");
  app.api.records.receipts.shift();

  await rescanReceipt(app);
  await pressButton("Save");

  await waitFor(() => expect(app.api.getRequests("POST /receipts")).toHaveLength(2));
});
