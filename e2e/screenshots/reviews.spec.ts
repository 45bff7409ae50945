import type { Locator } from "@playwright/test";

import { SAMPLE_GTINS } from "../../dev/api/sampleProducts";
import { expect, test } from "../support/fixtures";

const REVIEWS_ROUTE = "GET /products/{gtin}/reviews";

function getRoute<Name extends "Product" | "ReviewEditor">(name: Name, gtin: string) {
  return { name, params: { gtin } };
}

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test("a product's reviews", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: getRoute("Product", SAMPLE_GTINS.yogurt) });
  await expect(page.getByText("Most thanked")).toBeVisible();
  await scrollToTop(page.getByRole("heading", { name: "Reviews" }));
  await captureScreen("reviews");

  await page.getByRole("button", { name: "Options for the review by Oleg" }).click();
  await page.getByRole("button", { name: "Report review" }).click();
  await expect(page.getByRole("dialog", { name: "Report this review" })).toBeVisible();
  await captureScreen("reviews-report");

  await app.setOffline(true);
  await page.getByRole("button", { name: "Spam or advertising" }).click();
  await page.getByRole("button", { name: /^Thank Oleg/ }).click();
  await expect(page.getByText("Thanked · 10")).toBeVisible();
  await scrollToTop(page.getByRole("group", { name: "Review by Oleg" }));
  await captureScreen("reviews-reactions-offline");
});

test("the states of the review list", async ({ app, page, captureScreen }) => {
  const route = getRoute("Product", SAMPLE_GTINS.bare);
  await app.launch({ route, faults: [{ kind: "status", status: 500, route: REVIEWS_ROUTE }] });
  await captureScreen("reviews-error", page.getByText("Couldn't load this"));

  await app.clearFaults();
  await page.getByRole("button", { name: "Retry" }).click();
  await captureScreen("reviews-empty", page.getByText("No reviews yet"));

  await app.launch({ route, faults: [{ kind: "slow", route: REVIEWS_ROUTE }] });
  await captureScreen(
    "reviews-loading",
    page.getByRole("progressbar", { name: "Loading reviews" }),
  );
});

test("the review editor", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: getRoute("ReviewEditor", SAMPLE_GTINS.yogurt) });
  await page.getByRole("button", { name: "Save review" }).click();
  await expect(page.getByText("Choose from 1 to 5 stars.")).toBeVisible();
  await captureScreen("review-editor-invalid");

  await page.getByRole("radio", { name: "4 stars" }).click();
  await page.getByRole("switch", { name: "I bought this product" }).click();
  await page
    .getByRole("textbox", { name: "Your review" })
    .fill("Thick and not too sweet. The lid is hard to peel off.");
  await captureScreen("review-editor");
});

test("the states of the review editor", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: getRoute("ReviewEditor", SAMPLE_GTINS.sausages) });
  await expect(page.getByText("Waiting for a moderator")).toBeVisible();
  await captureScreen("review-editor-flagged");

  await page.getByRole("button", { name: "Delete review" }).click();
  await expect(page.getByRole("dialog", { name: "Delete your review?" })).toBeVisible();
  await captureScreen("review-editor-delete");

  const route = getRoute("ReviewEditor", SAMPLE_GTINS.longName);
  const faults = [{ kind: "status", status: 500, route: REVIEWS_ROUTE } as const];
  await app.launch({ account: "member", route, faults });
  await expect(page.getByText("Reviewed this before?")).toBeVisible();
  await captureScreen("review-editor-unconfirmed");

  await app.launch({ account: "member", route, faults: [{ kind: "slow", route: REVIEWS_ROUTE }] });
  await expect(page.getByRole("progressbar", { name: "Loading your review" })).toBeVisible();
  await captureScreen("review-editor-loading");
});

test("My reviews", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", path: "reviews" });
  await expect(page.getByText("Hidden by a moderator")).toBeVisible();
  await captureScreen("my-reviews");

  await app.launch({ account: "moderator", path: "reviews" });
  await expect(page.getByText("No reviews yet")).toBeVisible();
  await captureScreen("my-reviews-empty");

  await app.launch({ path: "reviews" });
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await captureScreen("my-reviews-signed-out");

  const faults = [{ kind: "status", status: 500, route: "GET /me/reviews" } as const];
  await app.launch({ account: "member", path: "reviews", faults });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("my-reviews-error");
});

test("My reviews while loading", async ({ app, page, captureScreen }) => {
  const faults = [{ kind: "slow", route: "GET /me/reviews" } as const];
  await app.launch({ account: "member", path: "reviews", faults });
  await expect(page.getByRole("progressbar", { name: "Loading your reviews" })).toBeVisible();
  await captureScreen("my-reviews-loading");
});

test("a member's own review", async ({ app, page, captureScreen }) => {
  await app.launch({ account: "member", route: getRoute("Product", SAMPLE_GTINS.milk) });
  await captureScreen("reviews-own", page.getByRole("group", { name: "Your review" }));

  await page.getByRole("button", { name: /^Options for your review/ }).click();
  await expect(page.getByRole("button", { name: "Delete review" })).toBeVisible();
  await captureScreen("reviews-own-options");
});
