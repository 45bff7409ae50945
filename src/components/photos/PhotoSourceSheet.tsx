import { OptionSheet } from "@components/sheets/OptionSheet";
import type { PhotoSource } from "@device/types";
import { usePhotoPicker } from "@hooks/usePhotoPicker";

const OPTIONS = [
  { value: "camera", label: "Take a photo", icon: "camera-outline" },
  { value: "library", label: "Pick from photos", icon: "image-outline" },
] as const;

type PhotoSourceSheetProps = {
  isOpen: boolean;
  /** Receives the URI of a temporary JPEG file. */
  onPick: (uri: string) => void;
  onClose: () => void;
};

export function PhotoSourceSheet({ isOpen, onPick, onClose }: PhotoSourceSheetProps) {
  const pickPhoto = usePhotoPicker();

  async function handleSelect(source: PhotoSource) {
    const uri = await pickPhoto(source);
    if (uri !== null) onPick(uri);
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      title="Add a photo"
      options={OPTIONS}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
