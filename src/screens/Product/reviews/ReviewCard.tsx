import { StyleSheet, View } from "react-native";

import { useProduct } from "@api/queries/products";
import type { Review } from "@api/queries/reviewOverlay";
import { Badge } from "@components/feedback/Badge";
import { Card } from "@components/layout/Card";
import { Avatar } from "@components/media/Avatar";
import { OwnReviewMenu } from "@components/reviews/OwnReviewMenu";
import { OwnReviewStatus } from "@components/reviews/OwnReviewStatus";
import { ReviewDetails, ReviewText } from "@components/reviews/ReviewBody";
import { AppText } from "@components/typography/AppText";
import { spacing, type Tone } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useSession } from "@hooks/useSession";

import { ReviewMenu } from "./ReviewMenu";
import { ReviewReactions } from "./ReviewReactions";

const AVATAR_TONES: Tone[] = ["warning", "accent", "primary"];

export function ReviewCard({ review }: { review: Review }) {
  const { accountId } = useSession();
  const { isLargeText } = useLayoutSize();
  const { author, userId } = review;
  const isOwn = userId !== null && userId === accountId;
  const authorName = author ? (author.displayName ?? "Member") : "Former member";
  const avatar = author ? (
    <Avatar name={authorName} tone={AVATAR_TONES[authorName.charCodeAt(0) % AVATAR_TONES.length]} />
  ) : (
    <Avatar icon="account-outline" tone="neutral" />
  );

  return (
    <Card
      role="group"
      aria-label={isOwn ? "Your review" : `Review by ${authorName}`}
      style={styles.card}
    >
      <View style={styles.header}>
        {!isLargeText && avatar}
        <View style={styles.titles}>
          <View style={styles.nameRow}>
            <AppText weight="semibold" style={styles.name}>
              {isOwn ? "Your review" : authorName}
            </AppText>
            {author?.isExpert && <Badge label="Expert" icon="check-decagram" />}
          </View>
          <ReviewDetails review={review} />
        </View>
        <View style={styles.menu}>
          {isOwn ? (
            <OwnReviewMenuOfProduct gtin={review.productId} />
          ) : (
            <ReviewMenu review={review} authorName={authorName} />
          )}
        </View>
      </View>
      <ReviewText text={review.text} />
      {isOwn ? (
        <OwnReviewStatus review={review} />
      ) : (
        <ReviewReactions review={review} authorName={authorName} />
      )}
    </Card>
  );
}

function OwnReviewMenuOfProduct({ gtin }: { gtin: string }) {
  const { data: product } = useProduct(gtin);
  return product ? <OwnReviewMenu product={product} /> : null;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
  nameRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
  menu: { marginHorizontal: -spacing.sm },
});
