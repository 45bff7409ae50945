import type { Page } from "@playwright/test";

import { createEmail, expect, test } from "./support/fixtures";
import { getButton } from "./support/steps";
import { swipeLeft } from "./support/swipeLeft";

/** The fiscal drive number selects the lookup stand-in's answer. */
const FISCAL_DRIVES = {
  success: "9287440300000001",
  notReadyTwice: "9999078900000001",
  errorInside200: "9999078900000003",
  connectionDropped: "9999078900000004",
};
const MONTH_QUERY = { params: { query: { month: "2024-01" } } };

function createReceiptCode(fiscalDrive = FISCAL_DRIVES.success, time = "20240105T1230") {
  return `t=${time}&s=1234.50&fn=${fiscalDrive}&i=12345&fp=1234567890&n=1`;
}

function getReceiptRow(page: Page) {
  return getButton(page, /^(Greenmart|Store not known yet), .*1,234\.50/);
}

test("acceptance 4: a scanned receipt is saved into its month", async ({ app, page, server }) => {
  const { token } = await server.signIn(createEmail());
  await app.launch({ token });

  await app.scanCode(createReceiptCode(), "qr-code");
  await expect(page.getByText("1,234.50 ₽")).toBeVisible();
  await expect(page.getByText("5 January 2024, 12:30")).toBeVisible();
  await getButton(page, "Save").click();

  await expect(getButton(page, "January 2024, choose month")).toBeVisible();
  await expect(getReceiptRow(page)).toBeVisible();
  await expect(getButton(page, /^Uncategorised, 1,234\.50.₽, 100%/)).toBeVisible();
});

test("acceptance 5: scanning a receipt again opens it", async ({ app, page, server }) => {
  const { token, api } = await server.signIn(createEmail());
  await app.launch({ token });
  await app.scanCode(createReceiptCode(), "qr-code");
  await getButton(page, "Save").click();
  await expect(getButton(page, /^Uncategorised/)).toBeVisible();

  await page.getByRole("tab", { name: "Scan" }).click();
  await app.scanCode(createReceiptCode(), "qr-code");

  await expect(page.getByRole("heading", { name: "Receipt", exact: true })).toBeVisible();
  await expect(page.getByText("You already have this receipt")).toBeVisible();
  expect((await api.GET("/receipts", MONTH_QUERY)).data?.items).toHaveLength(1);
});

test("acceptance 6: an unreachable lookup keeps the total and offers Retry", async ({
  app,
  page,
  server,
}) => {
  const { token, api } = await server.signIn(createEmail());
  await app.launch({ token });
  await app.scanCode(createReceiptCode(FISCAL_DRIVES.connectionDropped), "qr-code");

  await getButton(page, "Fetch items").click();

  await expect(getButton(page, "Retry")).toBeVisible();
  await expect(page.getByText("The receipt service can't be reached.")).toBeVisible();
  await expect(page.getByText("1,234.50 ₽")).toBeVisible();
  expect((await api.GET("/receipts", MONTH_QUERY)).data?.items).toMatchObject([
    { state: "fetchFailed", totalMinor: 123450 },
  ]);
});

test("items that are not ready yet arrive by themselves", async ({ app, page, server }) => {
  const { token } = await server.signIn(createEmail());
  await app.launch({ token });
  await app.scanCode(createReceiptCode(FISCAL_DRIVES.notReadyTwice), "qr-code");

  await getButton(page, "Fetch items").click();

  await expect(page.getByText("Fetching items…")).toBeVisible();
  await expect(getButton(page, "Greenmart, edit store")).toBeVisible({ timeout: 30_000 });
  await expect(getButton(page, /would cost/)).toBeVisible();
});

test("a receipt without a document is filled in by hand", async ({ app, page, server }) => {
  const { token } = await server.signIn(createEmail());
  await app.launch({ token });
  await app.scanCode(createReceiptCode(FISCAL_DRIVES.errorInside200), "qr-code");
  await getButton(page, "Fetch items").click();

  await getButton(page, "Enter by hand").click();
  await page.getByLabel("Name", { exact: true }).fill("Молоко 3,2%");
  await page.getByLabel(/^Total/).fill("617,25");
  await getButton(page, "Save item").click();
  await getButton(page, "Save").click();

  await expect(getButton(page, /^Dairy & eggs, 617\.25.₽, 50%/)).toBeVisible();
});

test("a receipt scanned offline survives a restart and syncs", async ({ app, page, server }) => {
  const { token, api } = await server.signIn(createEmail());
  await app.launch({ token });
  await app.setOffline(true);
  await app.scanCode(createReceiptCode(), "qr-code");
  await getButton(page, "Save").click();
  await expect(getReceiptRow(page)).toContainText("Pending");

  await app.restart({ route: { name: "Receipts", params: { month: "2024-01" } } });
  await expect(getReceiptRow(page)).toContainText("Pending");
  await app.setOffline(false);

  await expect(getButton(page, /^Uncategorised/)).toBeVisible();
  expect((await api.GET("/receipts", MONTH_QUERY)).data?.items).toMatchObject([
    { state: "parsed" },
  ]);
});

test("a swiped receipt is deleted, and Undo restores it", async ({ app, page, server }) => {
  const { token } = await server.signIn(createEmail());
  await app.launch({ token });
  await app.scanCode(createReceiptCode(), "qr-code");
  await getButton(page, "Save").click();
  await expect(getButton(page, /^Uncategorised/)).toBeVisible();

  await swipeLeft(getReceiptRow(page));
  await getButton(page, /^Delete receipt/).click();
  await expect(page.getByText("No receipts yet")).toBeVisible();
  await getButton(page, "Undo").click();

  await expect(getButton(page, /^Uncategorised, 1,234\.50/)).toBeVisible();
});

test("a photo is uploaded and shown to its owner", async ({ app, page, server }) => {
  const { token } = await server.signIn(createEmail());
  await app.launch({ token });
  await app.scanCode(createReceiptCode(), "qr-code");
  await getButton(page, "Save").click();
  await getReceiptRow(page).click();

  await getButton(page, /^Attach a photo/).click();
  await getButton(page, "Take a photo").click();
  await expect(page.getByText("Photo attached")).toBeVisible();
  await expect(getButton(page, /^View photo/)).not.toContainText("Pending");
  const photoResponse = page.waitForResponse(
    (response) => response.request().method() === "GET" && response.url().includes("/photo"),
  );
  await getButton(page, /^View photo/).click();

  expect((await photoResponse).status()).toBe(200);
  await expect(page.getByRole("img", { name: "Photo of the receipt" })).toBeVisible();
});

for (const timezoneId of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("a receipt from 23:50 on the 31st stays in its month", async ({ app, page, server }) => {
      const { token } = await server.signIn(createEmail());
      await app.launch({ token });
      await app.scanCode(createReceiptCode(FISCAL_DRIVES.success, "20240131T2350"), "qr-code");

      await getButton(page, "Save").click();

      await expect(getButton(page, "January 2024, choose month")).toBeVisible();
      await expect(getButton(page, /^Uncategorised/)).toBeVisible();
      await expect(getReceiptRow(page)).toContainText("31 Jan 2024, 23:50");
    });
  });
}
