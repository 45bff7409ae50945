import { test as baseTest, expect, type Locator } from "@playwright/test";

import { type AppDriver, type Backend, createAppDriver } from "./appDriver";
import { captureScreen } from "./captureScreen";
import { createDevServer, type DevServer } from "./devServer";
import { installLongTimerControl } from "./longTimers";

const SERVER_STARTUP_TIMEOUT_MS = 180_000;

export type Options = { defaultBackend: Backend };

type TestFixtures = Options & {
  app: AppDriver;
  captureScreen: (name: string, subject?: Locator) => Promise<void>;
  server: DevServer;
};

type WorkerFixtures = {
  /** Starts the worker's server on the first call, so that in-memory tests never wait for one. */
  getServer: () => Promise<DevServer>;
};

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  defaultBackend: ["server", { option: true }],

  getServer: [
    async ({}, use) => {
      let server: DevServer | undefined;
      await use(async () => {
        server ??= await createDevServer();
        await server.start();
        return server;
      });
      await server?.dispose();
    },
    { scope: "worker" },
  ],

  server: [
    async ({ getServer }, use) => use(await getServer()),
    { timeout: SERVER_STARTUP_TIMEOUT_MS },
  ],

  app: async ({ page, defaultBackend, getServer }, use) => {
    const pageErrors: string[] = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));

    await use(
      createAppDriver(page, async (backend = defaultBackend) =>
        backend === "server" ? (await getServer()).url : undefined,
      ),
    );
    expect(pageErrors, "Uncaught errors in the app").toEqual([]);
  },

  captureScreen: async ({ page }, use) => {
    await installLongTimerControl(page);
    await use((name, subject) => captureScreen(page, name, subject));
  },
});

export { expect };
export { createEmail } from "./devServer";
