import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import type { OwnReview } from "@api/queries/reviewOverlay";
import { Touchable } from "@components/buttons/Touchable";
import { Card } from "@components/layout/Card";
import { ProductHeading } from "@components/products/ProductHeading";
import { OwnReviewMenu } from "@components/reviews/OwnReviewMenu";
import { OwnReviewStatus } from "@components/reviews/OwnReviewStatus";
import { ReviewDetails, ReviewText } from "@components/reviews/ReviewBody";
import { spacing } from "@constants/theme";

export function OwnReviewCard({ review, product }: OwnReview) {
  const navigation = useNavigation();
  return (
    <Card role="group" aria-label={`Your review of ${product.name}`} style={styles.card}>
      <View style={styles.header}>
        <Touchable
          label={`Open ${product.name}`}
          onPress={() => navigation.navigate("Product", { gtin: product.id })}
          style={styles.product}
        >
          <ProductHeading
            title={product.name}
            subtitle={product.brand}
            imageUrl={product.thumbnailUrl}
            category={product.category}
            imageSize={48}
          />
        </Touchable>
        <OwnReviewMenu product={product} />
      </View>
      <ReviewDetails review={review} />
      <ReviewText text={review.text} />
      <OwnReviewStatus review={review} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    marginRight: -spacing.sm,
    marginBottom: spacing.xs,
  },
  product: { flex: 1 },
});
