import type { ComponentType } from "react";

export type PermissionStatus = "undetermined" | "granted" | "denied";

/** The barcode formats that the app reads, under VisionCamera's names. */
export type Symbology =
  | "codabar"
  | "code-128"
  | "code-39"
  | "code-93"
  | "data-matrix"
  | "ean-13"
  | "ean-8"
  | "itf"
  | "qr-code"
  | "upc-a"
  | "upc-e";

export type ScannedCode = { payload: string; symbology: Symbology };

export type CameraPreviewProps = {
  isActive: boolean;
  isTorchOn: boolean;
  /** Must be a module constant: a new array reconfigures the camera session. */
  symbologies: Symbology[];
  /** Receives the codes decoded from one frame. */
  onFrame: (codes: ScannedCode[]) => void;
  onStart: (capabilities: { hasTorch: boolean }) => void;
  /** Called when the phone has no camera or the camera session fails. */
  onUnavailable: () => void;
};

export type Camera = {
  getPermission: () => PermissionStatus;
  /** Calls `listener` whenever the permission may have changed. Returns the unsubscribe function. */
  subscribeToPermission: (listener: () => void) => () => void;
  requestPermission: () => Promise<void>;
  /** Fills its parent. Render it only while the permission is granted. */
  Preview: ComponentType<CameraPreviewProps>;
};

export type PhotoDecoder = {
  decodePhoto: (uri: string, symbologies: Symbology[]) => Promise<ScannedCode[]>;
};

export type PhotoSource = "camera" | "library";

/** `uri` names a temporary JPEG file; `FileStorage.saveFile` makes it durable. */
export type PhotoPickerResult =
  { status: "picked"; uri: string } | { status: "cancelled" } | { status: "denied" };

export type PhotoPicker = {
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickerResult>;
};

/** Files are addressed by name, because iOS moves the app's directory on every update. */
export type FileStorage = {
  /** Copies the file at `uri` to storage that survives a restart, and returns its file name. */
  saveFile: (uri: string) => Promise<string>;
  getFileUri: (fileName: string) => string;
  /** Returns a value for `FormData.append`. Rejects if the file does not exist. */
  readFile: (fileName: string) => Promise<Blob>;
  /** Does nothing if the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
};

export type Keychain = {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
};

/** Both calls are idempotent and take effect in call order. */
export type Brightness = {
  maximize: () => Promise<void>;
  restore: () => Promise<void>;
};

export type Coordinates = { latitude: number; longitude: number };

export type Location = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Returns null if the permission is missing, location services are off or there is no fix. */
  getCoordinates: () => Promise<Coordinates | null>;
};

export type CalendarProps = {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: "light" | "dark";
  accentColor: string;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
};

export type DatePicker = {
  /** An inline calendar on iOS and a dialog on Android. Unmount it after either callback. */
  Calendar: ComponentType<CalendarProps>;
};

export type WebPageProps = {
  url: string;
  onLoadStart: () => void;
  /** Called after every load, including a failed one. */
  onLoadEnd: () => void;
  onError: () => void;
  /** Receives the address of the displayed page after each redirect or link. */
  onUrlChange?: (url: string) => void;
};

export type Browser = {
  /** Fills its parent and loads only http and https addresses. Change its `key` to reload. */
  WebPage: ComponentType<WebPageProps>;
};

export type CrashReporter = {
  /** `tags` must hold no personal data. */
  reportError: (error: unknown, tags?: Record<string, string>) => void;
};

/** `path` is a deep-link path, such as `product/4600000000015`. */
export type PushMessage = { text: string; path: string };

export type PushGateway = {
  register: (token: string) => Promise<void>;
  /** Returns the unsubscribe function. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
};

export type Haptics = { tick: () => void };

export type Clipboard = { copyText: (text: string) => Promise<void> };

export type Sharing = { shareText: (text: string) => Promise<void> };

export type SystemSettings = { open: () => Promise<void> };

/** Every capability of the phone that the app uses. Each entry point supplies its own set. */
export type Device = {
  brightness: Brightness;
  browser: Browser;
  camera: Camera;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  datePicker: DatePicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  keychain: Keychain;
  location: Location;
  photoDecoder: PhotoDecoder;
  photoPicker: PhotoPicker;
  pushGateway: PushGateway;
  sharing: Sharing;
  systemSettings: SystemSettings;
};
