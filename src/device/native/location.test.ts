import * as ExpoLocation from "expo-location";

import { location, POSITION_TIMEOUT_MS } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const COORDINATES = { latitude: 55.75, longitude: 37.62 };
const POSITION = { coords: { ...COORDINATES, altitude: 150 } };

const getCurrentPosition = ExpoLocation.getCurrentPositionAsync as jest.Mock;
const getLastKnownPosition = ExpoLocation.getLastKnownPositionAsync as jest.Mock;

beforeEach(() => getLastKnownPosition.mockResolvedValue(null));
afterEach(() => jest.useRealTimers());

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the permission %j reads as %s", async (response, expected) => {
  (ExpoLocation.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expected);
});

test("uses a recent position without waiting for a new one", async () => {
  getLastKnownPosition.mockResolvedValue(POSITION);

  expect(await location.getCoordinates()).toEqual(COORDINATES);
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

test("requests a position when there is no recent one", async () => {
  getCurrentPosition.mockResolvedValue(POSITION);

  expect(await location.getCoordinates()).toEqual(COORDINATES);
});

test("returns null when location services are off", async () => {
  getCurrentPosition.mockRejectedValue(new Error("Location services are disabled"));

  expect(await location.getCoordinates()).toBeNull();
});

test("returns null when no position arrives", async () => {
  jest.useFakeTimers();
  getCurrentPosition.mockReturnValue(new Promise(() => {}));
  const coordinates = location.getCoordinates();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await coordinates).toBeNull();
});
