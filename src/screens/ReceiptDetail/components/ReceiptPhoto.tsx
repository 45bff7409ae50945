import { Image, type ImageSource } from "expo-image";
import { useState } from "react";
import { StyleSheet } from "react-native";

import type { Receipt } from "@api/queries/receiptOverlay";
import { attachReceiptPhoto, removeReceiptPhoto } from "@api/writes/receipts";
import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { PendingBadge } from "@components/feedback/Badge";
import { ErrorState } from "@components/feedback/ErrorState";
import { useToast } from "@components/feedback/ToastProvider";
import { ListRow } from "@components/layout/ListRow";
import { PhotoSourceSheet } from "@components/photos/PhotoSourceSheet";
import { ConfirmSheet } from "@components/sheets/ConfirmSheet";
import { Sheet } from "@components/sheets/Sheet";
import { radii } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { useDevice } from "@device/DeviceContext";
import { usePhotoWrite } from "@hooks/usePhotoWrite";
import { useServerApi } from "@hooks/useServerApi";
import { useWriteQueue } from "@hooks/useWriteQueue";

const DEFAULT_ASPECT_RATIO = 3 / 4;

export function ReceiptPhoto({ receipt }: { receipt: Receipt }) {
  const api = useServerApi();
  const { fileStorage } = useDevice();
  const { enqueue } = useWriteQueue();
  const enqueueWithPhoto = usePhotoWrite();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<"source" | "photo" | "removal" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { photoUrl, queuedPhotoFileName } = receipt;

  function getPhotoSource(): ImageSource | null {
    if (queuedPhotoFileName) return { uri: fileStorage.getFileUri(queuedPhotoFileName) };
    return photoUrl ? { uri: api.resolveUrl(photoUrl), headers: api.getAuthHeaders() } : null;
  }

  async function attachPhoto(uri: string) {
    const buildPayload = (photoFileName: string) => ({ receipt, photoFileName });
    if (await enqueueWithPhoto(attachReceiptPhoto, uri, buildPayload)) {
      showToast({ message: "Photo attached" });
    }
  }

  const source = getPhotoSource();
  return (
    <>
      <ListRow
        icon={source ? "image-outline" : "camera-plus-outline"}
        title={source ? "View photo" : "Attach a photo"}
        subtitle="Only you can see it"
        trailing={queuedPhotoFileName !== undefined && <PendingBadge />}
        onPress={() => setOpenSheet(source ? "photo" : "source")}
      />
      <PhotoSourceSheet
        isOpen={openSheet === "source"}
        onPick={(uri) => void attachPhoto(uri)}
        onClose={closeSheet}
      />
      <Sheet isOpen={openSheet === "photo"} title="Receipt photo" onClose={closeSheet}>
        {source && <PrivatePhoto source={source} />}
        <ButtonRow>
          <Button label="Remove" variant="danger" onPress={() => setOpenSheet("removal")} />
          <Button label="Replace" variant="secondary" onPress={() => setOpenSheet("source")} />
        </ButtonRow>
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === "removal"}
        isDestructive
        title="Remove the photo?"
        message="The receipt and its items stay."
        confirmLabel="Remove photo"
        onConfirm={() => void enqueue(removeReceiptPhoto, { receipt })}
        onClose={closeSheet}
      />
    </>
  );
}

function PrivatePhoto({ source }: { source: ImageSource }) {
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ErrorState
        isCompact
        title="Couldn't load the photo"
        message="Check your connection and try again."
        onRetry={() => setHasFailed(false)}
      />
    );
  }

  return (
    <Image
      accessible
      accessibilityLabel="Photo of the receipt"
      source={source}
      // The disk cache would keep the photo after sign-out.
      cachePolicy="memory"
      contentFit="contain"
      onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
      onError={() => setHasFailed(true)}
      style={[styles.photo, { aspectRatio, backgroundColor: colors.fill }]}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: "100%", borderRadius: radii.control } });
