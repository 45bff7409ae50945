import { StyleSheet, View } from "react-native";

import type { Product } from "@api/queries/products";
import { ProductImage } from "@components/products/ProductImage";
import { AppText } from "@components/typography/AppText";
import { categories } from "@constants/categories";
import { spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";

const LONG_NAME_LENGTH = 48;

/** Stops a line from breaking between a number and its unit, as in `450 g`. */
function attachUnits(name: string): string {
  return name.replace(/(\d) (?=\S{1,3}(\s|$))/g, "$1\u00A0");
}

type ProductHeaderProps = Pick<Product, "name" | "brand" | "category" | "imageUrl"> & {
  manufacturer?: string;
};

export function ProductHeader({
  name,
  brand,
  manufacturer,
  category,
  imageUrl,
}: ProductHeaderProps) {
  const { isLargeText, isNarrow } = useLayoutSize();
  const isNameLong = name.length > LONG_NAME_LENGTH;
  const shortNameVariant = isNarrow || isLargeText ? "heading" : "title";

  return (
    <View style={[styles.header, !isLargeText && styles.row, isNameLong && styles.topAligned]}>
      <ProductImage url={imageUrl} category={category} size={isNarrow || isNameLong ? 96 : 124} />
      <View style={[styles.texts, !isLargeText && styles.grow]}>
        {brand !== "" && (
          <AppText variant="small" weight="medium" color="primary">
            {brand}
          </AppText>
        )}
        <AppText variant={isNameLong ? "body" : shortNameVariant} weight="bold" role="heading">
          {attachUnits(name)}
        </AppText>
        <AppText variant="caption" color="muted" style={styles.details}>
          {[manufacturer, categories[category].label].filter(Boolean).join("\n")}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  row: { flexDirection: "row", alignItems: "center" },
  topAligned: { alignItems: "flex-start" },
  texts: { gap: 2, maxWidth: "100%" },
  grow: { flex: 1 },
  details: { marginTop: 2 },
});
