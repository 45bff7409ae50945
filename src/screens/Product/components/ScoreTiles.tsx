import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Product } from "@api/queries/products";
import { Touchable } from "@components/buttons/Touchable";
import { Card } from "@components/layout/Card";
import type { IconName } from "@components/media/Icon";
import { InlineIcon } from "@components/media/InlineIcon";
import { FindingsSheet } from "@components/products/FindingsSheet";
import { getQualityLevel } from "@components/products/getQualityLevel";
import { AppText } from "@components/typography/AppText";
import { spacing, type ColorName } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useMoney } from "@hooks/useMoney";
import { formatCount } from "@utils/text";

/** The longest value that fits a tile at the full type size. */
const MAX_FULL_SIZE_LENGTH = 9;

type ScoreTilesProps = { product: Product; onShowReviews: () => void; onShowPrices: () => void };

export function ScoreTiles({ product, onShowReviews, onShowPrices }: ScoreTilesProps) {
  const { formatMoney } = useMoney();
  const { isLargeText } = useLayoutSize();
  const [isQualitySheetOpen, setIsQualitySheetOpen] = useState(false);
  const { ratingAvg, ratingCount, qualityScore, qualityRatings, avgPrice } = product;
  const qualityLevel = getQualityLevel(qualityScore ?? 0);

  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      <ScoreTile
        value={ratingAvg?.toFixed(1)}
        placeholder="No rating"
        caption={ratingCount > 0 ? formatCount(ratingCount, "review") : "No reviews"}
        icon={{ name: "star", color: "star" }}
        onPress={onShowReviews}
      />
      <ScoreTile
        value={qualityScore?.toFixed(1)}
        suffix="/ 5"
        placeholder="Not rated"
        caption="Quality score"
        icon={{ name: qualityLevel.icon, color: qualityLevel.tone }}
        onPress={() => setIsQualitySheetOpen(true)}
      />
      <ScoreTile
        value={avgPrice === null ? undefined : formatMoney(avgPrice)}
        placeholder="No price"
        caption="Average price"
        onPress={onShowPrices}
      />
      <FindingsSheet
        isOpen={isQualitySheetOpen}
        title="Quality score"
        message={
          qualityRatings.length > 0
            ? "Quality agencies score the products they test from 0 to 5. Tillfinch shows the latest score."
            : "No quality agency has published a test of this product. That says nothing about its quality, good or bad."
        }
        findings={qualityRatings}
        onClose={() => setIsQualitySheetOpen(false)}
      />
    </View>
  );
}

type TileIcon = { name: IconName; color: ColorName };

type ScoreTileProps = {
  value: string | undefined;
  /** Replaces the icon, value and suffix when `value` is undefined. */
  placeholder: string;
  caption: string;
  icon?: TileIcon;
  suffix?: string;
  onPress: () => void;
};

function ScoreTile({ value, placeholder, caption, icon, suffix, onPress }: ScoreTileProps) {
  const { isLargeText, isNarrow } = useLayoutSize();
  const hasValue = value !== undefined;
  const text = value ?? placeholder;
  const [fullVariant, reducedVariant] = isNarrow
    ? (["body", "small"] as const)
    : (["heading", "body"] as const);

  return (
    <Touchable
      label={`${hasValue && suffix ? `${text} ${suffix}` : text}, ${caption}`}
      onPress={onPress}
      style={!isLargeText && styles.equalWidth}
    >
      <Card style={[styles.tile, isLargeText && styles.wideTile]}>
        <View style={styles.value}>
          {hasValue && icon && <InlineIcon {...icon} size={18} />}
          <AppText
            variant={text.length > MAX_FULL_SIZE_LENGTH ? reducedVariant : fullVariant}
            weight="semibold"
            color={hasValue ? "text" : "muted"}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.valueText}
          >
            {text}
            {hasValue && suffix && (
              <AppText variant="caption" color="muted">
                {` ${suffix}`}
              </AppText>
            )}
          </AppText>
        </View>
        <AppText variant="caption" color="muted" align="center">
          {caption}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  row: { flexDirection: "row" },
  equalWidth: { flex: 1 },
  tile: { flexGrow: 1, gap: 2, paddingHorizontal: 2, paddingVertical: spacing.md },
  wideTile: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
  },
  value: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: 24,
  },
  valueText: { flexShrink: 1 },
});
