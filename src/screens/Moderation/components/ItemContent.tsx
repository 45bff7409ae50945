import { StyleSheet, View } from "react-native";

import type { ModerationItem } from "@api/queries/moderation";
import type { Schemas } from "@api/types";
import { Stars } from "@components/media/Stars";
import { ProductHeading } from "@components/products/ProductHeading";
import { ReviewText } from "@components/reviews/ReviewBody";
import { AppText } from "@components/typography/AppText";
import { categories } from "@constants/categories";
import { spacing } from "@constants/theme";
import { useMoney } from "@hooks/useMoney";
import { useToday } from "@hooks/useToday";
import { formatRelativeDate } from "@utils/dates";
import { joinDetails } from "@utils/text";

const IMAGE_SIZE = 48;
const UNKNOWN_AUTHOR_NAME = "Former member";

type ItemProps = { item: ModerationItem };

/** The review, price or product that a moderator decides on. */
export function ItemContent({ item }: ItemProps) {
  return (
    <View style={styles.content}>
      {item.review && <ReviewContent item={item} review={item.review} />}
      {item.price && <PriceContent item={item} price={item.price} />}
      {item.kind === "product" && <SubmissionContent item={item} />}
    </View>
  );
}

function ReviewContent({ item, review }: ItemProps & { review: Schemas["ModeratedReview"] }) {
  return (
    <>
      <ReviewText text={review.text && `“${review.text}”`} />
      <View style={styles.details}>
        <Stars rating={review.stars} size={15} />
        <AppText variant="caption" color="muted" style={styles.detailsText}>
          {joinDetails(item.authorName ?? UNKNOWN_AUTHOR_NAME, item.product.name)}
        </AppText>
      </View>
    </>
  );
}

function PriceContent({ item, price }: ItemProps & { price: Schemas["ModeratedPrice"] }) {
  const { formatMoney } = useMoney();
  const today = useToday();
  const { product, authorName } = item;
  const { amountMinor, averageMinor, storeName, source, observedAt } = price;
  return (
    <>
      <ProductHeading
        title={`${formatMoney(amountMinor)} at ${storeName}`}
        subtitle={product.name}
        imageUrl={product.thumbnailUrl}
        category={product.category}
        imageSize={IMAGE_SIZE}
      />
      <AppText variant="caption" color="muted">
        {joinDetails(
          averageMinor === null ? "No average yet" : `Average ${formatMoney(averageMinor)}`,
          source === "feed" ? "Store feed" : (authorName ?? UNKNOWN_AUTHOR_NAME),
          formatRelativeDate(observedAt, today),
        )}
      </AppText>
    </>
  );
}

function SubmissionContent({ item: { product, authorName } }: ItemProps) {
  return (
    <>
      <ProductHeading
        title={product.name}
        subtitle={joinDetails(product.brand, categories[product.category].label)}
        imageUrl={product.thumbnailUrl}
        category={product.category}
        imageSize={IMAGE_SIZE}
      />
      <AppText variant="caption" color="muted">
        {joinDetails(authorName, product.id)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  detailsText: { flexShrink: 1 },
});
