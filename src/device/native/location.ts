import * as ExpoLocation from "expo-location";

import type { Location, PermissionStatus } from "../types";

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;
/** Indoors, a request for the current position may never resolve. */
export const POSITION_TIMEOUT_MS = 15_000;

function convertPermission(response: ExpoLocation.LocationPermissionResponse): PermissionStatus {
  if (response.granted) return "granted";
  return response.canAskAgain ? "undetermined" : "denied";
}

async function findPosition() {
  const recentPosition = await ExpoLocation.getLastKnownPositionAsync({
    maxAge: MAX_POSITION_AGE_MS,
  });
  return (
    recentPosition ??
    ExpoLocation.getCurrentPositionAsync({
      accuracy: ExpoLocation.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
  );
}

export const location: Location = {
  getPermission: async () => convertPermission(await ExpoLocation.getForegroundPermissionsAsync()),

  requestPermission: async () =>
    convertPermission(await ExpoLocation.requestForegroundPermissionsAsync()),

  getCoordinates: () =>
    new Promise((resolve) => {
      const timeoutId = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      findPosition()
        .then(({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }))
        // The library rejects without the permission, and with location services off.
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timeoutId));
    }),
};
