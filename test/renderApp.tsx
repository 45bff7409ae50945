import { act, render, screen, waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import type { Symbology } from "@device/types";

import { createFaultInjector, type FaultInjector } from "../dev/api/core/faults";
import { createToken } from "../dev/api/core/tokens";
import { createMemoryApi, MEMORY_API_URL, type MemoryApi } from "../dev/api/createMemoryApi";
import { SAMPLE_USERS, type SampleAccount } from "../dev/api/users";
import { createSimulatedPhone, type SimulatedPhone } from "../dev/device/createSimulatedPhone";
import { buildNavigationState, type InitialRoute } from "../dev/initialRoute";
import { App } from "../src/App";
import { createMemoryStorage } from "./fakes/memoryStorage";
import { setNetworkConnected } from "./fakes/netInfo";

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

type Environment = { api: MemoryApi; faults: FaultInjector; phone: SimulatedPhone };

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export type RenderOptions = {
  route?: InitialRoute | InitialRoute[];
  /** Defaults to a guest. */
  account?: SampleAccount;
  /** Runs before the app starts: edit records, add faults or set the phone's state. */
  prepare?: (environment: Environment) => unknown;
};

async function mountApp({ api, faults, phone }: Environment, route: RenderOptions["route"]) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App
        device={phone.device}
        apiUrl={MEMORY_API_URL}
        fetch={faults.wrapFetch(api.fetch)}
        createSocket={api.createSocket}
        initialNavigationState={route && buildNavigationState(route)}
      />
    </SafeAreaProvider>,
  );
  await act(async () => {});
}

/** Renders the whole app on the in-memory API and a simulated phone. */
export async function renderApp({ route, account, prepare }: RenderOptions = {}) {
  const environment = {
    api: createMemoryApi(),
    faults: createFaultInjector(),
    phone: createSimulatedPhone(createMemoryStorage()),
  };
  const { faults, phone } = environment;

  const appStateListeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((type, listener) => {
    if (type === "change") {
      appStateListeners.add(listener);
    }
    return { remove: () => void appStateListeners.delete(listener) };
  });

  if (account) {
    await phone.device.keychain.setToken(createToken(SAMPLE_USERS[account]));
  }
  await prepare?.(environment);
  await mountApp(environment, route);

  return {
    ...environment,

    async scanCode(payload: string, symbology?: Symbology) {
      await waitFor(() => expect(phone.getState().isCameraActive).toBe(true));
      await act(async () => phone.scanCode(payload, symbology));
    },

    /** Going online also clears every fault. */
    async setOffline(isOffline: boolean) {
      await act(async () => {
        if (isOffline) {
          faults.add({ kind: "offline" });
        } else {
          faults.clear();
        }
        setNetworkConnected(!isOffline);
      });
    },

    async setAppState(status: AppStateStatus) {
      AppState.currentState = status;
      await act(async () => appStateListeners.forEach((listener) => listener(status)));
    },

    /** Starts the app again with the same storage, keychain, records and faults. */
    async restart(newRoute?: RenderOptions["route"]) {
      screen.unmount();
      await mountApp(environment, newRoute);
    },
  };
}
