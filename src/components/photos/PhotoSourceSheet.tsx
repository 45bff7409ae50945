import { useToast } from "@components/feedback/ToastProvider";
import { OptionSheet } from "@components/sheets/OptionSheet";
import { useDevice } from "@device/DeviceContext";
import type { PhotoSource } from "@device/types";

const OPTIONS = [
  { value: "camera", label: "Take a photo", icon: "camera-outline" },
  { value: "library", label: "Pick from photos", icon: "image-outline" },
] as const;

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera: "Allow camera access in Settings to take a photo.",
  library: "Allow photo access in Settings to pick a photo.",
};

type PhotoSourceSheetProps = {
  isOpen: boolean;
  /** Receives the URI of a temporary JPEG file. */
  onPick: (uri: string) => void;
  onClose: () => void;
};

export function PhotoSourceSheet({ isOpen, onPick, onClose }: PhotoSourceSheetProps) {
  const { crashReporter, photoPicker, systemSettings } = useDevice();
  const showToast = useToast();

  async function pickPhoto(source: PhotoSource) {
    const result = await photoPicker.pickPhoto(source).catch((error: unknown) => {
      crashReporter.reportError(error);
      showToast({ message: "Couldn't get that photo. Try again.", kind: "error" });
    });
    if (result?.status === "picked") onPick(result.uri);
    if (result?.status === "denied") {
      showToast({
        message: DENIED_MESSAGES[source],
        kind: "error",
        action: { label: "Settings", onPress: () => void systemSettings.open() },
      });
    }
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      title="Add a photo"
      options={OPTIONS}
      onSelect={pickPhoto}
      onClose={onClose}
    />
  );
}
