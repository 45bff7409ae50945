import { StyleSheet, View } from "react-native";

import type { Review } from "@api/queries/reviewOverlay";
import { thankReview } from "@api/writes/reviews";
import { Chip } from "@components/buttons/Chip";
import { Badge, PendingBadge } from "@components/feedback/Badge";
import { useToast } from "@components/feedback/ToastProvider";
import { spacing } from "@constants/theme";
import { useMemberAction } from "@hooks/useMemberAction";
import { useWriteQueue } from "@hooks/useWriteQueue";
import { joinDetails } from "@utils/text";

/** The Thank button of another member's review, and the viewer's own marks on it. */
export function ReviewReactions({ review, authorName }: { review: Review; authorName: string }) {
  const { enqueue } = useWriteQueue();
  const showToast = useToast();
  const runAsMember = useMemberAction();
  const { isThanked, thanksCount } = review;
  const verb = isThanked ? "Thanked" : "Thank";

  async function sendThanks() {
    const payload = { reviewId: review.id, gtin: review.productId, authorName };
    if (await enqueue(thankReview, payload)) showToast({ message: `You thanked ${authorName}` });
  }

  return (
    <View style={styles.row}>
      <Chip
        label={joinDetails(verb, thanksCount > 0 && thanksCount.toLocaleString("en-US"))}
        aria-label={`${verb} ${authorName}, ${thanksCount} so far`}
        icon={isThanked ? "hand-heart" : "hand-heart-outline"}
        isSelected={isThanked}
        disabled={isThanked}
        onPress={() => runAsMember(sendThanks)}
      />
      {review.isReactionPending && <PendingBadge />}
      {review.isReported && <Badge label="Reported" tone="neutral" icon="flag-outline" />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chip's touch target is taller than its pill.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginVertical: -spacing.xs,
  },
});
