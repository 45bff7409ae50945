import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

import { setLongTimersPaused } from "./longTimers";
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "./viewports";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const ACCESSIBILITY_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
const MAX_SETTLE_ATTEMPTS = 6;
const SETTLE_INTERVAL_MS = 150;
const RESIZE_DELAY_MS = 300;

type Variant = {
  label: string;
  colorScheme: "light" | "dark";
  viewport: { width: number; height: number };
  fontScale: number;
};

const DEFAULT_VARIANT: Variant = {
  label: "light",
  colorScheme: "light",
  viewport: PHONE_VIEWPORT,
  fontScale: 1,
};
const THEME_VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, label: "dark", colorScheme: "dark" },
];
const VARIANTS: Variant[] = [
  ...THEME_VARIANTS,
  { ...DEFAULT_VARIANT, label: "320 wide", viewport: SMALL_PHONE_VIEWPORT },
  { ...DEFAULT_VARIANT, label: "200% text", fontScale: 2 },
];

async function applyVariant(page: Page, { colorScheme, viewport, fontScale }: Variant) {
  await page.emulateMedia({ colorScheme });
  if (page.viewportSize()?.width !== viewport.width) {
    await page.setViewportSize(viewport);
    // An open sheet ignores a change of its content's height while it moves to fit the window.
    await page.waitForTimeout(RESIZE_DELAY_MS);
  }
  await page.evaluate((scale) => window.preview.setFontScale(scale), fontScale);
}

/** Waits for two equal screenshots in a row. A looping animation ends the wait by its limit. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let image = await page.screenshot();
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(ACCESSIBILITY_TAGS)
    // This rule is about scrolling with a desktop keyboard.
    .disableRules("scrollable-region-focusable")
    .exclude("#system-bars")
    // The default mode opens a second page in order to check frames; the phone has none.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
}

async function saveStrip(page: Page, name: string, images: Buffer[]) {
  const figures = images.map(
    (image, index) => `
      <figure style="margin: 0">
        <figcaption style="margin: 0 8px 8px">${name}, ${VARIANTS[index]?.label}</figcaption>
        <img style="display: block; border-radius: 32px"
          src="data:image/png;base64,${image.toString("base64")}">
      </figure>`,
  );
  const stripPage = await page.context().newPage();
  await stripPage.setContent(`
    <main style="display: flex; gap: 20px; width: max-content; padding: 20px; background: #D9D5C9;
      font: 600 13px Inter, system-ui">${figures.join("")}</main>`);
  await stripPage.locator("main").screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  await stripPage.close();
}

/**
 * Saves the current screen in every variant, side by side, as `screenshots/<name>.png`.
 * Each variant is scrolled to `subject`, if one is given.
 * An accessibility violation in either theme fails the test once it has finished.
 */
export async function captureScreen(page: Page, name: string, subject?: Locator) {
  const images: Buffer[] = [];
  await setLongTimersPaused(page, true);
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    if (subject) {
      await page.waitForTimeout(SETTLE_INTERVAL_MS);
      await subject.evaluate((element) => element.scrollIntoView({ block: "center" }));
    }
    images.push(await takeSettledScreenshot(page));
    if (THEME_VARIANTS.includes(variant)) {
      const violations = await findAccessibilityViolations(page);
      expect.soft(violations, `Accessibility of ${name}, ${variant.label}`).toEqual([]);
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await setLongTimersPaused(page, false);
  await saveStrip(page, name, images);
}
