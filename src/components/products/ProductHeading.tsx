import { StyleSheet, View } from "react-native";

import { NameText } from "@components/typography/NameText";
import type { Category } from "@constants/categories";
import { spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";

import { ProductImage } from "./ProductImage";

type ProductHeadingProps = {
  title: string;
  subtitle?: string;
  imageUrl?: string | null;
  category?: Category;
  imageSize?: number;
};

/** Names the product that a screen or card is about. */
export function ProductHeading({
  title,
  subtitle,
  imageUrl,
  category,
  imageSize,
}: ProductHeadingProps) {
  const { isLargeText } = useLayoutSize();
  return (
    <View style={styles.row}>
      {!isLargeText && <ProductImage url={imageUrl} category={category} size={imageSize} />}
      <View style={styles.texts}>
        <NameText weight="semibold" numberOfLines={3}>
          {title}
        </NameText>
        {subtitle ? (
          <NameText variant="small" color="muted" numberOfLines={3}>
            {subtitle}
          </NameText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
