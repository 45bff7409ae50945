import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import type { ReceiptItem } from "@api/queries/receiptOverlay";
import { Chip } from "@components/buttons/Chip";
import { Touchable } from "@components/buttons/Touchable";
import { Badge, PendingBadge } from "@components/feedback/Badge";
import { AppText } from "@components/typography/AppText";
import { NameText } from "@components/typography/NameText";
import { categories } from "@constants/categories";
import { sizes, spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useMoney } from "@hooks/useMoney";
import { formatAmount } from "@utils/money";

const WEIGHT_DECIMAL_COUNT = 3;

type ItemRowProps = { item: ReceiptItem; onEdit: () => void; onChangeCategory: () => void };

function formatQuantity({ qty, priceMinor }: ReceiptItem): string {
  const quantity = Number.isInteger(qty) ? String(qty) : qty.toFixed(WEIGHT_DECIMAL_COUNT);
  return priceMinor === undefined ? `× ${quantity}` : `${quantity} × ${formatAmount(priceMinor)}`;
}

export function ItemRow({ item, onEdit, onChangeCategory }: ItemRowProps) {
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const { isLargeText, isNarrow } = useLayoutSize();
  const { name, productId, isPending } = item;
  const category = categories[item.category];
  const amount = formatMoney(item.sumMinor);
  const isBlacklisted = item.blacklistReason !== null;
  // On a narrow phone, two chips need the whole of their row.
  const isQuantityUnderName = isNarrow && !isLargeText;
  const quantityText = (
    <AppText variant="caption" color="muted" aria-hidden>
      {formatQuantity(item)}
    </AppText>
  );

  return (
    <View>
      <Touchable
        label={[name, isBlacklisted && "Blacklisted", formatQuantity(item), amount, "edit"]
          .filter(Boolean)
          .join(", ")}
        onPress={onEdit}
        style={[styles.summary, isLargeText && styles.stacked]}
      >
        <View style={!isLargeText && styles.fill}>
          <NameText numberOfLines={4}>{name}</NameText>
          {isQuantityUnderName && quantityText}
          {isBlacklisted && <Badge label="Blacklisted" tone="danger" style={styles.badge} />}
        </View>
        <AppText weight="semibold">{amount}</AppText>
      </Touchable>
      <View style={[styles.details, isLargeText && styles.stackedDetails]}>
        <View style={[styles.chips, isLargeText ? styles.largeChips : styles.fill]}>
          <Chip
            size="small"
            label={category.label}
            aria-label={`${category.label}, change the category of ${name}`}
            dotColor={category.color}
            trailingIcon="chevron-down"
            onPress={onChangeCategory}
          />
          {productId !== null && (
            <Chip
              size="small"
              label="Product"
              aria-label={`Product, ${item.productName ?? name}`}
              trailingIcon="chevron-right"
              onPress={() => navigation.navigate("Product", { gtin: productId })}
            />
          )}
        </View>
        <View style={styles.quantity}>
          {isPending ? <PendingBadge /> : !isQuantityUnderName && quantityText}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  stacked: { flexDirection: "column" },
  fill: { flex: 1 },
  badge: { marginVertical: 2 },
  // A chip's touch target is taller than its pill, so this row overlaps the padding above it.
  details: {
    flexDirection: "row",
    alignItems: "flex-start",
    columnGap: spacing.sm,
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  stackedDetails: {
    flexDirection: "column-reverse",
    alignItems: "stretch",
    paddingBottom: spacing.md,
  },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  largeChips: { rowGap: spacing.sm },
  quantity: { justifyContent: "center", minHeight: sizes.touchTarget },
});
