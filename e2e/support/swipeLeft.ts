import type { Locator } from "@playwright/test";

const DISTANCE = 120;
const STEP_COUNT = 8;

export async function swipeLeft(locator: Locator): Promise<void> {
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error("swipeLeft requires a visible locator.");
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 - DISTANCE, box.y + box.height / 2, { steps: STEP_COUNT });
  await mouse.up();
}
