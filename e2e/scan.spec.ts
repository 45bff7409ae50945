import { YOGURT_GTIN, YOGURT_NAME } from "./support/demoProducts";
import { expect, test } from "./support/fixtures";

// The check's time limit is measured by `npm run benchmark:screens`.
test("acceptance 1: a scanned EAN-13 opens its name, composition and additives", async ({
  app,
  page,
}) => {
  await app.launch({ phone: { cameraPermission: "undetermined", permissionAnswer: "granted" } });
  await page.getByRole("button", { name: "Continue" }).click();
  await app.scanCode(YOGURT_GTIN, "ean-13");

  await expect(page.getByRole("heading", { name: YOGURT_NAME })).toBeVisible();
  await expect(page.getByText(/^Whole milk, blueberry filling/)).toBeVisible();
  await expect(page.getByRole("button", { name: /E407.*Carrageenan/ })).toBeVisible();
});

test("acceptance 2: with the camera denied, a typed code opens its product", async ({
  app,
  page,
}) => {
  await app.launch({ phone: { cameraPermission: "denied" } });
  await expect(page.getByText(/^Allow camera access in Settings/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Settings" })).toBeVisible();

  await page.getByLabel("Barcode number").fill(YOGURT_GTIN);
  await page.getByRole("button", { name: "Find" }).click();

  await expect(page.getByRole("heading", { name: YOGURT_NAME })).toBeVisible();
});

test("acceptance 3: a Data Matrix opens the product of its GTIN", async ({ app, page }) => {
  await app.launch();
  await app.scanCode("(01)04600000000013(21)5Abc12(93)dGVz", "data-matrix");

  await expect(page.getByRole("heading", { name: /^Rolled oats/ })).toBeVisible();
  await expect(page).toHaveURL(/\/product\/4600000000013$/);
});

test("the last viewed product is one tap away after a restart", async ({ app, page }) => {
  await app.launch();
  await app.scanCode(YOGURT_GTIN);
  await expect(page.getByRole("heading", { name: YOGURT_NAME })).toBeVisible();

  await app.restart();
  await page.getByRole("button", { name: /^Last viewed/ }).click();

  await expect(page.getByRole("heading", { name: YOGURT_NAME })).toBeVisible();
});
