import { EmptyState } from "@components/feedback/EmptyState";
import { useDevice } from "@device/DeviceContext";

import type { CameraStatus } from "./useCameraStatus";

type CameraAccessNoticeProps = {
  status: Exclude<CameraStatus, "granted">;
  /** Completes "to scan …", such as "barcodes and receipts". */
  subject: string;
  onRetry: () => void;
};

/** Says why there is no viewfinder, with the one action that can bring it. */
export function CameraAccessNotice({ status, subject, onRetry }: CameraAccessNoticeProps) {
  const { camera, systemSettings } = useDevice();

  switch (status) {
    case "undetermined":
      return (
        <EmptyState
          icon="barcode-scan"
          title="Scan with your camera"
          message={`Tillfinch needs the camera to scan ${subject}.`}
          action={{ label: "Continue", onPress: camera.requestPermission }}
        />
      );
    case "denied":
      return (
        <EmptyState
          icon="camera-off-outline"
          title="The camera is off"
          message={`Allow camera access in Settings to scan ${subject}.`}
          action={{ label: "Settings", onPress: systemSettings.open }}
        />
      );
    case "unavailable":
      return (
        <EmptyState
          icon="camera-off-outline"
          tone="accent"
          title="No camera available"
          message="This device has no camera, or another app is using it."
          action={{ label: "Retry", onPress: onRetry }}
        />
      );
  }
}
