import { useRef } from "react";

import { useToast } from "@components/feedback/ToastProvider";
import { useDevice } from "@device/DeviceContext";
import type { ScannedCode, Symbology } from "@device/types";

/** Returns a function that lets the user pick a photo, and passes its codes to `onScan`. */
export function usePhotoScan(symbologies: Symbology[], onScan: (codes: ScannedCode[]) => void) {
  const { crashReporter, photoDecoder, photoPicker, systemSettings } = useDevice();
  const showToast = useToast();
  const isScanningRef = useRef(false);

  async function decodePickedPhoto() {
    const photo = await photoPicker.pickPhoto("library");
    if (photo.status === "denied") {
      const action = { label: "Settings", onPress: systemSettings.open };
      showToast({ kind: "error", message: "Allow access to your photos in Settings", action });
    }
    if (photo.status !== "picked") return;

    const codes = await photoDecoder.decodePhoto(photo.uri, symbologies);
    if (codes.length > 0) {
      onScan(codes);
    } else {
      showToast({ kind: "error", message: "No code found in this photo" });
    }
  }

  return async function scanPhoto() {
    if (isScanningRef.current) return;
    isScanningRef.current = true;
    await decodePickedPhoto().catch((error: unknown) => {
      crashReporter.reportError(error);
      showToast({ kind: "error", message: "Couldn’t read this photo" });
    });
    isScanningRef.current = false;
  };
}
