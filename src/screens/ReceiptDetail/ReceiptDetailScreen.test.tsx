import { screen, waitFor } from "@testing-library/react-native";

import { SAMPLE_RECEIPT_IDS } from "../../../dev/api/sampleReceipts";
import { chooseRadio } from "../../../test/chooseRadio";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

function getRoute(receiptId: string) {
  return { name: "ReceiptDetail", params: { receiptId } } as const;
}

async function openReceipt(receiptId = SAMPLE_RECEIPT_IDS.itemized) {
  const app = await renderApp({ account: "member", route: getRoute(receiptId) });
  await screen.findByRole("button", { name: /edit store$/ });
  return app;
}

test("a category changed offline shows at once and is sent later", async () => {
  const app = await openReceipt();
  await app.setOffline(true);

  await pressButton(/change the category of Bananas$/);
  await chooseRadio("Baby");

  expect(await screen.findByLabelText("Baby, change the category of Bananas")).toBeOnTheScreen();
  await app.setOffline(false);
  await waitFor(() =>
    expect(app.api.getRequests("PATCH /receipts/{id}/items/{itemId}")).toMatchObject([
      { body: { category: "baby" } },
    ]),
  );
});

test("the store is renamed", async () => {
  const app = await openReceipt();

  await pressButton("Greenmart, edit store");
  await fillField("Store name", "Fairday");
  await pressButton("Save name");

  expect(await screen.findByText("Fairday")).toBeOnTheScreen();
  await waitFor(() => expect(app.api.records.receipts[0]?.storeName).toBe("Fairday"));
});

test("an empty store name is refused beside its field", async () => {
  await openReceipt(SAMPLE_RECEIPT_IDS.fetchFailed);

  await pressButton("Store not known yet, edit store");
  await pressButton("Save name");

  expect(await screen.findByText("Enter the store's name.")).toBeOnTheScreen();
});

test("a linked item opens its product", async () => {
  await openReceipt();

  await pressButton("Product, Blueberry yogurt 2.5%, 290 g");

  expect(await screen.findByText("Rate & review")).toBeOnTheScreen();
});

test("the savings name the store and the items that they cover", async () => {
  await openReceipt();

  expect(screen.getByText("You could have saved 36.90 ₽.")).toBeOnTheScreen();
  expect(screen.getByText("2 of 6 items would cost 242.00 ₽ at Basket Lane.")).toBeOnTheScreen();
});

test("Retry fetches the items of a failed receipt", async () => {
  await openReceipt(SAMPLE_RECEIPT_IDS.fetchFailed);

  await pressButton("Retry");

  expect(await screen.findByText("Bananas")).toBeOnTheScreen();
});

test("a photo taken offline survives a restart and is uploaded", async () => {
  const app = await openReceipt();
  await app.setOffline(true);
  await pressButton(/^Attach a photo/);
  await pressButton("Take a photo");
  await screen.findByText("Photo attached");

  await app.restart(getRoute(SAMPLE_RECEIPT_IDS.itemized));
  expect(await screen.findByText("View photo")).toBeOnTheScreen();
  await app.setOffline(false);

  await waitFor(() => expect(app.api.records.receipts[0]?.photoUrl).not.toBeNull());
});

test("Delete closes the receipt and offers Undo", async () => {
  const app = await openReceipt();

  await pressButton("Delete receipt");

  expect(await screen.findByRole("button", { name: "Undo" })).toBeOnTheScreen();
  await waitFor(() => expect(app.api.records.receipts[0]?.isDeleted).toBe(true));
  expect(screen.queryByText("Bananas")).toBeNull();
});

test("a cached receipt that another phone deleted is not shown", async () => {
  const app = await openReceipt();
  app.api.records.receipts.shift();

  await app.restart(getRoute(SAMPLE_RECEIPT_IDS.itemized));

  expect(await screen.findByText("No longer here")).toBeOnTheScreen();
});
