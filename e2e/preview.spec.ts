import { expect, test } from "./support/fixtures";

// Playwright's own colour scheme emulation would override the frame's.
test.use({ colorScheme: null, viewport: { width: 1000, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.addInitScript(() =>
    sessionStorage.setItem("workbench:backend", "In-memory API, guest"),
  );
  await page.goto(`${process.env.PREVIEW_URL}/`);
  await expect(page.getByText("The camera is on")).toBeVisible();
});

test("the control panel switches the phone to dark mode", async ({ page }) => {
  await page.getByLabel("Dark mode").check();

  const phone = page.frameLocator("iframe[title=Phone]");
  await phone.getByRole("tab", { name: "Search" }).click();
  await expect(phone.getByRole("heading", { name: "Search", exact: true })).toHaveCSS(
    "color",
    "rgb(245, 242, 235)",
  );
});

test("the control panel shows the camera a code", async ({ page }) => {
  await page.getByRole("button", { name: "Product", exact: true }).click();

  const phone = page.frameLocator("iframe[title=Phone]");
  await expect(phone.getByRole("heading", { name: /^Blueberry yogurt/ })).toBeVisible();
});
