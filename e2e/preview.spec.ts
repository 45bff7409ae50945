import { expect, test } from "./support/fixtures";

test("the preview's control panel drives the phone", async ({ page }) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await page.addInitScript(() =>
    sessionStorage.setItem("workbench:backend", "In-memory API, guest"),
  );
  await page.goto(`${process.env.PREVIEW_URL}/`);
  await expect(page.getByText("The camera is on")).toBeVisible();

  await page.getByRole("button", { name: "Product", exact: true }).click();

  const phone = page.frameLocator("iframe[title=Phone]");
  await expect(phone.getByRole("heading", { name: /^Blueberry yogurt/ })).toBeVisible();
});
