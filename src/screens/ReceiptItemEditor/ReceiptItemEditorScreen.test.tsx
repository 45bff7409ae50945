import { screen, waitFor } from "@testing-library/react-native";

import { SAMPLE_GTINS } from "../../../dev/api/sampleProducts";
import { SAMPLE_RECEIPT_IDS } from "../../../dev/api/sampleReceipts";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderApp, type RenderedApp } from "../../../test/renderApp";

async function openEditor(receiptId: string, buttonName: string | RegExp) {
  const route = { name: "ReceiptDetail", params: { receiptId } } as const;
  const app = await renderApp({ account: "member", route });
  await pressButton(buttonName);
  return app;
}

const openNewItem = () => openEditor(SAMPLE_RECEIPT_IDS.fetchFailed, "Enter by hand");
const openItem = (name: RegExp) => openEditor(SAMPLE_RECEIPT_IDS.itemized, name);

async function saveAndGetChanges(app: RenderedApp) {
  await pressButton("Save item");
  const getRequests = () => app.api.getRequests("PATCH /receipts/{id}/items/{itemId}");
  await waitFor(() => expect(getRequests()).toHaveLength(1));
  return getRequests()[0]?.body;
}

test("an item entered offline with decimal commas shows as pending and is sent later", async () => {
  const app = await openNewItem();
  await app.setOffline(true);

  await fillField("Name", "Яблоки");
  await fillField("Quantity", "1,25");
  await fillField(/^Total/, "1 234,50");
  await pressButton("Save item");

  expect(await screen.findByText("1 item")).toBeOnTheScreen();
  expect(screen.getAllByText("Pending")).toHaveLength(2);
  await app.setOffline(false);
  await waitFor(() =>
    expect(app.api.getRequests("POST /receipts/{id}/items")).toMatchObject([
      { body: { name: "Яблоки", qty: 1.25, sumMinor: 123450 } },
    ]),
  );
});

test("each invalid field shows its error", async () => {
  await openNewItem();

  await fillField("Quantity", "0");
  await pressButton("Save item");

  expect(await screen.findByText("Enter the item's name.")).toBeOnTheScreen();
  expect(screen.getByText("Enter a quantity such as 2 or 0.75.")).toBeOnTheScreen();
  expect(screen.getByText("Enter an amount such as 89.90.")).toBeOnTheScreen();
});

test("asks before typed text is lost", async () => {
  await openNewItem();
  await fillField("Name", "Apples");

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

test("an edit sends only the changed field", async () => {
  const app = await openItem(/^Bananas/);

  await fillField(/^Total/, "150");

  expect(await saveAndGetChanges(app)).toEqual({ sumMinor: 15000 });
});

test("a picked product is linked, leaving the category to the server", async () => {
  const app = await openItem(/^Bananas/);

  await pressButton("Product, Not linked");
  await fillField("Search products", "oat milk");
  await pressButton(/^Oat milk/);

  expect(await saveAndGetChanges(app)).toEqual({ productId: SAMPLE_GTINS.oatMilk });
});

test("a product is unlinked", async () => {
  const app = await openItem(/^Lugovo yogurt blueberry/);

  await pressButton("Unlink product");

  expect(await saveAndGetChanges(app)).toEqual({ productId: null });
});

test("an item is deleted after a confirmation", async () => {
  await openItem(/^Bananas/);

  await pressButton("Delete item");
  await pressButton("Delete");

  expect(await screen.findByText("5 items")).toBeOnTheScreen();
  expect(screen.queryByText("Bananas")).toBeNull();
});
