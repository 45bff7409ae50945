import { expect, test } from "../support/fixtures";

const route = { name: "Search" } as const;

test("searching", async ({ app, page, captureScreen }) => {
  await app.launch({ route });
  await expect(page.getByText("Find any product")).toBeVisible();
  await captureScreen("search-start");

  await page.getByLabel("Search products").fill("milk");
  await expect(page.getByText("Blacklisted")).toBeVisible();
  await captureScreen("search-results");

  await page.getByLabel("Search products").fill("quince");
  await expect(page.getByText("No products found")).toBeVisible();
  await captureScreen("search-no-results");
});

test("recent products", async ({ app, page, captureScreen }) => {
  await app.launch({ route });
  await page.getByLabel("Search products").fill("молоко");
  await page.getByRole("button", { name: /^Молоко/ }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Clear search" }).click();
  await expect(page.getByText("Recently viewed")).toBeVisible();
  await captureScreen("search-recent");
});

test("a search that does not load", async ({ app, page, captureScreen }) => {
  await app.launch({ route, faults: [{ kind: "slow", route: "GET /search" }] });
  await page.getByLabel("Search products").fill("milk");
  await expect(page.getByRole("progressbar", { name: "Searching" })).toBeVisible();
  await captureScreen("search-loading");

  await app.launch({ route, faults: [{ kind: "status", status: 500, route: "GET /search" }] });
  await page.getByLabel("Search products").fill("milk");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("search-error");

  await app.setOffline(true);
  await expect(page.getByText("Search needs a connection")).toBeVisible();
  await captureScreen("search-offline");
});
