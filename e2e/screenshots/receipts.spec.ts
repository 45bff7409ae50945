import { format } from "date-fns";

import type { Schemas } from "@api/types";

import { createSampleSpending, SAMPLE_RECEIPT_IDS } from "../../dev/api/sampleReceipts";
import { SAMPLE_USERS } from "../../dev/api/users";
import { expect, test } from "../support/fixtures";
import { swipeLeft } from "../support/swipeLeft";

const RECEIPTS_TAB = { name: "Receipts" } as const;
const CONFIRM_ROUTE = {
  name: "ReceiptConfirm",
  params: {
    purchasedAt: `${format(new Date(), "yyyy-MM-dd")}T12:45:00`,
    totalMinor: 123450,
    fiscalDrive: "9287440300000001",
    docNumber: "12345",
    fiscalSign: "1234567890",
    opType: 1,
  },
} as const;

function getDetailRoute(receiptId: string) {
  return { name: "ReceiptDetail", params: { receiptId } } as const;
}

test("the month", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: RECEIPTS_TAB });
  await expect(page.getByText("You bought a blacklisted product")).toBeVisible();
  await captureScreen("receipts-blacklist-notice");

  await page.getByRole("button", { name: /^Dismiss notice/ }).click();
  await expect(page.getByText("You bought a blacklisted product")).toBeHidden();
  await captureScreen("receipts");

  await page.getByRole("button", { name: /^Meat & fish/ }).click();
  await expect(page.getByText("Chicken fillet, chilled")).toBeVisible();
  await captureScreen("receipts-category");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /choose month$/ }).click();
  await expect(page.getByRole("dialog", { name: "Month" })).toBeVisible();
  await captureScreen("receipts-months");
});

test("a month with many categories", async ({ app, page, captureScreen }) => {
  const categories: Schemas["CategoryShare"][] = [
    { category: "meat_fish", amountMinor: 4180050, sharePercent: 33 },
    { category: "fruit_vegetables", amountMinor: 2790020, sharePercent: 22 },
    { category: "dairy_eggs", amountMinor: 2280080, sharePercent: 18 },
    { category: "sweets_snacks", amountMinor: 1520040, sharePercent: 12 },
    { category: "household", amountMinor: 1140030, sharePercent: 9 },
    { category: "pets", amountMinor: 730090, sharePercent: 6 },
    { category: "bakery", amountMinor: 19690, sharePercent: 0 },
  ];
  const fields = {
    userId: SAMPLE_USERS.member.id,
    totalMinor: 12660000,
    refundMinor: 0,
    categories,
  };
  const spending = createSampleSpending().map((month) => ({ ...month, ...fields }));
  await app.launch({
    account: "member",
    route: RECEIPTS_TAB,
    records: { spending, blacklistNotices: [] },
  });
  await page.getByRole("button", { name: "All 7 categories" }).click();
  await expect(page.getByText("<1%")).toBeVisible();
  await captureScreen("receipts-all-categories");
});

test("swipe to delete", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: RECEIPTS_TAB, records: { blacklistNotices: [] } });
  await swipeLeft(page.getByRole("button", { name: /^Cornerly/ }));
  await captureScreen("receipts-swipe", page.getByRole("button", { name: /^Cornerly/ }));

  await page.getByRole("button", { name: "Delete receipt, Cornerly" }).click();
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  await captureScreen("receipts-deleted-undo");
});

test("the month while loading", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: RECEIPTS_TAB, faults: [{ kind: "slow" }] });
  await expect(page.getByLabel("Loading spending")).toBeVisible();
  await captureScreen("receipts-loading");
});

test("the month after an error", async ({ app, page, captureScreen }) => {
  const faults = [{ kind: "status", status: 500 } as const];
  await app.launch({ account: "member", route: RECEIPTS_TAB, faults });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("receipts-error");
});

test("no receipts", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "expert", route: RECEIPTS_TAB });
  await expect(page.getByText("No receipts yet")).toBeVisible();
  await captureScreen("receipts-empty");
});

test("an empty month", async ({ app, page, captureScreen }) => {
  const route = { name: "Receipts", params: { month: "2024-01" } } as const;
  await app.launch({ account: "member", route, records: { blacklistNotices: [] } });
  await expect(page.getByText("No receipts in January 2024")).toBeVisible();
  await captureScreen("receipts-empty-month");
});

test("signed out", async ({ app, page, captureScreen }) => {
  await app.launch({ route: RECEIPTS_TAB });
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await captureScreen("receipts-signed-out");
});

test("a new receipt", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: CONFIRM_ROUTE });
  await expect(page.getByText("Store not known yet")).toBeVisible();
  await captureScreen("receipt-confirm");

  await app.addFault({ kind: "slow", route: "POST /receipts/{id}/fetch-items" });
  await page.getByRole("button", { name: "Fetch items" }).click();
  await expect(page.getByText("Fetching items…")).toBeVisible();
  await captureScreen("receipt-confirm-fetching");

  await app.clearFaults();
  await expect(page.getByText("6 items", { exact: true })).toBeVisible();
  await captureScreen("receipt-confirm-itemized");

  await page.getByRole("button", { name: /^You could have saved/ }).click();
  await expect(page.getByText("Together")).toBeVisible();
  await captureScreen("receipt-savings");
});

test("a receipt scanned offline", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: RECEIPTS_TAB, records: { blacklistNotices: [] } });
  await expect(page.getByText("2,286.90 ₽")).toBeVisible();
  await app.setOffline(true);
  await app.restart({ route: CONFIRM_ROUTE });
  await page.getByRole("button", { name: "Fetch items" }).click();
  await expect(page.getByText("Waiting for a connection")).toBeVisible();
  await captureScreen("receipt-confirm-offline");

  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText("5 receipts")).toBeVisible();
  await captureScreen("receipts-offline");
});

test("a receipt with a blacklisted product", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: getDetailRoute(SAMPLE_RECEIPT_IDS.blacklisted) });
  await expect(page.getByText("Blacklisted: Milk sausages, 450 g")).toBeVisible();
  await captureScreen("receipt-blacklisted");
  await captureScreen("receipt-items", page.getByRole("button", { name: /^Product, Milk/ }));

  await page.getByRole("button", { name: "Cornerly, edit store" }).click();
  await expect(page.getByLabel("Store name")).toBeVisible();
  await captureScreen("receipt-store");
});

test("entry by hand", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: getDetailRoute(SAMPLE_RECEIPT_IDS.fetchFailed) });
  await expect(page.getByText("Items didn't load")).toBeVisible();
  await captureScreen("receipt-fetch-failed");

  await page.getByRole("button", { name: "Enter by hand" }).click();
  await page.getByRole("button", { name: "Save item" }).click();
  await expect(page.getByText("Enter the item's name.")).toBeVisible();
  await captureScreen("receipt-item-errors");

  await page.getByLabel("Name").fill("Milk");
  await page.getByLabel(/^Total/).fill("94,50");
  await page.getByRole("button", { name: "Product, Not linked" }).click();
  await expect(page.getByRole("button", { name: /^Whole milk/ })).toBeVisible();
  await captureScreen("receipt-item-product");

  await page.getByLabel("Search products").fill("quince");
  await expect(page.getByText("No products found")).toBeVisible();
  await captureScreen("receipt-item-no-product");

  await page.getByLabel("Search products").fill("Milk");
  await page.getByRole("button", { name: /^Whole milk/ }).click();
  await expect(page.getByRole("button", { name: "Unlink product" })).toBeVisible();
  await captureScreen("receipt-item");
});

test("editing an item", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: getDetailRoute(SAMPLE_RECEIPT_IDS.itemized) });
  await page.getByRole("button", { name: /^Bananas/ }).click();
  await expect(page.getByLabel("Name")).toHaveValue("Bananas");
  await captureScreen("receipt-item-edit");

  await page.getByRole("button", { name: "Delete item" }).click();
  await expect(page.getByRole("dialog", { name: "Delete this item?" })).toBeVisible();
  await captureScreen("receipt-item-delete");
});

test("a photo", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: getDetailRoute(SAMPLE_RECEIPT_IDS.refund) });
  await expect(page.getByText("AA batteries, 4 pcs")).toBeVisible();
  await captureScreen("receipt-refund");

  await page.getByRole("button", { name: /^Attach a photo/ }).click();
  await page.getByRole("button", { name: "Take a photo" }).click();
  await page.getByRole("button", { name: /^View photo/ }).click();
  await expect(page.getByRole("img", { name: "Photo of the receipt" })).toBeVisible();
  await captureScreen("receipt-photo");
});

test("a receipt that is loading", async ({ app, page, captureScreen }) => {
  const route = getDetailRoute(SAMPLE_RECEIPT_IDS.itemized);
  await app.launch({ account: "member", route, faults: [{ kind: "slow" }] });
  await expect(page.getByLabel("Loading receipt", { exact: true })).toBeVisible();
  await captureScreen("receipt-loading");
});

test("a deleted receipt", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: getDetailRoute("1-1-1") });
  await expect(page.getByText("No longer here")).toBeVisible();
  await captureScreen("receipt-missing");
});

test("receipts that were never loaded, offline", async ({ app, page, captureScreen }) => {
  const faults = [{ kind: "offline" } as const];
  await app.launch({ account: "member", route: RECEIPTS_TAB, faults });
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen("receipts-offline-uncached");

  await app.launch({
    account: "member",
    route: getDetailRoute(SAMPLE_RECEIPT_IDS.itemized),
    faults,
  });
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen("receipt-offline-uncached");
});

test("a category without items", async ({ app, page, captureScreen }) => {
  const route = { name: "CategoryItems", params: { month: "2024-01", category: "pets" } } as const;
  await app.launch({ account: "member", route });
  await expect(page.getByText("No items")).toBeVisible();
  await captureScreen("receipts-category-empty");

  await app.launch({ account: "member", route, faults: [{ kind: "slow" }] });
  await expect(page.getByLabel("Loading items")).toBeVisible();
  await captureScreen("receipts-category-loading");
});
