import type { Page } from "@playwright/test";

import { createAppDriver } from "./support/appDriver";
import type { DevServer } from "./support/devServer";
import { createEmail, expect, test } from "./support/fixtures";
import { inspectBarcode } from "./support/inspectBarcode";
import { getButton } from "./support/steps";

const WALLET = { name: "Wallet" } as const;

type Member = Awaited<ReturnType<DevServer["signIn"]>>;

async function listStoredCards({ api }: Member) {
  const { data } = await api.GET("/cards");
  return data?.items.map(({ storeName, number }) => `${storeName} ${number}`);
}

async function submitCard(page: Page, storeName: string, number: string) {
  await page.getByLabel("Store name").fill(storeName);
  await page.getByLabel("Card number").fill(number);
  await getButton(page, "Save card").click();
}

/** Starts and ends on the Wallet tab, as do `editCard` and `deleteCard`. */
async function addCard(page: Page, storeName: string, number: string) {
  await getButton(page, "New card").click();
  await submitCard(page, storeName, number);
  await expect(page.getByRole("img", { name: "EAN13 barcode" })).toBeVisible();
  await getButton(page, "Back").click();
}

async function chooseCardOption(page: Page, storeName: string, option: string) {
  await getButton(page, new RegExp(`^${storeName}, `)).click();
  await getButton(page, "Card options").click();
  await getButton(page, option).click();
}

async function editCard(page: Page, storeName: string, number: string) {
  await chooseCardOption(page, storeName, "Edit card");
  await submitCard(page, storeName, number);
  await expect(page.getByRole("img", { name: "EAN13 barcode" })).toBeVisible();
  await getButton(page, "Back").click();
}

async function deleteCard(page: Page, storeName: string) {
  await chooseCardOption(page, storeName, "Delete card");
  await getButton(page, "Delete").click();
  await expect(page.getByRole("tab", { name: "Cards" })).toBeVisible();
}

async function expectScannableCard(page: Page, text: string) {
  await expect(page.getByRole("img", { name: "EAN13 barcode" })).toBeVisible();
  expect(inspectBarcode(await page.screenshot()).barcodes).toEqual([{ format: "EAN13", text }]);
}

test("acceptance 10: a bad check digit is refused, and a valid card shows as a barcode", async ({
  app,
  page,
  server,
}) => {
  const member = await server.signIn(createEmail());
  await app.launch({ route: WALLET, token: member.token });
  await expect(page.getByText("No cards yet")).toBeVisible();

  await getButton(page, "Add card").click();
  await page.getByRole("radio", { name: "EAN13" }).click();
  await submitCard(page, "Greenmart", "1234567890123");
  await expect(page.getByText("The check digit doesn't match.")).toBeVisible();

  await submitCard(page, "Greenmart", "1234567890128");
  await expectScannableCard(page, "1234567890128");
  await expect.poll(() => listStoredCards(member)).toEqual(["Greenmart 1234567890128"]);
});

test("a card reaches a second phone, which shows it after a cold start offline", async ({
  app,
  browser,
  page,
  server,
}) => {
  const { token } = await server.signIn(createEmail());
  const secondPage = await browser.newPage();
  const secondApp = createAppDriver(secondPage, async () => server.url);
  await secondApp.launch({ token });
  await app.launch({ route: WALLET, token });

  await addCard(page, "Greenmart", "2900000148215");
  // The second phone stays on Scan: its Wallet tab is never opened online.
  await secondPage.waitForFunction(() => JSON.stringify(localStorage).includes("2900000148215"));
  await secondApp.setOffline(true);
  await secondApp.restart();

  await secondPage.getByRole("tab", { name: "Wallet" }).click();
  await getButton(secondPage, /^Greenmart, /).click();

  await expectScannableCard(secondPage, "2900000148215");
  await expect(secondPage.getByText("Offline", { exact: true })).toBeVisible();
  await expect(getButton(secondPage, "2 coupons for this store")).toBeVisible();
  await secondPage.close();
});

test("cards added, edited and deleted offline end in the same state on the server", async ({
  app,
  page,
  server,
}) => {
  const member = await server.signIn(createEmail());
  await app.launch({ route: WALLET, token: member.token });
  await addCard(page, "Edited", "2900000148215");
  await addCard(page, "Deleted", "2900000148215");
  await expect.poll(() => listStoredCards(member)).toHaveLength(2);

  await app.setOffline(true);
  await addCard(page, "Transient", "2900000148215");
  await deleteCard(page, "Deleted");
  await addCard(page, "Added", "2900000148215");
  await editCard(page, "Transient", "2900000044821");
  await editCard(page, "Added", "2900000044821");
  await deleteCard(page, "Transient");
  await editCard(page, "Edited", "2900000317710");
  await app.restart({ route: WALLET });
  const tiles = getButton(page, /ending in/);
  await expect(tiles).toHaveText([/Edited.*Pending.*7710/, /Added.*Pending.*4821/]);

  await app.setOffline(false);

  await expect(page.getByText("Pending")).toHaveCount(0);
  await expect(tiles).toHaveText([/Edited.*7710/, /Added.*4821/]);
  expect(await listStoredCards(member)).toEqual(["Edited 2900000317710", "Added 2900000044821"]);
});

test("an offline edit does not bring back a card deleted on another phone", async ({
  app,
  page,
  server,
}) => {
  const member = await server.signIn(createEmail());
  await app.launch({ route: WALLET, token: member.token });
  await addCard(page, "Greenmart", "2900000148215");
  await expect.poll(() => listStoredCards(member)).toHaveLength(1);
  const cardId = (await member.api.GET("/cards")).data?.items[0]?.id ?? "";

  await app.setOffline(true);
  await editCard(page, "Greenmart", "2900000044821");
  await member.api.DELETE("/cards/{cardId}", { params: { path: { cardId } } });
  await app.setOffline(false);

  await expect(page.getByText("This card has been deleted on another phone.")).toBeVisible();
  await expect(page.getByText("No cards yet")).toBeVisible();
  expect(await listStoredCards(member)).toEqual([]);
});

test("a moderator's offer reaches a guest live, and leaves when deactivated", async ({
  app,
  browser,
  page,
  server,
}) => {
  const guestPage = await browser.newPage();
  const guestApp = createAppDriver(guestPage, async () => server.url);
  await guestApp.launch({ route: { name: "Wallet", params: { segment: "coupons" } } });
  await expect(guestPage.getByText("HELLO300")).toBeVisible();
  const { token } = await server.signIn("moderator@example.com");
  await app.launch({ route: { name: "Moderation" }, token });

  await page.getByRole("tab", { name: "Offers" }).click();
  await getButton(page, "New offer").click();
  await page.getByLabel("Store name").fill("Basket Lane");
  await page.getByLabel("Offer", { exact: true }).fill("Tea at half price");
  await page.getByLabel("Promo code").fill("TEA50");
  await getButton(page, "Save offer").click();
  await expect(guestPage.getByText("TEA50")).toBeVisible();

  const offerCard = page.getByRole("group", { name: "Tea at half price" });
  await offerCard.getByRole("button", { name: "Deactivate" }).click();
  await expect(guestPage.getByText("TEA50")).toBeHidden();
  await guestPage.close();
});
