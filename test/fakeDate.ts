/** Stops `Date` at `now` and leaves the timers real. `jest.useRealTimers` undoes it. */
export function fakeDate(now: Date): void {
  jest.useFakeTimers({
    now,
    doNotFake: [
      "cancelAnimationFrame",
      "clearImmediate",
      "clearInterval",
      "clearTimeout",
      "hrtime",
      "nextTick",
      "performance",
      "queueMicrotask",
      "requestAnimationFrame",
      "setImmediate",
      "setInterval",
      "setTimeout",
    ],
  });
}
