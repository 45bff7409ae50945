import { createProduct, SAMPLE_GTINS } from "../../dev/api/sampleProducts";
import { expect, test } from "../support/fixtures";
import { getButton, getProductRoute } from "../support/steps";

test("a product from top to bottom", async ({ app, page, captureScreen }) => {
  await app.launch({ route: getProductRoute(SAMPLE_GTINS.yogurt) });
  await expect(page.getByText("Carrageenan").first()).toBeVisible();
  await captureScreen("product");

  await getButton(page, /Average price$/).click();
  await page.getByRole("img", { name: /^Price chart/ }).click();
  await expect(page.getByText(/^89.50.₽ on/)).toBeVisible();
  await captureScreen("product-prices", page.getByRole("img", { name: /^Price chart/ }));
});

test("the sheets of a product", async ({ app, page, captureScreen }) => {
  await app.launch({ route: getProductRoute(SAMPLE_GTINS.yogurt) });
  const sheets = [
    ["product-quality-sheet", /Quality score$/],
    ["product-additive-sheet", /^E407/],
    ["product-region-sheet", /^Change region/],
    ["product-price-list-sheet", "Show as a list"],
  ] as const;

  for (const [name, button] of sheets) {
    await getButton(page, button).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreen(name);
    await page.getByRole("button", { name: "Close sheet" }).click({ position: { x: 100, y: 60 } });
    await expect(page.getByRole("dialog")).toBeHidden();
  }
});

test("a blacklisted product", async ({ app, page, captureScreen }) => {
  await app.launch({ route: getProductRoute(SAMPLE_GTINS.sausages) });
  await expect(page.getByText("Turkey sausages")).toBeVisible();
  await app.setOffline(true);
  await captureScreen("product-blacklisted-offline");
  await captureScreen("product-alternatives", getButton(page, /^Turkey sausages/));

  await getButton(page, /^On the watchdog blacklist/).click();
  await expect(page.getByText("Fair Basket Watch")).toBeVisible();
  await captureScreen("product-blacklist-sheet");
});

test("a long name, no photo and one price", async ({ app, page, captureScreen }) => {
  await app.launch({ route: getProductRoute(SAMPLE_GTINS.longName) });
  await expect(page.getByText("Compare prices")).toBeVisible();
  await captureScreen("product-long-name");

  await captureScreen("product-one-price", page.getByText(/^Seen only on/));

  await getButton(page, /Quality score$/).click();
  await expect(page.getByText(/^No quality agency/)).toBeVisible();
  await captureScreen("product-not-rated-sheet");
});

test("a product with no data", async ({ app, page, captureScreen }) => {
  await app.launch({ route: getProductRoute(SAMPLE_GTINS.bare) });
  await expect(page.getByText("Composition unknown")).toBeVisible();
  await captureScreen("product-no-data");
});

test("a product that awaits review", async ({ app, page, captureScreen }) => {
  const id = SAMPLE_GTINS.unknown;
  const product = createProduct({
    id,
    name: "Rye bread, 400 g",
    brand: "Zarya",
    category: "bakery",
    status: "pending",
  });
  await app.launch({
    route: getProductRoute(id),
    account: "member",
    records: { products: [product] },
  });
  await expect(page.getByText("Awaiting review")).toBeVisible();
  await captureScreen("product-pending");

  await app.launch({
    route: getProductRoute(id),
    account: "member",
    records: { products: [{ ...product, status: "hidden" }] },
  });
  await expect(page.getByText("Hidden by a moderator")).toBeVisible();
  await captureScreen("product-hidden");
});

test("a product that does not load", async ({ app, page, captureScreen }) => {
  const route = getProductRoute(SAMPLE_GTINS.yogurt);
  await app.launch({ route, faults: [{ kind: "slow", route: "GET /products/{gtin}" }] });
  await expect(page.getByRole("progressbar", { name: "Loading product" })).toBeVisible();
  await captureScreen("product-loading");

  await app.launch({
    route,
    faults: [{ kind: "status", status: 500, route: "GET /products/{gtin}" }],
  });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("product-error");

  await app.launch({ route, faults: [{ kind: "offline" }] });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("product-offline-uncached");
});

test("a product that times out", async ({ app, page, captureScreen }) => {
  const faults = [{ kind: "slow", route: "GET /products/{gtin}" } as const];
  await app.launch({ route: getProductRoute(SAMPLE_GTINS.yogurt), faults });
  await expect(page.getByText("This is taking too long")).toBeVisible({ timeout: 30_000 });
  await captureScreen("product-timeout");
});

test("an unknown product", async ({ app, page, captureScreen }) => {
  await app.launch({ route: getProductRoute(SAMPLE_GTINS.unknown) });
  await expect(page.getByRole("heading", { name: "Not found" })).toBeVisible();
  await captureScreen("product-unknown");

  await app.launch({ route: getProductRoute(SAMPLE_GTINS.unknownBlacklisted) });
  await expect(page.getByText("On the watchdog blacklist")).toBeVisible();
  await captureScreen("product-unknown-blacklisted");
});

test("a product added offline", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: getProductRoute(SAMPLE_GTINS.unknown) });
  await getButton(page, "Add product").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Rye bread, 400 g");
  await getButton(page, /^Category/).click();
  await page.getByRole("radio", { name: "Bakery" }).click();
  await app.setOffline(true);
  await getButton(page, "Send for review").click();
  await expect(page.getByText("Waiting to be sent")).toBeVisible();
  await captureScreen("product-queued");
});

test("a high-risk additive", async ({ app, page, captureScreen }) => {
  await app.launch({ route: getProductRoute(SAMPLE_GTINS.sausages) });
  await getButton(page, /^E250/).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("product-additive-high-risk");
});
