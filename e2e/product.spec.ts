import { YOGURT_GTIN, YOGURT_NAME } from "./support/demoProducts";
import { expect, test } from "./support/fixtures";

test("acceptance 11: a viewed product opens from History offline, under the banner", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.scanCode(YOGURT_GTIN, "ean-13");
  const comparePricesLink = page.getByRole("button", { name: /^Compare prices, From .*₽/ });
  const onlinePrices = await comparePricesLink.innerText();
  await expect(page.getByText("Most thanked")).toBeVisible();

  await app.setOffline(true);
  await app.restart();
  await page.getByRole("button", { name: "History" }).click();
  await page.getByRole("button", { name: new RegExp(`^${YOGURT_NAME}`) }).click();

  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(page.getByRole("heading", { name: YOGURT_NAME })).toBeVisible();
  await expect(page.getByText(/^Whole milk, blueberry filling/)).toBeVisible();
  await expect(page.getByRole("button", { name: /^E407 Carrageenan/ })).toBeVisible();
  await expect(comparePricesLink).toHaveText(onlinePrices, { useInnerText: true });
});

test("a mistyped search finds the product, whose prices follow the region", async ({
  app,
  page,
}) => {
  await app.launch({ route: { name: "Search" } });
  await page.getByLabel("Search products").fill("yogurt bluebery 2.5");
  await page.getByRole("button", { name: new RegExp(`^${YOGURT_NAME}`) }).click();
  await expect(page.getByRole("img", { name: /^Price chart/ })).toBeVisible();

  await page.getByRole("button", { name: "Change region, Moscow" }).click();
  await page.getByRole("radio", { name: "Yekaterinburg" }).click();

  await expect(page.getByText("No prices in Yekaterinburg")).toBeVisible();
  await expect(page.getByRole("button", { name: "No price, Average price" })).toBeVisible();
});
