import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import type { ProductSummary } from "@api/queries/products";
import { Touchable } from "@components/buttons/Touchable";
import { Badge } from "@components/feedback/Badge";
import { cardGroupStyles } from "@components/layout/CardGroup";
import { AppText } from "@components/typography/AppText";
import { NameText } from "@components/typography/NameText";
import type { Category } from "@constants/categories";
import { spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useMoney } from "@hooks/useMoney";
import { formatCount } from "@utils/text";

import { ProductImage } from "./ProductImage";
import { RatingLabel } from "./RatingLabel";

type ProductRowProps = { product: ProductSummary; onPress: () => void };

export function ProductRow({ product, onPress }: ProductRowProps) {
  const { formatMoney } = useMoney();
  const { ratingAvg, ratingCount, avgPrice } = product;
  const price = avgPrice !== null && formatMoney(avgPrice);
  const rating =
    ratingAvg !== null && `rated ${ratingAvg.toFixed(1)} in ${formatCount(ratingCount, "review")}`;

  return (
    <RowLayout
      title={product.name}
      subtitle={product.brand}
      imageUrl={product.thumbnailUrl}
      category={product.category}
      isBlacklisted={product.blacklisted}
      spokenDetails={[rating, price]}
      onPress={onPress}
    >
      <View style={[styles.line, styles.figures]}>
        {ratingAvg === null ? (
          <AppText variant="small" color="muted">
            No reviews
          </AppText>
        ) : (
          <RatingLabel rating={ratingAvg} count={ratingCount} />
        )}
        {price && <AppText weight="semibold">{price}</AppText>}
      </View>
    </RowLayout>
  );
}

type GtinRowProps = { gtin: string; status: string; isBlacklisted?: boolean; onPress: () => void };

/** Stands in for a `ProductRow` when only the code is known. */
export function GtinRow({ gtin, status, ...props }: GtinRowProps) {
  return <RowLayout {...props} title={gtin} subtitle={status} />;
}

type RowLayoutProps = PropsWithChildren<{
  title: string;
  subtitle: string;
  imageUrl?: string | null;
  category?: Category;
  isBlacklisted?: boolean;
  /** What `children` show, for the accessible name. */
  spokenDetails?: (string | false)[];
  onPress: () => void;
}>;

function RowLayout(props: RowLayoutProps) {
  const {
    title,
    subtitle,
    imageUrl,
    category,
    isBlacklisted,
    spokenDetails = [],
    onPress,
    children,
  } = props;
  const { isLargeText, isNarrow } = useLayoutSize();

  return (
    <Touchable
      label={[title, subtitle, isBlacklisted && "Blacklisted", ...spokenDetails]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onPress()}
      style={cardGroupStyles.row}
    >
      {!isLargeText && (
        <ProductImage url={imageUrl} category={category} size={isNarrow ? 44 : 64} />
      )}
      <View style={styles.texts}>
        <NameText weight="semibold" numberOfLines={3} style={styles.title}>
          {title}
        </NameText>
        <View style={styles.line}>
          {subtitle !== "" && (
            <AppText variant="small" color="muted" numberOfLines={2} style={styles.subtitle}>
              {subtitle}
            </AppText>
          )}
          {isBlacklisted && <Badge label="Blacklisted" tone="danger" />}
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  title: { lineHeight: 22 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  subtitle: { flexShrink: 1 },
  figures: { justifyContent: "space-between" },
});
