import type { Page } from "@playwright/test";

import { createEmail, expect, test } from "./support/fixtures";
import { getProductRoute, signUp } from "./support/steps";

/** Demo products without reviews. Each test has its own, since the tests share one database. */
const UNREVIEWED_GTINS = {
  honey: "4609990000364",
  peas: "4609990000258",
  apricots: "4609990000265",
  lemonade: "4609990000463",
  batteries: "4609990000647",
  bodyMilk: "4609990000074",
};
const REVIEWED_GTIN = "4609990000227";

async function postReview(page: Page, stars: number, text = "") {
  await page.getByRole("button", { name: "Rate & review" }).click();
  await page.getByRole("radio", { name: `${stars} stars` }).click();
  await page.getByRole("textbox", { name: "Your review" }).fill(text);
  await page.getByRole("button", { name: "Save review" }).click();
}

test("acceptance 7: a first review sets the rating, and deleting it resets the rating", async ({
  app,
  page,
  server,
}) => {
  const gtin = UNREVIEWED_GTINS.honey;
  const fetchProduct = async () =>
    (await server.api.GET("/products/{gtin}", { params: { path: { gtin } } })).data;
  const { token } = await server.signIn(createEmail());
  await app.launch({ token, route: getProductRoute(gtin) });
  await expect(page.getByRole("heading", { name: "No reviews yet" })).toBeVisible();

  await postReview(page, 4);

  const summary = page.getByRole("group", { name: "Rating summary" });
  await expect(summary.getByText("4.0", { exact: true })).toBeVisible();
  await expect(summary.getByText("1 review", { exact: true })).toBeVisible();
  expect(await fetchProduct()).toMatchObject({ ratingAvg: 4, ratingCount: 1 });

  await page.getByRole("button", { name: "Edit review" }).click();
  await page.getByRole("button", { name: "Delete review" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(page.getByRole("heading", { name: "No reviews yet" })).toBeVisible();
  await expect(page.getByText("4.0", { exact: true })).toHaveCount(0);
  expect(await fetchProduct()).toMatchObject({ ratingAvg: null, ratingCount: 0 });
});

test("acceptance 8: a guest who taps Rate & review signs in and lands in the editor", async ({
  app,
  page,
  server,
}) => {
  const email = createEmail();
  await app.launch({ route: getProductRoute(UNREVIEWED_GTINS.peas) });

  await page.getByRole("button", { name: "Rate & review" }).click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await signUp(page, server, email, "Vera");

  await expect(page.getByRole("heading", { name: "Rate & review" })).toBeVisible();
  await page.getByRole("radio", { name: "5 stars" }).click();
  await page.getByRole("button", { name: "Save review" }).click();
  await expect(page.getByRole("heading", { name: "Green peas, 400 g" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Your review" })).toBeVisible();
});

test("a guest who signs in to thank a review returns to the same scroll position", async ({
  app,
  page,
  server,
}) => {
  await app.launch({ route: getProductRoute(REVIEWED_GTIN) });
  const thankButton = page.getByRole("button", { name: /^Thank / }).last();
  await expect(thankButton).toBeAttached();
  await expect(thankButton).not.toBeInViewport();

  await thankButton.click();
  await signUp(page, server, createEmail(), "Vera");

  await expect(page.getByRole("button", { name: /^Thanked / })).toBeInViewport();
});

test("acceptance 12: a tenth review with 50 thanks brings the expert badge", async ({
  app,
  page,
  server,
}) => {
  const { token, user } = await server.signIn("near-expert@example.com");
  expect(user).toMatchObject({ reviewCount: 9, thanksReceived: 50, isExpert: false });
  const expertBadge = page.getByText("Expert", { exact: true }).filter({ visible: true });
  await app.launch({ token, path: "profile" });
  await expect(page.getByText("9 / 10")).toBeVisible();
  await expect(expertBadge).toHaveCount(0);

  await page.getByRole("tab", { name: "Scan" }).click();
  await app.scanCode(UNREVIEWED_GTINS.apricots);
  await postReview(page, 5, "Soft and not oily.");
  await expect(page.getByRole("group", { name: "Your review" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Profile" }).click();

  await expect(page.getByText("Your reviews carry the Expert badge")).toBeVisible();
  await expect(expertBadge).toBeVisible();
});

test("another member's review appears on an open Product, and can be thanked", async ({
  app,
  page,
  server,
}) => {
  const gtin = UNREVIEWED_GTINS.lemonade;
  const reader = await server.signIn(createEmail());
  const author = await server.signIn(createEmail());
  await app.launch({ token: reader.token, route: getProductRoute(gtin) });
  await expect(page.getByRole("heading", { name: "No reviews yet" })).toBeVisible();

  await author.api.POST("/reviews", { body: { productId: gtin, stars: 3, text: "Too fizzy." } });

  await expect(page.getByText("Too fizzy.")).toBeVisible();
  await page.getByRole("button", { name: /^Thank Test Shopper/ }).click();
  await expect(page.getByText("Thanked · 1")).toBeVisible();
  await expect.poll(async () => (await author.api.GET("/me")).data?.thanksReceived).toBe(1);
});

test("a review written offline survives a restart and is sent on reconnect", async ({
  app,
  page,
  server,
}) => {
  const route = getProductRoute(UNREVIEWED_GTINS.batteries);
  const { token } = await server.signIn(createEmail());
  const ownReview = page.getByRole("group", { name: "Your review" });
  await app.launch({ token, route });
  await expect(page.getByRole("heading", { name: "No reviews yet" })).toBeVisible();

  await app.setOffline(true);
  await postReview(page, 2, "Flat within a month.");
  await expect(ownReview.getByText("Pending")).toBeVisible();
  await app.restart({ route });
  await expect(ownReview.getByText("Pending")).toBeVisible();
  await app.setOffline(false);

  await expect(page.getByRole("group", { name: "Rating summary" })).toContainText("2.0");
  await expect(ownReview).toContainText("Flat within a month.");
  await expect(ownReview.getByText("Pending")).toBeHidden();
});

test("an author sees a moderator's decision without a reload", async ({ app, page, server }) => {
  const gtin = UNREVIEWED_GTINS.bodyMilk;
  const author = await server.signIn(createEmail());
  const moderator = await server.signIn("moderator@example.com");
  const { data: review } = await author.api.POST("/reviews", {
    body: { productId: gtin, stars: 1, text: "Buy from me." },
  });
  await app.launch({ token: author.token, path: "reviews" });
  await expect(page.getByText("Buy from me.")).toBeVisible();

  await moderator.api.POST("/moderation/{id}/hide", {
    params: { path: { id: `review-${review?.id}` } },
  });

  await expect(page.getByText("Hidden by a moderator")).toBeVisible();
});
