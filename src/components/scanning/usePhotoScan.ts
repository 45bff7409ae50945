import { useRef } from "react";

import { useToast } from "@components/feedback/ToastProvider";
import { useDevice } from "@device/DeviceContext";
import type { ScannedCode, Symbology } from "@device/types";
import { usePhotoPicker } from "@hooks/usePhotoPicker";

/** Returns a function that lets the user pick a photo, and passes its codes to `onScan`. */
export function usePhotoScan(symbologies: Symbology[], onScan: (codes: ScannedCode[]) => void) {
  const { crashReporter, photoDecoder } = useDevice();
  const pickPhoto = usePhotoPicker();
  const showToast = useToast();
  const isScanningRef = useRef(false);

  async function decodePickedPhoto() {
    const uri = await pickPhoto("library");
    if (uri === null) return;

    const codes = await photoDecoder.decodePhoto(uri, symbologies);
    if (codes.length > 0) {
      onScan(codes);
    } else {
      showToast({ kind: "error", position: "top", message: "No code found in this photo" });
    }
  }

  return async function scanPhoto() {
    if (isScanningRef.current) return;
    isScanningRef.current = true;
    await decodePickedPhoto().catch((error: unknown) => {
      crashReporter.reportError(error);
      showToast({ kind: "error", position: "top", message: "Couldn't read this photo" });
    });
    isScanningRef.current = false;
  };
}
