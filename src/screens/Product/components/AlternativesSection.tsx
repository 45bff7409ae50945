import { StackActions, useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { useAlternatives } from "@api/queries/products";
import type { Schemas } from "@api/types";
import { Touchable } from "@components/buttons/Touchable";
import { Badge } from "@components/feedback/Badge";
import { Card } from "@components/layout/Card";
import { ProductImage } from "@components/products/ProductImage";
import { RatingLabel } from "@components/products/RatingLabel";
import { AppText } from "@components/typography/AppText";
import { SectionHeading } from "@components/typography/SectionHeading";
import { spacing } from "@constants/theme";
import { useMoney } from "@hooks/useMoney";
import { attachUnits } from "@utils/text";

/** Leaves the edge of a third card in view on a common phone. */
const CARD_WIDTH = 168;
const MAX_CARD_SCALE = 1.7;

const reasonLabels: Record<Schemas["AlternativeReason"], string> = {
  noRiskyAdditives: "No risky additives",
  saferAdditives: "Safer additives",
  higherQuality: "Higher quality score",
};

/** Renders nothing until there is an alternative to suggest. */
export function AlternativesSection({ gtin }: { gtin: string }) {
  const alternatives = useAlternatives(gtin).data;
  if (!alternatives?.length) return null;

  return (
    <>
      <SectionHeading title="Better alternatives" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.cards}
      >
        {alternatives.map((alternative) => (
          <AlternativeCard key={alternative.product.id} {...alternative} />
        ))}
      </ScrollView>
    </>
  );
}

function AlternativeCard({ product, reason }: Schemas["Alternative"]) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { formatMoney } = useMoney();
  const price = product.avgPrice === null ? "No price" : formatMoney(product.avgPrice);

  return (
    <Touchable
      label={[product.name, product.brand, reasonLabels[reason], price].filter(Boolean).join(", ")}
      onPress={() => navigation.dispatch(StackActions.push("Product", { gtin: product.id }))}
      style={{ flexGrow: 1, width: CARD_WIDTH * Math.min(Math.max(fontScale, 1), MAX_CARD_SCALE) }}
    >
      <Card style={styles.card}>
        <View style={styles.figures}>
          <ProductImage url={product.thumbnailUrl} category={product.category} size={52} />
          <View style={styles.grow}>
            <AppText
              weight="semibold"
              color={product.avgPrice === null ? "muted" : "text"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {price}
            </AppText>
            {product.ratingAvg !== null && <RatingLabel rating={product.ratingAvg} />}
          </View>
        </View>
        <View style={styles.names}>
          <AppText variant="small" weight="medium" numberOfLines={3}>
            {attachUnits(product.name)}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {product.brand}
          </AppText>
        </View>
        <Badge label={reasonLabels[reason]} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  cards: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  figures: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  grow: { flex: 1 },
  names: { flexGrow: 1 },
});
