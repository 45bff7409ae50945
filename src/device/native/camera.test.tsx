import { act, render } from "@testing-library/react-native";
import { AppState } from "react-native";
import { Camera, VisionCamera } from "react-native-vision-camera";
import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";

import type { CameraPreviewProps, Symbology } from "../types";
import { camera } from "./camera";

jest.mock("react-native-vision-camera", () => ({
  Camera: jest.fn(() => null),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock("react-native-vision-camera-barcode-scanner", () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const SYMBOLOGIES: Symbology[] = ["ean-13", "qr-code"];

const getCameraProps = () => (Camera as unknown as jest.Mock).mock.lastCall[0];
const getScannerOptions = () => (useBarcodeScannerOutput as jest.Mock).mock.lastCall[0];

function renderPreview(initialProps: Partial<CameraPreviewProps> = {}, hasTorch = true) {
  const callbacks = { onFrame: jest.fn(), onStart: jest.fn(), onUnavailable: jest.fn() };
  const controller = { device: { hasTorch }, setTorchMode: jest.fn(async () => {}) };
  const createPreview = (props: Partial<CameraPreviewProps>) => (
    <camera.Preview
      isActive
      isTorchOn={false}
      symbologies={SYMBOLOGIES}
      {...callbacks}
      {...props}
    />
  );
  const { rerender } = render(createPreview(initialProps));
  getCameraProps().ref.current = { controller };
  return {
    ...callbacks,
    controller,
    setProps: (props: Partial<CameraPreviewProps>) => rerender(createPreview(props)),
    startSession: () => act(() => getCameraProps().onStarted()),
  };
}

beforeEach(() => {
  jest.spyOn(console, "warn").mockImplementation();
});

describe("permission", () => {
  test.each([
    ["not-determined", "undetermined"],
    ["authorized", "granted"],
    ["denied", "denied"],
    ["restricted", "denied"],
  ])("%s reads as %s", (cameraPermissionStatus, expected) => {
    Object.assign(VisionCamera, { cameraPermissionStatus });

    expect(camera.getPermission()).toBe(expected);
  });

  test("a subscriber is notified after the prompt", async () => {
    const listener = jest.fn();
    const unsubscribe = camera.subscribeToPermission(listener);
    await camera.requestPermission();
    unsubscribe();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("a subscriber is notified on an app state change", () => {
    const listener = jest.fn();
    const unsubscribe = camera.subscribeToPermission(listener);
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");
    unsubscribe();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe("preview", () => {
  test("passes on a frame's raw values, without binary or unknown codes", () => {
    const { onFrame } = renderPreview();
    getScannerOptions().onBarcodeScanned([
      { format: "ean-13", rawValue: "4607036340658", displayValue: "4 607036 340658" },
      { format: "qr-code", rawValue: undefined },
      { format: "unknown", rawValue: "1" },
    ]);

    expect(onFrame).toHaveBeenCalledWith([{ payload: "4607036340658", symbology: "ean-13" }]);
  });

  test("keeps one array of formats, since a new one would reconfigure the session", () => {
    renderPreview().setProps({ isTorchOn: true });

    expect(getScannerOptions().barcodeFormats).toBe(SYMBOLOGIES);
  });

  test("sets the torch only once the session runs", () => {
    const { controller, setProps, startSession } = renderPreview();
    setProps({ isTorchOn: true });
    expect(controller.setTorchMode).not.toHaveBeenCalled();

    startSession();
    expect(controller.setTorchMode).toHaveBeenCalledWith("on");
  });

  test("never sets the torch of a device without one", () => {
    const { controller, onStart, startSession } = renderPreview({}, false);
    startSession();

    expect(onStart).toHaveBeenCalledWith({ hasTorch: false });
    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])("a session error with isActive %s reports %i failures", (isActive, expectedCount) => {
    const { onUnavailable } = renderPreview({ isActive });
    getCameraProps().onError(new Error("Camera is in use"));

    expect(onUnavailable).toHaveBeenCalledTimes(expectedCount);
  });
});
