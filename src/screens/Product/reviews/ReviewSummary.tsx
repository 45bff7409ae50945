import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import type { ProductReviews } from "@api/queries/reviews";
import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@components/feedback/Skeleton";
import { Card } from "@components/layout/Card";
import { QueryErrorState } from "@components/queries/QueryErrorState";
import { SectionHeading } from "@components/typography/SectionHeading";
import { radii, spacing } from "@constants/theme";
import { useMemberAction } from "@hooks/useMemberAction";

import { RatingHistogram } from "./RatingHistogram";

type ReviewSummaryProps = { gtin: string; productReviews: ProductReviews };

/** Everything above the review cards: the heading, and the histogram or the list's state. */
export function ReviewSummary({ gtin, productReviews }: ReviewSummaryProps) {
  const { query, summary, reviews } = productReviews;
  return (
    <View style={styles.section}>
      <SectionHeading title="Reviews" detail={reviews.length > 1 ? "Most thanked" : undefined} />
      {summary?.ratingAvg != null && (
        <RatingHistogram
          ratingAvg={summary.ratingAvg}
          ratingCount={summary.ratingCount}
          starCounts={summary.starCounts}
        />
      )}
      {summary?.ratingAvg === null && reviews.length === 0 && <NoReviewsCard gtin={gtin} />}
      {!summary && query.isError && (
        <Card>
          <QueryErrorState query={query} isCompact />
        </Card>
      )}
      {query.isPending && (
        <Skeleton label="Loading reviews">
          <SkeletonBlock height={112} radius={radii.card} />
          <SkeletonRows count={2} />
        </Skeleton>
      )}
    </View>
  );
}

function NoReviewsCard({ gtin }: { gtin: string }) {
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  return (
    <Card>
      <EmptyState
        isCompact
        icon="star-outline"
        title="No reviews yet"
        message="Tried it? Your rating helps the next shopper."
        action={{
          label: "Write the first review",
          onPress: () => runAsMember(() => navigation.navigate("ReviewEditor", { gtin })),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
