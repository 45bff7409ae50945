import { useState, useSyncExternalStore } from "react";

import { useDevice } from "@device/DeviceContext";
import type { PermissionStatus } from "@device/types";

export type CameraStatus = PermissionStatus | "unavailable";

/** Follows the permission, also when it is changed in Settings, and remembers a camera failure. */
export function useCameraStatus() {
  const { camera } = useDevice();
  const permission = useSyncExternalStore(camera.subscribeToPermission, camera.getPermission);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const status: CameraStatus =
    permission === "granted" && isUnavailable ? "unavailable" : permission;

  return {
    status,
    markUnavailable: () => setIsUnavailable(true),
    retryCamera: () => setIsUnavailable(false),
  };
}
