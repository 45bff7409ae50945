import { photoDecoder } from "./photoDecoder";

const mockImage = { dispose: jest.fn() };
const mockScanner = { dispose: jest.fn(), scanCodesInImageAsync: jest.fn() };

jest.mock("react-native-nitro-image", () => ({
  Images: { loadFromFileAsync: async () => mockImage },
}));
jest.mock("react-native-vision-camera-barcode-scanner", () => ({
  createBarcodeScanner: () => mockScanner,
}));

test("returns the codes in the photo", async () => {
  mockScanner.scanCodesInImageAsync.mockResolvedValue([{ format: "ean-8", rawValue: "46494139" }]);

  expect(await photoDecoder.decodePhoto("file:///photo.jpg", ["ean-8"])).toEqual([
    { payload: "46494139", symbology: "ean-8" },
  ]);
});

test("disposes of the scanner and the image when decoding fails", async () => {
  mockScanner.scanCodesInImageAsync.mockRejectedValue(new Error("ML Kit failed"));

  await expect(photoDecoder.decodePhoto("file:///photo.jpg", ["ean-8"])).rejects.toThrow("ML Kit");
  expect(mockScanner.dispose).toHaveBeenCalled();
  expect(mockImage.dispose).toHaveBeenCalled();
});
