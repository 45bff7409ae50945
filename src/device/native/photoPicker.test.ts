import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Images } from "react-native-nitro-image";

import { photoPicker } from "./photoPicker";

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("react-native-nitro-image", () => ({ Images: { loadFromFileAsync: jest.fn() } }));

function createImage(width: number, height: number): Record<string, unknown> {
  return {
    width,
    height,
    dispose: jest.fn(),
    resizeAsync: async (newWidth: number, newHeight: number) => createImage(newWidth, newHeight),
    // Like the library, returns a path without a scheme.
    saveToTemporaryFileAsync: async (format: string) => `/tmp/${width}x${height}.${format}`,
  };
}

function prepareLibraryPhoto(width: number, height: number) {
  const file = new File(Paths.cache, "original.heic");
  file.create({ overwrite: true });
  const image = createImage(width, height);
  (ImagePicker.launchImageLibraryAsync as jest.Mock).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri }],
  });
  (Images.loadFromFileAsync as jest.Mock).mockResolvedValue(image);
  return { file, image };
}

test("converts a HEIC photo to JPEG", async () => {
  prepareLibraryPhoto(1200, 900);

  expect(await photoPicker.pickPhoto("library")).toEqual({
    status: "picked",
    uri: "file:///tmp/1200x900.jpg",
  });
});

test("scales a large photo down in proportion", async () => {
  prepareLibraryPhoto(6048, 8064);

  expect(await photoPicker.pickPhoto("library")).toMatchObject({
    uri: "file:///tmp/2250x3000.jpg",
  });
});

test("releases the picker's copy and its pixels", async () => {
  const { file, image } = prepareLibraryPhoto(1200, 900);
  await photoPicker.pickPhoto("library");

  expect(file.exists).toBe(false);
  expect(image.dispose).toHaveBeenCalledTimes(1);
});

test("reports a closed picker as cancelled", async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto("library")).toEqual({ status: "cancelled" });
});

test("does not launch the camera without its permission", async () => {
  (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto("camera")).toEqual({ status: "denied" });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});
