import { SAMPLE_GTINS } from "../../dev/api/sampleProducts";
import { expect, test } from "../support/fixtures";

const MODERATION = { account: "moderator", path: "moderation" } as const;

test("Add product", async ({ app, page, captureScreen }) => {
  const route = { name: "AddProduct", params: { gtin: SAMPLE_GTINS.unknown } } as const;
  await app.launch({ account: "member", route });
  await page.getByRole("button", { name: "Send for review" }).click();
  await expect(page.getByText("Choose a category.")).toBeVisible();
  await captureScreen("add-product-invalid");

  await page.getByRole("textbox", { name: "Name" }).fill("Ряженка 4%, 450 мл");
  await page.getByRole("textbox", { name: "Brand" }).fill("Заря");
  await page.getByRole("button", { name: /^Category/ }).click();
  await expect(page.getByRole("dialog", { name: "Category" })).toBeVisible();
  await captureScreen("add-product-category");

  await page.getByRole("radio", { name: "Dairy & eggs" }).click();
  await page.getByRole("button", { name: "Add a photo" }).click();
  await expect(page.getByRole("dialog", { name: "Add a photo" })).toBeVisible();
  await captureScreen("add-product-photo-source");

  await page.getByRole("button", { name: "Take a photo" }).click();
  await expect(page.getByRole("button", { name: "Change photo" })).toBeVisible();
  await captureScreen("add-product", page.getByRole("button", { name: "Change photo" }));
});

test("the queue and the log", async ({ app, page, captureScreen }) => {
  await app.launch(MODERATION);
  await expect(page.getByRole("tab", { name: "Queue · 4" })).toBeVisible();
  await captureScreen("moderation");

  await page.getByRole("button", { name: /^View the photo/ }).click();
  await expect(page.getByRole("img", { name: "Submitted photo" })).toBeVisible();
  await captureScreen("moderation-photo");

  await app.launch(MODERATION);
  await page.getByRole("button", { name: "Hide" }).first().click();
  await expect(page.getByText("Price hidden")).toBeVisible();
  await page.getByRole("button", { name: "Approve" }).first().click();
  await expect(page.getByText("Review approved")).toBeVisible();
  await captureScreen("moderation-decided");

  await page.getByRole("tab", { name: "Log" }).click();
  await page
    .getByRole("group", { name: /^Approved/ })
    .getByRole("button", { name: "Undo" })
    .click();
  await expect(page.getByText("Approved, then undone")).toBeVisible();
  await captureScreen("moderation-log");
});

test("the states of Moderation", async ({ app, page, captureScreen }) => {
  await app.launch({ ...MODERATION, records: { moderationQueue: [] } });
  await expect(page.getByText("All clear")).toBeVisible();
  await captureScreen("moderation-empty");

  await page.getByRole("tab", { name: "Log" }).click();
  await expect(page.getByText("No decisions yet")).toBeVisible();
  await captureScreen("moderation-log-empty");

  await app.launch({ ...MODERATION, faults: [{ kind: "slow", route: "GET /moderation/queue" }] });
  await expect(page.getByRole("progressbar", { name: "Loading the queue" })).toBeVisible();
  await captureScreen("moderation-loading");

  await app.launch({ ...MODERATION, faults: [{ kind: "offline" }] });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("moderation-offline");

  await app.launch({ ...MODERATION, account: "member" });
  await expect(page.getByText("For moderators only")).toBeVisible();
  await captureScreen("moderation-forbidden");
});
