import { SAMPLE_GTINS } from "../../dev/api/sampleProducts";
import { expect, test } from "../support/fixtures";

test("the viewfinder", async ({ app, page, captureScreen }) => {
  await app.launch();
  await expect(page.getByRole("switch", { name: "Torch" })).toBeVisible();
  await captureScreen("scan");

  await app.scanCode(SAMPLE_GTINS.yogurt);
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("switch", { name: "Torch" }).click();
  await expect(page.getByRole("button", { name: /^Last viewed/ })).toBeVisible();
  await captureScreen("scan-torch-and-last-viewed");
});

test("the viewfinder offline", async ({ app, page, captureScreen }) => {
  await app.launch();
  await app.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen("scan-offline");
});

test("a misread code", async ({ app, page, captureScreen }) => {
  await app.launch();
  await app.scanCode("4609990000013");
  await expect(page.getByText("Try again")).toBeVisible();
  await captureScreen("scan-try-again");
});

test("a mistyped code", async ({ app, page, captureScreen }) => {
  await app.launch();
  await page.getByRole("button", { name: "Type code" }).click();
  await page.getByLabel("Barcode number").fill("4609990000013");
  await page.getByRole("button", { name: "Find" }).click();
  await expect(page.getByText("A digit looks wrong. Try again.")).toBeVisible();
  await captureScreen("scan-typed-code-error");
});

test("the states without a camera", async ({ app, page, captureScreen }) => {
  await app.launch({ phone: { cameraPermission: "undetermined", permissionAnswer: "denied" } });
  await expect(page.getByText("Scan with your camera")).toBeVisible();
  await captureScreen("scan-camera-not-asked");

  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByText("The camera is off")).toBeVisible();
  await captureScreen("scan-camera-denied");

  await app.setPhoneState({ cameraPermission: "granted", hasCamera: false });
  await expect(page.getByText("No camera available")).toBeVisible();
  await captureScreen("scan-no-camera");
});
