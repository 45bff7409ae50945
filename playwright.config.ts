import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/findChromium";
import type { Options } from "./e2e/support/fixtures";
import { PHONE_VIEWPORT } from "./e2e/support/viewports";

// Workers inherit this from the runner, so that runs sharing a preview keep their output apart.
process.env.E2E_OUTPUT_DIRECTORY ??= process.env.PREVIEW_URL
  ? `test-results/run-${process.pid}`
  : "test-results";

export default defineConfig<Options>({
  globalSetup: "./e2e/support/servePreview.ts",
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: "only-on-failure",
    viewport: PHONE_VIEWPORT,
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: ["**/e2e/benchmarks/**", "**/e2e/screenshots/**"] },
    { name: "screenshots", testDir: "e2e/screenshots", use: { defaultBackend: "memory" } },
    { name: "benchmark", testDir: "e2e/benchmarks", timeout: 600_000, workers: 1 },
  ],
});
