import { StyleSheet, View } from "react-native";

import type { Review } from "@api/queries/reviewOverlay";
import { Badge, PendingBadge } from "@components/feedback/Badge";
import { spacing } from "@constants/theme";

/** What the author sees under their review: its thanks, and why others cannot see it. */
export function OwnReviewStatus({ review }: { review: Review }) {
  const { status, thanksCount, isPending } = review;
  if (status === "visible" && thanksCount === 0 && !isPending) return null;
  return (
    <View style={styles.row}>
      {isPending && <PendingBadge />}
      {status === "flagged" && (
        <Badge label="Reported, waiting for a moderator" tone="accent" icon="flag-outline" />
      )}
      {status === "hidden" && (
        <Badge label="Hidden by a moderator" tone="danger" icon="eye-off-outline" />
      )}
      {thanksCount > 0 && (
        <Badge
          label={thanksCount === 1 ? "Thanked once" : `${thanksCount} thanks`}
          tone="neutral"
          icon="hand-heart-outline"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
