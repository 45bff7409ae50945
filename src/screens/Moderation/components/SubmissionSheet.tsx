import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import type { ModerationItem } from "@api/queries/moderation";
import { Sheet } from "@components/sheets/Sheet";
import { AppText } from "@components/typography/AppText";
import { radii } from "@constants/theme";
import { useServerApi } from "@hooks/useServerApi";

type SubmissionSheetProps = { item: ModerationItem; onClose: () => void };

/** A submitted product's uncropped photo and full name. Open while mounted. */
export function SubmissionSheet({ item: { product, imageUrl }, onClose }: SubmissionSheetProps) {
  const api = useServerApi();
  return (
    <Sheet isOpen title={product.name} onClose={onClose}>
      {imageUrl === null ? (
        <AppText color="muted">This product was sent without a photo.</AppText>
      ) : (
        <Image
          source={api.resolveUrl(imageUrl)}
          accessible
          accessibilityLabel="Submitted photo"
          contentFit="contain"
          style={styles.photo}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1, borderRadius: radii.card } });
