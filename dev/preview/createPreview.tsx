import { registerRootComponent } from "expo";

import { connectSocket } from "@api/socket";

import { App } from "../../src/App";
import { createFaultInjector, type Fault } from "../api/core/faults";
import { createToken } from "../api/core/tokens";
import { createMemoryApi, MEMORY_API_URL } from "../api/createMemoryApi";
import type { Records } from "../api/records";
import { SAMPLE_USERS, type SampleAccount } from "../api/users";
import { createSimulatedPhone } from "../device/createSimulatedPhone";
import type { PhoneState } from "../device/phoneState";
import { buildNavigationState, type InitialRoute } from "../initialRoute";
import { drawSamplePhoto } from "./drawSamplePhoto";
import { setFontScale } from "./fontScale";
import { PhoneFrame } from "./PhoneFrame";

export type LaunchOptions = {
  /** The real server's address. Without it, the app runs on the in-memory API. */
  apiUrl?: string;
  /** Signs in with a token of the real server. */
  token?: string;
  /** Signs in on the in-memory API. */
  account?: SampleAccount;
  route?: InitialRoute | InitialRoute[];
  phone?: Partial<PhoneState>;
  faults?: Fault[];
  /** Replaces these collections of the in-memory API. */
  records?: Partial<Records>;
};

export type Preview = ReturnType<typeof createPreview>;

/** Returns the controls of one simulated phone, for the control panel and for Playwright. */
export function createPreview() {
  const api = createMemoryApi();
  const faults = createFaultInjector();
  const phone = createSimulatedPhone(localStorage);

  async function launchApp(options: LaunchOptions) {
    const { apiUrl, account, route } = options;
    Object.assign(api.records, options.records);
    options.faults?.forEach(faults.add);
    phone.setState({ photoResult: { status: "picked", uri: drawSamplePhoto() }, ...options.phone });

    const token = account ? createToken(SAMPLE_USERS[account]) : options.token;
    if (token) {
      await phone.device.keychain.setToken(token);
    }

    registerRootComponent(() => (
      <PhoneFrame>
        <App
          device={phone.device}
          apiUrl={apiUrl ?? MEMORY_API_URL}
          fetch={faults.wrapFetch(apiUrl ? fetch : api.fetch)}
          createSocket={apiUrl ? connectSocket : api.createSocket}
          initialNavigationState={route && buildNavigationState(route)}
        />
      </PhoneFrame>
    ));
  }

  return { api, faults, phone, launchApp, setFontScale };
}

declare global {
  interface Window {
    /** Set by Playwright before the page loads, to get the phone without the control panel. */
    isPhoneOnly?: boolean;
    preview: Preview;
  }
}
