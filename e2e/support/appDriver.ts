import type { Page } from "@playwright/test";

import type { PushMessage, Symbology } from "@device/types";

import type { Fault } from "../../dev/api/core/faults";
import type { PhoneState } from "../../dev/device/phoneState";
import type { LaunchOptions } from "../../dev/preview/createPreview";

export type Backend = "memory" | "server";

type Destination = Pick<LaunchOptions, "route"> & {
  /** A deep-link path, such as `product/4600000000015`. */
  path?: string;
};

type InstallOptions = Omit<LaunchOptions, "apiUrl"> & Destination & { backend?: Backend };

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Drives the simulated phone in `page`. `getApiUrl` returns undefined for the in-memory API. */
export function createAppDriver(
  page: Page,
  getApiUrl: (backend?: Backend) => Promise<string | undefined>,
) {
  let apiUrl: string | undefined;
  let faults: Fault[] = [];
  let isOffline = false;

  /** Loads the page without starting the app, so the network is needed only for this step. */
  async function loadPreview(path = "") {
    await page.context().setOffline(false);
    await page.addInitScript(() => (window.isPhoneOnly = true));
    const [bundleResponse] = await Promise.all([
      page.waitForResponse((response) => response.request().resourceType() === "script", {
        timeout: 0,
      }),
      page.goto(`${process.env.PREVIEW_URL}/${path}`),
    ]);
    if (!bundleResponse.ok()) {
      const reason = await (await fetch(bundleResponse.url())).text();
      throw new Error(`The preview failed to bundle: ${reason.slice(0, 1000)}`);
    }
    await page.waitForFunction(() => window.preview !== undefined);
    await page.context().setOffline(isOffline);
  }

  async function launchApp(options: LaunchOptions) {
    const launchOptions: LaunchOptions = { ...options, apiUrl, faults };
    await page.evaluate((argument) => window.preview.launchApp(argument), launchOptions);
  }

  const getPhoneState = () => page.evaluate(() => window.preview.phone.getState());

  return {
    getPhoneState,

    /** Starts the app as a fresh install. */
    async launch({ backend, path, ...options }: InstallOptions = {}) {
      apiUrl = await getApiUrl(backend);
      faults = options.faults ?? [];
      await loadPreview(path);
      await page.evaluate(() => localStorage.clear());
      await launchApp(options);
    },

    /** Starts the app again with the same storage, keychain, records and faults. */
    async restart({ path, route }: Destination = {}) {
      const phone = { ...(await getPhoneState()), isCameraActive: false };
      const records = await page.evaluate(() => window.preview.api.records);
      await loadPreview(path);
      await launchApp({ route, phone, records });
    },

    async scanCode(payload: string, symbology?: Symbology) {
      await page.waitForFunction(() => window.preview.phone.getState().isCameraActive);
      await page.evaluate((code) => window.preview.phone.scanCode(code.payload, code.symbology), {
        payload,
        symbology,
      });
    },

    async setPhoneState(changes: Partial<PhoneState>) {
      await page.evaluate((argument) => window.preview.phone.setState(argument), changes);
    },

    async sendPushMessage(message: PushMessage) {
      await page.evaluate((argument) => window.preview.phone.sendPushMessage(argument), message);
    },

    async addFault(fault: Fault) {
      faults = [...faults, fault];
      await page.evaluate((argument) => window.preview.faults.add(argument), fault);
    },

    async clearFaults() {
      faults = [];
      await page.evaluate(() => window.preview.faults.clear());
    },

    /** Cuts the phone's network, also for the in-memory API. Going online clears every fault. */
    async setOffline(value: boolean) {
      isOffline = value;
      await (isOffline ? this.addFault({ kind: "offline" }) : this.clearFaults());
      await page.context().setOffline(isOffline);
    },
  };
}
