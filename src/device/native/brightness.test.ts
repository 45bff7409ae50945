import { restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { Platform } from "react-native";

import { brightness } from "./brightness";

const mockUserLevel = 0.4;
let mockLevel = mockUserLevel;

jest.mock("expo-brightness", () => ({
  getBrightnessAsync: async () => mockLevel,
  setBrightnessAsync: jest.fn(async (level) => void (mockLevel = level)),
  // Documented as Android only; it does nothing on iOS.
  restoreSystemBrightnessAsync: jest.fn(async () => {
    if (require("react-native").Platform.OS === "android") mockLevel = mockUserLevel;
  }),
}));

afterEach(() => brightness.restore());

test("maximizes the brightness", async () => {
  await brightness.maximize();

  expect(mockLevel).toBe(1);
});

test("restores the user's level after maximizing twice", async () => {
  await brightness.maximize();
  await brightness.maximize();
  await brightness.restore();

  expect(mockLevel).toBe(mockUserLevel);
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("restores the level when asked before maximizing has finished", async () => {
  await Promise.all([brightness.maximize(), brightness.restore()]);

  expect(mockLevel).toBe(mockUserLevel);
});

test("works again after a failed change", async () => {
  jest.mocked(setBrightnessAsync).mockRejectedValueOnce(new Error("No activity"));
  await expect(brightness.maximize()).rejects.toThrow("No activity");
  await brightness.maximize();

  expect(mockLevel).toBe(1);
});
