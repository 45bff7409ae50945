import { createEmail, expect, test } from "./support/fixtures";
import { addPrice } from "./support/steps";

/** The demo product whose average in Moscow is exactly 100.00. */
const BUCKWHEAT_GTIN = "4609990000319";
const SPAGHETTI_GTIN = "4609990000326";

test("acceptance 9: a price of 900.00 against an average of 100.00 is flagged until approved", async ({
  app,
  page,
  server,
}) => {
  const { token } = await server.signIn(createEmail());
  const moderator = await server.signIn("moderator@example.com");
  await app.launch({ token, route: { name: "ComparePrices", params: { gtin: BUCKWHEAT_GTIN } } });
  await expect(page.getByText("Average 100.00 ₽ in Moscow")).toBeVisible();

  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith("/prices") && candidate.request().method() === "POST",
  );
  await addPrice(page, "900.00", "green", "Greenmart");
  const savedPrice = await (await response).json();

  expect(savedPrice).toMatchObject({ amountMinor: 90000, status: "flagged" });
  await expect(page.getByText("far from the average")).toBeVisible();
  await expect(page.getByText("Your price is being checked")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Greenmart, 90.00/ })).toBeVisible();
  await expect(page.getByText("900.00 ₽")).toHaveCount(0);

  await moderator.api.POST("/moderation/{id}/approve", {
    params: { path: { id: `price-${savedPrice.id}` } },
  });

  await expect(page.getByRole("button", { name: /^Greenmart, 900.00/ })).toBeVisible();
  await expect(page.getByText("Your price is being checked")).toBeHidden();
});

test.describe("in UTC+12", () => {
  test.use({ timezoneId: "Pacific/Tarawa" });

  test("a price added offline at a new store is sent with the phone's date", async ({
    app,
    page,
    server,
  }) => {
    const { token } = await server.signIn(createEmail());
    await app.launch({ token, route: { name: "ComparePrices", params: { gtin: SPAGHETTI_GTIN } } });
    await expect(page.getByText(/^Cheapest/)).toBeVisible();

    await app.setOffline(true);
    await addPrice(page, "89,90", "Corner kiosk", "Add “Corner kiosk”");
    await expect(page.getByText("Pending", { exact: true })).toBeVisible();
    await app.setOffline(false);

    await expect(page.getByRole("button", { name: /^Corner kiosk, 89.90.*Today/ })).toBeVisible();
    const { data } = await server.api.GET("/products/{gtin}/prices", {
      params: { path: { gtin: SPAGHETTI_GTIN }, query: { region: "moscow" } },
    });
    expect(data?.items.find(({ store }) => store.name === "Corner kiosk")?.observedAt).toBe(
      new Date().toLocaleDateString("en-CA", { timeZone: "Pacific/Tarawa" }),
    );
  });
});
