import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@api/types";
import { Button } from "@components/buttons/Button";
import { Touchable } from "@components/buttons/Touchable";
import { AppText } from "@components/typography/AppText";
import { categories } from "@constants/categories";
import { sizes, spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useMoney } from "@hooks/useMoney";
import { formatShare } from "@utils/receipts";

import { ShareBar } from "./ShareBar";

const COLLAPSED_ROW_COUNT = 5;

export function CategoryShares({ spending }: { spending: Schemas["Spending"] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { month, categories: shares } = spending;
  // The button would take the room of the one row that it hides.
  const isCollapsible = shares.length > COLLAPSED_ROW_COUNT + 1;
  const visibleShares =
    isCollapsible && !isExpanded ? shares.slice(0, COLLAPSED_ROW_COUNT) : shares;

  return (
    <View>
      {visibleShares.map((share) => (
        <CategoryShareRow key={share.category} month={month} share={share} />
      ))}
      {isCollapsible && (
        <Button
          label={isExpanded ? "Show fewer" : `All ${shares.length} categories`}
          variant="text"
          size="small"
          trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

function CategoryShareRow({ month, share }: { month: string; share: Schemas["CategoryShare"] }) {
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const { isLargeText } = useLayoutSize();
  const { category, amountMinor, sharePercent } = share;
  const { label, color } = categories[category];

  return (
    <Touchable
      label={`${label}, ${formatMoney(amountMinor)}, ${formatShare(sharePercent)}`}
      onPress={() => navigation.navigate("CategoryItems", { month, category })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="small" weight="medium" style={isLargeText ? styles.ownLine : styles.fill}>
          {label}
        </AppText>
        <AppText variant="small" color="muted">
          {formatMoney(amountMinor)}
        </AppText>
        <AppText variant="small" weight="bold" align="right" style={styles.percent}>
          {formatShare(sharePercent)}
        </AppText>
      </View>
      <ShareBar percent={sharePercent} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  fill: { flex: 1 },
  ownLine: { width: "100%" },
  percent: { minWidth: 40 },
  toggle: { marginBottom: -spacing.sm },
});
