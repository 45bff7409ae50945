import type { Page } from "@playwright/test";

import type { DevServer } from "./devServer";

/** A string must equal the button's whole accessible name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getProductRoute(gtin: string) {
  return { name: "Product", params: { gtin } } as const;
}

/** Starts on Sign in, and creates the account of `email` with the code that `server` mails. */
export async function signUp(page: Page, server: DevServer, email: string, displayName: string) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await getButton(page, "Send code").click();
  const code = await server.readSignInCode(email.toLowerCase());
  await page.getByRole("textbox", { name: "Code" }).fill(code);
  await page.getByRole("textbox", { name: "Display name" }).fill(displayName);
  await getButton(page, "Finish").click();
}

/** Starts on Profile. */
export async function renameAccount(page: Page, displayName: string) {
  await getButton(page, "Edit display name").click();
  await page.getByRole("textbox", { name: "Display name" }).fill(displayName);
  await getButton(page, "Save name").click();
}

/** Starts on Compare prices. Types `storeText` in the store picker and chooses `optionName`. */
export async function addPrice(page: Page, amount: string, storeText: string, optionName: string) {
  await getButton(page, "Add price").click();
  await page.getByRole("textbox", { name: "Price" }).fill(amount);
  await getButton(page, /^Store in Moscow/).click();
  await page.getByLabel("Search or type a store").fill(storeText);
  await page.getByRole("radio", { name: optionName, exact: true }).click();
  await getButton(page, "Save price").click();
}
