import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { ScannedCode } from "@device/types";

import { SAMPLE_GTINS } from "../../../dev/api/sampleProducts";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderApp, type RenderedApp, type RenderOptions } from "../../../test/renderApp";

const YOGURT: ScannedCode = { payload: SAMPLE_GTINS.yogurt, symbology: "ean-13" };
const SAUSAGES: ScannedCode = { payload: SAMPLE_GTINS.sausages, symbology: "ean-13" };
const ADVERTISING_QR: ScannedCode = { payload: "https://example.com", symbology: "qr-code" };
const RECEIPT_PAYLOAD = "t=20240105T1230&s=1234.50&fn=9287440300000001&i=12345&fp=1234567890&n=1";
const HINT = "Point at a barcode or a receipt QR code";

async function renderViewfinder(options?: RenderOptions) {
  const app = await renderApp(options);
  await waitFor(() => expect(app.phone.getState().isCameraActive).toBe(true));
  return app;
}

async function showFrames(app: RenderedApp, frames: ScannedCode[][]) {
  await act(async () => frames.forEach(app.phone.showFrame));
}

const findYogurt = () => screen.findByRole("heading", { name: /^Blueberry yogurt/ });
const getTorchSwitch = () => screen.getByRole("switch", { name: "Torch" });

async function typeCode(text: string) {
  await fillField("Barcode number", text);
  await pressButton("Find");
}

describe("live codes", () => {
  test("a barcode opens its product with a haptic tick", async () => {
    const app = await renderViewfinder();
    await app.scanCode(YOGURT.payload);

    expect(await findYogurt()).toBeOnTheScreen();
    expect(app.phone.getState().hapticTickCount).toBe(1);
  });

  test("a one-frame misread opens nothing", async () => {
    const app = await renderViewfinder();
    await showFrames(app, [[], [SAUSAGES], [], []]);

    expect(screen.getByText(HINT)).toBeOnTheScreen();
    expect(app.api.getRequests("GET /products/{gtin}")).toEqual([]);
  });

  test("a code held in view opens once, also after going back", async () => {
    const app = await renderViewfinder();
    await showFrames(app, Array(100).fill([YOGURT]));
    await pressButton("Back");
    await showFrames(app, Array(100).fill([YOGURT]));

    expect(screen.getByText(HINT)).toBeOnTheScreen();
    expect(app.phone.getState().hapticTickCount).toBe(1);
  });

  test("a second code that arrives before the camera stops opens nothing", async () => {
    const app = await renderViewfinder();
    await showFrames(app, [[YOGURT], [YOGURT], [SAUSAGES], [SAUSAGES]]);

    expect(await findYogurt()).toBeOnTheScreen();
    expect(app.phone.getState().hapticTickCount).toBe(1);
  });

  test("scanning works again after going back", async () => {
    const app = await renderViewfinder();
    await app.scanCode(YOGURT.payload);
    await pressButton("Back");
    await app.scanCode(YOGURT.payload);

    expect(await findYogurt()).toBeOnTheScreen();
  });

  test("a barcode wins over an advertising QR code beside it", async () => {
    const app = await renderViewfinder();
    await showFrames(app, Array(2).fill([ADVERTISING_QR, YOGURT]));

    expect(await findYogurt()).toBeOnTheScreen();
    expect(screen.queryByText("Not a receipt code")).toBeNull();
  });

  test.each([
    ["1234567890123", "ean-13", "Try again"],
    ["t=20240105T1230&s=1234.50", "qr-code", "Not a receipt code"],
    ["LOT 2210", "data-matrix", /holds no product code/],
  ] as const)("%s as %s shows %s", async (payload, symbology, message) => {
    const app = await renderViewfinder();
    await app.scanCode(payload, symbology);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  test("a member's receipt code opens Receipt Confirm", async () => {
    const app = await renderViewfinder({ account: "member" });
    await app.scanCode(RECEIPT_PAYLOAD, "qr-code");

    expect(await screen.findByText(/1,234\.50/)).toBeOnTheScreen();
  });

  test("a guest's receipt code opens sign-in, which says why", async () => {
    const app = await renderViewfinder();
    await app.scanCode(RECEIPT_PAYLOAD, "qr-code");

    expect(await screen.findByText(/^Sign in to save this .+ ₽ receipt/)).toBeOnTheScreen();
  });
});

describe("the camera and the torch", () => {
  test("the camera stops in the background and starts on return", async () => {
    const app = await renderViewfinder();
    await app.setAppState("background");
    expect(app.phone.getState().isCameraActive).toBe(false);

    await app.setAppState("active");
    expect(app.phone.getState().isCameraActive).toBe(true);
  });

  test("the torch button lights the torch", async () => {
    const app = await renderViewfinder();
    await userEvent.press(getTorchSwitch());

    expect(getTorchSwitch()).toBeChecked();
    expect(app.phone.getState().isTorchOn).toBe(true);
  });

  test("the torch and its button are both off after a tab switch", async () => {
    const app = await renderViewfinder();
    await userEvent.press(getTorchSwitch());
    await userEvent.press(screen.getByRole("tab", { name: "Search" }));
    await userEvent.press(screen.getByRole("tab", { name: "Scan" }));

    expect(getTorchSwitch()).not.toBeChecked();
    expect(app.phone.getState()).toMatchObject({ isCameraActive: true, isTorchOn: false });
  });

  test("a phone without a torch has no torch button", async () => {
    await renderViewfinder({ prepare: ({ phone }) => phone.setState({ hasTorch: false }) });

    expect(screen.queryByRole("switch", { name: "Torch" })).toBeNull();
  });
});

describe("photos", () => {
  test("a barcode in a photo opens its product", async () => {
    await renderViewfinder({ prepare: ({ phone }) => phone.setState({ photoCodes: [YOGURT] }) });
    await pressButton("Photos");

    expect(await findYogurt()).toBeOnTheScreen();
  });

  test("a photo without a code says so", async () => {
    await renderViewfinder();
    await pressButton("Photos");

    expect(await screen.findByText("No code found in this photo")).toBeOnTheScreen();
  });

  test("a photo that cannot be decoded says so", async () => {
    const { phone } = await renderViewfinder();
    jest.spyOn(phone.device.photoDecoder, "decodePhoto").mockRejectedValue(new Error("Corrupt"));
    await pressButton("Photos");

    expect(await screen.findByText("Couldn't read this photo")).toBeOnTheScreen();
  });
});

describe("typed codes", () => {
  test("a typed code opens its product", async () => {
    await renderViewfinder();
    await pressButton("Type code");
    await typeCode("4 600000 000015");

    expect(await findYogurt()).toBeOnTheScreen();
  });

  test("a mistyped code stays in the field with the reason", async () => {
    await renderViewfinder();
    await pressButton("Type code");
    await typeCode("4600000000016");

    expect(screen.getByText("A digit looks wrong. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Barcode number")).toHaveDisplayValue("4600000000016");
  });

  test("a live code does not interrupt typing", async () => {
    const app = await renderViewfinder();
    await pressButton("Type code");
    await app.scanCode(YOGURT.payload);

    expect(await screen.findByLabelText("Barcode number")).toBeOnTheScreen();
    expect(app.api.getRequests("GET /products/{gtin}")).toEqual([]);
  });
});

describe("camera access", () => {
  test("the permission is requested after the explanation", async () => {
    await renderApp({
      prepare: ({ phone }) => phone.setState({ cameraPermission: "undetermined" }),
    });
    await pressButton("Continue");

    expect(await screen.findByText(HINT)).toBeOnTheScreen();
  });

  test("a denied permission offers Settings", async () => {
    const { phone } = await renderApp({
      prepare: ({ phone }) => phone.setState({ cameraPermission: "denied" }),
    });
    await pressButton("Settings");

    expect(phone.getState().settingsOpenCount).toBe(1);
  });

  test("the viewfinder returns once a denied permission is granted", async () => {
    const { phone } = await renderApp({
      prepare: ({ phone }) => phone.setState({ cameraPermission: "denied" }),
    });
    await screen.findByText("The camera is off");

    await act(async () => phone.setState({ cameraPermission: "granted" }));

    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  test("a device without a camera still takes a typed code", async () => {
    await renderApp({ prepare: ({ phone }) => phone.setState({ hasCamera: false }) });
    expect(await screen.findByText("No camera available")).toBeOnTheScreen();
    await typeCode(YOGURT.payload);

    expect(await findYogurt()).toBeOnTheScreen();
  });
});
