import type { Coordinates, PermissionStatus, PhotoPickerResult, ScannedCode } from "@device/types";

/** A JPEG file's first and last markers. The preview replaces it with a drawn photo. */
const EMPTY_PHOTO_URI = "data:image/jpeg;base64,/9j/2Q==";

/** What the simulated phone will do. Tests and the preview's controls set these. */
type PhoneInputs = {
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  /** The user's answer to the next permission prompt. */
  permissionAnswer: PermissionStatus;
  hasCamera: boolean;
  hasTorch: boolean;
  coordinates: Coordinates | null;
  photoResult: PhotoPickerResult;
  photoCodes: ScannedCode[];
  webPageStatus: "loading" | "loaded" | "failed";
};

/** What the app has done to the simulated phone. */
type PhoneOutputs = {
  isCameraActive: boolean;
  isTorchOn: boolean;
  isBrightnessMaximized: boolean;
  hapticTickCount: number;
  settingsOpenCount: number;
  clipboardText: string | null;
  sharedText: string | null;
  pushToken: string | null;
  reportedErrors: { error: unknown; tags?: Record<string, string> }[];
};

export type PhoneState = PhoneInputs & PhoneOutputs;

export type PhoneStore = ReturnType<typeof createPhoneStore>;

export function createPhoneStore() {
  const listeners = new Set<() => void>();
  let state: PhoneState = {
    cameraPermission: "granted",
    locationPermission: "undetermined",
    permissionAnswer: "granted",
    hasCamera: true,
    hasTorch: true,
    coordinates: { latitude: 55.7558, longitude: 37.6173 },
    photoResult: { status: "picked", uri: EMPTY_PHOTO_URI },
    photoCodes: [],
    webPageStatus: "loaded",
    isCameraActive: false,
    isTorchOn: false,
    isBrightnessMaximized: false,
    hapticTickCount: 0,
    settingsOpenCount: 0,
    clipboardText: null,
    sharedText: null,
    pushToken: null,
    reportedErrors: [],
  };

  return {
    getState: () => state,
    setState(changes: Partial<PhoneState>) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
