import { createEmail, expect, test } from "./support/fixtures";

const NEW_PRODUCT_GTIN = "4607001770015";
const REPORTED_PRODUCT_GTIN = "4609990000630";

test("a product added offline with a photo is approved and then found in search", async ({
  app,
  page,
  server,
}) => {
  const route = { name: "Product", params: { gtin: NEW_PRODUCT_GTIN } } as const;
  const member = await server.signIn(createEmail());
  const moderator = await server.signIn("moderator@example.com");
  await app.launch({ token: member.token, route });
  await page.getByRole("button", { name: "Add product" }).click();

  await app.setOffline(true);
  await page.getByRole("textbox", { name: "Name" }).fill("Квас ржаной, 1 л");
  await page.getByRole("textbox", { name: "Brand" }).fill("365");
  await page.getByRole("button", { name: /^Category/ }).click();
  await page.getByRole("radio", { name: "Drinks" }).click();
  await page.getByRole("button", { name: "Add a photo" }).click();
  await page.getByRole("button", { name: "Take a photo" }).click();
  await expect(page.getByRole("img", { name: "Product photo" })).toBeVisible();
  await page.getByRole("button", { name: "Send for review" }).click();
  await expect(page.getByText("Waiting to be sent")).toBeVisible();
  await app.restart({ route });
  await app.setOffline(false);
  await expect(page.getByText("Awaiting review")).toBeVisible();

  await app.launch({ token: moderator.token, path: "moderation" });
  const card = page.getByRole("group", { name: "New product, Квас ржаной, 1 л" });
  await expect(card.locator("img")).toHaveJSProperty("naturalWidth", 256);
  await card.getByRole("button", { name: "Approve" }).click();
  await expect(page.getByText("Product approved")).toBeVisible();

  await app.launch({ path: "search" });
  await page.getByLabel("Search products").fill("ржаной кв");
  await expect(page.getByRole("button", { name: /^Квас ржаной, 1 л/ })).toBeVisible();
});

test("a reported review joins an open queue, and hiding it can be undone", async ({
  app,
  page,
  server,
}) => {
  const moderator = await server.signIn("moderator@example.com");
  const author = await server.signIn(createEmail());
  const { data: review } = await author.api.POST("/reviews", {
    body: { productId: REPORTED_PRODUCT_GTIN, stars: 5, text: "Cheaper on my channel." },
  });
  await app.launch({ token: moderator.token, path: "moderation" });
  await expect(page.getByRole("group", { name: /^Review · 3 reports, Whole milk/ })).toBeVisible();

  for (const email of [createEmail(), createEmail(), createEmail()]) {
    const reporter = await server.signIn(email);
    await reporter.api.POST("/reviews/{reviewId}/flags", {
      params: { path: { reviewId: String(review?.id) } },
      body: { reason: "spam" },
    });
  }

  const card = page.getByRole("group", { name: /^Review · 3 reports, Pipe tobacco/ });
  await card.getByRole("button", { name: "Hide" }).click();
  await expect(card).toBeHidden();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(card).toContainText("Spam or advertising (3)");
});
