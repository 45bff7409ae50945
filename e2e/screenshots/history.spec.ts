import { SAMPLE_GTINS } from "../../dev/api/sampleProducts";
import { expect, test } from "../support/fixtures";

test("an empty history", async ({ app, page, captureScreen }) => {
  await app.launch({ route: { name: "History" } });
  await expect(page.getByText("Nothing here yet")).toBeVisible();
  await captureScreen("history-empty");
});

test("a history with every kind of row", async ({ app, page, captureScreen }) => {
  const { longName, unknownBlacklisted, sausages, yogurt, milk } = SAMPLE_GTINS;
  await app.launch();
  for (const gtin of [longName, unknownBlacklisted, sausages, yogurt]) {
    await app.scanCode(gtin);
    await expect(page.getByText(/^(Composition|On the watchdog blacklist)$/).first()).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();
  }
  await app.setOffline(true);
  await app.scanCode(milk);
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("button", { name: "History" }).click();
  await expect(page.getByText("Loads when you're back online")).toBeVisible();
  await captureScreen("history");

  await page.getByRole("button", { name: "Clear history" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("history-clear");
});
