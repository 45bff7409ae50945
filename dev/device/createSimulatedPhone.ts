import type { Device, PushMessage, Symbology } from "@device/types";

import { createBrowserStandIn } from "./browser";
import { Calendar } from "./Calendar";
import { createCameraStandIn } from "./camera";
import { createFileStorageStandIn, type KeyValueStorage } from "./fileStorage";
import { createPhoneStore } from "./phoneState";

const TOKEN_KEY = "phone:keychain:token";
const FRAMES_PER_SECOND = 30;

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

/** Returns a stand-in for every device interface, and the controls that drive them. */
export function createSimulatedPhone(storage: KeyValueStorage) {
  const store = createPhoneStore();
  const { getState, setState } = store;
  const { camera, showFrame } = createCameraStandIn(store);
  const pushHandlers = new Set<(message: PushMessage) => void>();

  const device: Device = {
    brightness: {
      maximize: async () => setState({ isBrightnessMaximized: true }),
      restore: async () => setState({ isBrightnessMaximized: false }),
    },
    browser: createBrowserStandIn(store),
    camera,
    clipboard: { copyText: async (text) => setState({ clipboardText: text }) },
    crashReporter: {
      reportError: (error, tags) =>
        setState({ reportedErrors: [...getState().reportedErrors, { error, tags }] }),
    },
    datePicker: { Calendar },
    fileStorage: createFileStorageStandIn(storage),
    haptics: { tick: () => setState({ hapticTickCount: getState().hapticTickCount + 1 }) },
    keychain: {
      getToken: async () => storage.getItem(TOKEN_KEY),
      setToken: async (token) => storage.setItem(TOKEN_KEY, token),
      clearToken: async () => storage.removeItem(TOKEN_KEY),
    },
    location: {
      getPermission: async () => getState().locationPermission,
      async requestPermission() {
        if (getState().locationPermission === "undetermined") {
          setState({ locationPermission: getState().permissionAnswer });
        }
        return getState().locationPermission;
      },
      getCoordinates: async () =>
        getState().locationPermission === "granted" ? getState().coordinates : null,
    },
    photoDecoder: {
      decodePhoto: async (_uri, symbologies) =>
        getState().photoCodes.filter(({ symbology }) => symbologies.includes(symbology)),
    },
    photoPicker: { pickPhoto: async () => getState().photoResult },
    pushGateway: {
      register: async (token) => setState({ pushToken: token }),
      onMessage(handler) {
        pushHandlers.add(handler);
        return () => void pushHandlers.delete(handler);
      },
    },
    sharing: { shareText: async (text) => setState({ sharedText: text }) },
    systemSettings: {
      open: async () => setState({ settingsOpenCount: getState().settingsOpenCount + 1 }),
    },
  };

  /** Shows the camera a second of empty frames, then a second of frames that hold the code. */
  function scanCode(payload: string, symbology: Symbology = "ean-13") {
    for (const codes of [[], [{ payload, symbology }]]) {
      for (let frameIndex = 0; frameIndex < FRAMES_PER_SECOND; frameIndex += 1) {
        showFrame(codes);
      }
    }
  }

  function sendPushMessage(message: PushMessage) {
    pushHandlers.forEach((handler) => handler(message));
  }

  return { ...store, device, showFrame, scanCode, sendPushMessage };
}
