import type { Page } from "@playwright/test";

/** Longer than any animation or debounce, and shorter than any toast or request timeout. */
const MIN_DELAY_MS = 3000;

declare global {
  interface Window {
    areLongTimersPaused?: boolean;
  }
}

/** Runs in the page, so it can use nothing from this module. */
function wrapTimerFunctions(minDelayMs: number) {
  const { setTimeout, clearTimeout, setInterval } = window;
  const postponedTimerIds = new Map<number, number>();

  function setPausableTimeout(
    callback: (...args: unknown[]) => void,
    delayMs = 0,
    ...args: unknown[]
  ) {
    if (delayMs < minDelayMs) return setTimeout(callback, delayMs, ...args);
    const timerId: number = setTimeout(function runUnlessPaused() {
      if (window.areLongTimersPaused)
        postponedTimerIds.set(timerId, setTimeout(runUnlessPaused, 50));
      else callback(...args);
    }, delayMs);
    return timerId;
  }

  function clearPausableTimeout(timerId: number) {
    clearTimeout(timerId);
    clearTimeout(postponedTimerIds.get(timerId));
  }

  function setPausableInterval(callback: () => void, delayMs = 0) {
    return setInterval(() => {
      if (delayMs < minDelayMs || !window.areLongTimersPaused) callback();
    }, delayMs);
  }

  Object.assign(window, {
    setInterval: setPausableInterval,
    setTimeout: setPausableTimeout,
    clearTimeout: clearPausableTimeout,
  });
}

/**
 * Enables `setLongTimersPaused` from the next page load on. `page.clock` cannot serve here, because
 * it also stops the short timers that rendering and axe depend on.
 */
export async function installLongTimerControl(page: Page) {
  await page.addInitScript(wrapTimerFunctions, MIN_DELAY_MS);
}

/** While `isPaused`, no toast expires, no request times out and no query polls. */
export async function setLongTimersPaused(page: Page, isPaused: boolean) {
  await page.evaluate((value) => (window.areLongTimersPaused = value), isPaused);
}
