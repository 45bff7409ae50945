import { AppState } from "react-native";
import { VisionCamera } from "react-native-vision-camera";

import type { Camera, PermissionStatus } from "../types";
import { CameraPreview } from "./CameraPreview";

const PERMISSION_STATUSES = {
  "not-determined": "undetermined",
  authorized: "granted",
  denied: "denied",
  restricted: "denied",
} satisfies Record<string, PermissionStatus>;

const permissionListeners = new Set<() => void>();

export const camera: Camera = {
  getPermission: () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],

  subscribeToPermission(listener) {
    // The permission can change in Settings while the app is in the background.
    const subscription = AppState.addEventListener("change", listener);
    permissionListeners.add(listener);
    return () => {
      subscription.remove();
      permissionListeners.delete(listener);
    };
  },

  async requestPermission() {
    await VisionCamera.requestCameraPermission();
    permissionListeners.forEach((listener) => listener());
  },

  Preview: CameraPreview,
};
