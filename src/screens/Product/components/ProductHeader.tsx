import { StyleSheet, View } from "react-native";

import type { Product } from "@api/queries/products";
import { ProductImage } from "@components/products/ProductImage";
import { AppText } from "@components/typography/AppText";
import { NameText } from "@components/typography/NameText";
import { categories } from "@constants/categories";
import { spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";

/** Matches a name that is too long, or has a word too long, for the column beside the photo. */
const WIDE_NAME_PATTERN = /.{49}|\S{15}/;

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
  const isNameBelowPhoto = isLargeText || WIDE_NAME_PATTERN.test(name);
  const isCompact = isNameBelowPhoto || isNarrow;

  const nameText = (
    <NameText variant={isCompact ? "heading" : "title"} weight="bold" role="heading">
      {name}
    </NameText>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <ProductImage url={imageUrl} category={category} size={isCompact ? 96 : 124} />
        <View style={styles.texts}>
          {brand !== "" && (
            <AppText variant="small" weight="medium" color="primary">
              {brand}
            </AppText>
          )}
          {!isNameBelowPhoto && nameText}
          <AppText variant="caption" color="muted" style={styles.details}>
            {[manufacturer, categories[category].label].filter(Boolean).join("\n")}
          </AppText>
        </View>
      </View>
      {isNameBelowPhoto && nameText}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
  details: { marginTop: 2 },
});
