import { StyleSheet, View } from "react-native";

import type { ProductSummary } from "@api/queries/products";
import { Touchable } from "@components/buttons/Touchable";
import { Badge } from "@components/feedback/Badge";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useMoney } from "@hooks/useMoney";
import { formatCount, joinDetails } from "@utils/text";

import { ProductImage } from "./ProductImage";
import { RatingLabel } from "./RatingLabel";

export const PRODUCT_ROW_IMAGE_SIZE = 64;

type ProductRowProps = {
  product: ProductSummary;
  onPress: () => void;
  /** Follows the brand, such as the day on which the product was viewed. */
  detail?: string;
};

export function ProductRow({ product, onPress, detail }: ProductRowProps) {
  const { formatMoney } = useMoney();
  const { name, brand, ratingAvg, ratingCount, avgPrice, blacklisted } = product;
  const price = avgPrice === null ? null : formatMoney(avgPrice);
  const subtitle = joinDetails(brand, detail);
  const rating =
    ratingAvg !== null && `rated ${ratingAvg.toFixed(1)} in ${formatCount(ratingCount, "review")}`;

  return (
    <Touchable
      label={[name, subtitle, blacklisted && "Blacklisted", rating, price]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onPress()}
      style={styles.row}
    >
      <ProductImage
        url={product.thumbnailUrl}
        category={product.category}
        size={PRODUCT_ROW_IMAGE_SIZE}
      />
      <View style={styles.texts}>
        <AppText weight="semibold" numberOfLines={3} style={styles.name}>
          {name}
        </AppText>
        <View style={styles.line}>
          {subtitle !== "" && (
            <AppText variant="small" color="muted" numberOfLines={2} style={styles.subtitle}>
              {subtitle}
            </AppText>
          )}
          {blacklisted && <Badge label="Blacklisted" tone="danger" />}
        </View>
        <View style={[styles.line, styles.figures]}>
          {ratingAvg === null ? (
            <AppText variant="small" color="muted">
              No reviews
            </AppText>
          ) : (
            <RatingLabel rating={ratingAvg} count={ratingCount} />
          )}
          {price !== null && <AppText weight="semibold">{price}</AppText>}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  name: { lineHeight: 22 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  subtitle: { flexShrink: 1 },
  figures: { justifyContent: "space-between" },
});
