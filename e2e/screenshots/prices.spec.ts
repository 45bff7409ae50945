import { SAMPLE_GTINS } from "../../dev/api/sampleProducts";
import { expect, test } from "../support/fixtures";
import { addPrice } from "../support/steps";

const PRICES_ROUTE = "GET /products/{gtin}/prices";

function getComparisonRoute(gtin: string = SAMPLE_GTINS.yogurt) {
  return { name: "ComparePrices", params: { gtin } } as const;
}

test("the comparison", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: getComparisonRoute() });
  await expect(page.getByText("Show distances")).toBeVisible();
  await expect(page.getByRole("button", { name: "1 coupon for Cornerly" })).toBeVisible();
  await captureScreen("prices-location-not-asked");

  await page.getByRole("button", { name: /^Show distances/ }).click();
  await expect(page.getByText("650 m")).toBeVisible();
  await captureScreen("prices");

  await page.getByRole("button", { name: /^Basket Lane, / }).click();
  await expect(page.getByText("Report this price")).toBeVisible();
  await captureScreen("prices-options");

  await page.getByRole("button", { name: /^Report this price/ }).click();
  await expect(page.getByText("Not sold in this store")).toBeVisible();
  await captureScreen("prices-report");
});

test("a blacklisted product, without location", async ({ app, page, captureScreen }) => {
  const route = getComparisonRoute(SAMPLE_GTINS.sausages);
  await app.launch({ route, phone: { locationPermission: "denied" } });
  await expect(page.getByText("Distances are hidden")).toBeVisible();
  await captureScreen("prices-blacklisted-location-denied");
});

test("long names", async ({ app, page, captureScreen }) => {
  await app.launch({ route: getComparisonRoute(SAMPLE_GTINS.longName) });
  await expect(page.getByText(/^Универсам/)).toBeVisible();
  await captureScreen("prices-long-names");
});

test("no prices", async ({ app, page, captureScreen }) => {
  await app.launch({ route: getComparisonRoute(SAMPLE_GTINS.bare) });
  await expect(page.getByText("No prices in Moscow yet")).toBeVisible();
  await captureScreen("prices-empty");
});

test("loading", async ({ app, page, captureScreen }) => {
  await app.launch({
    route: getComparisonRoute(),
    faults: [{ kind: "slow", route: PRICES_ROUTE }],
  });
  await expect(page.getByLabel("Loading prices")).toBeVisible();
  await captureScreen("prices-loading");
});

test("a failure", async ({ app, page, captureScreen }) => {
  await app.launch({
    route: getComparisonRoute(),
    faults: [{ kind: "status", status: 500, route: PRICES_ROUTE }],
  });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("prices-error");
});

test("an outlier added offline", async ({ app, page, captureScreen }) => {
  const records = { priceFlagReason: "outlier" } as const;
  await app.launch({ account: "member", route: getComparisonRoute(), records });
  await expect(page.getByText(/^Cheapest/)).toBeVisible();
  await app.setOffline(true);
  await addPrice(page, "899", "Fairday", "Fairday");
  await expect(page.getByText("Pending", { exact: true })).toBeVisible();
  await captureScreen("prices-offline-pending");

  await page.getByRole("button", { name: "Offline · 1 change waiting" }).click();
  await expect(page.getByText(/^899.00.₽ at Fairday/)).toBeVisible();
  await captureScreen("pending-changes-price");

  await page.getByRole("button", { name: "Back" }).click();
  await app.setOffline(false);
  await expect(page.getByText("Your price is being checked")).toBeVisible();
  await captureScreen("prices-flagged");
});

test("the Add price form", async ({ app, page, captureScreen }) => {
  const route = { name: "AddPrice", params: { gtin: SAMPLE_GTINS.yogurt } } as const;
  await app.launch({ account: "member", route });
  await page.getByRole("button", { name: "Save price" }).click();
  await expect(page.getByText("Enter the price.")).toBeVisible();
  await captureScreen("add-price-errors");

  await page.getByRole("textbox", { name: "Price" }).fill("84,90");
  await page.getByRole("button", { name: /^Store in Moscow/ }).click();
  await expect(page.getByRole("radio", { name: "Greenmart" })).toBeInViewport();
  await captureScreen("add-price-stores");

  await page.getByLabel("Search or type a store").fill("Mar");
  await captureScreen("add-price-store-search");

  await page.getByRole("radio", { name: "Greenmart" }).click();
  await captureScreen("add-price");

  await page.getByRole("button", { name: /^Date/ }).click();
  await captureScreen("add-price-date");
});

test("the in-app browser", async ({ app, page, captureScreen }) => {
  await app.launch({
    route: { name: "Browser", params: { url: "https://greenmart.example.com/yogurt" } },
    phone: { webPageStatus: "loading" },
  });
  await expect(page.getByLabel("Loading page")).toBeVisible();
  await captureScreen("browser-loading");

  await app.setPhoneState({ webPageStatus: "loaded" });
  await expect(page.getByRole("button", { name: "Reload" })).toBeVisible();
  await captureScreen("browser");

  await app.setPhoneState({ webPageStatus: "failed" });
  await expect(page.getByText("The page didn't load")).toBeVisible();
  await captureScreen("browser-error");

  await app.launch({ route: { name: "Browser", params: { url: "greenmart" } } });
  await expect(page.getByText("This link can't be opened")).toBeVisible();
  await captureScreen("browser-invalid-link");
});
