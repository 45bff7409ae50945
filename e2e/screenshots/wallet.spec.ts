import { CARD_COLORS } from "@constants/cards";

import { createCard } from "../../dev/api/cards";
import { createOffer } from "../../dev/api/offers";
import { expect, test } from "../support/fixtures";

const LONG_STORE_NAME = "Универсам «Большое Лукошкино подворье» на Новочерёмушкинской";
const WALLET = { name: "Wallet" } as const;
const COUPONS = { name: "Wallet", params: { segment: "coupons" } } as const;

test("cards", async ({ app, page, captureScreen }) => {
  await app.launch({ route: WALLET, account: "member" });
  await expect(page.getByRole("button", { name: /^Greenmart/ })).toBeVisible();
  await captureScreen("wallet-cards");

  await page.getByRole("button", { name: /^Greenmart/ }).click();
  await expect(page.getByRole("img", { name: "EAN13 barcode" })).toBeVisible();
  await captureScreen("card");

  await page.getByRole("button", { name: "2 coupons for this store" }).click();
  await expect(page.getByText("FRESH15")).toBeVisible();
  await captureScreen("card-coupons");
});

test("many cards", async ({ app, page, captureScreen }) => {
  const cards = CARD_COLORS.map(({ name, hex }, index) =>
    createCard({ storeName: index === 1 ? LONG_STORE_NAME : `${name} Store`, color: hex }, index),
  );
  await app.launch({ route: WALLET, account: "member", records: { cards } });
  await expect(page.getByLabel("Filter cards")).toBeVisible();
  await captureScreen("wallet-many-cards");

  await page.getByLabel("Filter cards").fill("bakery");
  await captureScreen("wallet-no-matching-card");
});

test("the states without cards", async ({ app, page, captureScreen }) => {
  await app.launch({ route: WALLET });
  await expect(page.getByText("No more plastic cards")).toBeVisible();
  await captureScreen("wallet-signed-out");

  await app.launch({ route: WALLET, account: "expert" });
  await expect(page.getByText("No cards yet")).toBeVisible();
  await captureScreen("wallet-empty");

  await app.launch({ route: WALLET, account: "member", faults: [{ kind: "slow" }] });
  await expect(page.getByLabel("Loading cards")).toBeVisible();
  await captureScreen("wallet-loading");

  const faults = [{ kind: "status", status: 500, route: "GET /cards" } as const];
  await app.launch({ route: WALLET, account: "member", faults });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("wallet-error");
});

test("long barcodes", async ({ app, page, captureScreen }) => {
  const longNumber = "Aa1-Bb2-Cc3-Dd4-Ee5-Ff6-Gg7-Hh8-Ii9-Jj0Z";
  const cards = [
    createCard({ number: longNumber, format: "CODE128" }),
    createCard({ storeName: LONG_STORE_NAME, number: "Карта покупателя № 15", format: "QR" }, 2),
  ];
  await app.launch({ route: WALLET, account: "member", records: { cards } });
  await page.getByRole("button", { name: /^Greenmart/ }).click();
  await captureScreen("card-lengthwise");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /^Универсам/ }).click();
  await captureScreen("card-qr");

  await page.getByRole("button", { name: "Card options" }).click();
  await captureScreen("card-options");

  await page.getByRole("button", { name: "Delete card" }).click();
  await captureScreen("card-delete");
});

test("a card added offline", async ({ app, page, captureScreen }) => {
  await app.launch({ route: WALLET, account: "member" });
  await page.getByRole("button", { name: "Add card" }).click();
  await captureScreen("card-editor-new");

  await page.getByLabel("Store name").fill("Fair");
  await page.getByLabel("Card number").fill("6332040030541927282");
  await page.getByRole("button", { name: "Save card" }).click();
  await captureScreen("card-editor-error", page.getByLabel("Card number"));

  await page.getByRole("button", { name: "Fairday" }).click();
  await page.getByRole("button", { name: "Scan the card" }).click();
  await captureScreen("card-scanner");

  await app.scanCode("6332040030541927282", "code-128");
  await expect(page.getByRole("img", { name: "Barcode preview" })).toBeVisible();
  await captureScreen("card-editor-preview");

  await app.setOffline(true);
  await page.getByRole("button", { name: "Save card" }).click();
  await expect(page.getByRole("img", { name: "CODE128 barcode" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await captureScreen("wallet-offline-pending");
});

test("the card screens that have nothing to show", async ({ app, page, captureScreen }) => {
  await app.launch({ route: { name: "Card", params: { cardId: "gone" } }, account: "member" });
  await expect(page.getByText("Card deleted")).toBeVisible();
  await captureScreen("card-deleted");

  await app.launch({ route: { name: "CardScanner" }, phone: { cameraPermission: "denied" } });
  await expect(page.getByRole("heading", { name: "The camera is off" })).toBeVisible();
  await captureScreen("card-scanner-denied");
});

test("coupons", async ({ app, page, captureScreen }) => {
  await app.launch({ route: COUPONS, account: "member" });
  await expect(page.getByRole("radio", { name: "Saved · 1" })).toBeVisible();
  await captureScreen("coupons");

  const offers = [
    createOffer("Скидка 20% на фермерские молочные продукты при покупке от трёх упаковок", 0, {
      storeName: LONG_STORE_NAME,
      code: "ЛУКОШКО-ЗИМА-2027-ПОСТОЯННЫМ-ПОКУПАТЕЛЯМ",
      url: "https://example.com/offer",
    }),
    createOffer("Two loaves for the price of one after 8 pm", 5),
  ];
  await app.launch({ route: COUPONS, account: "member", records: { offers } });
  await page.getByRole("button", { name: /^Copy code/ }).click();
  await captureScreen("coupons-long", page.getByRole("button", { name: /^Copy code/ }));

  await page.getByRole("radio", { name: "Saved" }).click();
  await captureScreen("coupons-none-saved");
});

test("the states without coupons", async ({ app, page, captureScreen }) => {
  await app.launch({ route: COUPONS, records: { offers: [] } });
  await expect(page.getByText("No coupons right now")).toBeVisible();
  await captureScreen("coupons-empty");

  await app.launch({ route: COUPONS, faults: [{ kind: "slow" }] });
  await expect(page.getByLabel("Loading coupons")).toBeVisible();
  await captureScreen("coupons-loading");

  await app.launch({ route: COUPONS, faults: [{ kind: "offline" }] });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("coupons-offline");
});

test("a moderator's offers", async ({ app, page, captureScreen }) => {
  await app.launch({ route: { name: "Moderation" }, account: "moderator" });
  await page.getByRole("tab", { name: "Offers" }).click();
  await page
    .getByRole("group", { name: /^300/ })
    .getByRole("button", { name: "Deactivate" })
    .click();
  await captureScreen("moderation-offers");

  await page.getByRole("group", { name: /^15%/ }).getByRole("button", { name: "Edit" }).click();
  await expect(page.getByLabel("Promo code")).toHaveValue("FRESH15");
  await captureScreen("offer-editor");

  await page.getByLabel("Offer", { exact: true }).fill("");
  await page.getByLabel("Partner link").fill("greenmart.example.com");
  await page.getByRole("button", { name: "Save offer" }).click();
  await captureScreen("offer-editor-errors");
});

test("a moderator without offers", async ({ app, page, captureScreen }) => {
  await app.launch({
    route: { name: "Moderation" },
    account: "moderator",
    records: { offers: [] },
  });
  await page.getByRole("tab", { name: "Offers" }).click();
  await expect(page.getByText("No offers yet")).toBeVisible();
  await captureScreen("moderation-offers-empty");

  await page.getByRole("button", { name: "New offer" }).click();
  await expect(page.getByLabel("Promo code")).toBeVisible();
  await captureScreen("offer-editor-new");
});

test("editing a card", async ({ app, page, captureScreen }) => {
  await app.launch({ route: WALLET, account: "member" });
  await page.getByRole("button", { name: /^Greenmart/ }).click();
  await page.getByRole("button", { name: "Card options" }).click();
  await page.getByRole("button", { name: "Edit card" }).click();
  await expect(page.getByLabel("Store name")).toHaveValue("Greenmart");
  await captureScreen("card-editor");
});
