import type { Locator } from "@playwright/test";

const DISTANCE = 120;
const STEP_COUNT = 8;

/** Swipes with a finger. A mouse drag would end in a click on the element. */
export async function swipeLeft(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: "center" }));
  const box = await locator.boundingBox();
  if (!box) throw new Error("swipeLeft requires a visible locator.");
  const x = box.x + box.width * 0.75;
  const y = box.y + box.height / 2;
  const session = await locator.page().context().newCDPSession(locator.page());

  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  for (let step = 1; step <= STEP_COUNT; step++) {
    const touchPoints = [{ x: x - (DISTANCE * step) / STEP_COUNT, y }];
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
