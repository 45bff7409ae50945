import type { Page } from "@playwright/test";

import { SAMPLE_SIGN_IN_CODE } from "../../dev/api/account";
import { SAMPLE_GTINS } from "../../dev/api/sampleProducts";
import { SAMPLE_USERS, type User } from "../../dev/api/users";
import { expect, test } from "../support/fixtures";
import { getButton, renameAccount } from "../support/steps";

const route = { name: "Profile" } as const;

async function chooseRegion(page: Page, name: string) {
  await getButton(page, /^Home region/).click();
  await page.getByRole("radio", { name }).click();
}

test("signing in", async ({ app, page, captureScreen }) => {
  await app.launch({ route });
  await expect(page.getByText("Moscow")).toBeVisible();
  await captureScreen("profile-signed-out");

  await getButton(page, "Sign in").click();
  await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
  await captureScreen("sign-in-email");

  await page.getByRole("textbox", { name: "Email" }).fill("olga@example");
  await getButton(page, "Send code").click();
  await expect(page.getByText("Enter an email address")).toBeVisible();
  await captureScreen("sign-in-email-error");

  await page.getByRole("textbox", { name: "Email" }).fill("olga.konstantinopolskaya@example.com");
  await getButton(page, "Send code").click();
  await page.getByRole("textbox", { name: "Code" }).fill("482");
  await captureScreen("sign-in-code");

  await page.getByRole("textbox", { name: "Code" }).fill("482913");
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await captureScreen("sign-in-code-error");

  await page.getByRole("textbox", { name: "Code" }).fill(SAMPLE_SIGN_IN_CODE);
  await page.getByRole("textbox", { name: "Display name" }).fill("Olga");
  await captureScreen("sign-in-name");
});

test("a moderator's profile and its sheets", async ({ app, page, captureScreen }) => {
  const users = [
    { ...SAMPLE_USERS.moderator, reviewCount: 9, thanksReceived: 50 },
    SAMPLE_USERS.member,
  ];
  await app.launch({ route, account: "moderator", records: { users } });
  await expect(page.getByText("One review from Expert")).toBeVisible();
  await captureScreen("profile");

  for (const [button, name] of [
    ["Edit display name", "profile-name-sheet"],
    ["Appearance, System", "profile-appearance-sheet"],
    ["Delete account", "profile-delete-sheet"],
  ] as const) {
    await app.restart({ route });
    await getButton(page, button).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreen(name);
  }
});

test("closing a sheet with typed text", async ({ app, page, captureScreen }) => {
  await app.launch({ route, account: "member" });
  await getButton(page, "Edit display name").click();
  await page.getByRole("textbox", { name: "Display name" }).fill("Anya");
  await getButton(page, "Close sheet").click();
  await expect(page.getByText("Discard changes?")).toBeVisible();
  await captureScreen("discard-changes-sheet");

  await getButton(page, "Keep editing").click();
  await expect(page.getByRole("textbox", { name: "Display name" })).toHaveValue("Anya");
});

test("an expert with a long name", async ({ app, page, captureScreen }) => {
  const users = [
    { ...SAMPLE_USERS.expert, displayName: "Александра Константиновна Преображенская" },
  ];
  await app.launch({ route, account: "expert", records: { users } });
  await expect(page.getByText("You're an Expert")).toBeVisible();
  await captureScreen("profile-expert");
});

test("a profile that does not load", async ({ app, page, captureScreen }) => {
  await app.launch({ route, account: "member", faults: [{ kind: "slow", route: "GET /me" }] });
  await expect(page.getByLabel("Loading profile")).toBeVisible();
  await captureScreen("profile-loading");

  await app.launch({ route, account: "member", faults: [{ kind: "offline" }] });
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen("profile-offline-uncached");
});

test("unsent changes", async ({ app, page, captureScreen }) => {
  await app.launch({ route, account: "member" });
  await app.addFault({
    kind: "status",
    route: "PATCH /me",
    status: 422,
    message: "Prices are no longer collected in that region.",
  });
  await chooseRegion(page, "Yekaterinburg");
  await expect(page.getByText("1 not sent")).toBeVisible();
  await app.addFault({ kind: "status", route: "PATCH /me", status: 500 });
  await renameAccount(page, "Anya");
  await expect(page.getByText("1 change not sent")).toBeVisible({ timeout: 60_000 });
  await app.setOffline(true);
  await chooseRegion(page, "Saint Petersburg");
  await app.restart({ route });
  await expect(page.getByText("Offline · 2 changes waiting")).toBeVisible();
  await captureScreen("profile-offline");

  await getButton(page, "Offline · 2 changes waiting").click();
  await expect(page.getByText("Waiting to send")).toBeVisible();
  await captureScreen("pending-changes");

  await getButton(page, "Back").click();
  await getButton(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("profile-sign-out-sheet");
});

test("no pending changes", async ({ app, page, captureScreen }) => {
  await app.launch({ route: { name: "PendingChanges" }, account: "member" });
  await expect(page.getByText("Everything is sent")).toBeVisible();
  await app.sendPushMessage({
    text: "Oleg thanked you for your review",
    path: `product/${SAMPLE_GTINS.yogurt}`,
  });
  await captureScreen("pending-changes-empty-with-notice");
});

test("a crash", async ({ app, page, captureScreen }) => {
  const malformedUser = { ...SAMPLE_USERS.member, reviewCount: null } as unknown as User;
  await app.launch({ route, account: "member", records: { users: [malformedUser] } });
  await expect(page.getByText("Tillfinch hit a problem")).toBeVisible();
  await captureScreen("crash");
});
