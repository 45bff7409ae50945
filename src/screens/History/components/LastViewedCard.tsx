import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useProduct } from "@api/queries/products";
import { Touchable } from "@components/buttons/Touchable";
import { Card } from "@components/layout/Card";
import { Icon } from "@components/media/Icon";
import { ProductImage } from "@components/products/ProductImage";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useHistory } from "@hooks/useHistory";
import { useMoney } from "@hooks/useMoney";
import { joinDetails } from "@utils/text";

const MAX_FONT_SCALE = 1.4;

/** Reopens the newest History entry. Renders nothing while History is empty. */
export function LastViewedCard() {
  const newestEntry = useHistory().data?.[0];
  return newestEntry ? <ProductShortcut gtin={newestEntry.gtin} /> : null;
}

function ProductShortcut({ gtin }: { gtin: string }) {
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const product = useProduct(gtin).data;
  const title = product?.name ?? gtin;
  const subtitle = joinDetails(
    "Last viewed",
    product === null && "Not found",
    product?.blacklisted
      ? "Blacklisted"
      : product?.avgPrice != null && formatMoney(product.avgPrice),
  );

  return (
    <Touchable
      label={`${subtitle}, ${title}`}
      onPress={() => navigation.navigate("Product", { gtin })}
    >
      <Card style={styles.card}>
        <ProductImage url={product?.thumbnailUrl} category={product?.category} size={48} />
        <View style={styles.texts}>
          <AppText weight="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="small"
            color={product?.blacklisted ? "danger" : "muted"}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        </View>
        <Icon name="chevron-right" size={20} color="muted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: 10 },
  texts: { flex: 1 },
});
