import { useToast } from "@components/feedback/ToastProvider";
import { useDevice } from "@device/DeviceContext";
import type { PhotoSource } from "@device/types";

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera: "Allow camera access in Settings to take a photo.",
  library: "Allow photo access in Settings to pick a photo.",
};

export function usePhotoPicker() {
  const { crashReporter, photoPicker, systemSettings } = useDevice();
  const showToast = useToast();

  /** Resolves with a temporary JPEG's URI, or null. A refusal or failure has already been shown. */
  return async function pickPhoto(source: PhotoSource): Promise<string | null> {
    const result = await photoPicker.pickPhoto(source).catch((error: unknown) => {
      crashReporter.reportError(error);
      showToast({ message: "Couldn't get that photo. Try again.", kind: "error" });
    });
    if (result?.status === "denied") {
      showToast({
        message: DENIED_MESSAGES[source],
        kind: "error",
        action: { label: "Settings", onPress: () => void systemSettings.open() },
      });
    }
    return result?.status === "picked" ? result.uri : null;
  };
}
